import { hash, randomBytes } from 'node:crypto';
import { toStorageError } from '../api/errors.js';
import { DAY_MS, MINUTE_MS } from '../time.js';
import { toUser, USER_COLUMNS } from './users.js';

const LIFETIME = 30 * DAY_MS;

/** A use is noted this often at most, so that reading does not wait for the disk. */
const RENEWAL_STEP = MINUTE_MS;

const hashOf = (token) => hash('sha256', token);

/** Gives the new session's token, of which only the hash is kept. */
export function startSession({ db, now }, userId) {
  const token = randomBytes(32).toString('base64url');
  db.run('DELETE FROM sessions WHERE lastUsedAt <= ?', now - LIFETIME);
  db.run('INSERT INTO sessions VALUES (?, ?, ?)', hashOf(token), userId, now);
  return token;
}

function renew({ db, now }, tokenHash) {
  try {
    db.run('UPDATE sessions SET lastUsedAt = ? WHERE tokenHash = ?', now, tokenHash);
  } catch (error) {
    // People can still read their meetings while the database is full or locked.
    if (!toStorageError(error)) throw error;
  }
}

/** The `{ tokenHash, user }` of a token that is still good, or null. Counts as a use. */
export function resumeSession(call, token) {
  if (typeof token !== 'string') return null;
  const tokenHash = hashOf(token);
  const row = call.db.get(
    `SELECT ${USER_COLUMNS}, lastUsedAt FROM sessions JOIN users ON users.id = userId
     WHERE tokenHash = ? AND lastUsedAt > ?`,
    tokenHash,
    call.now - LIFETIME,
  );
  if (!row) return null;
  if (call.now - row.lastUsedAt >= RENEWAL_STEP) renew(call, tokenHash);
  return { tokenHash, user: toUser(call, row) };
}

/** Whether a session is still good. Does not count as a use. */
export const isSessionLive = ({ db, now }, tokenHash) =>
  db.getValue('SELECT lastUsedAt FROM sessions WHERE tokenHash = ?', tokenHash) > now - LIFETIME;

export function endSession({ db, emit }, { tokenHash, user }) {
  db.run('DELETE FROM sessions WHERE tokenHash = ?', tokenHash);
  emit('sessionsEnded', { userId: user.id, tokenHashes: [tokenHash] });
}

export function endAllSessions({ db, emit }, userId) {
  const tokenHashes = db.getColumn(
    'DELETE FROM sessions WHERE userId = ? RETURNING tokenHash',
    userId,
  );
  emit('sessionsEnded', { userId, tokenHashes });
}
