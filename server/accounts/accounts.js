/** Administrators' operations on accounts, which span several features. */
import { removeUserFromAllSeries, restoreDormantSeries } from '../access/participants.js';
import { ConflictError, IdConflictError, ValidationError } from '../api/errors.js';
import { deleteCodes } from '../auth/codes.js';
import { deleteFeed } from '../feed/feeds.js';
import { acceptInvitations, deletePendingInvitations } from '../invitations/invitations.js';
import { deleteRecipientMails } from '../mail/outbox.js';
import { deleteUserSessions } from '../users/sessions.js';
import { createUser, findActiveUser, findUser, setUserActive } from '../users/users.js';

function assertAddressAvailable(context, email) {
  if (findActiveUser(context, email)) {
    throw new ConflictError('address_in_use', `Someone on the team already uses ${email}`);
  }
}

/** Always creates a new account, even if `email` belonged to a deactivated one. */
export function addAccount(context, { id, email, displayName }) {
  const existing = id && findUser(context, id);
  if (existing) {
    if (existing.email !== email) throw new IdConflictError();
    return existing;
  }

  assertAddressAvailable(context, email);
  const user = createUser(context, { id, email, displayName });
  context.emit('userAdded', { user });
  acceptInvitations(context, user);
  return user;
}

export function deactivateAccount(context, account) {
  if (account.id === context.user.id) {
    throw new ValidationError({
      active: 'You cannot deactivate yourself. Ask another administrator',
    });
  }

  const user = setUserActive(context, account, false);
  deleteUserSessions(context, user.id);
  deleteFeed(context, user.id);
  // The address may be reused, so no code or unsent mail can carry over to its next account.
  deleteCodes(context, user.email);
  deleteRecipientMails(context, user.email);
  const dormantSeriesIds = removeUserFromAllSeries(context, user.id);
  for (const seriesId of dormantSeriesIds) deletePendingInvitations(context, seriesId);
  return user;
}

export function reactivateAccount(context, account) {
  assertAddressAvailable(context, account.email);
  const user = setUserActive(context, account, true);
  restoreDormantSeries(context, user.id);
  return user;
}
