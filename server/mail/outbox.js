/**
 * The transactional outbox for every mail except sign-in codes. A recipient's pending mails share
 * one `nextAttemptAt` and are sent in queue order, so a retry cannot reorder two notices.
 */
import { randomUUID } from 'node:crypto';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../time.js';
import { consumeQuota } from '../users/quotas.js';
import { composeMail } from './compose.js';

const INITIAL_BACKOFF_MS = 2 * SECOND_MS;
const MAX_BACKOFF_MS = 15 * MINUTE_MS;
const FAILED_MAIL_RETENTION_MS = 30 * DAY_MS;

/** The outbox without invitations to deleted series, which are held in case of a restore. */
const FROM_ACTIVE_MAILS = `FROM outbox
  LEFT JOIN invitations ON invitations.id = invitationId
  LEFT JOIN meetingSeries ON meetingSeries.id = meetingSeriesId
  WHERE deletedAt IS NULL`;

const rescheduleMails = ({ db }, recipient, nextAttemptAt) =>
  db.run(
    'UPDATE outbox SET nextAttemptAt = ? WHERE recipient = ? AND nextAttemptAt IS NOT NULL',
    nextAttemptAt,
    recipient,
  );

/** Inserts one mail per address in `recipients`, charged to the quota of `context.user`, if any. */
export function enqueueMail(context, { kind, recipients, document, invitationId = null }) {
  const { db, now, user, settings } = context;
  const mail = { kind, invitationId, now, ...composeMail(document, settings) };
  for (const recipient of recipients) {
    if (user) consumeQuota(context, 'mail', user.id);
    rescheduleMails(context, recipient, 0);
    db.run(
      `INSERT INTO outbox
         (id, recipient, kind, invitationId, createdAt, nextAttemptAt, subject, text, html)
       VALUES (:id, :recipient, :kind, :invitationId, :now, 0, :subject, :text, :html)`,
      { ...mail, id: randomUUID(), recipient },
    );
  }
  context.emit('mailEnqueued');
}

/** Returns each recipient's oldest due mail. */
export const listDueMails = ({ db, now }, limit) =>
  db.all(
    `SELECT id, recipient AS "to", kind, invitationId, subject, text, html FROM outbox
     WHERE rowid IN (
       SELECT min(outbox.rowid) ${FROM_ACTIVE_MAILS} AND nextAttemptAt <= ? GROUP BY recipient)
     ORDER BY attempts, rowid LIMIT ?`,
    now,
    limit,
  );

export const deleteMail = ({ db }, id) => db.run('DELETE FROM outbox WHERE id = ?', id);

/** Applies exponential backoff to every pending mail of the recipient of `mail`. */
export function recordTransientFailure(context, mail, errorMessage) {
  const attemptCounts = context.db.getColumn(
    `UPDATE outbox SET attempts = attempts + 1, error = ?
     WHERE recipient = ? AND nextAttemptAt IS NOT NULL RETURNING attempts`,
    errorMessage,
    mail.to,
  );
  const backoffMs = INITIAL_BACKOFF_MS * 2 ** (Math.min(...attemptCounts) - 1);
  rescheduleMails(context, mail.to, context.now + Math.min(backoffMs, MAX_BACKOFF_MS));
}

/** Stops the retries of `mail`. Its row is retained for `listFailingMails`. */
export function recordPermanentFailure({ db, emit }, mail, errorMessage) {
  db.run(
    'UPDATE outbox SET attempts = attempts + 1, error = ?, nextAttemptAt = NULL WHERE id = ?',
    errorMessage,
    mail.id,
  );
  const seriesId = db.getValue(
    'UPDATE invitations SET mailError = ? WHERE id = ? RETURNING meetingSeriesId',
    errorMessage,
    mail.invitationId,
  );
  if (seriesId) emit('meetingChanged', { seriesId });
}

export const resetBackoff = ({ db }) =>
  db.run('UPDATE outbox SET nextAttemptAt = 0 WHERE nextAttemptAt > 0');

export const deleteExpiredFailures = ({ db, now }) =>
  db.run(
    'DELETE FROM outbox WHERE nextAttemptAt IS NULL AND createdAt < ?',
    now - FAILED_MAIL_RETENTION_MS,
  );

export const deleteRecipientMails = ({ db }, recipient) =>
  db.run('DELETE FROM outbox WHERE recipient = ?', recipient);

/** Omits the subject, because an administrator has no access to other users' meetings. */
export const listFailingMails = ({ db }) =>
  db
    .all(
      `SELECT outbox.id, recipient AS "to", kind, error, attempts, nextAttemptAt IS NULL AS gaveUp
       ${FROM_ACTIVE_MAILS} AND error IS NOT NULL ORDER BY outbox.rowid DESC LIMIT 100`,
    )
    .map((mail) => ({ ...mail, gaveUp: Boolean(mail.gaveUp) }));
