import { TextField } from '../../components/form/TextField';
import { FormSheet } from '../../components/modal/FormSheet';
import { getTextError, normalizeText, TEXT_RULES } from '../../domain/text';
import { useCloseRoute } from '../../hooks/useCloseRoute';
import { useForm } from '../../hooks/useForm';
import { useWorkspace } from '../../hooks/useStores';

export function OutcomeEditor({ detail: { id: occurrenceId, seriesId }, item }) {
  const { queue } = useWorkspace();
  const { id: itemId, title } = item;

  function queueOutcome(api, values) {
    const outcome = normalizeText(TEXT_RULES.outcome, values.outcome);
    queue.addChange({ type: 'outcome', seriesId, occurrenceId, itemId, title, outcome });
  }

  const form = useForm({
    draftName: `outcome:${occurrenceId}:${itemId}`,
    initialValues: { outcome: item.outcome },
    validate: ({ outcome }) => ({ outcome: getTextError(TEXT_RULES.outcome, outcome) }),
    isQueued: true,
    onSubmit: queueOutcome,
    onSuccess: useCloseRoute(),
  });

  return (
    <FormSheet title="Outcome" subtitle={title} form={form}>
      <TextField
        label="What was decided?"
        hint="Everyone in the meeting can see this, and it goes in the recap."
        multiline
        autoFocus
        className="!min-h-32"
        {...form.getFieldProps('outcome')}
      />
    </FormSheet>
  );
}
