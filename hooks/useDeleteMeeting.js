import { formatCount } from '../domain/text';
import { formatMediumDate, isUpcoming } from '../utils/dates';
import { isSeries } from '../utils/meetings';
import { useCloseRoute } from './useCloseRoute';
import { useMutation } from './useMutation';
import { useFeedback } from './useStores';

const SERIES_CHOICES = [
  { scope: 'this', label: 'This occurrence', variant: 'danger' },
  { scope: 'following', label: 'This and following', variant: 'danger' },
  { scope: 'all', label: 'All occurrences', variant: 'danger' },
];

function buildDialog(detail) {
  const otherCount = detail.meeting.participants.length - 1;
  const people = otherCount ? `You and ${formatCount(otherCount, 'other participant')}` : 'You';
  const common = { icon: 'trash-outline', title: `Delete “${detail.title}”?` };

  if (isSeries(detail)) {
    return {
      ...common,
      message: `“This occurrence” shows as cancelled and keeps its notes. “This and following” ends the series here. With “All occurrences”, ${people.toLowerCase()} lose every agenda, note and action item, past ones too.`,
      choices: SERIES_CHOICES,
      canNotify: otherCount > 0,
    };
  }
  return {
    ...common,
    message: `${people} will lose its agenda, notes and action items.`,
    choices: [{ scope: 'all', label: 'Delete', variant: 'danger' }],
    canNotify: otherCount > 0 && isUpcoming(detail),
  };
}

/** Returns a function that asks for the scope of a deletion, performs it, and offers Undo. */
export function useDeleteMeeting(detail) {
  const { id, seriesId } = detail;
  const feedback = useFeedback();
  const closeRoute = useCloseRoute();

  const restoration = useMutation((api, { scope, notify }) =>
    scope === 'all'
      ? api.restoreMeeting(seriesId, { notify })
      : api.restoreOccurrence(id, { notify }),
  );

  const deletion = useMutation(async (api, choice) => {
    const { scope, notify } = choice;
    const undoDeletion = () => restoration.run(choice);
    if (scope === 'all') {
      await api.deleteMeeting(seriesId, { notify });
      feedback.showToast('Meeting deleted', undoDeletion);
    } else if (scope === 'this') {
      await api.cancelOccurrence(id, { notify });
      feedback.showToast('Meeting cancelled', undoDeletion);
    } else {
      await api.cancelOccurrence(id, { notify, following: true });
      feedback.showToast(`Deleted from ${formatMediumDate(detail.startAt)} onwards`);
    }
    closeRoute();
  });

  return async function confirmDeletion() {
    const choice = await feedback.showDialog(buildDialog(detail));
    if (choice) deletion.run(choice);
  };
}
