/** Counts and ranges that both the forms and the server enforce. Text lengths are in text.js. */
export const LIMITS = {
  minDurationMin: 5,
  maxDurationMin: 720,
  firstYear: 2000,
  lastYear: 2100,
  rangeDays: 400,
  noteLength: 20_000,
  agendaItems: 200,
  participants: 200,
  invitations: 200,
  templateItems: 50,
  codeDigits: 8,
  searchMinLength: 2,
  searchGroupSize: 20,
};

export const RECURRENCES = ['none', 'daily', 'weekly', 'biweekly', 'monthly', 'yearly'];
export const MONTHLY_BY = ['date', 'weekday', 'lastWeekday'];
/** The Meeting fields that an edit cannot change for a single occurrence. */
export const SERIES_ONLY_FIELDS = ['recurrence', 'monthlyBy', 'recurrenceUntil'];
