/** Action item queries. Each returns API ActionItems. */
import { toIso } from '../time.js';

const PAGE_SIZE = 100;
const FIRST_PAGE_CURSOR = { completedAt: Number.MAX_SAFE_INTEGER, id: '' };

const SELECT_ACTION_ITEMS = `
  SELECT item.id, item.seriesId, item.occurrenceId, item.title, dueDate, status, completedAt,
    assigneeId, displayName, email,
    coalesce(overrideTitle, series.title) AS meetingTitle, occurrence.startAt AS meetingStartAt,
    NOT EXISTS (SELECT 1 FROM participants WHERE userId = assigneeId AND seriesId = item.seriesId)
      AS formerParticipant
  FROM actionItems AS item
  CROSS JOIN occurrences AS occurrence ON occurrence.id = item.occurrenceId
  CROSS JOIN meetingSeries AS series ON series.id = item.seriesId
  CROSS JOIN users ON users.id = assigneeId`;

const DUE_DATE_ORDER = 'dueDate NULLS LAST, item.rowid';

const toActionItem = (row) => ({
  id: row.id,
  seriesId: row.seriesId,
  occurrenceId: row.occurrenceId,
  meetingTitle: row.meetingTitle,
  meetingStartAt: toIso(row.meetingStartAt),
  title: row.title,
  assignee: { id: row.assigneeId, displayName: row.displayName, email: row.email },
  formerParticipant: Boolean(row.formerParticipant),
  dueDate: row.dueDate,
  status: row.status,
  completedAt: toIso(row.completedAt),
});

const selectActionItems = ({ db }, clauses, ...values) =>
  db.all(`${SELECT_ACTION_ITEMS} ${clauses}`, ...values).map(toActionItem);

export const findActionItem = (context, id) =>
  selectActionItems(context, 'WHERE item.id = ?', id)[0];

export const listOccurrenceActionItems = (context, occurrence) =>
  selectActionItems(context, 'WHERE item.occurrenceId = ? ORDER BY item.rowid', occurrence.id);

export const listEarlierOpenActionItems = (context, { seriesId, startAt }) =>
  selectActionItems(
    context,
    `WHERE item.seriesId = :seriesId AND status = 'open' AND occurrence.startAt < :startAt
     ORDER BY ${DUE_DATE_ORDER}`,
    { seriesId, startAt },
  );

export const listOwnOpenActionItems = (context) =>
  selectActionItems(
    context,
    `WHERE assigneeId = ? AND status = 'open' AND deletedAt IS NULL ORDER BY ${DUE_DATE_ORDER}`,
    context.user.id,
  );

/**
 * Returns one page of the user's completed items, newest first. A cursor is the
 * `{ completedAt, id }` of the previous page's last item, and `nextCursor` is null on the last page.
 */
export function listOwnDoneActionItems(context, cursor = FIRST_PAGE_CURSOR) {
  const actionItems = selectActionItems(
    context,
    `WHERE assigneeId = :userId AND status = 'done' AND deletedAt IS NULL
       AND (completedAt, item.id) < (:completedAt, :id)
     ORDER BY completedAt DESC, item.id DESC LIMIT ${PAGE_SIZE + 1}`,
    { ...cursor, userId: context.user.id },
  );
  if (actionItems.length <= PAGE_SIZE) return { actionItems, nextCursor: null };

  const page = actionItems.slice(0, PAGE_SIZE);
  const { completedAt, id } = page.at(-1);
  return { actionItems: page, nextCursor: { completedAt: Date.parse(completedAt), id } };
}

/** Returns every item assigned to the user, open ones first, including those of deleted series. */
export const listAllOwnActionItems = (context) =>
  selectActionItems(
    context,
    `WHERE assigneeId = ? ORDER BY completedAt DESC NULLS FIRST, ${DUE_DATE_ORDER}`,
    context.user.id,
  );
