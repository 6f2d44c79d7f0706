/**
 * Converts between instants and wall times. A wall time is a local date and time encoded as UTC
 * epoch milliseconds, so that date arithmetic on it is independent of daylight saving time.
 */
import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone.js';
import utc from 'dayjs/plugin/utc.js';
import { DAY_MS, MINUTE_MS, toIso } from '../time.js';

dayjs.extend(utc);
dayjs.extend(timezone);

/** No zone changes its offset twice within this interval. */
const SAMPLE_INTERVAL_MINUTES = (6 * DAY_MS) / MINUTE_MS;

/** Maps a time zone to a Map from minutes since the epoch to the UTC offset in milliseconds. */
const offsetCache = new Map();

function getCachedOffset(minute, timeZone) {
  if (!offsetCache.has(timeZone)) offsetCache.set(timeZone, new Map());
  const offsets = offsetCache.get(timeZone);
  if (!offsets.has(minute)) {
    // utcOffset is the only result of the timezone plugin that is independent of the host's zone.
    const zonedTime = dayjs(minute * MINUTE_MS).tz(timeZone);
    offsets.set(minute, zonedTime.utcOffset() * MINUTE_MS);
  }
  return offsets.get(minute);
}

/** Uses one cache entry per sample interval, except in an interval in which the offset changes. */
function getOffset(instant, timeZone) {
  const minute = Math.floor(instant / MINUTE_MS);
  const intervalStart = Math.floor(minute / SAMPLE_INTERVAL_MINUTES) * SAMPLE_INTERVAL_MINUTES;
  const startOffset = getCachedOffset(intervalStart, timeZone);
  const endOffset = getCachedOffset(intervalStart + SAMPLE_INTERVAL_MINUTES, timeZone);
  return startOffset === endOffset ? startOffset : getCachedOffset(minute, timeZone);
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
