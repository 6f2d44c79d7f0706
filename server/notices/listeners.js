import { listParticipants } from '../access/participants.js';
import { enqueueMail } from '../mail/outbox.js';
import { hasStarted } from '../occurrences/occurrences.js';
import { findCurrentOccurrence, findScheduledOccurrence } from '../occurrences/queries.js';
import { findSeries } from '../occurrences/series.js';
import { MINUTE_MS } from '../time.js';
import { findUser } from '../users/users.js';
import {
  buildAssignmentDocument,
  buildCancelledDocument,
  buildDeletedDocument,
  buildInvitationDocument,
  buildLocationChangedDocument,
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

const notifyParticipants = (context, kind, series, document) =>
  notifyUsers(context, kind, listParticipants(context, series.id), document);

/** Returns a listener for the cancellation or restoration of an occurrence that has not ended. */
const createOccurrenceListener =
  (kind, buildDocument) =>
  ({ series, occurrence, following = false }, context) => {
    if (hasEnded(context, occurrence)) return;
    const meeting = { series, occurrence, isWholeSeries: following };
    notifyParticipants(context, kind, series, buildDocument(context, meeting));
  };

/** Returns a listener for the deletion or restoration of a series with a scheduled occurrence. */
const createSeriesListener =
  (kind, buildDocument) =>
  ({ series, occurrence }, context) => {
    if (hasEnded(context, occurrence) || occurrence.cancelled) return;
    const meeting = { series, occurrence, isWholeSeries: true };
    notifyParticipants(context, kind, series, buildDocument(context, meeting));
  };

const notifyOfCancellation = createOccurrenceListener('cancellation', buildCancelledDocument);

/** Announces the first scheduled occurrence of the new pattern, or a cancellation if it has none. */
function notifyOfRecurrenceChange({ series, before, after }, context) {
  const from = Math.max(after.startAt, context.now + 1);
  const occurrence = findScheduledOccurrence(context, series, from);
  if (occurrence) {
    const meeting = { series, occurrence, isWholeSeries: true };
    notifyParticipants(context, 'move', series, buildRecurrenceChangedDocument(context, meeting));
  } else if (!hasStarted(context, before)) {
    notifyOfCancellation({ series, occurrence: before, following: true }, context);
  }
}

function notifyOfMove({ series, scope, before, after }, context) {
  if (after.cancelled || (hasEnded(context, before) && hasEnded(context, after))) return;
  const meeting = { series, occurrence: after, isWholeSeries: scope === 'all' };
  notifyParticipants(context, 'move', series, buildMovedDocument(context, meeting, before.startAt));
}

function notifyOfLocationChange({ series, scope, occurrence }, context) {
  if (occurrence.cancelled || hasEnded(context, occurrence)) return;
  const meeting = { series, occurrence, isWholeSeries: scope === 'all' };
  notifyParticipants(context, 'move', series, buildLocationChangedDocument(context, meeting));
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
  locationChanged: notifyOfLocationChange,
  recurrenceChanged: notifyOfRecurrenceChange,
  participantAdded: notifyNewParticipant,
  actionItemAssigned: notifyAssignee,
  occurrenceCancelled: notifyOfCancellation,
  occurrenceRestored: createOccurrenceListener('restoration', buildRestoredDocument),
  meetingDeleted: createSeriesListener('cancellation', buildDeletedDocument),
  meetingRestored: createSeriesListener('restoration', buildRestoredDocument),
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
