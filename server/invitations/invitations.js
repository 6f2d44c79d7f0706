import { randomUUID } from 'node:crypto';
import { LIMITS } from '../../domain/limits.js';
import { addParticipant, addParticipantWithinLimit } from '../access/participants.js';
import { ConflictError, IdConflictError, NotFoundError, ValidationError } from '../api/errors.js';
import { consumeQuota } from '../users/quotas.js';
import { findActiveUser, isDeactivated } from '../users/users.js';

const findInvitation = ({ db }, id) =>
  db.get('SELECT email, meetingSeriesId, status FROM invitations WHERE id = ?', id);

function assertCanInvite(context, seriesId, email) {
  const pendingEmails = context.db.getColumn(
    `SELECT email FROM invitations WHERE meetingSeriesId = ? AND status = 'pending'`,
    seriesId,
  );
  if (pendingEmails.includes(email)) throw new ConflictError('already_invited', 'Already invited');
  if (pendingEmails.length >= LIMITS.invitations) {
    throw new ValidationError({
      email: `A meeting can have at most ${LIMITS.invitations} invitations waiting`,
    });
  }
  if (isDeactivated(context, email)) {
    throw new ValidationError({
      email: 'This email address has been deactivated. Ask an administrator to add it again',
    });
  }
}

/**
 * Adds the active user with `email` to the series and returns 'added'. If there is none, stores an
 * invitation and returns 'pending'.
 */
export function inviteAddress(context, seriesId, { id = randomUUID(), email }) {
  const existing = findInvitation(context, id);
  if (existing) {
    if (existing.meetingSeriesId !== seriesId) throw new IdConflictError();
    return existing.status === 'pending' ? 'pending' : 'added';
  }

  const invitee = findActiveUser(context, email);
  if (invitee) {
    addParticipantWithinLimit(context, seriesId, invitee.id);
    return 'added';
  }

  assertCanInvite(context, seriesId, email);
  consumeQuota(context, 'invitation', context.user.id);
  context.db.run(
    `INSERT INTO invitations (id, email, meetingSeriesId, invitedBy, status, createdAt)
     VALUES (:id, :email, :seriesId, :userId, 'pending', :now)`,
    { id, email, seriesId, userId: context.user.id, now: context.now },
  );
  context.emit('invitationCreated', { invitationId: id, seriesId, email });
  context.emit('meetingChanged', { seriesId });
  return 'pending';
}

/** Deleting an accepted invitation does not remove its participant. */
export function deleteInvitation(context, seriesId, id) {
  if (findInvitation(context, id)?.meetingSeriesId !== seriesId) {
    throw new NotFoundError('invitation');
  }
  context.db.run('DELETE FROM invitations WHERE id = ?', id);
  context.emit('meetingChanged', { seriesId });
}

export function deletePendingInvitations({ db }, seriesId) {
  db.run(`DELETE FROM invitations WHERE meetingSeriesId = ? AND status = 'pending'`, seriesId);
}

/** Ignores invitations to deleted series. */
export const hasPendingInvitation = ({ db }, email) =>
  db.getValue(
    `SELECT 1 FROM invitations JOIN meetingSeries ON meetingSeries.id = meetingSeriesId
     WHERE email = ? AND status = 'pending' AND deletedAt IS NULL`,
    email,
  ) === 1;

/** Includes invitations to deleted series, so that a restored series has the participant. */
export function acceptInvitations(context, user) {
  const seriesIds = context.db.getColumn(
    `UPDATE invitations SET status = 'accepted', mailError = NULL
     WHERE email = ? AND status = 'pending' RETURNING meetingSeriesId`,
    user.email,
  );
  for (const seriesId of seriesIds) addParticipant(context, seriesId, user.id);
}
