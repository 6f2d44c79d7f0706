import { hash } from 'node:crypto';
import { buildRecapDocument } from '../../domain/recap.js';
import { getDisplayName } from '../../domain/users.js';
import { enqueueMail } from '../mail/outbox.js';
import { MINUTE_MS } from '../time.js';
import { getOccurrenceLink } from '../web/links.js';

/** A recap that equals its occurrence's previous one within this window is treated as a retry. */
const RETRY_WINDOW_MS = 5 * MINUTE_MS;

const isRetry = ({ db, now }, occurrenceId, contentHash) =>
  db.getValue(
    'SELECT 1 FROM latestRecaps WHERE occurrenceId = ? AND contentHash = ? AND createdAt > ?',
    occurrenceId,
    contentHash,
    now - RETRY_WINDOW_MS,
  ) === 1;

/** Enqueues the recap of `detail`, an API Detail, for every participant, unless it is a retry. */
export function enqueueRecap(context, detail) {
  const { db, now, settings, user } = context;
  const recipients = detail.meeting.participants.map(({ email }) => email);
  const document = {
    ...buildRecapDocument(detail),
    link: getOccurrenceLink(settings, detail.id),
    footnote: `Sent to everyone in this meeting by ${getDisplayName(user)}.`,
  };
  const contentHash = hash('sha256', JSON.stringify({ recipients, document }));
  if (isRetry(context, detail.id, contentHash)) return;

  db.run('REPLACE INTO latestRecaps VALUES (?, ?, ?)', detail.id, contentHash, now);
  enqueueMail(context, { kind: 'recap', recipients, document });
}
