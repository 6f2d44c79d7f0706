/** Date formatting in the device's zone and clock format. A `day` is a YYYY-MM-DD string. */
import dayjs from 'dayjs';
import { LIMITS } from '../domain/limits';
import { USES_24_HOURS } from './locale';

export const toDay = (date) => dayjs(date).format('YYYY-MM-DD');
export const toMonth = (day) => day.slice(0, 7);
export const addDays = (day, count) => toDay(dayjs(day).add(count, 'day'));
export const addMonths = (day, count) => toDay(dayjs(day).add(count, 'month'));

export const getEndTime = ({ startAt, durationMin }) => Date.parse(startAt) + durationMin * 60_000;
export const isUpcoming = ({ startAt }) => Date.parse(startAt) > Date.now();

/** Formats `date` with `pattern`, appending the year unless it is the current one. */
function formatDate(date, pattern) {
  const parsed = dayjs(date);
  return parsed.format(parsed.year() === dayjs().year() ? pattern : `${pattern} YYYY`);
}

export const formatShortDate = (date) => formatDate(date, 'D MMM');
export const formatMediumDate = (date) => formatDate(date, 'ddd D MMM');
export const formatLongDate = (date) => formatDate(date, 'dddd D MMMM');

export const formatTime = (date) => dayjs(date).format(USES_24_HOURS ? 'HH:mm' : 'h:mm A');

/** Returns "10:00–11:00 AM" or "11:30 AM–12:30 PM". */
export function formatTimeRange(occurrence) {
  const start = formatTime(occurrence.startAt);
  const end = formatTime(getEndTime(occurrence));
  const [startTime, startPeriod] = start.split(' ');
  return `${!USES_24_HOURS && end.endsWith(startPeriod) ? startTime : start}–${end}`;
}

export const isOverdue = ({ status, dueDate }, today) =>
  status === 'open' && Boolean(dueDate) && dueDate < today;

export function formatDueDate(dueDate, today) {
  if (dueDate === today) return 'Due today';
  return dueDate === addDays(today, 1) ? 'Due tomorrow' : `Due ${formatShortDate(dueDate)}`;
}

/** Returns a user-facing validation message for the date field `label`, or null. */
export function getDateError(label, day) {
  if (!/^\d+-\d\d-\d\d$/.test(day)) return `${label} needs a day, month and year`;
  const { firstYear, lastYear } = LIMITS;
  const year = parseInt(day, 10);
  if (year >= firstYear && year <= lastYear) return null;
  return `${label} must be in the years ${firstYear} to ${lastYear}`;
}
