import { useMutation } from '../../hooks/useMutation';
import { usePermission } from '../../hooks/usePermission';
import { useFeedback } from '../../hooks/useStores';
import { isUpcoming } from '../../utils/dates';
import { Notice } from '../status/Notice';

export function CancelledNotice({ detail }) {
  const feedback = useFeedback();
  const canEdit = usePermission(detail.meeting, 'editMeeting');
  const restoration = useMutation((api, notify) => api.restoreOccurrence(detail.id, { notify }));

  async function confirmRestoration() {
    const canNotify = detail.meeting.participants.length > 1 && isUpcoming(detail);
    if (!canNotify) return restoration.run(false);
    const choice = await feedback.showDialog({
      icon: 'refresh',
      title: 'Restore this meeting?',
      message: 'It will be back in everyone’s list.',
      choices: [{ label: 'Restore' }],
      canNotify,
    });
    if (choice) restoration.run(choice.notify);
  }

  return (
    <Notice
      icon="close-circle-outline"
      message="Cancelled. This meeting is not taking place."
      action={
        canEdit && { label: 'Restore', isBusy: restoration.isPending, onPress: confirmRestoration }
      }
    />
  );
}
