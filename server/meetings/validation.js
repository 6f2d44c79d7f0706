import { z } from 'zod';
import { LIMITS, MONTHLY_BY, RECURRENCES } from '../../domain/limits.js';
import { TEXT_RULES } from '../../domain/text.js';
import { PARTICIPANT_LIMIT_MESSAGE } from '../access/participants.js';
import { ValidationError } from '../api/errors.js';
import * as field from '../api/fields.js';
import { isLastWeekdayOfMonth } from '../occurrences/months.js';
import { isTimeZone, toDayjs, toLocalDate, toWallTime } from '../occurrences/timeZones.js';

const MeetingFields = z.object({
  title: field.text(TEXT_RULES.meetingTitle),
  location: field.text(TEXT_RULES.location).nullish(),
  startAt: field.instant('The start'),
  durationMin: field.integer('Duration', LIMITS.minDurationMin, LIMITS.maxDurationMin, 'minutes'),
  recurrence: field.oneOf('The recurrence', RECURRENCES),
  monthlyBy: field.oneOf('monthlyBy', MONTHLY_BY).optional(),
  recurrenceUntil: field.date('The end date').nullish(),
  timeZone: field
    .string('The time zone')
    .refine(isTimeZone, 'The time zone must be a name such as America/Chicago'),
});

export const CreateMeetingBody = MeetingFields.extend({
  id: field.clientId,
  participantIds: field
    .array('participantIds', field.id('A participant id'), {
      max: LIMITS.participants,
      maxMessage: PARTICIPANT_LIMIT_MESSAGE,
    })
    .optional(),
});

export const EditMeetingBody = MeetingFields.partial().extend({
  scope: field.oneOf('The scope', ['this', 'all']).optional(),
  occurrenceId: field.id('occurrenceId').nullish(),
});

/** Throws a 400 if `recurrenceUntil` is before the local date of `firstStartAt`. */
export function assertValidEndDate(recurrenceUntil, firstStartAt, timeZone) {
  if (recurrenceUntil !== null && recurrenceUntil < toLocalDate(firstStartAt, timeZone)) {
    throw new ValidationError({
      recurrenceUntil: 'The end date cannot be before the first meeting',
    });
  }
}

/** Throws a 400 if `monthlyBy` is 'lastWeekday' and `startAt` is not in its month's last 7 days. */
export function assertValidMonthlyBy(monthlyBy, startAt, timeZone) {
  const wallTime = toWallTime(startAt, timeZone);
  if (monthlyBy === 'lastWeekday' && !isLastWeekdayOfMonth(wallTime)) {
    const weekday = toDayjs(wallTime).format('dddd');
    throw new ValidationError({ monthlyBy: `The start is not the last ${weekday} of its month` });
  }
}

/** Throws a 400 unless `startAt`, the new start of an upcoming occurrence, is in the future. */
export function assertFutureStart({ now }, startAt) {
  if (startAt <= now) {
    throw new ValidationError({
      startAt: 'That start is in the past. Choose a later one, or change this occurrence only',
    });
  }
}
