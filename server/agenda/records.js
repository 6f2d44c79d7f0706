/** An agenda record holds the done state and outcome of one item on one occurrence. */
import { foldText } from '../../domain/fold.js';
import { NotFoundError } from '../api/errors.js';
import { touchOccurrence } from '../occurrences/occurrences.js';
import { requireAgendaItem } from './items.js';

/** Sets `changes.done`, `changes.outcome` or both. Throws a 404 if the item is not on the agenda. */
export function updateAgendaRecord(context, occurrence, itemId, changes) {
  const { db, now } = context;
  const item = requireAgendaItem(context, occurrence.seriesId, itemId);
  if (item.occurrenceId !== null && item.occurrenceId !== occurrence.id) {
    throw new NotFoundError('agenda item');
  }

  const key = { occurrenceId: occurrence.id, itemId };
  const keyCondition = 'occurrenceId = :occurrenceId AND itemId = :itemId';
  const record = db.get(`SELECT doneAt, outcome FROM agendaRecords WHERE ${keyCondition}`, key);
  const { done = Boolean(record?.doneAt), outcome = record?.outcome ?? '' } = changes;
  if (!done && !outcome) {
    db.run(`DELETE FROM agendaRecords WHERE ${keyCondition}`, key);
    return;
  }

  touchOccurrence(context, occurrence);
  const doneAt = done ? (record?.doneAt ?? now) : null;
  db.run(
    `REPLACE INTO agendaRecords (occurrenceId, itemId, doneAt, outcome, folded)
     VALUES (:occurrenceId, :itemId, :doneAt, :outcome, :folded)`,
    { ...key, doneAt, outcome, folded: outcome ? foldText(outcome) : null },
  );
}
