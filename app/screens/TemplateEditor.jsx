import { TextField } from '../../components/form/TextField';
import { FormSheet } from '../../components/modal/FormSheet';
import { Sheet } from '../../components/modal/Sheet';
import { QueryFallback } from '../../components/status/QueryFallback';
import { getTextError, TEXT_RULES } from '../../domain/text';
import { useCloseRoute } from '../../hooks/useCloseRoute';
import { useForm } from '../../hooks/useForm';
import { useQuery } from '../../hooks/useQuery';
import { useClientId } from '../../hooks/useStores';
import { ApiError } from '../../utils/apiError';
import { KEYS } from '../../utils/cacheKeys';
import { splitPastedList } from '../../utils/pastedList';
import { createTemplate, getTemplateItemsError } from '../../utils/templates';

function TemplateForm({ template }) {
  const newId = useClientId();
  const storedItems = template?.items ?? [];
  // A stored title is kept verbatim, even if it starts like a list marker.
  const parseItems = (text) =>
    text.split('\n').flatMap((line) => (storedItems.includes(line) ? line : splitPastedList(line)));

  function saveTemplate(api, values) {
    const fields = { name: values.name, items: parseItems(values.items) };
    return template ? api.updateTemplate(template.id, fields) : createTemplate(api, newId, fields);
  }

  const form = useForm({
    draftName: `template:${template?.id ?? 'new'}`,
    initialValues: { name: template?.name ?? '', items: storedItems.join('\n') },
    validate: ({ name, items }) => ({
      name: getTextError(TEXT_RULES.templateName, name),
      items: getTemplateItemsError(parseItems(items)),
    }),
    onSubmit: saveTemplate,
    onSuccess: useCloseRoute(),
  });

  return (
    <FormSheet title={template ? 'Edit template' : 'New template'} form={form}>
      <TextField
        label="Template name"
        autoFocus={!template}
        onSubmit={form.submit}
        {...form.getFieldProps('name')}
      />
      <TextField
        label="Agenda items"
        hint="One on each line. You can paste a list."
        multiline
        className="!min-h-40 web:!leading-loose"
        {...form.getFieldProps('items')}
      />
    </FormSheet>
  );
}

export function TemplateEditor({ route }) {
  const templateId = route.params?.templateId;
  const query = useQuery(KEYS.templates);
  const template = query.data?.find(({ id }) => id === templateId);
  if (template || !templateId) return <TemplateForm template={template} />;

  const notFound = { error: new ApiError(404, 'This template has been deleted.') };
  return (
    <Sheet title="Edit template">
      <QueryFallback query={query.data ? notFound : query} />
    </Sheet>
  );
}
