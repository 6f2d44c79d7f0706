import { useState } from 'react';
import { getAddressListError, submitAddresses } from '../utils/addressList';
import { useForm } from './useForm';

/**
 * The "Invite by email" form of `meeting`. `addedEmails` are the addresses of the last submission
 * that belong to existing users, who become participants without an invitation.
 */
export function useInvitationForm(meeting, notify) {
  const [addedEmails, setAddedEmails] = useState([]);

  function inviteAddresses(api, { addresses }, formControls) {
    setAddedEmails([]);
    return submitAddresses(addresses, formControls, async ({ email }) => {
      const { status } = await api.createInvitation(meeting.id, email, { notify });
      if (status === 'added') setAddedEmails((emails) => [...emails, email]);
    });
  }

  const form = useForm({
    draftName: `invite:${meeting.id}`,
    initialValues: { addresses: '' },
    validate: ({ addresses }) => ({ addresses: getAddressListError(addresses) }),
    onSubmit: inviteAddresses,
  });
  return { ...form, addedEmails };
}
