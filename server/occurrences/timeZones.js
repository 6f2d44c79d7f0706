/**
 * Converts between instants and wall times. A wall time is a local date and time encoded as UTC
 * epoch milliseconds, so that date arithmetic on it is independent of daylight saving time.
 */
import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone.js';
import utc from 'dayjs/plugin/utc.js';
import memoize from 'lodash/memoize.js';
import { DAY_MS, MINUTE_MS, toIso } from '../time.js';

dayjs.extend(utc);
dayjs.extend(timezone);

/** utcOffset is the only result of the timezone plugin that is independent of the host's zone. */
const computeOffset = (instant, timeZone) => dayjs(instant).tz(timeZone).utcOffset() * MINUTE_MS;

/** Returns a memoized function from a day index (days since the epoch) to its offset at 00:00Z. */
const getOffsetLookup = memoize((timeZone) =>
  memoize((dayIndex) => computeOffset(dayIndex * DAY_MS, timeZone)),
);

function getOffset(instant, timeZone) {
  const lookUpOffset = getOffsetLookup(timeZone);
  const dayIndex = Math.floor(instant / DAY_MS);
  const offset = lookUpOffset(dayIndex);
  const hasTransition = offset !== lookUpOffset(dayIndex + 1);
  return hasTransition ? computeOffset(instant, timeZone) : offset;
}

export const toWallTime = (instant, timeZone) => instant + getOffset(instant, timeZone);

/**
 * Follows RFC 5545: an ambiguous `wallTime` resolves to its first instant, and a skipped one moves
 * forward by the length of the gap.
 */
export function toInstant(wallTime, timeZone) {
  const withOffsetBefore = wallTime - getOffset(wallTime - DAY_MS, timeZone);
  if (toWallTime(withOffsetBefore, timeZone) === wallTime) return withOffsetBefore;

  const withOffsetAfter = wallTime - getOffset(wallTime + DAY_MS, timeZone);
  const isSkipped = toWallTime(withOffsetAfter, timeZone) !== wallTime;
  return isSkipped ? withOffsetBefore : withOffsetAfter;
}

/** Wraps `wallTime` in a dayjs object, for calendar arithmetic and formatting. */
export const toDayjs = (wallTime) => dayjs.utc(wallTime);

export const getStartOfDay = (wallTime) => Math.floor(wallTime / DAY_MS) * DAY_MS;

/** Returns the date of `wallTime` as 'YYYY-MM-DD'. */
export const toDateString = (wallTime) => toIso(wallTime).slice(0, 10);

/** Returns the date of `instant` in `timeZone` as 'YYYY-MM-DD'. */
export const toLocalDate = (instant, timeZone) => toDateString(toWallTime(instant, timeZone));

export function isTimeZone(name) {
  try {
    new Intl.DateTimeFormat('en', { timeZone: name });
    return true;
  } catch {
    return false;
  }
}
