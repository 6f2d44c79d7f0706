import { View } from 'react-native';
import { useMutation } from '../../hooks/useMutation';
import { joinDetails } from '../../utils/labels';
import { getPendingInvitations } from '../../utils/meetings';
import { Button } from '../Button';
import { EMAIL_INPUT_PROPS, TextField } from '../form/TextField';
import { IconButton } from '../IconButton';
import { ListCard } from '../list/ListCard';
import { ListRow } from '../list/ListRow';
import { Announcement } from '../status/Announcement';

function InvitationRow({ seriesId, invitation: { id, email, mailError } }) {
  const withdrawal = useMutation((api) => api.deleteInvitation(seriesId, id));
  return (
    <ListRow
      icon={mailError ? 'alert-circle-outline' : 'mail-outline'}
      tone={mailError ? 'overdue' : undefined}
      title={email}
      subtitle={joinDetails('Invited', mailError && `Email not delivered: ${mailError}`)}
      action={
        <IconButton
          isPlain
          icon="close"
          label={`Withdraw the invitation to ${email}`}
          onPress={withdrawal.run}
        />
      }
    />
  );
}

/** The "Invite by email" field and the pending invitations of `meeting`. See useInvitationForm. */
export function Invitations({ meeting, form }) {
  const invitations = getPendingInvitations(meeting);

  return (
    <View className="gap-2.5">
      <TextField
        label="Invite by email"
        placeholder="name@example.org"
        multiline
        onSubmit={form.submit}
        {...EMAIL_INPUT_PROPS}
        {...form.getFieldProps('addresses')}
      />
      <Button
        label="Invite"
        icon="mail-outline"
        variant="secondary"
        isBusy={form.isSubmitting}
        onPress={form.submit}
      />
      {form.addedEmails.length > 0 && (
        <Announcement variant="small" tone="done">
          {`Already on the team, so added straight away: ${form.addedEmails.join(', ')}`}
        </Announcement>
      )}
      <View aria-live="polite">
        {invitations.length > 0 && (
          <ListCard>
            {invitations.map((invitation) => (
              <InvitationRow key={invitation.id} seriesId={meeting.id} invitation={invitation} />
            ))}
          </ListCard>
        )}
      </View>
    </View>
  );
}
