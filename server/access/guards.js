/** Authorization for meetings. Every permission check goes through `requirePermission`. */
import { hasPermission } from '../../domain/permissions.js';
import { ForbiddenError, NotFoundError } from '../api/errors.js';
import { findOccurrence, getSeriesId } from '../occurrences/occurrences.js';
import { findSeries } from '../occurrences/series.js';
import { isParticipant } from './participants.js';

/** Throws a 403 unless `context.user` has `permission` on `series` (and `actionItem`, if given). */
export function requirePermission(context, series, permission, actionItem) {
  const userId = context.user.id;
  const roles = {
    organiser: series.organiserId === userId,
    participant: isParticipant(context, series.id, userId),
    assignee: actionItem?.assigneeId === userId,
  };
  if (!hasPermission(roles, permission)) throw new ForbiddenError();
}

/** Returns the series. Throws a 404 if it is unknown or deleted, or a 403 without `permission`. */
export function requireSeries(context, seriesId, permission, { includeDeleted = false } = {}) {
  const series = findSeries(context, seriesId);
  if (!series || (series.deletedAt !== null && !includeDeleted)) throw new NotFoundError('meeting');
  requirePermission(context, series, permission);
  return series;
}

/** Returns an occurrence of an already authorized `series`, or throws a 404. */
export function requireOccurrenceInSeries(context, series, occurrenceId) {
  const occurrence = findOccurrence(context, series, occurrenceId);
  if (!occurrence) throw new NotFoundError('meeting');
  return occurrence;
}

/** Returns `{ series, occurrence }`, and throws as `requireSeries` does. */
export function requireOccurrence(context, occurrenceId, permission) {
  const series = requireSeries(context, getSeriesId(occurrenceId), permission);
  return { series, occurrence: requireOccurrenceInSeries(context, series, occurrenceId) };
}

/** Returns a route guard that adds the `series` with id `params.id` to the context. */
export const createSeriesGuard = (permission, options) => (context) => ({
  series: requireSeries(context, context.params.id, permission, options),
});

/** Returns a route guard that adds the `occurrence` with id `params.id` and its `series`. */
export const createOccurrenceGuard = (permission) => (context) =>
  requireOccurrence(context, context.params.id, permission);
