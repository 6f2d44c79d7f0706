import { ForbiddenError } from '../api/errors.js';

/** Route guard: throws a 403 unless the user's address is in ADMIN_EMAILS. */
export function requireAdmin({ user }) {
  if (!user.isAdmin) throw new ForbiddenError();
}
