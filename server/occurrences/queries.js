/** Read-only queries that merge stored occurrences with virtual ones. */
import range from 'lodash/range.js';
import { LIMITS } from '../../domain/limits.js';
import { DAY_MS, MINUTE_MS } from '../time.js';
import { createVirtualOccurrence, isSlotStored, toOccurrence } from './occurrences.js';
import { getLastSlot, getSlotFrom, isRecurring } from './pattern.js';
import { toDateString } from './timeZones.js';

/** Orders occurrences by start and then by id, as the SQL in this module does. */
export function compareOccurrences(a, b) {
  if (a.startAt !== b.startAt) return a.startAt - b.startAt;
  if (a.id === b.id) return 0;
  return a.id < b.id ? -1 : 1;
}

const pickEarliest = (...candidates) => candidates.filter(Boolean).sort(compareOccurrences).at(0);
const pickLatest = (...candidates) => candidates.filter(Boolean).sort(compareOccurrences).at(-1);

const selectStored = ({ db }, series, clauses, ...parameters) =>
  db
    .all(`SELECT * FROM occurrences WHERE seriesId = ? ${clauses}`, series.id, ...parameters)
    .map((row) => toOccurrence(series, row));

/** Returns the stored occurrences of `series` that start at or after `from`, ordered by start. */
export const listStoredOccurrences = (context, series, from) =>
  selectStored(context, series, 'AND startAt >= ? ORDER BY startAt, id', from);

/** Returns the virtual occurrences of `series` that start in [from, to), ordered by start. */
export function listVirtualOccurrences({ db, now }, series, from, to) {
  if (!isRecurring(series)) return [];
  const startSlot = Math.max(getSlotFrom(series, from), series.firstSlot);
  const endSlot = Math.min(getSlotFrom(series, to), getLastSlot(series, now) + 1);
  if (startSlot >= endSlot) return [];

  const sql = 'SELECT slot FROM occurrences WHERE seriesId = ? AND slot >= ? AND slot < ?';
  const storedSlots = new Set(db.getColumn(sql, series.id, startSlot, endSlot));
  return range(startSlot, endSlot)
    .filter((slot) => !storedSlots.has(slot))
    .map((slot) => createVirtualOccurrence(series, slot));
}

/** Returns the first virtual occurrence ordered after `cursor`, which is `{ startAt, id }`. */
export function findVirtualAfter(context, series, cursor) {
  if (!isRecurring(series)) return undefined;
  const startSlot = Math.max(getSlotFrom(series, cursor.startAt), series.firstSlot);
  const lastSlot = getLastSlot(series, context.now);
  for (let slot = startSlot; slot <= lastSlot; slot += 1) {
    if (isSlotStored(context, series, slot)) continue;
    const occurrence = createVirtualOccurrence(series, slot);
    if (compareOccurrences(occurrence, cursor) > 0) return occurrence;
  }
  return undefined;
}

/** Returns the last virtual occurrence that is before `cursor` and starts at or after `from`. */
function findVirtualBefore(context, series, cursor, from) {
  if (!isRecurring(series)) return undefined;
  const maxSlot = Math.min(getSlotFrom(series, cursor.startAt), getLastSlot(series, context.now));
  const minSlot = Math.max(getSlotFrom(series, from), series.firstSlot);
  for (let slot = maxSlot; slot >= minSlot; slot -= 1) {
    if (isSlotStored(context, series, slot)) continue;
    const occurrence = createVirtualOccurrence(series, slot);
    if (compareOccurrences(occurrence, cursor) < 0) return occurrence;
  }
  return undefined;
}

/** Returns the occurrence after `cursor` (`{ startAt, id }`), cancelled or not, or undefined. */
export function findNextOccurrence(context, series, cursor) {
  const clauses = 'AND (startAt, id) > (?, ?) ORDER BY startAt, id LIMIT 1';
  const [stored] = selectStored(context, series, clauses, cursor.startAt, cursor.id);
  return pickEarliest(stored, findVirtualAfter(context, series, cursor));
}

/** Returns the occurrence before `cursor` (`{ startAt, id }`), cancelled or not, or undefined. */
export function findPreviousOccurrence(context, series, cursor) {
  const clauses = 'AND (startAt, id) < (?, ?) ORDER BY startAt DESC, id DESC LIMIT 1';
  const [stored] = selectStored(context, series, clauses, cursor.startAt, cursor.id);
  return pickLatest(stored, findVirtualBefore(context, series, cursor, stored?.startAt ?? 0));
}

/** Returns the first occurrence that starts at or after `from` and is not cancelled. */
export function findScheduledOccurrence(context, series, from) {
  const clauses = 'AND startAt >= ? AND NOT cancelled ORDER BY startAt, id LIMIT 1';
  const [stored] = selectStored(context, series, clauses, from);
  return pickEarliest(stored, findVirtualAfter(context, series, { startAt: from, id: '' }));
}

function findUnfinishedOccurrence(context, series) {
  const { now } = context;
  const [stored] = selectStored(
    context,
    series,
    `AND startAt > ? AND startAt + coalesce(overrideDuration, originalDuration) * ${MINUTE_MS} > ?
     AND NOT cancelled ORDER BY startAt, id LIMIT 1`,
    now - LIMITS.maxDurationMin * MINUTE_MS,
    now,
  );
  const cursor = { startAt: now - series.durationMin * MINUTE_MS + 1, id: '' };
  return pickEarliest(stored, findVirtualAfter(context, series, cursor));
}

const END_CURSOR = { startAt: Date.UTC(9999, 0), id: '' };

/** Returns the first occurrence that is neither finished nor cancelled, or else the last one. */
export const findCurrentOccurrence = (context, series) =>
  findUnfinishedOccurrence(context, series) ?? findPreviousOccurrence(context, series, END_CURSOR);

const REPEATING_ITEM_COUNT =
  '(SELECT count(*) FROM agendaItems WHERE seriesId = series.id AND occurrenceId IS NULL)';

// In both queries below, CROSS JOIN fixes the join order. Starting from the date index makes their
// cost depend on the requested range and not on the length of the user's history.

function listUserStoredOccurrences({ db }, userId, from, to) {
  const rows = db.all(
    `SELECT occurrences.*, series.title, series.location, series.recurrence,
       ${REPEATING_ITEM_COUNT} + (SELECT count(*) FROM agendaItems
         WHERE seriesId = series.id AND occurrenceId = occurrences.id) AS agendaCount,
       (SELECT count(doneAt) FROM agendaRecords WHERE occurrenceId = occurrences.id) AS doneCount
     FROM occurrences
     CROSS JOIN participants ON participants.seriesId = occurrences.seriesId AND userId = :userId
     CROSS JOIN meetingSeries AS series ON series.id = occurrences.seriesId
     WHERE occurrences.startAt >= :from AND occurrences.startAt < :to AND deletedAt IS NULL`,
    { userId, from, to },
  );
  return rows.map((row) => {
    const { title, location, recurrence, agendaCount, doneCount } = row;
    const occurrence = toOccurrence({ title, location, recurrence }, row);
    return Object.assign(occurrence, { agendaCount, openAgendaCount: agendaCount - doneCount });
  });
}

function listUserVirtualOccurrences(context, userId, from, to) {
  const recurringSeries = context.db.all(
    `SELECT series.*, ${REPEATING_ITEM_COUNT} AS agendaCount
     FROM meetingSeries AS series
     CROSS JOIN participants ON participants.seriesId = series.id AND userId = :userId
     WHERE recurrence <> 'none' AND deletedAt IS NULL
       AND coalesce(recurrenceUntil, '9999') >= :earliestLocalDate`,
    { userId, earliestLocalDate: toDateString(from - DAY_MS) },
  );
  return recurringSeries.flatMap((series) => {
    const counts = { agendaCount: series.agendaCount, openAgendaCount: series.agendaCount };
    const occurrences = listVirtualOccurrences(context, series, from, to);
    return occurrences.map((occurrence) => Object.assign(occurrence, counts));
  });
}

/**
 * Returns the occurrences of `userId` that start in [from, to), including cancelled ones, ordered
 * by start. Each also has `agendaCount` and `openAgendaCount`.
 */
export const listUserOccurrences = (context, userId, from, to) =>
  [
    ...listUserStoredOccurrences(context, userId, from, to),
    ...listUserVirtualOccurrences(context, userId, from, to),
  ].sort(compareOccurrences);
