/**
 * An agenda is ordered by sort key. Repeating items have integer keys, shared by all occurrences.
 * A reorder permutes those keys and gives the occurrence's own items fractional keys between them,
 * so the own items of every other occurrence keep their positions.
 */
import sortBy from 'lodash/sortBy.js';

const listSortKeys = ({ db }, seriesId, occurrenceId) =>
  db.all(
    `SELECT id, occurrenceId, sortKey FROM agendaItems WHERE seriesId = ? AND occurrenceId IS ?
     ORDER BY sortKey`,
    seriesId,
    occurrenceId,
  );

/**
 * Orders an agenda by `itemIds`, ignoring unknown ids and putting unlisted items last. A null
 * `occurrenceId` reorders only the repeating items.
 */
export function reorderAgenda(context, seriesId, occurrenceId, itemIds) {
  const repeatingItems = listSortKeys(context, seriesId, null);
  const ownItems = occurrenceId ? listSortKeys(context, seriesId, occurrenceId) : [];
  const getRank = ({ id }) => (itemIds.includes(id) ? itemIds.indexOf(id) : itemIds.length);
  const orderedItems = sortBy([...repeatingItems, ...ownItems], [getRank, 'sortKey']);

  const integerKeys = repeatingItems.map(({ sortKey }) => sortKey);
  let integerKey = 0;
  for (const [index, item] of orderedItems.entries()) {
    const isRepeating = item.occurrenceId === null;
    if (isRepeating) integerKey = integerKeys.shift();
    const fraction = isRepeating ? 0 : (index + 1) / (orderedItems.length + 1);
    const sortKey = integerKey + fraction;
    context.db.run('UPDATE agendaItems SET sortKey = ? WHERE id = ?', sortKey, item.id);
  }
}
