/**
 * An occurrence is either stored (a row of `occurrences`) or virtual (computed from a slot of its
 * series' pattern). Both have the same shape: the row's columns plus the effective values.
 */
import { foldText } from '../../domain/fold.js';
import { toIso } from '../time.js';
import { isSlotInBounds, getSlotStart } from './pattern.js';

/** An id encodes the pattern version and slot in which its occurrence was first generated. */
const formatOccurrenceId = (series, slot) => `${series.id}_${series.patternVersion}_${slot}`;

export const getSeriesId = (occurrenceId) => occurrenceId.split('_')[0];

export const hasStarted = ({ now }, occurrence) => occurrence.startAt <= now;

/** Builds an occurrence from `row`, applying its overrides to the values of `series`. */
export const toOccurrence = (series, row) => ({
  id: row.id,
  seriesId: row.seriesId,
  title: row.overrideTitle ?? series.title,
  location: (row.overrideLocation ?? series.location) || null,
  startAt: row.overrideStart ?? row.originalStart,
  durationMin: row.overrideDuration ?? row.originalDuration,
  recurrence: series.recurrence,
  cancelled: Boolean(row.cancelled),
  touched: Boolean(row.touched),
  slot: row.slot,
  originalStart: row.originalStart,
  originalDuration: row.originalDuration,
  overrideTitle: row.overrideTitle ?? null,
  overrideLocation: row.overrideLocation ?? null,
  overrideStart: row.overrideStart ?? null,
  overrideDuration: row.overrideDuration ?? null,
});

export const createVirtualOccurrence = (series, slot, startAt = getSlotStart(series, slot)) =>
  toOccurrence(series, {
    id: formatOccurrenceId(series, slot),
    seriesId: series.id,
    slot,
    originalStart: startAt,
    originalDuration: series.durationMin,
  });

export const isSlotStored = ({ db }, series, slot) =>
  Boolean(
    db.getValue('SELECT 1 FROM occurrences WHERE seriesId = ? AND slot = ?', series.id, slot),
  );

/** Returns the stored or virtual occurrence of `series` with `id`, or undefined. */
export function findOccurrence(context, series, id) {
  const { db, now } = context;
  const row = db.get('SELECT * FROM occurrences WHERE id = ? AND seriesId = ?', id, series.id);
  if (row) return toOccurrence(series, row);

  const slot = parseInt(id.split('_')[2], 10);
  const isVirtual =
    id === formatOccurrenceId(series, slot) &&
    isSlotInBounds(series, slot, now) &&
    !isSlotStored(context, series, slot);
  return isVirtual ? createVirtualOccurrence(series, slot) : undefined;
}

/** Inserts or updates the row of `occurrence`, with the column values in `changes` applied. */
export function saveOccurrence({ db }, occurrence, changes = {}) {
  const row = { ...occurrence, ...changes };
  db.run(
    `INSERT INTO occurrences
       (id, seriesId, slot, originalStart, originalDuration, overrideTitle, folded, overrideStart,
        overrideDuration, overrideLocation, cancelled, touched)
     VALUES
       (:id, :seriesId, :slot, :originalStart, :originalDuration, :overrideTitle, :folded,
        :overrideStart, :overrideDuration, :overrideLocation, :cancelled, :touched)
     ON CONFLICT (id) DO UPDATE SET
       slot = :slot, originalStart = :originalStart, originalDuration = :originalDuration,
       overrideTitle = :overrideTitle, folded = :folded, overrideStart = :overrideStart,
       overrideDuration = :overrideDuration, overrideLocation = :overrideLocation,
       cancelled = :cancelled, touched = :touched`,
    {
      ...row,
      folded: row.overrideTitle === null ? null : foldText(row.overrideTitle),
      cancelled: Number(row.cancelled),
      touched: Number(row.touched),
    },
  );
}

/** Stores `occurrence` and marks it as written to, after which no series edit deletes its row. */
export function touchOccurrence(context, occurrence) {
  if (!occurrence.touched) saveOccurrence(context, occurrence, { touched: true });
}

/** Returns the API's Occurrence. `occurrence` must have `agendaCount` and `openAgendaCount`. */
export const serializeOccurrence = (occurrence) => ({
  id: occurrence.id,
  seriesId: occurrence.seriesId,
  title: occurrence.title,
  location: occurrence.location,
  startAt: toIso(occurrence.startAt),
  durationMin: occurrence.durationMin,
  recurrence: occurrence.recurrence,
  cancelled: occurrence.cancelled,
  agendaCount: occurrence.agendaCount,
  openAgendaCount: occurrence.openAgendaCount,
});
