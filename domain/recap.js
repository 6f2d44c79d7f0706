/** A meeting's Detail as a letter. Each field is picked by name, so its note cannot get in. */

const DUE_DATE = new Intl.DateTimeFormat('en-GB', {
  day: 'numeric',
  month: 'long',
  year: 'numeric',
  timeZone: 'UTC',
});

/** A due date is a calendar date, so it is both read and written in UTC. */
export const dueText = (dueDate) =>
  dueDate ? `Due ${DUE_DATE.format(new Date(`${dueDate}T00:00:00Z`))}` : 'No due date';

export const nameOf = (person) => person.displayName || person.email || 'A colleague';

const joined = (parts, separator) => parts.filter(Boolean).join(separator);

const agendaLine = ({ title, done, outcome, carriedTo }) => ({
  text: title,
  detail: joined([outcome && `Outcome: ${outcome}`, carriedTo && 'Carried over'], '\n'),
  ticked: done,
});

function actionLine({ title, assignee, formerParticipant, dueDate, status }, participants) {
  // Someone who has not given a name yet is known by the address that only the participant has.
  const person = participants.find(({ id }) => id === assignee.id) ?? assignee;
  const who = joined([nameOf(person), formerParticipant && '(former participant)'], ' ');
  return { text: title, detail: `${who} · ${dueText(dueDate)}`, ticked: status === 'done' };
}

function meetingLetter(eyebrow, detail, agendaSections) {
  const { title, whenText, location, actionItems, earlierActionItems } = detail;
  const { participants } = detail.meeting;
  const actionLines = (items) => items.map((item) => actionLine(item, participants));
  const sections = [
    ...agendaSections.map(({ heading, items }) => ({ heading, lines: items.map(agendaLine) })),
    { heading: 'Action items', lines: actionLines(actionItems) },
    { heading: 'Still open from earlier meetings', lines: actionLines(earlierActionItems) },
  ].filter(({ lines }) => lines.length > 0);

  return {
    subject: `${eyebrow}: ${title}, ${whenText}`,
    eyebrow,
    title,
    paragraphs: [
      joined([whenText, location], ' · '),
      `Participants: ${participants.map(nameOf).join(', ')}`,
      detail.cancelled && 'This meeting is cancelled.',
      sections.length === 0 && 'This meeting has no agenda or action items.',
    ].filter(Boolean),
    sections,
  };
}

export const agendaLetter = (detail) =>
  meetingLetter('Agenda', detail, [{ heading: 'To cover', items: detail.agenda }]);

export const recapLetter = (detail) =>
  meetingLetter('Recap', detail, [
    { heading: 'Covered', items: detail.agenda.filter(({ done }) => done) },
    { heading: 'Not covered', items: detail.agenda.filter(({ done }) => !done) },
  ]);
