/** Builds documents from an API Detail. Fields are selected by name, which excludes the note. */
import { getDisplayName, markFormerParticipant } from './users.js';

const DATE_FORMAT = new Intl.DateTimeFormat('en-GB', {
  day: 'numeric',
  month: 'long',
  year: 'numeric',
  timeZone: 'UTC',
});

/** `date` is 'YYYY-MM-DD' and has no zone, so it is both parsed and formatted in UTC. */
export const formatDate = (date) => DATE_FORMAT.format(new Date(`${date}T00:00:00Z`));

export const formatDueDate = (dueDate) => (dueDate ? `Due ${formatDate(dueDate)}` : 'No due date');

const joinNonEmpty = (parts, separator) => parts.filter(Boolean).join(separator);

const buildAgendaLine = ({ title, done, outcome, carriedTo }) => ({
  text: title,
  detail: joinNonEmpty([outcome && `Outcome: ${outcome}`, carriedTo && 'Carried over'], '\n'),
  ticked: done,
});

function buildActionLine(actionItem) {
  const { title, assignee, dueDate, status } = actionItem;
  const assigneeText = markFormerParticipant(getDisplayName(assignee), actionItem);
  return {
    text: title,
    detail: `${assigneeText} · ${formatDueDate(dueDate)}`,
    ticked: status === 'done',
  };
}

function buildMeetingDocument(eyebrow, detail, agendaSections) {
  const { title, whenText, location, actionItems, earlierActionItems } = detail;
  const { participants } = detail.meeting;
  const sections = [
    ...agendaSections.map(({ heading, items }) => ({ heading, lines: items.map(buildAgendaLine) })),
    { heading: 'Action items', lines: actionItems.map(buildActionLine) },
    { heading: 'Still open from earlier meetings', lines: earlierActionItems.map(buildActionLine) },
  ].filter(({ lines }) => lines.length > 0);

  return {
    subject: `${eyebrow}: ${title}, ${whenText}`,
    eyebrow,
    title,
    paragraphs: [
      joinNonEmpty([whenText, location], ' · '),
      `Participants: ${participants.map(getDisplayName).join(', ')}`,
      detail.cancelled && 'This meeting is cancelled.',
      sections.length === 0 && 'This meeting has no agenda or action items.',
    ].filter(Boolean),
    sections,
  };
}

export const buildAgendaDocument = (detail) =>
  buildMeetingDocument('Agenda', detail, [{ heading: 'To cover', items: detail.agenda }]);

export const buildRecapDocument = (detail) =>
  buildMeetingDocument('Recap', detail, [
    { heading: 'Covered', items: detail.agenda.filter(({ done }) => done) },
    { heading: 'Not covered', items: detail.agenda.filter(({ done }) => !done) },
  ]);
