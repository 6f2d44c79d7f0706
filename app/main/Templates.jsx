import { useNavigation } from '@react-navigation/native';
import { IconButton } from '../../components/IconButton';
import { AccountButton } from '../../components/layout/AccountButton';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ListCard } from '../../components/list/ListCard';
import { ListRow } from '../../components/list/ListRow';
import { EmptyState } from '../../components/status/EmptyState';
import { QueryFallback } from '../../components/status/QueryFallback';
import { formatCount } from '../../domain/text';
import { useMutation } from '../../hooks/useMutation';
import { useQuery } from '../../hooks/useQuery';
import { useFeedback } from '../../hooks/useStores';
import { KEYS } from '../../utils/cacheKeys';

function TemplateRow({ template: { id, name, items } }) {
  const navigation = useNavigation();
  const feedback = useFeedback();
  const deletion = useMutation((api) => api.deleteTemplate(id));
  const openEditor = () => navigation.navigate('TemplateEditor', { templateId: id });

  async function confirmDeletion() {
    const isConfirmed = await feedback.confirmAction({
      title: `Delete “${name}”?`,
      message: 'Agendas that were made from it stay as they are.',
      label: 'Delete',
    });
    if (isConfirmed) deletion.run();
  }

  const openMenu = () =>
    feedback.showMenu(name, [
      { icon: 'create-outline', label: 'Rename or edit', onPress: openEditor },
      { icon: 'trash-outline', label: 'Delete', variant: 'danger', onPress: confirmDeletion },
    ]);

  return (
    <ListRow
      icon="copy-outline"
      title={name}
      subtitle={formatCount(items.length, 'item')}
      onPress={openEditor}
      action={
        <IconButton
          isPlain
          icon="ellipsis-horizontal"
          label={`Options for ${name}`}
          onPress={openMenu}
        />
      }
    />
  );
}

function TemplateList({ templates, onCreate }) {
  if (templates.length === 0) {
    return (
      <EmptyState
        icon="copy-outline"
        title="No templates yet"
        message="Choose “Save agenda as template” in any meeting’s menu, or start one here."
        action={{ label: 'New template', icon: 'add', onPress: onCreate }}
      />
    );
  }
  return (
    <ListCard>
      {templates.map((template) => (
        <TemplateRow key={template.id} template={template} />
      ))}
      <ListRow icon="add" title="New template" tone="accent" onPress={onCreate} />
    </ListCard>
  );
}

export function Templates({ navigation }) {
  const query = useQuery(KEYS.templates);
  const header = (
    <ScreenHeader eyebrow="Agendas to reuse" title="Templates">
      <AccountButton />
    </ScreenHeader>
  );
  const createTemplate = () => navigation.navigate('TemplateEditor');

  return (
    <Screen header={header}>
      {query.data ? (
        <TemplateList templates={query.data} onCreate={createTemplate} />
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}
