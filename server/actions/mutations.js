import { randomUUID } from 'node:crypto';
import { foldText } from '../../domain/fold.js';
import { isParticipant } from '../access/participants.js';
import { IdConflictError, ValidationError } from '../api/errors.js';
import { touchOccurrence } from '../occurrences/occurrences.js';
import { findActionItem } from './actionItems.js';

function assertAssignable(context, seriesId, assigneeId) {
  if (!isParticipant(context, seriesId, assigneeId)) {
    throw new ValidationError({ assigneeId: 'The assignee must be a participant of this meeting' });
  }
}

export function createActionItem(context, occurrence, fields) {
  const { id = randomUUID(), title, assigneeId, dueDate = null } = fields;
  const { seriesId } = occurrence;
  const existing = findActionItem(context, id);
  if (existing) {
    if (existing.seriesId !== seriesId) throw new IdConflictError();
    return existing;
  }

  assertAssignable(context, seriesId, assigneeId);
  touchOccurrence(context, occurrence);
  context.db.run(
    `INSERT INTO actionItems
       (id, seriesId, occurrenceId, title, folded, assigneeId, dueDate, status, createdBy)
     VALUES
       (:id, :seriesId, :occurrenceId, :title, :folded, :assigneeId, :dueDate, 'open', :createdBy)`,
    {
      id,
      seriesId,
      occurrenceId: occurrence.id,
      title,
      folded: foldText(title),
      assigneeId,
      dueDate,
      createdBy: context.user.id,
    },
  );

  const actionItem = findActionItem(context, id);
  context.emit('actionItemAssigned', { actionItem });
  context.emit('meetingChanged', { seriesId });
  return actionItem;
}

/** Applies `changes` to the ActionItem `previous`. Completing it twice keeps the first time. */
export function updateActionItem(context, previous, changes) {
  const { id, seriesId } = previous;
  const { title, dueDate, status, assigneeId = previous.assignee.id } = { ...previous, ...changes };
  const isReassigned = assigneeId !== previous.assignee.id;
  if (isReassigned) assertAssignable(context, seriesId, assigneeId);

  context.db.run(
    `UPDATE actionItems
     SET title = :title, folded = :folded, assigneeId = :assigneeId, dueDate = :dueDate,
       status = :status, completedAt = iif(:status = 'done', coalesce(completedAt, :now), NULL)
     WHERE id = :id`,
    { id, title, folded: foldText(title), assigneeId, dueDate, status, now: context.now },
  );

  const actionItem = findActionItem(context, id);
  if (isReassigned) context.emit('actionItemAssigned', { actionItem });
  context.emit('meetingChanged', { seriesId, userIds: [previous.assignee.id] });
  return actionItem;
}

export function deleteActionItem({ db, emit }, { id, seriesId, assignee }) {
  db.run('DELETE FROM actionItems WHERE id = ?', id);
  emit('meetingChanged', { seriesId, userIds: [assignee.id] });
}
