import memoize from 'lodash/memoize';
import { useState } from 'react';
import { LinkRow } from '../../components/list/LinkRow';
import { ListCard } from '../../components/list/ListCard';
import { Sheet } from '../../components/modal/Sheet';
import { EmptyState } from '../../components/status/EmptyState';
import { QueryFallback } from '../../components/status/QueryFallback';
import { formatCount } from '../../domain/text';
import { useCloseRoute } from '../../hooks/useCloseRoute';
import { useMutation } from '../../hooks/useMutation';
import { useQuery } from '../../hooks/useQuery';
import { useStores } from '../../hooks/useStores';
import { KEYS } from '../../utils/cacheKeys';

function TemplatePicker({ detail, templates }) {
  const { device, feedback } = useStores();
  const closeRoute = useCloseRoute();
  // An item keeps its id across attempts, so a retry after a lost response adds nothing twice.
  const [getItemId] = useState(() => memoize((_itemKey) => device.createId()));

  const applyMutation = useMutation(async (api, template, occurrenceId) => {
    const items = template.items.map((title, index) => ({
      id: getItemId(`${template.id} ${occurrenceId} ${index}`),
      title,
    }));
    await api.addAgendaItems(detail.seriesId, occurrenceId, items);
    closeRoute();
    feedback.showToast(`${formatCount(items.length, 'item')} added`);
  });

  async function applyTemplate(template) {
    if (detail.recurrence === 'none') return applyMutation.run(template, detail.id);
    const choice = await feedback.showDialog({
      icon: 'repeat',
      title: `Apply “${template.name}” to`,
      choices: [
        { label: 'This occurrence', occurrenceId: detail.id },
        { label: 'All occurrences', occurrenceId: null, variant: 'secondary' },
      ],
    });
    if (choice) applyMutation.run(template, choice.occurrenceId);
  }

  if (templates.length === 0) {
    const message = 'Choose “Save agenda as template” in any meeting’s menu to make one.';
    return <EmptyState icon="copy-outline" title="No templates yet" message={message} />;
  }
  return (
    <ListCard>
      {templates.map((template) => (
        <LinkRow
          key={template.id}
          icon="copy-outline"
          title={template.name}
          subtitle={formatCount(template.items.length, 'item')}
          onPress={() => applyTemplate(template)}
        />
      ))}
    </ListCard>
  );
}

export function ApplyTemplate({ detail }) {
  const query = useQuery(KEYS.templates);
  return (
    <Sheet title="Apply template" subtitle="Its items are added to the end of the agenda.">
      {query.data ? (
        <TemplatePicker detail={detail} templates={query.data} />
      ) : (
        <QueryFallback query={query} />
      )}
    </Sheet>
  );
}
