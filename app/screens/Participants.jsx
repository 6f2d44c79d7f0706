import { useState } from 'react';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Directory } from '../../components/meeting/Directory';
import { Invitations } from '../../components/meeting/Invitations';
import { NotifyCheckbox } from '../../components/NotifyCheckbox';
import { Sheet } from '../../components/Sheet';
import { getDisplayName } from '../../domain/recap';
import { useCloseRoute } from '../../hooks/useCloseRoute';
import { usePermission } from '../../hooks/useMeeting';
import { getParticipantSubtitle } from '../../utils/labels';
import { getPendingInvitations, isSeries } from '../../utils/meetings';

const SERIES_MESSAGE = 'Anyone you add will see this meeting’s past occurrences too.';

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

function ParticipantPicker({ meeting }) {
  const [notify, setNotify] = useState(true);
  return (
    <>
      <Invitations meeting={meeting} notify={notify} />
      <NotifyCheckbox subtitle="Tell each person you add" value={notify} onChange={setNotify} />
      <Directory meeting={meeting} notify={notify} />
    </>
  );
}

export function Participants({ detail }) {
  const { meeting } = detail;
  const canEdit = usePermission(meeting, 'editParticipants');
  const closeRoute = useCloseRoute();
  return (
    <Sheet
      title="Participants"
      subtitle={canEdit && isSeries(detail) && SERIES_MESSAGE}
      footer={<Button label="Done" onPress={closeRoute} />}
    >
      {canEdit ? <ParticipantPicker meeting={meeting} /> : <ParticipantList meeting={meeting} />}
    </Sheet>
  );
}
