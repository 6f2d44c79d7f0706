/**
 * Sliding-window quotas, counted in the database so that a restart does not reset them. `subject`
 * is an email address or a user id.
 */
import { RateLimitError } from '../api/errors.js';
import { DAY_MS, MINUTE_MS } from '../time.js';

/** A one-day lockout depends on the failures of the day before it started. */
const RETENTION_MS = 2 * DAY_MS;

const QUOTAS = {
  code: {
    limit: 5,
    windowMs: 15 * MINUTE_MS,
    message: 'Too many codes: the limit is 5 in 15 minutes. Use the last one, or wait a little',
  },
  mail: {
    limit: 1000,
    windowMs: DAY_MS,
    message: 'Too many emails: the limit is 1,000 a day for each person',
  },
  invitation: {
    limit: 200,
    windowMs: DAY_MS,
    message: 'Too many invitations: the limit is 200 a day for each person',
  },
};

export const countUses = ({ db }, kind, subject, since) =>
  db.getValue(
    'SELECT count(*) FROM quotaUses WHERE kind = :kind AND subject = :subject AND usedAt > :since',
    { kind, subject, since },
  );

/** Returns the time of the latest use, or null. */
export const getLastUseTime = ({ db }, kind, subject) =>
  db.getValue('SELECT max(usedAt) FROM quotaUses WHERE kind = ? AND subject = ?', kind, subject);

export function recordUse({ db, now }, kind, subject) {
  db.run('DELETE FROM quotaUses WHERE usedAt < ?', now - RETENTION_MS);
  db.run('INSERT INTO quotaUses (kind, subject, usedAt) VALUES (?, ?, ?)', kind, subject, now);
}

/** Records one use of the quota `kind`, or throws a 429 that names its limit. */
export function consumeQuota(context, kind, subject) {
  const { limit, windowMs, message } = QUOTAS[kind];
  const useCount = countUses(context, kind, subject, context.now - windowMs);
  if (useCount >= limit) throw new RateLimitError(message);
  recordUse(context, kind, subject);
}
