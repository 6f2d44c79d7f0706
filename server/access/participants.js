import { LIMITS } from '../../domain/limits.js';
import { ValidationError } from '../api/errors.js';
import { toUser, USER_COLUMNS } from '../users/users.js';

export const PARTICIPANT_LIMIT_MESSAGE = `A meeting can have at most ${LIMITS.participants} participants`;

export const isParticipant = ({ db }, seriesId, userId) =>
  Boolean(
    db.getValue('SELECT 1 FROM participants WHERE userId = ? AND seriesId = ?', userId, seriesId),
  );

/** Returns the participants' user ids, in the order in which they were added. */
export const listParticipantIds = ({ db }, seriesId) =>
  db.getColumn('SELECT userId FROM participants WHERE seriesId = ? ORDER BY id', seriesId);

/** Returns the participants as API Users, in the order in which they were added. */
export const listParticipants = (context, seriesId) =>
  context.db
    .all(
      `SELECT ${USER_COLUMNS} FROM participants JOIN users ON users.id = userId
       WHERE seriesId = ? ORDER BY participants.id`,
      seriesId,
    )
    .map((row) => toUser(context, row));

/** Does nothing if `userId` is already a participant. Does not check the participant limit. */
export function addParticipant({ db, now, emit }, seriesId, userId) {
  const { changes } = db.run(
    `INSERT INTO participants (seriesId, userId, addedAt) VALUES (:seriesId, :userId, :now)
     ON CONFLICT DO NOTHING`,
    { seriesId, userId, now },
  );
  if (changes === 0) return;
  emit('participantAdded', { seriesId, userId });
  emit('meetingChanged', { seriesId });
}

/** Like `addParticipant`, but throws a 400 if `userId` would exceed the participant limit. */
export function addParticipantWithinLimit(context, seriesId, userId) {
  const participantIds = listParticipantIds(context, seriesId);
  if (participantIds.length >= LIMITS.participants && !participantIds.includes(userId)) {
    throw new ValidationError({ participants: PARTICIPANT_LIMIT_MESSAGE });
  }
  addParticipant(context, seriesId, userId);
}

/** Keeps the user's notes and action items. */
export function removeParticipant({ db, emit }, seriesId, userId) {
  const sql = 'DELETE FROM participants WHERE userId = ? AND seriesId = ?';
  if (db.run(sql, userId, seriesId).changes === 0) return;
  emit('meetingChanged', { seriesId, userIds: [userId] });
}

export function setOrganiser({ db, emit }, seriesId, userId) {
  db.run('UPDATE meetingSeries SET organiserId = ? WHERE id = ?', userId, seriesId);
  emit('meetingChanged', { seriesId });
}

const listOrganisedSeriesIds = ({ db }, userId) =>
  db.getColumn('SELECT id FROM meetingSeries WHERE organiserId = ?', userId);

/**
 * Removes a deactivated user from every series, and transfers each series that they organise to its
 * earliest remaining participant. Returns the ids of the dormant series, which have none.
 */
export function removeUserFromAllSeries(context, userId) {
  const sql = 'SELECT seriesId FROM participants WHERE userId = ?';
  for (const seriesId of context.db.getColumn(sql, userId)) {
    removeParticipant(context, seriesId, userId);
  }

  const dormantSeriesIds = [];
  for (const seriesId of listOrganisedSeriesIds(context, userId)) {
    const [successorId] = listParticipantIds(context, seriesId);
    if (successorId) setOrganiser(context, seriesId, successorId);
    else dormantSeriesIds.push(seriesId);
  }
  return dormantSeriesIds;
}

/** Adds a reactivated user back to the dormant series that they still organise. */
export function restoreDormantSeries(context, userId) {
  for (const seriesId of listOrganisedSeriesIds(context, userId)) {
    addParticipant(context, seriesId, userId);
  }
}
