/** Rations that are counted in the database, for an address or a user (the `subject`). */
import { RateLimitError } from '../api/errors.js';
import { DAY_MS, MINUTE_MS } from '../time.js';

/** A day's lock looks back over the day before it began. */
const MEMORY = 2 * DAY_MS;

const ALLOWANCES = {
  code: {
    limit: 5,
    period: 15 * MINUTE_MS,
    message: 'Too many codes: the limit is 5 in 15 minutes. Use the last one, or wait a little',
  },
  mail: {
    limit: 1000,
    period: DAY_MS,
    message: 'Too many emails: the limit is 1,000 a day for each person',
  },
  invitation: {
    limit: 200,
    period: DAY_MS,
    message: 'Too many invitations: the limit is 200 a day for each person',
  },
};

export const countUses = ({ db }, kind, subject, since) =>
  db.getValue(
    'SELECT count(*) FROM allowanceUses WHERE kind = :kind AND subject = :subject AND usedAt > :since',
    { kind, subject, since },
  );

export const lastUse = ({ db }, kind, subject) =>
  db.getValue(
    'SELECT max(usedAt) FROM allowanceUses WHERE kind = ? AND subject = ?',
    kind,
    subject,
  );

export function recordUse({ db, now }, kind, subject) {
  db.run('DELETE FROM allowanceUses WHERE usedAt < ?', now - MEMORY);
  db.run('INSERT INTO allowanceUses VALUES (?, ?, ?)', kind, subject, now);
}

/** Uses one of an allowance, or throws a 429 that names it. */
export function spend(call, kind, subject) {
  const { limit, period, message } = ALLOWANCES[kind];
  if (countUses(call, kind, subject, call.now - period) >= limit) throw new RateLimitError(message);
  recordUse(call, kind, subject);
}
