import { getTextError, normalizeText, TEXT_RULES } from '../domain/text';
import { diffFields } from '../utils/collections';
import { getDateError } from '../utils/dates';
import { useCloseRoute } from './useCloseRoute';
import { useForm } from './useForm';
import { useClientId, useWorkspace } from './useStores';

const toFields = ({ title, assigneeId, dueDate }) => ({
  title: normalizeText(TEXT_RULES.actionItem, title),
  assigneeId,
  dueDate: dueDate || null,
});

/** The form that edits `item`, or that queues a new action item on `detail` if there is none. */
export function useActionItemForm(detail, item) {
  const { queue, userId } = useWorkspace();
  const newId = useClientId();
  const initialValues = {
    title: item?.title ?? '',
    assigneeId: item?.assignee.id ?? userId,
    dueDate: item?.dueDate ?? '',
    notify: true,
  };
  const findParticipant = (id) => detail.meeting.participants.find((user) => user.id === id);

  function validate({ title, assigneeId, dueDate }) {
    const isAssignable = assigneeId === initialValues.assigneeId || findParticipant(assigneeId);
    return {
      title: getTextError(TEXT_RULES.actionItem, title),
      assigneeId: isAssignable ? null : 'Choose one of the participants',
      dueDate: dueDate && getDateError('Due date', dueDate),
    };
  }

  function queueNewItem(api, values) {
    const { id: occurrenceId, seriesId } = detail;
    const { title, assigneeId, dueDate } = toFields(values);
    const actionItem = {
      id: newId,
      occurrenceId,
      seriesId,
      meetingTitle: detail.title,
      title,
      assignee: findParticipant(assigneeId),
      dueDate,
      status: 'open',
    };
    const { notify } = values;
    queue.addChange({ type: 'actionItem', seriesId, occurrenceId, actionItem, notify });
  }

  function updateItem(api, values) {
    const changes = diffFields(toFields(initialValues), toFields(values));
    if (Object.keys(changes).length === 0) return true;
    return api.updateActionItem(item.id, changes, { notify: values.notify });
  }

  return useForm({
    draftName: `actionItem:${item?.id ?? detail.id}`,
    initialValues,
    validate,
    isQueued: !item,
    onSubmit: item ? updateItem : queueNewItem,
    onSuccess: useCloseRoute(),
  });
}
