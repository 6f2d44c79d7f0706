import { hash, randomBytes } from 'node:crypto';
import { toStorageError } from '../api/errors.js';
import { DAY_MS, MINUTE_MS } from '../time.js';
import { toUser, USER_COLUMNS } from './users.js';

const TOKEN_BYTES = 32;
const IDLE_TIMEOUT_MS = 30 * DAY_MS;

/** `lastUsedAt` is updated at most once per interval, so that most reads write nothing. */
const RENEWAL_INTERVAL_MS = MINUTE_MS;

const hashToken = (token) => hash('sha256', token);

/** Returns the token of a new session. Only its hash is stored. */
export function createSession({ db, now }, userId) {
  const token = randomBytes(TOKEN_BYTES).toString('base64url');
  db.run('DELETE FROM sessions WHERE lastUsedAt <= ?', now - IDLE_TIMEOUT_MS);
  db.run(
    'INSERT INTO sessions (tokenHash, userId, lastUsedAt) VALUES (:tokenHash, :userId, :now)',
    { tokenHash: hashToken(token), userId, now },
  );
  return token;
}

/** Best effort: a read must neither wait nor fail because the database is locked or full. */
function renewSession({ db, now }, tokenHash) {
  const busyTimeoutMs = db.pragma('busy_timeout', { simple: true });
  db.pragma('busy_timeout = 0');
  try {
    db.run('UPDATE sessions SET lastUsedAt = ? WHERE tokenHash = ?', now, tokenHash);
  } catch (error) {
    if (!toStorageError(error)) throw error;
  } finally {
    db.pragma(`busy_timeout = ${busyTimeoutMs}`);
  }
}

/** Renews and returns the session `{ tokenHash, user }`, or null if `token` is not valid. */
export function authenticateToken(context, token) {
  if (typeof token !== 'string') return null;
  const tokenHash = hashToken(token);
  const row = context.db.get(
    `SELECT ${USER_COLUMNS}, lastUsedAt FROM sessions JOIN users ON users.id = userId
     WHERE tokenHash = ? AND lastUsedAt > ?`,
    tokenHash,
    context.now - IDLE_TIMEOUT_MS,
  );
  if (!row) return null;
  if (context.now - row.lastUsedAt >= RENEWAL_INTERVAL_MS) renewSession(context, tokenHash);
  return { tokenHash, user: toUser(context, row) };
}

/** Unlike `authenticateToken`, does not renew the session. */
export const isSessionValid = ({ db, now }, tokenHash) =>
  db.getValue(
    'SELECT 1 FROM sessions WHERE tokenHash = ? AND lastUsedAt > ?',
    tokenHash,
    now - IDLE_TIMEOUT_MS,
  ) === 1;

export function deleteSession({ db, emit }, { tokenHash }) {
  db.run('DELETE FROM sessions WHERE tokenHash = ?', tokenHash);
  emit('sessionsEnded', { tokenHashes: [tokenHash] });
}

export function deleteUserSessions({ db, emit }, userId) {
  const tokenHashes = db.getColumn(
    'DELETE FROM sessions WHERE userId = ? RETURNING tokenHash',
    userId,
  );
  emit('sessionsEnded', { tokenHashes });
}
