import { randomUUID } from 'node:crypto';
import { foldText } from '../../domain/fold.js';
import { LIMITS } from '../../domain/limits.js';
import { IdConflictError, NotFoundError, ValidationError } from '../api/errors.js';
import { touchOccurrence } from '../occurrences/occurrences.js';
import { toIso } from '../time.js';

export const AGENDA_LIMIT_MESSAGE = `An agenda can have at most ${LIMITS.agendaItems} items`;

const serializeAgendaItem = (row, position) => ({
  id: row.id,
  title: row.title,
  position,
  done: row.doneAt !== null,
  repeats: row.occurrenceId === null,
  outcome: row.outcome ?? '',
  carriedTo: row.targetId && { occurrenceId: row.targetId, startAt: toIso(row.targetStartAt) },
});

/** Returns the API AgendaItems of an occurrence. A null `occurrenceId` gives the repeating ones. */
export const listAgendaItems = ({ db }, seriesId, occurrenceId) =>
  db
    .all(
      `SELECT item.id, item.title, item.occurrenceId, doneAt, outcome,
         target.id AS targetId, target.startAt AS targetStartAt
       FROM (
         SELECT * FROM agendaItems WHERE seriesId = :seriesId AND occurrenceId IS NULL
         UNION ALL
         SELECT * FROM agendaItems WHERE seriesId = :seriesId AND occurrenceId = :occurrenceId
       ) AS item
       LEFT JOIN agendaRecords ON agendaRecords.occurrenceId = :occurrenceId AND itemId = item.id
       LEFT JOIN agendaItems AS copy ON copy.id = item.carriedToItemId
       LEFT JOIN occurrences AS target ON target.id = copy.occurrenceId
       ORDER BY item.sortKey`,
      { seriesId, occurrenceId },
    )
    .map(serializeAgendaItem);

const findAgendaItem = ({ db }, id) => db.get('SELECT * FROM agendaItems WHERE id = ?', id);

/** Returns the agendaItems row with `id`. Throws a 404 unless it belongs to `seriesId`. */
export function requireAgendaItem(context, seriesId, id) {
  const item = findAgendaItem(context, id);
  if (item?.seriesId !== seriesId) throw new NotFoundError('agenda item');
  return item;
}

function insertAgendaItem({ db }, item) {
  db.run(
    `INSERT INTO agendaItems (id, seriesId, occurrenceId, title, folded, sortKey)
     VALUES (:id, :seriesId, :occurrenceId, :title, :folded, :sortKey)`,
    { ...item, folded: foldText(item.title) },
  );
}

/** Returns an integer greater than every sort key in the series. */
const allocateSortKey = ({ db }, seriesId) =>
  db.getValue(
    'UPDATE meetingSeries SET lastSortKey = lastSortKey + 1 WHERE id = ? RETURNING lastSortKey',
    seriesId,
  );

/** Repeating items count on every occurrence, so a null `occurrenceId` checks the longest agenda. */
function assertAgendaLimit({ db }, seriesId, occurrenceId) {
  const countSql = 'SELECT count(*) FROM agendaItems WHERE seriesId = ? AND occurrenceId IS ?';
  const maxOwnCountSql = `SELECT count(occurrenceId) AS ownCount FROM agendaItems WHERE seriesId = ?
    GROUP BY occurrenceId ORDER BY ownCount DESC LIMIT 1`;
  const repeatingCount = db.getValue(countSql, seriesId, null);
  const ownCount = occurrenceId
    ? db.getValue(countSql, seriesId, occurrenceId)
    : db.getValue(maxOwnCountSql, seriesId);
  if (repeatingCount + ownCount > LIMITS.agendaItems) {
    throw new ValidationError({ items: AGENDA_LIMIT_MESSAGE });
  }
}

/**
 * Appends `items` (`{ id?, title }`) to `occurrence`, or to every occurrence if it is null. An id
 * that is already stored there is skipped. Returns the ids, in the order of `items`.
 */
export function addAgendaItems(context, seriesId, occurrence, items) {
  const occurrenceId = occurrence?.id ?? null;
  if (occurrence) touchOccurrence(context, occurrence);

  const ids = [];
  for (const { id = randomUUID(), title } of items) {
    const existingItem = findAgendaItem(context, id);
    if (!existingItem) {
      const sortKey = allocateSortKey(context, seriesId);
      insertAgendaItem(context, { id, seriesId, occurrenceId, title, sortKey });
    } else if (existingItem.seriesId !== seriesId || existingItem.occurrenceId !== occurrenceId) {
      throw new IdConflictError();
    }
    ids.push(id);
  }
  assertAgendaLimit(context, seriesId, occurrenceId);
  return ids;
}

export function renameAgendaItem({ db }, item, title) {
  const sql = 'UPDATE agendaItems SET title = ?, folded = ? WHERE id = ?';
  db.run(sql, title, foldText(title), item.id);
}

/** A repeating `item` is replaced by an own copy on each occurrence that has a record for it. */
export function deleteAgendaItem(context, item) {
  const { db } = context;
  if (item.occurrenceId === null) {
    const sql = 'SELECT occurrenceId FROM agendaRecords WHERE itemId = ?';
    for (const occurrenceId of db.getColumn(sql, item.id)) {
      const copyId = randomUUID();
      insertAgendaItem(context, { ...item, id: copyId, occurrenceId });
      db.run(
        'UPDATE agendaRecords SET itemId = :copyId WHERE occurrenceId = :occurrenceId AND itemId = :id',
        { copyId, occurrenceId, id: item.id },
      );
    }
  }
  db.run('DELETE FROM agendaItems WHERE id = ?', item.id);
}
