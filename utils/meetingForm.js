/** Converts between the meeting editor's values and the API's Meeting fields. */
import dayjs from 'dayjs';
import { LIMITS, SERIES_ONLY_FIELDS } from '../domain/limits';
import { getTextError, normalizeText, TEXT_RULES } from '../domain/text';
import { diffFields } from './collections';
import { getDateError, toDay } from './dates';
import { formatDuration, parseDuration } from './duration';

export const RECURRENCE_OPTIONS = [
  { value: 'none', label: 'None' },
  { value: 'daily', label: 'Daily' },
  { value: 'weekly', label: 'Weekly' },
  { value: 'biweekly', label: 'Every two weeks' },
  { value: 'monthly', label: 'Monthly' },
  { value: 'yearly', label: 'Yearly' },
];

/** The form field that shows the server's error for each API field with a different name. */
export const MEETING_FIELD_NAMES = { startAt: 'date', durationMin: 'duration' };

/** The fields whose change the server can mail to the participants. */
const SCHEDULE_FIELDS = ['startAt', 'location', ...SERIES_ONLY_FIELDS];
const ORDINALS = ['first', 'second', 'third', 'fourth'];

/** Defaults to the next full hour today, or to 10:00 on any other `day`. */
export function getNewMeetingValues(day) {
  const today = toDay(Date.now());
  const hour = !day || day === today ? Math.min(dayjs().hour() + 1, 23) : 10;
  return {
    title: '',
    date: day ?? today,
    time: `${String(hour).padStart(2, '0')}:00`,
    duration: formatDuration(60),
    location: '',
    recurrence: 'none',
    monthlyBy: 'date',
    recurrenceUntil: '',
  };
}

export const getMeetingValues = ({ title, startAt, durationMin, location, meeting }) => ({
  title,
  date: toDay(startAt),
  time: dayjs(startAt).format('HH:mm'),
  duration: formatDuration(durationMin),
  location: location ?? '',
  recurrence: meeting.recurrence,
  monthlyBy: meeting.monthlyBy,
  recurrenceUntil: meeting.recurrenceUntil ?? '',
  notify: true,
});

/** Returns the `monthlyBy` options that can describe `day`. */
export function getMonthlyOptions(day) {
  if (getDateError('Date', day)) return [];
  const date = dayjs(day);
  const weekday = date.format('dddd');
  const ordinal = ORDINALS[Math.floor((date.date() - 1) / 7)];
  const isLastWeek = date.date() + 7 > date.daysInMonth();
  return [
    { value: 'date', label: `On day ${date.date()}` },
    ordinal && { value: 'weekday', label: `On the ${ordinal} ${weekday}` },
    isLastWeek && { value: 'lastWeekday', label: `On the last ${weekday}` },
  ].filter(Boolean);
}

/** A new `date` can invalidate the selected weekday option. The other weekday option then applies. */
export function resolveMonthlyBy({ date, monthlyBy }) {
  const available = getMonthlyOptions(date).map(({ value }) => value);
  return available.includes(monthlyBy) ? monthlyBy : available.at(-1);
}

function getDurationError(text) {
  const durationMin = parseDuration(text);
  if (durationMin === null) return 'Enter a duration such as 45 min or 1 h 30';
  const { minDurationMin: min, maxDurationMin: max } = LIMITS;
  if (durationMin >= min && durationMin <= max) return null;
  return `Duration must be from ${formatDuration(min)} to ${formatDuration(max)}`;
}

const getRecurrenceUntil = ({ recurrence, recurrenceUntil }) =>
  recurrence === 'none' ? null : recurrenceUntil || null;

export const validateMeetingValues = (values) => ({
  title: getTextError(TEXT_RULES.meetingTitle, values.title),
  date: getDateError('Date', values.date),
  time: /^\d\d:\d\d$/.test(values.time) ? null : 'Start time is needed',
  duration: getDurationError(values.duration),
  location: getTextError(TEXT_RULES.location, values.location),
  recurrenceUntil: getRecurrenceUntil(values) && getDateError('End date', values.recurrenceUntil),
});

export const toMeetingFields = (values) => ({
  title: normalizeText(TEXT_RULES.meetingTitle, values.title),
  startAt: dayjs(`${values.date}T${values.time}`).toJSON(),
  durationMin: parseDuration(values.duration),
  location: normalizeText(TEXT_RULES.location, values.location) || null,
  recurrence: values.recurrence,
  monthlyBy: values.recurrence === 'monthly' ? resolveMonthlyBy(values) : 'date',
  recurrenceUntil: getRecurrenceUntil(values),
});

/** Returns the Meeting fields that the user changed. */
export function getChangedFields(initialValues, values) {
  const { monthlyBy, ...changes } = diffFields(
    toMeetingFields(initialValues),
    toMeetingFields(values),
  );
  // Moving one occurrence can change the resolved option without the user changing the pattern.
  const isSelected = monthlyBy && values.monthlyBy !== initialValues.monthlyBy;
  return isSelected ? { ...changes, monthlyBy } : changes;
}

export const hasSeriesChange = (changes) => SERIES_ONLY_FIELDS.some((field) => field in changes);
export const hasScheduleChange = (changes) => SCHEDULE_FIELDS.some((field) => field in changes);
