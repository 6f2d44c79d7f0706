import { saveOccurrence, touchOccurrence } from '../occurrences/occurrences.js';
import { getLastSlot, getSlotDate, getSlotFrom, isRecurring } from '../occurrences/pattern.js';
import {
  findCurrentOccurrence,
  findPreviousOccurrence,
  findScheduledOccurrence,
  listStoredOccurrences,
} from '../occurrences/queries.js';
import { updateSeries } from '../occurrences/series.js';
import { excludeOccurrence } from './recurrence.js';

export function setOccurrenceCancelled(context, series, occurrence, cancelled) {
  if (occurrence.cancelled === cancelled) return;
  saveOccurrence(context, occurrence, { cancelled, touched: true });
  const payload = { series, occurrence: { ...occurrence, cancelled } };
  if (cancelled) context.emit('occurrenceCancelled', { ...payload, following: false });
  else context.emit('occurrenceRestored', payload);
  context.emit('meetingChanged', { seriesId: series.id });
}

/** Ends `series` before `occurrence` ("This and following"). */
export function deleteFollowingOccurrences(context, series, occurrence) {
  const { startAt } = occurrence;
  const firstRemoved = findScheduledOccurrence(context, series, Math.max(startAt, context.now));

  // A series always has an occurrence, so the first one is cancelled and never deleted.
  const isFirst = !findPreviousOccurrence(context, series, occurrence);
  if (isFirst) touchOccurrence(context, occurrence);

  if (isRecurring(series)) {
    const endSlot = getSlotFrom(series, isFirst ? startAt + 1 : startAt);
    const lastSlot = Math.min(endSlot - 1, getLastSlot(series, context.now));
    updateSeries(context, series, { recurrenceUntil: getSlotDate(series, lastSlot) });
  }
  for (const stored of listStoredOccurrences(context, series, startAt)) {
    excludeOccurrence(context, series, stored);
  }

  if (firstRemoved) {
    context.emit('occurrenceCancelled', { series, occurrence: firstRemoved, following: true });
  }
  context.emit('meetingChanged', { seriesId: series.id });
}

export function setSeriesDeleted(context, series, isDeleted) {
  const { db, now, emit } = context;
  if (isDeleted === (series.deletedAt !== null)) return;
  updateSeries(context, series, { deletedAt: isDeleted ? now : null });

  const occurrence = findCurrentOccurrence(context, series);
  emit(isDeleted ? 'meetingDeleted' : 'meetingRestored', { series, occurrence });
  // Assignees include former participants, whose action item lists also change.
  const sql = `SELECT DISTINCT assigneeId FROM actionItems WHERE seriesId = ? AND status = 'open'`;
  emit('meetingChanged', { seriesId: series.id, userIds: db.getColumn(sql, series.id) });
}
