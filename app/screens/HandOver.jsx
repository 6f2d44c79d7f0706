import { RadioListField } from '../../components/form/RadioListField';
import { FormSheet } from '../../components/modal/FormSheet';
import { getDisplayName } from '../../domain/users';
import { useCloseRoute } from '../../hooks/useCloseRoute';
import { useForm } from '../../hooks/useForm';
import { useFeedback } from '../../hooks/useStores';

export function HandOver({ detail: { meeting } }) {
  const feedback = useFeedback();
  const closeRoute = useCloseRoute();
  const options = meeting.participants
    .filter(({ id }) => id !== meeting.organiserId)
    .map((user) => ({ value: user.id, label: getDisplayName(user), subtitle: user.email }));

  const form = useForm({
    draftName: `handOver:${meeting.id}`,
    initialValues: { userId: '' },
    validate: ({ userId }) => ({ userId: userId ? null : 'Choose the new organiser' }),
    onSubmit: (api, { userId }) => api.setOrganiser(meeting.id, userId),
    onSuccess() {
      closeRoute();
      feedback.showToast('The meeting has a new organiser');
    },
  });

  return (
    <FormSheet
      title="Hand over"
      subtitle="You stay in the meeting, but only the new organiser can change it or hand it back."
      submitLabel="Hand over"
      form={form}
    >
      <RadioListField label="New organiser" options={options} {...form.getFieldProps('userId')} />
    </FormSheet>
  );
}
