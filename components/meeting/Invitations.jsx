import { View } from 'react-native';
import { useForm } from '../../hooks/useForm';
import { useMutation } from '../../hooks/useMutation';
import { getAddressListError, submitAddresses } from '../../utils/addressList';
import { joinDetails } from '../../utils/labels';
import { getPendingInvitations } from '../../utils/meetings';
import { Button } from '../Button';
import { ListCard } from '../Card';
import { IconButton } from '../IconButton';
import { ListRow } from '../ListRow';
import { EMAIL_INPUT_PROPS, TextField } from '../TextField';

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

/** The "Invite by email" field and the pending invitations of `meeting`. */
export function Invitations({ meeting, notify }) {
  const invitations = getPendingInvitations(meeting);
  const form = useForm({
    draftName: `invite:${meeting.id}`,
    initialValues: { addresses: '' },
    validate: ({ addresses }) => ({ addresses: getAddressListError(addresses) }),
    onSubmit: (api, { addresses }, formControls) =>
      submitAddresses(addresses, formControls, ({ email }) =>
        api.createInvitation(meeting.id, email, { notify }),
      ),
  });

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
