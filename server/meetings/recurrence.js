/** Edits that change which occurrences a series has: its recurrence and its end date. */
import sortBy from 'lodash/sortBy.js';
import { hasStarted, saveOccurrence, touchOccurrence } from '../occurrences/occurrences.js';
import {
  findSlotOnDate,
  isSlotInBounds,
  getLastSlot,
  getSlotFrom,
  getSlotStart,
  isRecurring,
} from '../occurrences/pattern.js';
import {
  findNextOccurrence,
  findScheduledOccurrence,
  listStoredOccurrences,
  listVirtualOccurrences,
} from '../occurrences/queries.js';
import { updateSeries } from '../occurrences/series.js';
import { toInstant, toLocalDate, toWallTime } from '../occurrences/timeZones.js';
import { DAY_MS } from '../time.js';
import { assertFutureStart, assertValidEndDate } from './validation.js';

/** Stores the virtual occurrences that start at or before `instant`, which fixes their times. */
export function storeOccurrencesThrough(context, series, instant) {
  if (!isRecurring(series)) return;
  for (const occurrence of listVirtualOccurrences(context, series, 0, instant + 1)) {
    saveOccurrence(context, occurrence);
  }
  const endSlot = Math.min(getSlotFrom(series, instant + 1), getLastSlot(series, context.now) + 1);
  updateSeries(context, series, { firstSlot: Math.max(series.firstSlot, endSlot) });
}

/**
 * Removes a stored occurrence from the schedule. Its row is cancelled and kept if a user has written
 * to it, or if `series` would otherwise generate its slot again; any other row is deleted.
 */
export function excludeOccurrence(context, series, occurrence) {
  const { id, slot, touched } = occurrence;
  if (touched || (slot !== null && isSlotInBounds(series, slot, context.now))) {
    saveOccurrence(context, occurrence, { cancelled: true });
  } else {
    context.db.run('DELETE FROM occurrences WHERE id = ?', id);
  }
}

/** Excludes the stored occurrences that start at or after `from` and have not started. */
function excludeUpcomingOccurrences(context, series, from) {
  const occurrences = listStoredOccurrences(context, series, Math.max(from, context.now + 1));
  for (const occurrence of occurrences) excludeOccurrence(context, series, occurrence);
}

const clearSlots = ({ db }, series) =>
  db.run('UPDATE occurrences SET slot = NULL WHERE seriesId = ?', series.id);

/** Sets the recurrence to 'none', which makes `edited` the last upcoming occurrence. */
export function removeRecurrence(context, series, edited) {
  storeOccurrencesThrough(context, series, Math.max(context.now, edited.startAt));
  clearSlots(context, series);
  excludeUpcomingOccurrences(context, series, edited.startAt + 1);
  updateSeries(context, series, { recurrence: 'none', monthlyBy: 'date', recurrenceUntil: null });
}

/** Assigns each stored occurrence without a slot to the new pattern's slot on its date, if any. */
function assignSlots(context, series) {
  const usedSlots = new Set([series.anchorSlot]);
  const unassigned = listStoredOccurrences(context, series, 0).filter(({ slot }) => slot === null);
  const isMoved = ({ overrideStart }) => overrideStart !== null;

  // If two occurrences share a date, a cancelled or individually moved one has lower priority.
  for (const occurrence of sortBy(unassigned, ['cancelled', isMoved])) {
    const slot = [occurrence.startAt, occurrence.originalStart]
      .map((instant) => findSlotOnDate(series, instant))
      .find((candidate) => candidate !== null && !usedSlots.has(candidate));
    if (slot === undefined) {
      if (!hasStarted(context, occurrence)) excludeOccurrence(context, series, occurrence);
      continue;
    }

    usedSlots.add(slot);
    const slotStart = getSlotStart(series, slot);
    const keepsTime = hasStarted(context, occurrence) || slotStart <= context.now;
    const originalStart = keepsTime ? occurrence.originalStart : slotStart;
    saveOccurrence(context, occurrence, { slot, originalStart });
  }
}

/**
 * Replaces the pattern with one anchored at `startAt`, the new start of `edited`. It generates no
 * occurrence before `edited` or in the past.
 */
export function changeRecurrence(context, series, edited, { recurrence, monthlyBy, startAt }) {
  const { now } = context;
  const isUpcoming = !hasStarted(context, edited);
  if (isUpcoming) assertFutureStart(context, startAt);
  storeOccurrencesThrough(context, series, Math.max(now, edited.startAt));
  clearSlots(context, series);

  updateSeries(context, series, {
    recurrence,
    monthlyBy,
    // The version is part of each occurrence id, so an old id never resolves to a new slot.
    patternVersion: series.patternVersion + 1,
    anchorSlot: 0,
    anchorWallTime: toWallTime(startAt, series.timeZone),
  });
  updateSeries(context, series, { firstSlot: Math.max(0, getSlotFrom(series, now + 1)) });

  const startDate = toLocalDate(startAt, series.timeZone);
  if (isUpcoming && series.recurrenceUntil !== null && series.recurrenceUntil < startDate) {
    updateSeries(context, series, { recurrenceUntil: startDate });
  }

  const newTime = isUpcoming ? { originalStart: startAt, overrideStart: null } : {};
  saveOccurrence(context, edited, { slot: 0, ...newTime });
  assignSlots(context, series);
}

/** An expired pattern resumes after now, and after any occurrence that a move left at its time. */
function getFirstSlotForExtension({ db, now }, series) {
  const lastSlot = getLastSlot(series, now);
  if (getSlotStart(series, lastSlot) > now) return series.firstSlot;
  const lastStart = db.getValue(
    'SELECT max(originalStart) FROM occurrences WHERE seriesId = ? AND slot <= ?',
    series.id,
    lastSlot,
  );
  return Math.max(series.firstSlot, getSlotFrom(series, Math.max(now, lastStart) + 1));
}

/** Sets the end date (null for none). Returns the first upcoming occurrence it removes, if any. */
export function changeEndDate(context, series, edited, recurrenceUntil) {
  const { now } = context;
  const firstOccurrence = findNextOccurrence(context, series, { startAt: 0, id: '' });
  assertValidEndDate(recurrenceUntil, firstOccurrence.startAt, series.timeZone);
  storeOccurrencesThrough(context, series, now);

  const isExtension =
    recurrenceUntil === null ||
    (series.recurrenceUntil !== null && recurrenceUntil > series.recurrenceUntil);
  if (isExtension) {
    const firstSlot = getFirstSlotForExtension(context, series);
    updateSeries(context, series, { recurrenceUntil, firstSlot });
    return undefined;
  }

  const endOfLastDay = toInstant(Date.parse(recurrenceUntil) + DAY_MS, series.timeZone);
  const cutoff = Math.max(endOfLastDay, now + 1);
  const firstRemoved = findScheduledOccurrence(context, series, cutoff);
  // The edited occurrence's id must stay valid, for the open screen and for a retried request.
  if (edited.startAt >= cutoff) touchOccurrence(context, edited);
  updateSeries(context, series, { recurrenceUntil });
  excludeUpcomingOccurrences(context, series, cutoff);
  return firstRemoved;
}
