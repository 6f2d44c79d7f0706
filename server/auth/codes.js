import { hash, randomInt } from 'node:crypto';
import { LIMITS } from '../../domain/limits.js';
import { MINUTE_MS } from '../time.js';

const CODE_LIFETIME_MS = 10 * MINUTE_MS;

/** Requesting a new code must not invalidate the previous one, which may still be in transit. */
const VALID_CODE_COUNT = 2;

const hashCode = (email, code) => hash('sha256', `${email} ${code}`);

/** Stores the hash of a new code for `email`. The plain code is only in the `codeIssued` event. */
export function issueCode({ db, now, emit }, email) {
  const code = String(randomInt(10 ** LIMITS.codeDigits)).padStart(LIMITS.codeDigits, '0');
  db.run(
    'INSERT INTO signInCodes (email, codeHash, expiresAt) VALUES (?, ?, ?)',
    email,
    hashCode(email, code),
    now + CODE_LIFETIME_MS,
  );
  db.run(
    `DELETE FROM signInCodes WHERE expiresAt <= :now OR id IN (
       SELECT id FROM signInCodes WHERE email = :email
       ORDER BY id DESC LIMIT -1 OFFSET ${VALID_CODE_COUNT})`,
    { email, now },
  );
  emit('codeIssued', { email, code });
}

/** Marks `code` as used. Returns false if it is not a valid code for `email`. */
export function consumeCode({ db, now }, email, code) {
  const { changes } = db.run(
    'UPDATE signInCodes SET isUsed = 1 WHERE codeHash = ? AND expiresAt > ? AND NOT isUsed',
    hashCode(email, code.replace(/\s/g, '')),
    now,
  );
  return changes > 0;
}

export function deleteCodes({ db }, email) {
  db.run('DELETE FROM signInCodes WHERE email = ?', email);
}
