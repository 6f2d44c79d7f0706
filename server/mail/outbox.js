/**
 * Every mail but the sign-in code waits here until the mail server takes it. One person's mails
 * fall due together and leave in order, so "moved to 10:00" never arrives after "moved to 11:00".
 */
import { randomUUID } from 'node:crypto';
import { DAY_MS, MINUTE_MS } from '../time.js';
import { spend } from '../users/allowances.js';
import { composeMail } from './compose.js';

const FIRST_PAUSE = 2000;
const LONGEST_PAUSE = 15 * MINUTE_MS;
const REFUSALS_KEPT = 30 * DAY_MS;

const reschedule = ({ db }, recipient, at) =>
  db.run(
    'UPDATE outbox SET nextAttemptAt = :at WHERE recipient = :recipient AND nextAttemptAt <> :at',
    { at, recipient },
  );

/** Writes one mail for each address in `to`, counted against the user who caused it, if any did. */
export function queueMail(call, { kind, to, letter, invitationId = null }) {
  const mail = { kind, invitationId, now: call.now, ...composeMail(letter, call.settings) };
  for (const recipient of to) {
    if (call.user) spend(call, 'mail', call.user.id);
    reschedule(call, recipient, 0);
    call.db.run(
      `INSERT INTO outbox
         (id, recipient, kind, invitationId, createdAt, nextAttemptAt, subject, text, html)
       VALUES (:id, :recipient, :kind, :invitationId, :now, 0, :subject, :text, :html)`,
      { ...mail, id: randomUUID(), recipient },
    );
  }
  call.emit('mailQueued');
}

/** The oldest due mail of `count` people. An invitation waits while its meeting is deleted. */
export const listDueMails = ({ db, now }, count) =>
  db.all(
    `SELECT id, recipient AS "to", kind, invitationId, subject, text, html FROM outbox
     WHERE rowid IN (
       SELECT min(outbox.rowid) FROM outbox
       LEFT JOIN invitations ON invitations.id = invitationId
       LEFT JOIN meetingSeries ON meetingSeries.id = meetingSeriesId
       WHERE nextAttemptAt <= ? AND deletedAt IS NULL
       GROUP BY recipient)
     ORDER BY rowid LIMIT ?`,
    now,
    count,
  );

export const removeMail = ({ db }, { id }) => db.run('DELETE FROM outbox WHERE id = ?', id);

/** After a failure that may pass. Each pause is twice the one before. */
export function postponeMail(call, { to }, error) {
  const attempts = call.db.getColumn(
    `UPDATE outbox SET attempts = attempts + 1, error = ?
     WHERE recipient = ? AND nextAttemptAt IS NOT NULL RETURNING attempts`,
    error,
    to,
  );
  const pause = FIRST_PAUSE * 2 ** (Math.min(...attempts) - 1);
  reschedule(call, to, call.now + Math.min(pause, LONGEST_PAUSE));
}

/** After a refusal for good. The mail stays for a while, for the administrators to see. */
export function giveUpMail({ db, emit }, { id, invitationId }, error) {
  db.run(
    'UPDATE outbox SET attempts = attempts + 1, error = ?, nextAttemptAt = NULL WHERE id = ?',
    error,
    id,
  );
  const seriesId = db.getValue(
    'UPDATE invitations SET mailError = ? WHERE id = ? RETURNING meetingSeriesId',
    error,
    invitationId,
  );
  if (seriesId) emit('meetingChanged', { seriesId });
}

export const makeAllMailDue = ({ db }) =>
  db.run('UPDATE outbox SET nextAttemptAt = 0 WHERE nextAttemptAt > 0');

export const forgetOldRefusals = ({ db, now }) =>
  db.run('DELETE FROM outbox WHERE nextAttemptAt IS NULL AND createdAt < ?', now - REFUSALS_KEPT);

export const discardMailTo = ({ db }, recipient) =>
  db.run('DELETE FROM outbox WHERE recipient = ?', recipient);

/** Without their subjects, since administrators have no access to other people's meetings. */
export const listFailingMails = ({ db }) =>
  db
    .all(
      `SELECT id, recipient AS "to", kind, error, attempts, nextAttemptAt IS NULL AS gaveUp
       FROM outbox WHERE error IS NOT NULL ORDER BY rowid DESC LIMIT 100`,
    )
    .map((mail) => ({ ...mail, gaveUp: Boolean(mail.gaveUp) }));
