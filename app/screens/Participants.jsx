import { useState } from 'react';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { NotifyCheckbox } from '../../components/form/NotifyCheckbox';
import { ListCard } from '../../components/list/ListCard';
import { ListRow } from '../../components/list/ListRow';
import { Directory } from '../../components/meeting/Directory';
import { Invitations } from '../../components/meeting/Invitations';
import { Sheet } from '../../components/modal/Sheet';
import { getDisplayName } from '../../domain/users';
import { useCloseRoute } from '../../hooks/useCloseRoute';
import { useInvitationForm } from '../../hooks/useInvitationForm';
import { usePermission } from '../../hooks/usePermission';
import { useFeedback } from '../../hooks/useStores';
import { getParticipantSubtitle } from '../../utils/labels';
import { getPendingInvitations, isSeries } from '../../utils/meetings';

const SERIES_MESSAGE = 'Anyone you add will see this meeting’s past occurrences too.';

const UNSENT_DIALOG = {
  icon: 'mail-outline',
  title: 'Not invited yet',
  choices: [
    { label: 'Invite now', shouldInvite: true },
    { label: 'Discard', shouldInvite: false, variant: 'danger' },
  ],
  cancelLabel: 'Keep editing',
};

function ParticipantList({ meeting }) {
  return (
    <ListCard tabIndex={0}>
      {meeting.participants.map((user) => (
        <ListRow
          key={user.id}
          leading={<Avatar user={user} />}
          title={getDisplayName(user)}
          subtitle={getParticipantSubtitle(meeting, user)}
        />
      ))}
      {getPendingInvitations(meeting).map(({ id, email }) => (
        <ListRow key={id} leading={<Avatar user={{ email }} />} title={email} subtitle="Invited" />
      ))}
    </ListCard>
  );
}

function ParticipantsSheet({ onClose, ...sheetProps }) {
  const doneButton = <Button label="Done" onPress={onClose} />;
  return <Sheet title="Participants" footer={doneButton} onClose={onClose} {...sheetProps} />;
}

function ParticipantPicker({ detail, onClose }) {
  const { meeting } = detail;
  const feedback = useFeedback();
  const [notify, setNotify] = useState(true);
  const form = useInvitationForm(meeting, notify);

  async function closePicker() {
    const addresses = form.values.addresses.trim();
    if (!addresses || form.isSubmitting) return onClose();
    const choice = await feedback.showDialog({ ...UNSENT_DIALOG, message: addresses });
    if (!choice) return;
    if (choice.shouldInvite) return form.submit();
    form.discardDraft();
    onClose();
  }

  return (
    <ParticipantsSheet subtitle={isSeries(detail) && SERIES_MESSAGE} onClose={closePicker}>
      <Invitations meeting={meeting} form={form} />
      <NotifyCheckbox subtitle="Tell each person you add" value={notify} onChange={setNotify} />
      <Directory meeting={meeting} notify={notify} />
    </ParticipantsSheet>
  );
}

export function Participants({ detail }) {
  const canEdit = usePermission(detail.meeting, 'editParticipants');
  const closeRoute = useCloseRoute();
  if (canEdit) return <ParticipantPicker detail={detail} onClose={closeRoute} />;
  return (
    <ParticipantsSheet onClose={closeRoute}>
      <ParticipantList meeting={detail.meeting} />
    </ParticipantsSheet>
  );
}
