// expo-localization gives neither the clock nor the week in a browser.
const settings = () => new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions();
const { hour12, locale } = settings();
// Firefox has no week data. Most places with a 12-hour clock begin the week on Sunday.
const { firstDay } = new Intl.Locale(locale).getWeekInfo?.() ?? { firstDay: hour12 ? 7 : 1 };

export const USES_24_HOURS = !hour12;
/** 0 is Sunday. */
export const FIRST_WEEKDAY = firstDay % 7;
export const deviceTimeZone = () => settings().timeZone;
