import { listParticipants } from '../access/participants.js';
import { enqueueMail } from '../mail/outbox.js';
import { findCurrentOccurrence } from '../occurrences/queries.js';
import { findSeries } from '../occurrences/series.js';
import { MINUTE_MS } from '../time.js';
import { findUser } from '../users/users.js';
import {
  buildAssignmentDocument,
  buildCancelledDocument,
  buildDeletedDocument,
  buildInvitationDocument,
  buildMovedDocument,
  buildParticipantAddedDocument,
  buildRecurrenceChangedDocument,
  buildRestoredDocument,
  buildWelcomeDocument,
} from './documents.js';

const hasEnded = ({ now }, { startAt, durationMin }) => startAt + durationMin * MINUTE_MS <= now;

function loadMeeting(context, seriesId) {
  const series = findSeries(context, seriesId);
  return { series, occurrence: findCurrentOccurrence(context, series), isWholeSeries: true };
}

/** Enqueues `document` for each of `users` except the actor. */
function notifyUsers(context, kind, users, document) {
  const recipients = users.filter(({ id }) => id !== context.user.id).map(({ email }) => email);
  enqueueMail(context, { kind, recipients, document });
}

/** Returns a listener that mails the participants, unless the event's occurrence has ended. */
const createStatusListener =
  ({ kind, buildDocument, isWholeSeries = false }) =>
  ({ series, occurrence, following = false }, context) => {
    if (hasEnded(context, occurrence)) return;
    const meeting = { series, occurrence, isWholeSeries: isWholeSeries || following };
    const participants = listParticipants(context, series.id);
    notifyUsers(context, kind, participants, buildDocument(context, meeting));
  };

function notifyOfMove({ series, scope, before, after, recurrenceChanged }, context) {
  if (hasEnded(context, before) && hasEnded(context, after)) return;
  if (scope === 'this' && after.cancelled) return;
  const meeting = { series, occurrence: after, isWholeSeries: scope === 'all' };
  const document = recurrenceChanged
    ? buildRecurrenceChangedDocument(context, meeting)
    : buildMovedDocument(context, meeting, before.startAt);
  notifyUsers(context, 'move', listParticipants(context, series.id), document);
}

function notifyNewParticipant({ seriesId, userId }, context) {
  const document = buildParticipantAddedDocument(context, loadMeeting(context, seriesId));
  notifyUsers(context, 'participant', [findUser(context, userId)], document);
}

function notifyAssignee({ actionItem }, context) {
  const series = findSeries(context, actionItem.seriesId);
  const document = buildAssignmentDocument(context, series, actionItem);
  notifyUsers(context, 'assignment', [actionItem.assignee], document);
}

function enqueueInvitation({ invitationId, seriesId, email }, context) {
  const document = buildInvitationDocument(context, loadMeeting(context, seriesId), email);
  enqueueMail(context, { kind: 'invitation', recipients: [email], document, invitationId });
}

function enqueueWelcome({ user: { email } }, context) {
  const document = buildWelcomeDocument(context, email);
  enqueueMail(context, { kind: 'welcome', recipients: [email], document });
}

/** Listeners, by event name, that run only for a signed-in request with `?notify=true`. */
const OPT_IN_LISTENERS = {
  meetingMoved: notifyOfMove,
  participantAdded: notifyNewParticipant,
  actionItemAssigned: notifyAssignee,
  occurrenceCancelled: createStatusListener({
    kind: 'cancellation',
    buildDocument: buildCancelledDocument,
  }),
  occurrenceRestored: createStatusListener({
    kind: 'restoration',
    buildDocument: buildRestoredDocument,
  }),
  meetingDeleted: createStatusListener({
    kind: 'cancellation',
    buildDocument: buildDeletedDocument,
    isWholeSeries: true,
  }),
  meetingRestored: createStatusListener({
    kind: 'restoration',
    buildDocument: buildRestoredDocument,
    isWholeSeries: true,
  }),
};

/** Every listener runs before the commit, so a mail is stored atomically with its cause. */
export function registerNoticeListeners(events) {
  events.onBeforeCommit('invitationCreated', enqueueInvitation);
  events.onBeforeCommit('userAdded', enqueueWelcome);
  for (const [eventName, listener] of Object.entries(OPT_IN_LISTENERS)) {
    events.onBeforeCommit(eventName, (payload, context) => {
      if (context.notify && context.user) listener(payload, context);
    });
  }
}
