import groupBy from 'lodash/groupBy.js';
import { formatDueDate } from '../../domain/recap.js';
import { formatCount } from '../../domain/text.js';
import { enqueueMail } from '../mail/outbox.js';
import { toInstant, toLocalDate } from '../occurrences/timeZones.js';
import { DAY_MS, HOUR_MS } from '../time.js';
import { getActionItemsLink } from '../web/links.js';

const REMINDER_HOUR = 7;

/**
 * If the system clock is set back by up to this much, the checkpoint is kept and no reminder repeats.
 * A checkpoint further ahead is reset, because it would suppress every reminder until that date.
 */
const MAX_CLOCK_CORRECTION_MS = DAY_MS;

export const areRemindersEnabled = ({ db }, userId) =>
  !db.getValue('SELECT 1 FROM reminderOptOuts WHERE userId = ?', userId);

export function setRemindersEnabled({ db }, userId, isEnabled) {
  if (isEnabled) db.run('DELETE FROM reminderOptOuts WHERE userId = ?', userId);
  else db.run('INSERT OR IGNORE INTO reminderOptOuts VALUES (?)', userId);
}

/** Returns the open items due today in their series' zone, for assignees who accept reminders. */
const listItemsDueToday = ({ db, now }) =>
  db
    .all(
      `SELECT actionItems.title, dueDate, timeZone, users.email,
         coalesce(overrideTitle, meetingSeries.title) AS meetingTitle
       FROM actionItems
       JOIN users ON users.id = assigneeId
       JOIN occurrences ON occurrences.id = occurrenceId
       JOIN meetingSeries ON meetingSeries.id = actionItems.seriesId
       WHERE status = 'open' AND dueDate BETWEEN ? AND ? AND deletedAt IS NULL
         AND users.active AND assigneeId NOT IN (SELECT userId FROM reminderOptOuts)
       ORDER BY actionItems.rowid`,
      toLocalDate(now - DAY_MS, 'UTC'),
      toLocalDate(now + DAY_MS, 'UTC'),
    )
    .filter(({ dueDate, timeZone }) => dueDate === toLocalDate(now, timeZone));

const getReminderTime = ({ dueDate, timeZone }) =>
  toInstant(Date.parse(dueDate) + REMINDER_HOUR * HOUR_MS, timeZone);

function buildReminderDocument(settings, items) {
  const title = `${formatCount(items.length, 'action item')} due today`;
  const lines = items.map((item) => ({ text: item.title, detail: item.meetingTitle }));
  return {
    subject: title,
    eyebrow: 'Reminder',
    title,
    sections: [{ heading: formatDueDate(items[0].dueDate), lines }],
    link: getActionItemsLink(settings),
    footnote: 'You can turn these reminders off in Vestry, under Account.',
  };
}

/**
 * Enqueues the reminders scheduled since the previous call. The checkpoint commits with the mails,
 * so a restart neither repeats a reminder nor skips one whose due date is still today.
 */
export function enqueueReminders(context) {
  const { db, now, settings } = context;
  const processedUntil = db.getValue('SELECT processedUntil FROM reminderCheckpoint');
  const items = listItemsDueToday(context).filter((item) => {
    const reminderTime = getReminderTime(item);
    return reminderTime > processedUntil && reminderTime <= now;
  });
  for (const [email, assignedItems] of Object.entries(groupBy(items, 'email'))) {
    const document = buildReminderDocument(settings, assignedItems);
    enqueueMail(context, { kind: 'reminder', recipients: [email], document });
  }

  const isSmallClockCorrection =
    now < processedUntil && processedUntil - now <= MAX_CLOCK_CORRECTION_MS;
  if (!isSmallClockCorrection) db.run('UPDATE reminderCheckpoint SET processedUntil = ?', now);
}
