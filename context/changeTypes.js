import { getTextError, TEXT_RULES } from '../domain/text';
import { mergeNotes } from '../utils/mergeNotes';

/**
 * A note change holds the field's `body` and the `base` Note that it was edited from. A request
 * whose response is lost may still have been applied, so the same `sentBody` is resent until a
 * response arrives. A success and a 409 both return the server's Note, and both end in one merge.
 */
const note = {
  getTarget: ({ occurrenceId }) => occurrenceId,
  getLabel: () => 'Your note',
  getText: ({ body }) => body,
  isValid: ({ body }) => !getTextError(TEXT_RULES.note, body),
  prepareRequest: (change) => ({ ...change, sentBody: change.sentBody ?? change.body }),
  sendRequest: (api, { occurrenceId, sentBody, base }) =>
    api
      .saveNote(occurrenceId, { body: sentBody, baseVersion: base.version })
      .catch((error) => error.note ?? Promise.reject(error)),

  mergeResponse(serverNote, { sentBody, base }, latestChange) {
    // A server restored from a backup has an older version, which must not merge as a deletion.
    const baseBody = serverNote.version < base.version ? '' : base.body;
    const wasApplied = mergeNotes(sentBody, baseBody, serverNote.body).body === serverNote.body;
    const ancestor = wasApplied ? sentBody : baseBody;
    const { body, hasConflict } = mergeNotes(latestChange.body, ancestor, serverNote.body);
    return {
      change: { ...latestChange, body, base: serverNote, sentBody: undefined },
      isComplete: body === serverNote.body,
      message: hasConflict && 'This note was also changed on another device. Both texts are kept.',
    };
  },
};

/**
 * The writes that can be queued offline, by `change.type`:
 *
 *   getTarget       what the change writes to; it replaces an older change with the same target
 *   sendRequest     the API call, which must be idempotent
 *   getLabel        the change's name in the notice of a rejection
 *   getText         optional: the user's input, offered for copying after a rejection
 *   isValid         optional: false keeps the change on the device
 *   prepareRequest  optional: returns the change to persist and send
 *   mergeResponse   optional: returns `{ change, isComplete, message }`; an incomplete one is resent
 *
 * Changes are persisted across releases, so a type's fields can be added to but not renamed.
 */
export const CHANGE_TYPES = {
  note,
  tick: {
    getTarget: ({ occurrenceId, itemId }) => `${occurrenceId} ${itemId}`,
    sendRequest: (api, { occurrenceId, itemId, done }) =>
      api.setAgendaItemDone(occurrenceId, itemId, done),
    getLabel: ({ title }) => `The tick on “${title}”`,
  },
  outcome: {
    getTarget: ({ occurrenceId, itemId }) => `${occurrenceId} ${itemId}`,
    sendRequest: (api, { occurrenceId, itemId, outcome }) =>
      api.saveOutcome(occurrenceId, itemId, outcome),
    getLabel: ({ title }) => `The outcome of “${title}”`,
    getText: ({ outcome }) => outcome,
  },
  agendaItems: {
    getTarget: ({ items }) => items[0].id,
    sendRequest: (api, { seriesId, occurrenceId, repeats, items }) =>
      api.addAgendaItems(seriesId, repeats ? null : occurrenceId, items),
    getLabel: ({ items }) =>
      items.length === 1 ? `“${items[0].title}”` : 'A list of agenda items',
    getText: ({ items }) => items.map(({ title }) => title).join('\n'),
  },
  agendaOrder: {
    getTarget: ({ occurrenceId }) => occurrenceId,
    sendRequest: (api, { seriesId, occurrenceId, itemIds }) =>
      api.reorderAgenda(seriesId, occurrenceId, itemIds),
    getLabel: () => 'The new order of an agenda',
  },
  actionItem: {
    getTarget: ({ actionItem }) => actionItem.id,
    sendRequest: (api, { occurrenceId, actionItem: { id, title, assignee, dueDate }, notify }) =>
      api.createActionItem(
        { id, occurrenceId, title, assigneeId: assignee.id, dueDate },
        { notify },
      ),
    getLabel: ({ actionItem }) => `“${actionItem.title}”`,
    getText: ({ actionItem }) => actionItem.title,
  },
  actionStatus: {
    getTarget: ({ actionItem }) => actionItem.id,
    sendRequest: (api, { actionItem: { id, status } }) => api.updateActionItem(id, { status }),
    getLabel: ({ actionItem }) => `The tick on “${actionItem.title}”`,
  },
};

export const isValidChange = (change) => CHANGE_TYPES[change.type].isValid?.(change) ?? true;

export const getTargetKey = (change) =>
  `${change.type} ${CHANGE_TYPES[change.type].getTarget(change)}`;
