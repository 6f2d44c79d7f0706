import { z } from 'zod';
import { TEXT_RULES } from '../../domain/text.js';
import { requireOccurrence, requirePermission } from '../access/guards.js';
import { NotFoundError } from '../api/errors.js';
import * as field from '../api/fields.js';
import { findSeries } from '../occurrences/series.js';
import { findActionItem, listOwnDoneActionItems, listOwnOpenActionItems } from './actionItems.js';
import { createActionItem, deleteActionItem, updateActionItem } from './mutations.js';

const CURSOR_PATTERN = /^(\d{1,15})_([\w-]+)$/;

const formatCursor = ({ completedAt, id }) => `${completedAt}_${id}`;

function parseCursor(text) {
  const [, completedAt, id] = CURSOR_PATTERN.exec(text);
  return { completedAt: Number(completedAt), id };
}

const Cursor = field
  .string('cursor')
  .regex(CURSOR_PATTERN, 'cursor must be the nextCursor of the previous page')
  .transform(parseCursor);

const Status = field.oneOf('Status', ['open', 'done']);

const EditableFields = z.object({
  title: field.text(TEXT_RULES.actionItem),
  assigneeId: field.id('The assignee'),
  dueDate: field.date('The due date').nullish(),
});

const createActionItemGuard = (permission) => (context) => {
  const actionItem = findActionItem(context, context.params.id);
  const series = actionItem && findSeries(context, actionItem.seriesId);
  if (!series || series.deletedAt !== null) throw new NotFoundError('action item');
  requirePermission(context, series, permission, { assigneeId: actionItem.assignee.id });
  return { series, actionItem };
};

export const actionItemRoutes = [
  {
    method: 'GET',
    path: '/action-items',
    query: z.object({
      assignee: field.oneOf('assignee', ['me']).optional(),
      status: Status.default('open'),
      cursor: Cursor.optional(),
    }),
    handle(context) {
      if (context.query.status === 'open') {
        return { actionItems: listOwnOpenActionItems(context), nextCursor: null };
      }
      const { actionItems, nextCursor } = listOwnDoneActionItems(context, context.query.cursor);
      return { actionItems, nextCursor: nextCursor && formatCursor(nextCursor) };
    },
  },
  {
    method: 'POST',
    path: '/action-items',
    status: 201,
    body: EditableFields.extend({ id: field.clientId, occurrenceId: field.id('The occurrence') }),
    handle(context) {
      const { body } = context;
      const { occurrence } = requireOccurrence(context, body.occurrenceId, 'editActionItems');
      return createActionItem(context, occurrence, body);
    },
  },
  {
    method: 'PATCH',
    path: '/action-items/:id',
    guard: createActionItemGuard('setActionStatus'),
    body: EditableFields.extend({ status: Status }).partial(),
    handle(context) {
      const isStatusOnly = Object.keys(context.body).every((name) => name === 'status');
      if (!isStatusOnly) requirePermission(context, context.series, 'editActionItems');
      return updateActionItem(context, context.actionItem, context.body);
    },
  },
  {
    method: 'DELETE',
    path: '/action-items/:id',
    guard: createActionItemGuard('editActionItems'),
    handle(context) {
      deleteActionItem(context, context.actionItem);
      return context.actionItem;
    },
  },
];
