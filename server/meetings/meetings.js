import { randomUUID } from 'node:crypto';
import { LIMITS } from '../../domain/limits.js';
import { requireSeries } from '../access/guards.js';
import {
  addParticipant,
  listParticipants,
  PARTICIPANT_LIMIT_MESSAGE,
} from '../access/participants.js';
import { IdConflictError, ValidationError } from '../api/errors.js';
import { formatRecurrence } from '../occurrences/format.js';
import { createVirtualOccurrence, saveOccurrence } from '../occurrences/occurrences.js';
import { isRecurring } from '../occurrences/pattern.js';
import { findCurrentOccurrence } from '../occurrences/queries.js';
import { findSeries, insertSeries } from '../occurrences/series.js';
import { toWallTime } from '../occurrences/timeZones.js';
import { toIso } from '../time.js';
import { findUser } from '../users/users.js';
import { assertValidEndDate, assertValidMonthlyBy } from './validation.js';

const listInvitations = ({ db }, seriesId) =>
  db.all(
    'SELECT id, email, status, mailError FROM invitations WHERE meetingSeriesId = ? ORDER BY rowid',
    seriesId,
  );

/** Returns the API's Meeting. */
export const getMeeting = (context, series) => ({
  id: series.id,
  organiserId: series.organiserId,
  title: series.title,
  location: series.location,
  startAt: toIso(series.startAt),
  durationMin: series.durationMin,
  recurrence: series.recurrence,
  monthlyBy: series.monthlyBy,
  recurrenceUntil: series.recurrenceUntil,
  repeatText: formatRecurrence(series),
  timeZone: series.timeZone,
  participants: listParticipants(context, series.id),
  invitations: listInvitations(context, series.id),
  occurrenceId: findCurrentOccurrence(context, series).id,
});

/** Returns the deleted meetings that `context.user` organises, most recently deleted first. */
export const listDeletedMeetings = (context) =>
  context.db
    .all(
      `SELECT * FROM meetingSeries WHERE organiserId = ? AND deletedAt IS NOT NULL
       ORDER BY deletedAt DESC`,
      context.user.id,
    )
    .map((series) => ({ ...getMeeting(context, series), deletedAt: toIso(series.deletedAt) }));

function assertValidParticipants(context, userIds) {
  if (userIds.length > LIMITS.participants) {
    throw new ValidationError({ participantIds: PARTICIPANT_LIMIT_MESSAGE });
  }
  if (!userIds.every((userId) => findUser(context, userId)?.active)) {
    throw new ValidationError({ participantIds: 'Every participant must be a member of the team' });
  }
}

/** Creates a series organised by `context.user`, or returns the one that already has `id`. */
export function createSeries(context, { id = randomUUID(), participantIds = [], ...fields }) {
  const organiserId = context.user.id;
  const existingSeries = findSeries(context, id);
  if (existingSeries) {
    if (existingSeries.organiserId !== organiserId) throw new IdConflictError();
    return requireSeries(context, id, 'readMeeting');
  }

  const { startAt, timeZone } = fields;
  const userIds = [...new Set([organiserId, ...participantIds])];
  const monthlyBy = fields.recurrence === 'monthly' ? (fields.monthlyBy ?? 'date') : 'date';
  const recurrenceUntil = isRecurring(fields) ? (fields.recurrenceUntil ?? null) : null;
  assertValidParticipants(context, userIds);
  assertValidMonthlyBy(monthlyBy, startAt, timeZone);
  assertValidEndDate(recurrenceUntil, startAt, timeZone);

  insertSeries(context, {
    ...fields,
    id,
    organiserId,
    location: fields.location || null,
    monthlyBy,
    recurrenceUntil,
    anchorWallTime: toWallTime(startAt, timeZone),
  });
  const series = findSeries(context, id);
  // The first occurrence is always stored, so a non-recurring series needs no pattern.
  saveOccurrence(context, createVirtualOccurrence(series, 0, startAt));
  for (const userId of userIds) addParticipant(context, id, userId);
  return series;
}
