import { TextField } from '../../components/form/TextField';
import { FormSheet } from '../../components/modal/FormSheet';
import { getTextError, TEXT_RULES } from '../../domain/text';
import { useCloseRoute } from '../../hooks/useCloseRoute';
import { useForm } from '../../hooks/useForm';

export function AgendaItemEditor({ detail, item }) {
  const form = useForm({
    draftName: `agendaItem:${item.id}`,
    initialValues: { title: item.title },
    validate: ({ title }) => ({ title: getTextError(TEXT_RULES.agendaItem, title) }),
    onSubmit: (api, { title }) => api.renameAgendaItem(detail.seriesId, item.id, title),
    onSuccess: useCloseRoute(),
  });

  return (
    <FormSheet title="Rename item" form={form}>
      <TextField
        label="Title"
        hint={item.repeats && 'This item repeats, so it is renamed in every meeting of the series.'}
        autoFocus
        selectTextOnFocus
        onSubmit={form.submit}
        {...form.getFieldProps('title')}
      />
    </FormSheet>
  );
}
