/** The only module that accesses the notes table. Every statement is scoped to `context.user`. */
import { randomUUID } from 'node:crypto';
import { ConflictError } from '../api/errors.js';
import { touchOccurrence } from '../occurrences/occurrences.js';

export function getNote({ db, user }, occurrenceId) {
  const note = db.get(
    'SELECT body, version FROM notes WHERE occurrenceId = ? AND ownerId = ?',
    occurrenceId,
    user.id,
  );
  return note ?? { body: '', version: 0 };
}

/** Returns the saved note. Throws a 409 with the stored note if `baseVersion` is stale. */
export function saveNote(context, occurrence, { body, baseVersion }) {
  const storedNote = getNote(context, occurrence.id);
  // A retry after a lost response has a stale version but the same body.
  if (body === storedNote.body) return storedNote;
  if (baseVersion !== storedNote.version) {
    const message = 'This note was also changed on another device';
    throw new ConflictError('note_conflict', message, { note: storedNote });
  }

  const note = { body, version: storedNote.version + 1 };
  const key = { occurrenceId: occurrence.id, ownerId: context.user.id };
  touchOccurrence(context, occurrence);
  context.db.run(
    `INSERT INTO notes (id, occurrenceId, ownerId, version, updatedAt, body)
     VALUES (:id, :occurrenceId, :ownerId, :version, :now, :body)
     ON CONFLICT (occurrenceId, ownerId)
     DO UPDATE SET version = :version, updatedAt = :now, body = :body`,
    { ...key, ...note, id: randomUUID(), now: context.now },
  );
  context.emit('noteSaved', key);
  return note;
}

/** Returns the user's non-empty notes, newest meeting first, regardless of meeting access. */
export const listOwnNotes = ({ db, user }) =>
  db.all(
    `SELECT body, coalesce(overrideTitle, title) AS meetingTitle, occurrences.startAt, timeZone
     FROM notes
     JOIN occurrences ON occurrences.id = occurrenceId
     JOIN meetingSeries ON meetingSeries.id = seriesId
     WHERE ownerId = ? AND body <> '' ORDER BY occurrences.startAt DESC`,
    user.id,
  );
