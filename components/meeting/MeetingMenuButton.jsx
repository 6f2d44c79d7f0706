import { useNavigation } from '@react-navigation/native';
import { useCarryOver } from '../../hooks/useCarryOver';
import { useDeleteMeeting } from '../../hooks/useDeleteMeeting';
import { usePermission } from '../../hooks/usePermission';
import { useFeedback } from '../../hooks/useStores';
import { IconButton } from '../IconButton';

export function MeetingMenuButton({ detail }) {
  const navigation = useNavigation();
  const feedback = useFeedback();
  const canEdit = usePermission(detail.meeting, 'editMeeting');
  const carryOver = useCarryOver(detail);
  const confirmDeletion = useDeleteMeeting(detail);

  const createLink = (icon, label, routeName) => ({
    icon,
    label,
    onPress: () => navigation.navigate(routeName, { occurrenceId: detail.id }),
  });

  function openMenu() {
    const canCarryOver = canEdit && carryOver.itemCount > 0;
    const canHandOver = canEdit && detail.meeting.participants.length > 1;
    feedback.showMenu(detail.title, [
      canEdit && createLink('create-outline', 'Edit', 'EditMeeting'),
      createLink('copy-outline', 'Save agenda as template', 'SaveTemplate'),
      canEdit && createLink('duplicate-outline', 'Apply template', 'ApplyTemplate'),
      canCarryOver && { icon: 'arrow-redo-outline', label: 'Carry over', onPress: carryOver.run },
      createLink('print-outline', 'Recap and print', 'Recap'),
      canHandOver && createLink('swap-horizontal', 'Hand over', 'HandOver'),
      canEdit && {
        icon: 'trash-outline',
        label: 'Delete',
        variant: 'danger',
        onPress: confirmDeletion,
      },
    ]);
  }

  return <IconButton icon="ellipsis-horizontal" label="Meeting menu" onPress={openMenu} />;
}
