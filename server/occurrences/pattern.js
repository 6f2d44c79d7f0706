/**
 * Pure slot arithmetic for a recurring series. Its pattern is an unbounded sequence of integer
 * slots, each computed directly from the anchor and never from the preceding slot.
 */
import { DAY_MS, WEEK_MS } from '../time.js';
import { addMonthsByDate, addMonthsByWeekday, getMonthIndex, getWeekIndex } from './months.js';
import { getStartOfDay, toDateString, toInstant, toWallTime } from './timeZones.js';

const INTERVAL_MS = { daily: DAY_MS, weekly: WEEK_MS, biweekly: 2 * WEEK_MS };
const INTERVAL_MONTHS = { monthly: 1, yearly: 12 };
const HORIZON_MONTHS = 24;

export const isRecurring = (series) => series.recurrence !== 'none';

function addMonthsToAnchor({ anchorWallTime, monthlyBy }, monthCount) {
  if (monthlyBy === 'date') return addMonthsByDate(anchorWallTime, monthCount);
  const weekIndex = monthlyBy === 'lastWeekday' ? Infinity : getWeekIndex(anchorWallTime);
  return addMonthsByWeekday(anchorWallTime, monthCount, weekIndex);
}

function getSlotWallTime(series, slot) {
  const stepCount = slot - series.anchorSlot;
  const intervalMs = INTERVAL_MS[series.recurrence];
  if (intervalMs) return series.anchorWallTime + stepCount * intervalMs;
  return addMonthsToAnchor(series, stepCount * INTERVAL_MONTHS[series.recurrence]);
}

export const getSlotStart = (series, slot) =>
  toInstant(getSlotWallTime(series, slot), series.timeZone);

export const getSlotDate = (series, slot) => toDateString(getSlotWallTime(series, slot));

/** Returns the lowest slot whose wall time is at or after `wallTime`. */
function getSlotFromWallTime(series, wallTime) {
  const { anchorSlot, anchorWallTime, recurrence } = series;
  const intervalMs = INTERVAL_MS[recurrence];
  if (intervalMs) return anchorSlot + Math.ceil((wallTime - anchorWallTime) / intervalMs);

  const monthCount = getMonthIndex(wallTime) - getMonthIndex(anchorWallTime);
  const slot = anchorSlot + Math.floor(monthCount / INTERVAL_MONTHS[recurrence]);
  return getSlotWallTime(series, slot) >= wallTime ? slot : slot + 1;
}

/** Returns the lowest slot that starts at or after `instant`, ignoring the series' bounds. */
export function getSlotFrom(series, instant) {
  // Every UTC offset is under a day, so no lower slot can start at or after `instant`.
  let slot = getSlotFromWallTime(series, instant - DAY_MS);
  while (getSlotStart(series, slot) < instant) slot += 1;
  return slot;
}

/** Returns the slot on the same local date as `instant`, or null if that date has none. */
export function findSlotOnDate(series, instant) {
  const startOfDay = getStartOfDay(toWallTime(instant, series.timeZone));
  const slot = getSlotFromWallTime(series, startOfDay);
  return getSlotWallTime(series, slot) < startOfDay + DAY_MS ? slot : null;
}

function getLastDay({ recurrenceUntil, startAt, timeZone }, now) {
  if (recurrenceUntil) return Date.parse(recurrenceUntil);
  const firstDay = getStartOfDay(toWallTime(Math.max(now, startAt), timeZone));
  return addMonthsByDate(firstDay, HORIZON_MONTHS);
}

/** Returns the last slot on or before `recurrenceUntil` or, without one, the rolling horizon. */
export const getLastSlot = (series, now) =>
  getSlotFromWallTime(series, getLastDay(series, now) + DAY_MS) - 1;

/** Returns true if `slot` is within the bounds in which `series` generates virtual occurrences. */
export const isSlotInBounds = (series, slot, now) =>
  isRecurring(series) && slot >= series.firstSlot && slot <= getLastSlot(series, now);
