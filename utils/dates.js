/** Dates as the device's zone and clock show them. A "day" is a calendar date, as YYYY-MM-DD. */
import dayjs from 'dayjs';
import { USES_24_HOURS } from './region';

export const dayOf = (moment) => dayjs(moment).format('YYYY-MM-DD');
export const addDays = (day, count) => dayOf(dayjs(day).add(count, 'day'));
export const monthOf = (day) => day.slice(0, 7);
export const addMonths = (day, count) => dayOf(dayjs(day).add(count, 'month'));
export const endOf = ({ startAt, durationMin }) => Date.parse(startAt) + durationMin * 60_000;
export const isComing = ({ startAt }) => Date.parse(startAt) > Date.now();

const withYearIfOther = (pattern) => (moment) => {
  const date = dayjs(moment);
  return date.format(date.year() === dayjs().year() ? pattern : `${pattern} YYYY`);
};

/** "7 Jan", "Thu 7 Jan" and "Thursday 7 January". */
export const shortDate = withYearIfOther('D MMM');
export const mediumDate = withYearIfOther('ddd D MMM');
export const longDate = withYearIfOther('dddd D MMMM');

/** `['2:00', 'PM']`, or `['14:00']`. */
export const timeParts = (moment) =>
  dayjs(moment)
    .format(USES_24_HOURS ? 'HH:mm' : 'h:mm A')
    .split(' ');

export const timeText = (moment) => timeParts(moment).join(' ');

/** "10:00–11:00 AM", or "11:30 AM–12:30 PM". */
export function timeSpanText(occurrence) {
  const [start, end] = [occurrence.startAt, endOf(occurrence)].map(timeParts);
  return `${start[1] === end[1] ? start[0] : start.join(' ')}–${end.join(' ')}`;
}

export const isOverdue = ({ status, dueDate }, today) =>
  status === 'open' && Boolean(dueDate) && dueDate < today;

export function dueText(dueDate, today) {
  if (dueDate === today) return 'Due today';
  return dueDate === addDays(today, 1) ? 'Due tomorrow' : `Due ${shortDate(dueDate)}`;
}
