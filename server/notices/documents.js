/** The text of each notice, as a document for domain/document.js. `context.user` is the actor. */
import { formatDate, formatDueDate } from '../../domain/recap.js';
import { getDisplayName } from '../../domain/users.js';
import { formatDateTime, formatRecurrence } from '../occurrences/format.js';
import { toLocalDate } from '../occurrences/timeZones.js';
import { getActionItemsLink, getHomeLink, getOccurrenceLink } from '../web/links.js';

const formatSignInHelp = (email) =>
  `Open Vestry and sign in as ${email}. There is no password: we email you a code.`;

const formatIntroduction = ({ churchName = 'your church' }) =>
  `Vestry is where the staff of ${churchName} keep their meeting agendas, notes and action items.`;

/** Omits an end date before `occurrence`, which a cancellation of that occurrence has just set. */
function formatPattern(series, occurrence) {
  const { recurrenceUntil, timeZone } = series;
  const hasEndDate =
    recurrenceUntil !== null && recurrenceUntil >= toLocalDate(occurrence.startAt, timeZone);
  return formatRecurrence(series) + (hasEndDate ? `, until ${formatDate(recurrenceUntil)}` : '');
}

function buildScheduleSection(heading, { series, occurrence, isWholeSeries }) {
  const details = [isWholeSeries && formatPattern(series, occurrence), occurrence.location];
  const text = formatDateTime(occurrence.startAt, series.timeZone);
  return { heading, lines: [{ text, detail: details.filter(Boolean).join(' · ') }] };
}

/** `meeting` is `{ series, occurrence, isWholeSeries }`. */
function buildMeetingNotice({ settings }, meeting, { eyebrow, paragraphs, heading = 'When' }) {
  const { series, occurrence, isWholeSeries } = meeting;
  const title = isWholeSeries ? series.title : occurrence.title;
  return {
    subject: `${eyebrow}: ${title}, ${formatDateTime(occurrence.startAt, series.timeZone)}`,
    eyebrow,
    title,
    paragraphs,
    sections: [buildScheduleSection(heading, meeting)],
    link: getOccurrenceLink(settings, occurrence.id),
  };
}

export const buildWelcomeDocument = ({ settings, user }, email) => ({
  subject: 'Welcome to Vestry',
  eyebrow: 'Welcome',
  title: 'You’re on the team',
  paragraphs: [
    `${getDisplayName(user)} has added you. ${formatIntroduction(settings)}`,
    formatSignInHelp(email),
  ],
  link: getHomeLink(settings),
});

export const buildInvitationDocument = (context, meeting, email) => ({
  ...buildMeetingNotice(context, meeting, {
    eyebrow: 'Invitation',
    paragraphs: [
      `${getDisplayName(context.user)} has invited you to this meeting.`,
      formatSignInHelp(email),
    ],
  }),
  // The invitee may sign in weeks later, when a link to one occurrence would be out of date.
  link: getHomeLink(context.settings),
  footnote: formatIntroduction(context.settings),
});

export const buildParticipantAddedDocument = (context, meeting) =>
  buildMeetingNotice(context, meeting, {
    eyebrow: 'New meeting',
    paragraphs: [`${getDisplayName(context.user)} has added you to this meeting.`],
  });

export function buildMovedDocument(context, meeting, previousStartAt) {
  const target = meeting.isWholeSeries ? 'this meeting and those that follow' : 'this meeting';
  const previousTime = formatDateTime(previousStartAt, meeting.series.timeZone);
  return buildMeetingNotice(context, meeting, {
    eyebrow: 'Moved',
    paragraphs: [`${getDisplayName(context.user)} has moved ${target}. It was on ${previousTime}.`],
    heading: 'New time',
  });
}

export function buildLocationChangedDocument(context, meeting) {
  const { location } = meeting.isWholeSeries ? meeting.series : meeting.occurrence;
  const target = meeting.isWholeSeries ? 'these meetings' : 'this meeting';
  const change = location ? `moved ${target} to ${location}` : `removed the location of ${target}`;
  return buildMeetingNotice(context, meeting, {
    eyebrow: 'New location',
    paragraphs: [`${getDisplayName(context.user)} has ${change}.`],
  });
}

export const buildRecurrenceChangedDocument = (context, meeting) =>
  buildMeetingNotice(context, meeting, {
    eyebrow: 'New dates',
    paragraphs: [
      `${getDisplayName(context.user)} has changed how this meeting repeats.`,
      meeting.series.recurrence === 'none' && 'There are no more after this one.',
    ].filter(Boolean),
  });

export function buildCancelledDocument(context, meeting) {
  const target = meeting.isWholeSeries ? 'this meeting and all that follow' : 'this meeting';
  const document = buildMeetingNotice(context, meeting, {
    eyebrow: 'Cancelled',
    paragraphs: [`${getDisplayName(context.user)} has cancelled ${target}.`],
    heading: 'Was planned for',
  });
  // The occurrence id can stop resolving once the series ends before it.
  return meeting.isWholeSeries ? { ...document, link: getHomeLink(context.settings) } : document;
}

export function buildDeletedDocument(context, meeting) {
  const target = meeting.series.recurrence === 'none' ? 'this meeting' : 'all of these meetings';
  const document = buildMeetingNotice(context, meeting, {
    eyebrow: 'Cancelled',
    paragraphs: [`${getDisplayName(context.user)} has deleted ${target}.`],
    heading: 'Was planned for',
  });
  return { ...document, link: getHomeLink(context.settings) };
}

export const buildRestoredDocument = (context, meeting) =>
  buildMeetingNotice(context, meeting, {
    eyebrow: 'Back on',
    paragraphs: [`${getDisplayName(context.user)} has restored this meeting. It is going ahead.`],
  });

export function buildAssignmentDocument({ settings, user }, series, actionItem) {
  const { title, dueDate, meetingTitle, meetingStartAt } = actionItem;
  const meetingTime = formatDateTime(Date.parse(meetingStartAt), series.timeZone);
  return {
    subject: `Action item: ${title}`,
    eyebrow: 'Action item',
    title,
    paragraphs: [`${getDisplayName(user)} has assigned this to you. ${formatDueDate(dueDate)}.`],
    sections: [
      { heading: 'From the meeting', lines: [{ text: meetingTitle, detail: meetingTime }] },
    ],
    link: getActionItemsLink(settings),
  };
}
