import { getDisplayName } from '../../domain/users.js';
import { listAllOwnActionItems } from '../actions/actionItems.js';
import { listOwnNotes } from '../notes/notes.js';
import { formatDateTime } from '../occurrences/format.js';
import { listOwnTemplates } from '../templates/templates.js';

const formatHeading = (text, underline) => `${text}\n${underline.repeat(text.length)}`;

const formatSection = (title, entries) =>
  [formatHeading(title, '='), ...(entries.length > 0 ? entries : ['None'])].join('\n\n');

function formatNote({ meetingTitle, startAt, timeZone, body }) {
  const heading = formatHeading(`${meetingTitle}, ${formatDateTime(startAt, timeZone)}`, '-');
  return `${heading}\n${body}`;
}

function formatActionItem({ status, title, meetingTitle, dueDate }) {
  const lines = [`[${status === 'done' ? 'x' : ' '}] ${title}`, `    Meeting: ${meetingTitle}`];
  if (dueDate) lines.push(`    Due: ${dueDate}`);
  return lines.join('\n');
}

const formatTemplate = ({ name, items }) =>
  [formatHeading(name, '-'), ...items.map((title, index) => `${index + 1}. ${title}`)].join('\n');

/** Returns the user's notes, action items and templates as plain text. */
export function buildExportText(context) {
  const sections = [
    `Vestry: the notes, action items and templates of ${getDisplayName(context.user)}`,
    formatSection('My notes', listOwnNotes(context).map(formatNote)),
    formatSection('My action items', listAllOwnActionItems(context).map(formatActionItem)),
    formatSection('My templates', listOwnTemplates(context).map(formatTemplate)),
  ];
  return `${sections.join('\n\n\n')}\n`;
}
