// In a browser, expo-localization returns null for the clock format and the first weekday.
const getOptions = () => new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions();
const { hour12, locale } = getOptions();
// Firefox lacks getWeekInfo. Most locales with a 12-hour clock start the week on Sunday.
const { firstDay } = new Intl.Locale(locale).getWeekInfo?.() ?? { firstDay: hour12 ? 7 : 1 };

export const USES_24_HOURS = !hour12;
/** 0 is Sunday. */
export const FIRST_WEEKDAY = firstDay % 7;
export const getDeviceTimeZone = () => getOptions().timeZone;
