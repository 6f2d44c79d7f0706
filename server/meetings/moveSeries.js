/** A new start for "All occurrences". Slots and ids are unchanged; only the anchor moves. */
import { ValidationError } from '../api/errors.js';
import { formatDateTime } from '../occurrences/format.js';
import { isLastWeekdayOfMonth } from '../occurrences/months.js';
import { hasStarted, saveOccurrence } from '../occurrences/occurrences.js';
import { getLastSlot, getSlotDate, getSlotFrom, getSlotStart } from '../occurrences/pattern.js';
import {
  compareOccurrences,
  findVirtualAfter,
  listStoredOccurrences,
  listVirtualOccurrences,
} from '../occurrences/queries.js';
import { updateSeries } from '../occurrences/series.js';
import { getStartOfDay, toLocalDate, toWallTime } from '../occurrences/timeZones.js';
import { storeOccurrencesThrough } from './recurrence.js';
import { assertFutureStart } from './validation.js';

function assertInPattern({ now }, series, { slot }) {
  const isAfterEndDate = series.recurrenceUntil !== null && slot > getLastSlot(series, now);
  if (slot === null || isAfterEndDate) {
    throw new ValidationError({
      startAt:
        'This date is no longer part of the repeating pattern. To move them all, start from one that is',
    });
  }
}

/** Returns the anchor columns of the pattern in which the slot of `edited` is at `startAt`. */
function getMovedAnchor(series, edited, startAt) {
  const { timeZone, recurrence } = series;
  const wallTime = toWallTime(startAt, timeZone);
  const date = toLocalDate(startAt, timeZone);
  const isSameDate =
    date === toLocalDate(edited.startAt, timeZone) || date === getSlotDate(series, edited.slot);

  // Anchoring at a clamped date such as 28 February would change the series' day of the month.
  if (isSameDate && ['monthly', 'yearly'].includes(recurrence)) {
    const timeOfDay = wallTime - getStartOfDay(wallTime);
    return { anchorWallTime: getStartOfDay(series.anchorWallTime) + timeOfDay };
  }

  const leavesLastWeek = series.monthlyBy === 'lastWeekday' && !isLastWeekdayOfMonth(wallTime);
  const monthlyBy = leavesLastWeek ? 'weekday' : series.monthlyBy;
  return { anchorSlot: edited.slot, anchorWallTime: wallTime, monthlyBy };
}

/** Returns a moved copy of `series`, with an end date that keeps the same last slot. */
function getMovedSeries({ now }, series, edited, startAt) {
  const movedSeries = { ...series, ...getMovedAnchor(series, edited, startAt) };
  const lastSlot = getLastSlot(series, now);
  if (series.recurrenceUntil !== null && getLastSlot(movedSeries, now) !== lastSlot) {
    movedSeries.recurrenceUntil = getSlotDate(movedSeries, lastSlot);
  }
  return movedSeries;
}

/**
 * Returns the upcoming virtual occurrences whose new start is at or before `instant`, and the one
 * after them. All later ones move without any check.
 */
function listVirtualToCheck(context, series, movedSeries, instant) {
  const from = context.now + 1;
  const to = Math.max(from, getSlotStart(series, getSlotFrom(movedSeries, instant + 1)));
  const next = findVirtualAfter(context, series, { startAt: to, id: '' });
  return [...listVirtualOccurrences(context, series, from, to), next].filter(Boolean);
}

/** Returns the column `changes` for an upcoming occurrence, and `isFixed` if it keeps its time. */
function planMove({ now }, movedSeries, occurrence, { edited, startAt }) {
  if (occurrence.slot === null) return { isFixed: true, changes: {} };

  const originalStart = getSlotStart(movedSeries, occurrence.slot);
  if (occurrence.id === edited.id) {
    const overrideStart = startAt === originalStart ? null : startAt;
    return { isFixed: false, changes: { originalStart, overrideStart } };
  }
  if (originalStart <= now) return { isFixed: true, changes: {} };
  return { isFixed: occurrence.overrideStart !== null, changes: { originalStart } };
}

/** Throws a 400 if a move puts an occurrence at or before an earlier one that keeps its time. */
function assertOrderPreserved(series, moves, fixedOccurrences) {
  const isOvertaken = (fixed) =>
    moves.some(
      ({ before, after }) => fixed.startAt < before.startAt && after.startAt <= fixed.startAt,
    );
  const overtaken = fixedOccurrences.find(isOvertaken);
  if (overtaken) {
    const dateTime = formatDateTime(overtaken.startAt, series.timeZone);
    throw new ValidationError({
      startAt: `That start would put a meeting on or before the one on ${dateTime}, which has to stay`,
    });
  }
}

/**
 * Moves the upcoming occurrences of `series` so that the slot of `edited` starts at `startAt`.
 * Returns `{ before, after }` for the first moved occurrence that is not cancelled, if any.
 */
export function moveSeries(context, series, edited, startAt) {
  const { now } = context;
  assertInPattern(context, series, edited);
  if (!hasStarted(context, edited)) assertFutureStart(context, startAt);
  storeOccurrencesThrough(context, series, now);
  saveOccurrence(context, edited);

  const movedSeries = getMovedSeries(context, series, edited, startAt);
  const stored = listStoredOccurrences(context, series, now + 1);
  const virtual = listVirtualToCheck(context, series, movedSeries, stored.at(-1)?.startAt ?? now);

  const moves = [];
  const fixedOccurrences = [];
  for (const occurrence of [...stored, ...virtual].sort(compareOccurrences)) {
    const { isFixed, changes } = planMove(context, movedSeries, occurrence, { edited, startAt });
    if (isFixed || stored.includes(occurrence)) saveOccurrence(context, occurrence, changes);
    if (occurrence.cancelled) continue;
    if (isFixed) {
      fixedOccurrences.push(occurrence);
    } else {
      const after = { ...occurrence, startAt: changes.overrideStart ?? changes.originalStart };
      moves.push({ before: occurrence, after });
    }
  }

  assertOrderPreserved(series, moves, fixedOccurrences);
  updateSeries(context, series, movedSeries);
  return moves[0];
}
