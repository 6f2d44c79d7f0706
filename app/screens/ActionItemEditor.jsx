import { Button } from '../../components/Button';
import { Chips } from '../../components/form/Chips';
import { ChipsField } from '../../components/form/ChipsField';
import { DateField } from '../../components/form/DateField';
import { NotifyCheckbox } from '../../components/form/NotifyCheckbox';
import { TextField } from '../../components/form/TextField';
import { FormSheet } from '../../components/modal/FormSheet';
import { getDisplayName, markFormerParticipant } from '../../domain/users';
import { useActionItemForm } from '../../hooks/useActionItemForm';
import { useToday } from '../../hooks/useClock';
import { useCloseRoute } from '../../hooks/useCloseRoute';
import { useMutation } from '../../hooks/useMutation';
import { useFeedback, useWorkspace } from '../../hooks/useStores';
import { addDays, toDay } from '../../utils/dates';

function getAssigneeOptions(meeting, item) {
  const options = meeting.participants.map((user) => ({
    value: user.id,
    label: getDisplayName(user),
  }));
  if (!item?.formerParticipant) return options;
  const label = markFormerParticipant(getDisplayName(item.assignee), item);
  return [...options, { value: item.assignee.id, label }];
}

function getDueDateOptions(today, nextStartAt) {
  const labelsByDay = {
    [today]: 'Today',
    [addDays(today, 1)]: 'Tomorrow',
    [addDays(today, 7)]: 'In a week',
  };
  if (nextStartAt && toDay(nextStartAt) > today) labelsByDay[toDay(nextStartAt)] = 'Next meeting';
  return Object.entries(labelsByDay).map(([value, label]) => ({ value, label }));
}

function DeleteButton({ item }) {
  const feedback = useFeedback();
  const closeRoute = useCloseRoute();
  const deletion = useMutation((api) => api.deleteActionItem(item.id).then(closeRoute));

  async function confirmDeletion() {
    const isConfirmed = await feedback.confirmAction({
      title: `Delete “${item.title}”?`,
      message: `It will also leave ${getDisplayName(item.assignee)}’s list.`,
      label: 'Delete',
    });
    if (isConfirmed) deletion.run();
  }

  return (
    <Button
      label="Delete action item"
      variant="danger"
      isBusy={deletion.isPending}
      onPress={confirmDeletion}
    />
  );
}

export function ActionItemEditor({ detail, item }) {
  const { userId } = useWorkspace();
  const today = useToday();
  const form = useActionItemForm(detail, item);
  const { getFieldProps, submit } = form;
  const canNotify = ![userId, item?.assignee.id].includes(form.values.assigneeId);

  return (
    <FormSheet
      title={item ? 'Edit action item' : 'New action item'}
      form={form}
      footer={canNotify && <NotifyCheckbox {...getFieldProps('notify')} />}
    >
      <TextField label="Title" autoFocus={!item} onSubmit={submit} {...getFieldProps('title')} />
      <ChipsField
        label="Assignee"
        options={getAssigneeOptions(detail.meeting, item)}
        {...getFieldProps('assigneeId')}
      />
      <DateField
        label="Due date"
        isOptional
        suggestedValue={today}
        onSubmit={submit}
        {...getFieldProps('dueDate')}
      />
      <Chips
        label="Suggestions"
        options={getDueDateOptions(today, detail.nextStartAt)}
        {...getFieldProps('dueDate')}
      />
      {item && <DeleteButton item={item} />}
    </FormSheet>
  );
}
