/**
 * Pure slot arithmetic for a recurring series. Its pattern is an unbounded sequence of integer
 * slots, each computed directly from the anchor and never from the preceding slot.
 */
import { DAY_MS } from '../time.js';
import { getStartOfDay, toDateString, toDayjs, toInstant, toWallTime } from './timeZones.js';

const WEEK_MS = 7 * DAY_MS;
const INTERVAL_MS = { daily: DAY_MS, weekly: WEEK_MS, biweekly: 2 * WEEK_MS };
const INTERVAL_MONTHS = { monthly: 1, yearly: 12 };
const HORIZON_YEARS = 2;

export const isRecurring = (series) => series.recurrence !== 'none';

/** Returns 0 if `wallTime` is the first such weekday of its month, 1 if the second, and so on. */
export const getWeekIndex = (wallTime) => Math.floor((toDayjs(wallTime).date() - 1) / 7);

export const isLastWeekdayOfMonth = (wallTime) =>
  toDayjs(wallTime).month() !== toDayjs(wallTime + WEEK_MS).month();

function addMonthsToAnchor({ anchorWallTime, monthlyBy }, monthCount) {
  const anchor = toDayjs(anchorWallTime);
  // dayjs clamps to the last day of a shorter month.
  const sameDate = anchor.add(monthCount, 'month');
  if (monthlyBy === 'date') return sameDate.valueOf();

  const firstDay = sameDate.date(1);
  const daysToWeekday = (anchor.day() - firstDay.day() + 7) % 7;
  const lastWeekIndex = Math.floor((sameDate.daysInMonth() - 1 - daysToWeekday) / 7);
  const weekIndex =
    monthlyBy === 'lastWeekday'
      ? lastWeekIndex
      : Math.min(getWeekIndex(anchorWallTime), lastWeekIndex);
  return firstDay.valueOf() + daysToWeekday * DAY_MS + weekIndex * WEEK_MS;
}

export function getSlotWallTime(series, slot) {
  const stepCount = slot - series.anchorSlot;
  const intervalMs = INTERVAL_MS[series.recurrence];
  if (intervalMs) return series.anchorWallTime + stepCount * intervalMs;
  return addMonthsToAnchor(series, stepCount * INTERVAL_MONTHS[series.recurrence]);
}

export const getSlotStart = (series, slot) =>
  toInstant(getSlotWallTime(series, slot), series.timeZone);

export const getSlotDate = (series, slot) => toDateString(getSlotWallTime(series, slot));

function getMonthIndex(wallTime) {
  const date = new Date(wallTime);
  return date.getUTCFullYear() * 12 + date.getUTCMonth();
}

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
  return toDayjs(firstDay).add(HORIZON_YEARS, 'year').valueOf();
}

/** Returns the last slot on or before `recurrenceUntil` or, without one, the rolling horizon. */
export const getLastSlot = (series, now) =>
  getSlotFromWallTime(series, getLastDay(series, now) + DAY_MS) - 1;

/** Returns true if `slot` is within the bounds in which `series` generates virtual occurrences. */
export const isSlotInBounds = (series, slot, now) =>
  isRecurring(series) && slot >= series.firstSlot && slot <= getLastSlot(series, now);
