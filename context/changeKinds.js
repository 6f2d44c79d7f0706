import { findTextProblem, TEXTS } from '../domain/text';
import { mergeNotes } from '../utils/mergeNotes';

/**
 * A note's change holds the `body` in the field, and the `base` note that it started from. A save
 * whose reply is lost may still have arrived, so that same text, `unanswered`, is sent again until
 * the server answers. Success and conflict both say what the server holds, and end in one merge.
 */
const note = {
  subject: ({ occurrenceId }) => occurrenceId,
  name: () => 'Your note',
  text: ({ body }) => body,
  isReady: ({ body }) => !findTextProblem(TEXTS.note, body),
  beforeSending: (change) => ({ ...change, unanswered: change.unanswered ?? change.body }),
  send: (api, { occurrenceId, unanswered, base }) =>
    api
      .saveNote(occurrenceId, { body: unanswered, baseVersion: base.version })
      .catch((error) => error.note ?? Promise.reject(error)),

  afterReply(held, { unanswered, base }, latest) {
    // A server restored from a backup has an older note, which must not read as a deletion.
    const common = held.version < base.version ? '' : base.body;
    const hasArrived = mergeNotes(unanswered, common, held.body).body === held.body;
    const { body, clashed } = mergeNotes(latest.body, hasArrived ? unanswered : common, held.body);
    return {
      change: { ...latest, body, base: held, unanswered: undefined },
      isFinished: body === held.body,
      notice: clashed && 'This note was also changed on another device. Both texts are kept.',
    };
  },
};

/**
 * The writes that work with no signal. Each kind says:
 *
 *   subject   what it is about: a newer change of the same kind and subject replaces an older one
 *   send      the call that makes it, which must be safe to repeat
 *   name      what to call it if the server refuses
 *   text      what the person typed, to offer for copying then
 *
 * Changes wait on devices between releases, so a kind's fields can be added to but not renamed.
 */
export const CHANGE_KINDS = {
  note,
  tick: {
    subject: ({ occurrenceId, itemId }) => `${occurrenceId} ${itemId}`,
    send: (api, { occurrenceId, itemId, done }) => api.tick(occurrenceId, itemId, done),
    name: ({ title }) => `The tick on “${title}”`,
  },
  outcome: {
    subject: ({ occurrenceId, itemId }) => `${occurrenceId} ${itemId}`,
    send: (api, { occurrenceId, itemId, outcome }) => api.saveOutcome(occurrenceId, itemId, outcome),
    name: ({ title }) => `The outcome of “${title}”`,
    text: ({ outcome }) => outcome,
  },
  agendaItems: {
    subject: ({ items }) => items[0].id,
    send: (api, { seriesId, occurrenceId, repeats, items }) =>
      api.addAgendaItems(seriesId, repeats ? null : occurrenceId, items),
    name: ({ items }) => (items.length === 1 ? `“${items[0].title}”` : 'A list of agenda items'),
    text: ({ items }) => items.map(({ title }) => title).join('\n'),
  },
  agendaOrder: {
    subject: ({ occurrenceId }) => occurrenceId,
    send: (api, { seriesId, occurrenceId, itemIds }) =>
      api.orderAgenda(seriesId, occurrenceId, itemIds),
    name: () => 'The new order of an agenda',
  },
  actionItem: {
    subject: ({ actionItem }) => actionItem.id,
    send: (api, { occurrenceId, actionItem: { id, title, assignee, dueDate }, notify }) =>
      api.createActionItem(
        { id, occurrenceId, title, assigneeId: assignee.id, dueDate },
        { notify },
      ),
    name: ({ actionItem }) => `“${actionItem.title}”`,
    text: ({ actionItem }) => actionItem.title,
  },
  actionStatus: {
    subject: ({ actionItem }) => actionItem.id,
    send: (api, { actionItem: { id, status } }) => api.updateActionItem(id, { status }),
    name: ({ actionItem }) => `The tick on “${actionItem.title}”`,
  },
};

export const subjectOf = (change) => `${change.kind} ${CHANGE_KINDS[change.kind].subject(change)}`;
