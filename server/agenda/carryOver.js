import { ConflictError } from '../api/errors.js';
import { findScheduledOccurrence } from '../occurrences/queries.js';
import { toIso } from '../time.js';
import { addAgendaItems } from './items.js';

/** An item whose copy is on an occurrence that was cancelled since can be carried over again. */
const listItemsToCarry = ({ db }, occurrence) =>
  db.all(
    `SELECT item.id, item.title FROM agendaItems AS item
     LEFT JOIN agendaRecords ON agendaRecords.occurrenceId = item.occurrenceId AND itemId = item.id
     LEFT JOIN agendaItems AS copy ON copy.id = item.carriedToItemId
     LEFT JOIN occurrences AS target ON target.id = copy.occurrenceId
     WHERE item.seriesId = ? AND item.occurrenceId = ? AND doneAt IS NULL
       AND (copy.id IS NULL OR target.cancelled)
     ORDER BY item.sortKey`,
    occurrence.seriesId,
    occurrence.id,
  );

/** Copies the open own items of `occurrence` to the next occurrence that is not cancelled. */
export function carryOverAgenda(context, series, occurrence) {
  const target = findScheduledOccurrence(context, series, occurrence.startAt + 1);
  if (!target) {
    throw new ConflictError('no_next_occurrence', 'There is no later meeting to carry items to');
  }

  const items = listItemsToCarry(context, occurrence);
  for (const { id, title } of items) {
    const [copyId] = addAgendaItems(context, series.id, target, [{ title }]);
    context.db.run('UPDATE agendaItems SET carriedToItemId = ? WHERE id = ?', copyId, id);
  }
  return { occurrenceId: target.id, startAt: toIso(target.startAt), count: items.length };
}
