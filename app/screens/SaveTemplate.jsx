import { TextField } from '../../components/form/TextField';
import { FormSheet } from '../../components/modal/FormSheet';
import { Sheet } from '../../components/modal/Sheet';
import { EmptyState } from '../../components/status/EmptyState';
import { formatCount, getTextError, TEXT_RULES } from '../../domain/text';
import { useCloseRoute } from '../../hooks/useCloseRoute';
import { useForm } from '../../hooks/useForm';
import { useClientId, useFeedback } from '../../hooks/useStores';
import { createTemplate, getTemplateItemsError } from '../../utils/templates';

export function SaveTemplate({ detail }) {
  const id = useClientId();
  const feedback = useFeedback();
  const closeRoute = useCloseRoute();
  const items = detail.agenda.map(({ title }) => title);
  const itemsError = getTemplateItemsError(items);

  const form = useForm({
    draftName: `saveTemplate:${detail.id}`,
    initialValues: { name: detail.title },
    validate: ({ name }) => ({ name: getTextError(TEXT_RULES.templateName, name) }),
    onSubmit: (api, { name }) => createTemplate(api, id, { name, items }),
    onSuccess() {
      closeRoute();
      feedback.showToast('Template saved');
    },
  });

  if (itemsError) {
    return (
      <Sheet title="Save agenda as template">
        <EmptyState icon="copy-outline" title="This agenda cannot be saved" message={itemsError} />
      </Sheet>
    );
  }
  return (
    <FormSheet title="Save agenda as template" form={form}>
      <TextField
        label="Template name"
        hint={`${formatCount(items.length, 'item')} will be saved. Only you can see your templates.`}
        autoFocus
        selectTextOnFocus
        onSubmit={form.submit}
        {...form.getFieldProps('name')}
      />
    </FormSheet>
  );
}
