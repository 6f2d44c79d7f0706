import { RateLimitError } from '../api/errors.js';
import { DAY_MS, HOUR_MS } from '../time.js';
import { countUses, getLastUseTime, recordUse } from '../users/quotas.js';

const USE_KIND = 'signInFailure';

/** `limit` failures within `windowMs` lock the address for `windowMs` after the last failure. */
const LOCKOUT_RULES = [
  {
    limit: 20,
    windowMs: DAY_MS,
    message: 'Too many wrong codes: after 20 in a day, this address cannot sign in for a day',
  },
  {
    limit: 10,
    windowMs: HOUR_MS,
    message: 'Too many wrong codes: after 10 in an hour, this address cannot sign in for an hour',
  },
];

export const recordSignInFailure = (context, email) => recordUse(context, USE_KIND, email);

/** Throws a 429 while `email` is locked out. */
export function assertNotLockedOut(context, email) {
  const lastFailureAt = getLastUseTime(context, USE_KIND, email);
  if (lastFailureAt === null) return;

  for (const { limit, windowMs, message } of LOCKOUT_RULES) {
    const failureCount = countUses(context, USE_KIND, email, lastFailureAt - windowMs);
    const isLockedOut = failureCount >= limit && context.now < lastFailureAt + windowMs;
    if (isLockedOut) throw new RateLimitError(message);
  }
}
