import { foldText } from '../../domain/fold.js';

/** Returns the meetingSeries row with `id`, even if it is deleted. */
export const findSeries = ({ db }, id) => db.get('SELECT * FROM meetingSeries WHERE id = ?', id);

export function insertSeries({ db }, series) {
  db.run(
    `INSERT INTO meetingSeries
       (id, organiserId, title, folded, location, startAt, durationMin, recurrence, monthlyBy,
        recurrenceUntil, timeZone, patternVersion, anchorSlot, anchorWallTime, firstSlot)
     VALUES
       (:id, :organiserId, :title, :folded, :location, :startAt, :durationMin, :recurrence,
        :monthlyBy, :recurrenceUntil, :timeZone, 0, 0, :anchorWallTime, 0)`,
    { ...series, folded: foldText(series.title) },
  );
}

/** Applies `changes` to the database row and, in place, to the `series` object. */
export function updateSeries({ db }, series, changes) {
  Object.assign(series, changes);
  db.run(
    `UPDATE meetingSeries SET
       title = :title, folded = :folded, location = :location, startAt = :startAt,
       durationMin = :durationMin, recurrence = :recurrence, monthlyBy = :monthlyBy,
       recurrenceUntil = :recurrenceUntil, patternVersion = :patternVersion,
       anchorSlot = :anchorSlot, anchorWallTime = :anchorWallTime, firstSlot = :firstSlot,
       deletedAt = :deletedAt
     WHERE id = :id`,
    { ...series, folded: foldText(series.title) },
  );
}
