/** PUT /meetings/:id. Every step sets absolute values, so repeating a request changes nothing. */
import { SERIES_ONLY_FIELDS } from '../../domain/limits.js';
import { requireOccurrenceInSeries } from '../access/guards.js';
import { ValidationError } from '../api/errors.js';
import { findOccurrence, hasStarted, saveOccurrence } from '../occurrences/occurrences.js';
import { isRecurring } from '../occurrences/pattern.js';
import { findCurrentOccurrence, findScheduledOccurrence } from '../occurrences/queries.js';
import { updateSeries } from '../occurrences/series.js';
import { toIso } from '../time.js';
import { moveSeries } from './moveSeries.js';
import {
  changeEndDate,
  changeRecurrence,
  removeRecurrence,
  storeOccurrencesThrough,
} from './recurrence.js';
import { assertValidMonthlyBy } from './validation.js';

const isChanged = (newValue, oldValue) => newValue !== undefined && newValue !== oldValue;

/** An override equal to the inherited value is stored as null, so later series edits apply. */
const toOverride = (value, inheritedValue) => (value === inheritedValue ? null : value);

function editOccurrence(context, series, edited, changes) {
  const seriesField = SERIES_ONLY_FIELDS.find((name) => isChanged(changes[name], series[name]));
  if (seriesField) {
    throw new ValidationError({
      [seriesField]: 'A change to the recurrence or its end date is for the whole series',
    });
  }

  const { title, location, startAt, durationMin } = changes;
  const columns = { touched: true };
  if (title !== undefined) columns.overrideTitle = toOverride(title, series.title);
  if (location !== undefined) {
    columns.overrideLocation = toOverride(location ?? '', series.location ?? '');
  }
  if (startAt !== undefined) columns.overrideStart = toOverride(startAt, edited.originalStart);
  if (durationMin !== undefined) {
    columns.overrideDuration = toOverride(durationMin, edited.originalDuration);
  }
  saveOccurrence(context, edited, columns);
}

function changeText(context, series, edited, { title, location }) {
  const { db } = context;
  if (title !== undefined) {
    updateSeries(context, series, { title });
    db.run('UPDATE occurrences SET overrideTitle = NULL, folded = NULL WHERE id = ?', edited.id);
  }
  if (location !== undefined) {
    updateSeries(context, series, { location: location || null });
    db.run('UPDATE occurrences SET overrideLocation = NULL WHERE id = ?', edited.id);
  }
}

/** Sets the duration of the upcoming occurrences. Only `edited` loses its own override. */
function changeDuration(context, series, edited, durationMin) {
  storeOccurrencesThrough(context, series, context.now);
  updateSeries(context, series, { durationMin });
  context.db.run(
    `UPDATE occurrences SET
       originalDuration = :durationMin,
       overrideDuration = iif(id = :editedId, NULL, overrideDuration)
     WHERE seriesId = :seriesId AND startAt > :now`,
    { durationMin, editedId: edited.id, seriesId: series.id, now: context.now },
  );
}

/** Sets the start and duration of an occurrence of a non-recurring series, past or not. */
function rescheduleOccurrence(
  context,
  series,
  edited,
  { startAt, durationMin = edited.durationMin },
) {
  updateSeries(context, series, { durationMin });
  saveOccurrence(context, edited, {
    slot: null,
    originalStart: startAt,
    originalDuration: durationMin,
    overrideStart: null,
    overrideDuration: null,
  });
}

/** Returns the start, duration and recurrence that `changes` requests, with defaults filled in. */
function resolveTiming(series, edited, changes) {
  const { recurrence = series.recurrence, startAt = edited.startAt, durationMin } = changes;
  const monthlyBy = recurrence === 'monthly' ? (changes.monthlyBy ?? series.monthlyBy) : 'date';
  if (changes.monthlyBy !== undefined) assertValidMonthlyBy(monthlyBy, startAt, series.timeZone);
  const isNewPattern = recurrence !== series.recurrence || monthlyBy !== series.monthlyBy;
  return { recurrence, monthlyBy, startAt, durationMin, isNewPattern };
}

/** Applies `timing` to the series. Returns the result of `moveSeries`, if that was the change. */
function changeTiming(context, series, editedId, timing) {
  // Each step can rewrite the edited occurrence's row, so it is read again for the next step.
  const getEdited = () => findOccurrence(context, series, editedId);

  if (isRecurring(series) && !isRecurring(timing)) removeRecurrence(context, series, getEdited());
  if (!isRecurring(series)) rescheduleOccurrence(context, series, getEdited(), timing);
  if (!isRecurring(timing)) return undefined;

  if (timing.durationMin !== undefined) {
    changeDuration(context, series, getEdited(), timing.durationMin);
  }
  if (timing.isNewPattern) {
    changeRecurrence(context, series, getEdited(), timing);
  } else if (timing.startAt !== getEdited().startAt) {
    return moveSeries(context, series, getEdited(), timing.startAt);
  }
  return undefined;
}

/** Returns null, or why `edited` lacks the requested time and when the change first applies. */
function getKeptTime(edited, { startAt, durationMin }, firstAffected) {
  if (!isChanged(startAt, edited.startAt) && !isChanged(durationMin, edited.durationMin)) {
    return null;
  }
  return { reason: 'started', appliesFrom: toIso(firstAffected?.startAt ?? null) };
}

function refreshSeriesStart(context, series) {
  const sql = 'SELECT originalStart FROM occurrences WHERE seriesId = ? ORDER BY startAt LIMIT 1';
  updateSeries(context, series, { startAt: context.db.getValue(sql, series.id) });
}

/** Emits at most one event that causes mail. Returns `keptTime`. */
function editSeries(context, series, edited, changes) {
  const { now, emit } = context;
  const findUpcoming = () => findScheduledOccurrence(context, series, now + 1);
  const upcomingBefore = findUpcoming();
  const timing = resolveTiming(series, edited, changes);

  changeText(context, series, edited, changes);
  const move = changeTiming(context, series, edited.id, timing);
  refreshSeriesStart(context, series);
  const editedAfter = findOccurrence(context, series, edited.id);
  const firstRemoved =
    isRecurring(series) && isChanged(changes.recurrenceUntil, series.recurrenceUntil)
      ? changeEndDate(context, series, editedAfter, changes.recurrenceUntil)
      : undefined;

  if (timing.isNewPattern) {
    const [before, after] = hasStarted(context, edited)
      ? [upcomingBefore ?? edited, findUpcoming() ?? editedAfter]
      : [edited, editedAfter];
    emit('recurrenceChanged', { series, before, after });
  } else if (move && move.before.startAt !== move.after.startAt) {
    emit('meetingMoved', { series, scope: 'all', ...move });
  } else if (!isRecurring(series) && edited.startAt !== editedAfter.startAt) {
    emit('meetingMoved', { series, scope: 'this', before: edited, after: editedAfter });
  } else if (firstRemoved) {
    emit('occurrenceCancelled', { series, occurrence: firstRemoved, following: true });
  } else if (editedAfter.location !== edited.location) {
    const scope = isRecurring(series) ? 'all' : 'this';
    emit('locationChanged', { series, scope, occurrence: findCurrentOccurrence(context, series) });
  }
  return getKeptTime(editedAfter, changes, move?.after ?? findUpcoming());
}

/** A series that was ended with recurrence 'none' can still have several occurrences. */
const hasSingleOccurrence = ({ db }, series) =>
  !isRecurring(series) &&
  db.getValue('SELECT count(*) FROM occurrences WHERE seriesId = ?', series.id) === 1;

function resolveScope(context, series, { scope, occurrenceId }) {
  if (hasSingleOccurrence(context, series)) return 'all';
  if (!scope) throw new ValidationError({ scope: 'The scope is needed: this or all' });
  if (scope === 'this' && !occurrenceId) {
    throw new ValidationError({ occurrenceId: 'occurrenceId is needed when the scope is this' });
  }
  return scope;
}

/** Applies `changes`, a parsed EditMeetingBody, to `series` in place. Returns `keptTime`. */
export function editMeeting(context, series, changes) {
  if (isChanged(changes.timeZone, series.timeZone)) {
    throw new ValidationError({ timeZone: 'The time zone of a meeting cannot be changed' });
  }
  const scope = resolveScope(context, series, changes);
  const edited = changes.occurrenceId
    ? requireOccurrenceInSeries(context, series, changes.occurrenceId)
    : findCurrentOccurrence(context, series);
  if (scope === 'all') return editSeries(context, series, edited, changes);

  editOccurrence(context, series, edited, changes);
  const after = findOccurrence(context, series, edited.id);
  if (after.startAt !== edited.startAt) {
    context.emit('meetingMoved', { series, scope, before: edited, after });
  } else if (after.location !== edited.location) {
    context.emit('locationChanged', { series, scope, occurrence: after });
  }
  return null;
}
