import { ApiError } from '../api/errors.js';
import { acceptInvitations, hasPendingInvitation } from '../invitations/invitations.js';
import { consumeQuota } from '../users/quotas.js';
import { createSession } from '../users/sessions.js';
import { createUser, findActiveUser, isDeactivated } from '../users/users.js';
import { consumeCode, issueCode } from './codes.js';
import { assertNotLockedOut, recordSignInFailure } from './lockout.js';

const WRONG_CODE_MESSAGE = 'That code is wrong or has expired. Check it, or ask for a new one';

/** Some mail servers relay `user%host@domain` and `host!user@domain` to `user@host`. */
const ROUTING_CHARACTERS = /[%!]/;

function isStaffAddress({ staffDomains }, email) {
  const [localPart, domain] = email.split('@');
  return staffDomains.includes(domain) && !ROUTING_CHARACTERS.test(localPart);
}

const isStaffOrInvited = (context, email) =>
  context.settings.adminEmails.includes(email) ||
  isStaffAddress(context.settings, email) ||
  hasPendingInvitation(context, email);

/** The optional service `isAddressAllowed` replaces the rule for addresses with no account. */
function canSignIn(context, email) {
  const { isAddressAllowed = isStaffOrInvited } = context;
  if (findActiveUser(context, email)) return true;
  return !isDeactivated(context, email) && isAddressAllowed(context, email);
}

/** Every address consumes the quota, so the response does not reveal which ones can sign in. */
export function requestCode(context, email) {
  consumeQuota(context, 'code', email);
  if (canSignIn(context, email)) issueCode(context, email);
}

/**
 * Returns `{ token, user }`. For a wrong code it returns the 401 instead of throwing it, so that
 * the transaction commits the failure count.
 */
export function signIn(context, { email, code }) {
  assertNotLockedOut(context, email);
  // The address is checked again because its invitation may have been withdrawn since the request.
  if (!canSignIn(context, email) || !consumeCode(context, email, code)) {
    recordSignInFailure(context, email);
    const fields = { code: WRONG_CODE_MESSAGE };
    return new ApiError(401, 'wrong_code', WRONG_CODE_MESSAGE, { fields });
  }

  const user = findActiveUser(context, email) ?? createUser(context, { email });
  acceptInvitations(context, user);
  return { token: createSession(context, user.id), user };
}
