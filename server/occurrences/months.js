/** Month arithmetic on wall times. Uses Date directly, because dayjs dominated expansion time. */
import { WEEK_MS } from '../time.js';

/** Returns a number that increases by one each calendar month. */
export function getMonthIndex(wallTime) {
  const date = new Date(wallTime);
  return date.getUTCFullYear() * 12 + date.getUTCMonth();
}

/** Returns 0 if `wallTime` is the first such weekday of its month, 1 if the second, and so on. */
export const getWeekIndex = (wallTime) => Math.floor((new Date(wallTime).getUTCDate() - 1) / 7);

export const isLastWeekdayOfMonth = (wallTime) =>
  getMonthIndex(wallTime) !== getMonthIndex(wallTime + WEEK_MS);

/** Returns the last day of the month `monthCount` after `wallTime`, at the same time of day. */
function getLastDayOfMonth(wallTime, monthCount) {
  const date = new Date(wallTime);
  // Day 0 of a month is the last day of the previous month.
  date.setUTCMonth(date.getUTCMonth() + monthCount + 1, 0);
  return date;
}

/** Adds `monthCount` months, keeping the day of the month, clamped to the month's last day. */
export function addMonthsByDate(wallTime, monthCount) {
  const date = getLastDayOfMonth(wallTime, monthCount);
  date.setUTCDate(Math.min(new Date(wallTime).getUTCDate(), date.getUTCDate()));
  return date.getTime();
}

/** Adds `monthCount` months, keeping the weekday, in week `weekIndex`, clamped to the last week. */
export function addMonthsByWeekday(wallTime, monthCount, weekIndex) {
  const date = getLastDayOfMonth(wallTime, monthCount);
  const daysAfterLastWeekday = (date.getUTCDay() - new Date(wallTime).getUTCDay() + 7) % 7;
  date.setUTCDate(date.getUTCDate() - daysAfterLastWeekday);
  const lastWeekday = date.getTime();
  return lastWeekday - Math.max(0, getWeekIndex(lastWeekday) - weekIndex) * WEEK_MS;
}
