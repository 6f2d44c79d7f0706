export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** An instant as the API gives it. */
export const toIso = (instant) => (instant === null ? null : new Date(instant).toISOString());
