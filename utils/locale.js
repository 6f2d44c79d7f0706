import { getCalendars } from 'expo-localization';

const [{ uses24hourClock, firstWeekday }] = getCalendars();

export const USES_24_HOURS = Boolean(uses24hourClock);
/** 0 is Sunday. */
export const FIRST_WEEKDAY = (firstWeekday ?? 1) - 1;
export const getDeviceTimeZone = () => getCalendars()[0].timeZone;
