import memoize from 'lodash/memoize.js';
import { getWeekIndex } from './months.js';
import { toDayjs, toWallTime } from './timeZones.js';

/** A fifth weekday is clamped to the last one in months that have only four. */
const WEEK_NAMES = ['first', 'second', 'third', 'fourth', 'last'];
const ORDINAL_SUFFIXES = { one: 'st', two: 'nd', few: 'rd', other: 'th' };
const ordinalRules = new Intl.PluralRules('en', { type: 'ordinal' });

/** Each locale has abbreviations only for its own region, and gives "GMT+1" for the others. */
const getZoneFormatters = memoize((timeZone) =>
  ['en-US', 'en-GB', 'en-AU'].map(
    (locale) => new Intl.DateTimeFormat(locale, { timeZone, timeZoneName: 'short' }),
  ),
);

function getZoneAbbreviation(instant, timeZone) {
  const names = getZoneFormatters(timeZone).map(
    (formatter) =>
      formatter.formatToParts(instant).find(({ type }) => type === 'timeZoneName').value,
  );
  return names.find((name) => /^[A-Z]+$/.test(name)) ?? names[0];
}

/** Returns, for example, "Tuesday 9 March 2027, 9:00 AM CST". */
export function formatDateTime(instant, timeZone) {
  const dateTime = toDayjs(toWallTime(instant, timeZone)).format('dddd D MMMM YYYY, h:mm A');
  return `${dateTime} ${getZoneAbbreviation(instant, timeZone)}`;
}

function formatDayOfMonth({ anchorWallTime, monthlyBy }) {
  const anchor = toDayjs(anchorWallTime);
  if (monthlyBy === 'date') {
    return `${anchor.date()}${ORDINAL_SUFFIXES[ordinalRules.select(anchor.date())]}`;
  }
  const weekName = monthlyBy === 'lastWeekday' ? 'last' : WEEK_NAMES[getWeekIndex(anchorWallTime)];
  return `${weekName} ${anchor.format('dddd')}`;
}

/** Returns, for example, "Monthly on the second Tuesday", or '' if `series` does not recur. */
export function formatRecurrence(series) {
  const anchor = toDayjs(series.anchorWallTime);
  switch (series.recurrence) {
    case 'daily':
      return 'Daily';
    case 'weekly':
      return `Weekly on ${anchor.format('dddd')}`;
    case 'biweekly':
      return `Every two weeks on ${anchor.format('dddd')}`;
    case 'monthly':
      return `Monthly on the ${formatDayOfMonth(series)}`;
    case 'yearly':
      return `Yearly on ${anchor.format('D MMMM')}`;
    default:
      return '';
  }
}
