import { LIMITS } from './limits.js';

/** Each text that people type, declared once for the forms and the server. */
export const TEXTS = {
  meetingTitle: { label: 'Title', max: 120 },
  location: { label: 'Location', max: 200, optional: true },
  agendaItem: { label: 'Agenda item title', max: 200 },
  outcome: { label: 'Outcome text', max: 2000, optional: true, multiline: true },
  actionItem: { label: 'Title', max: 200 },
  templateName: { label: 'Name', max: 80 },
  displayName: { label: 'Name', max: 80 },
  search: { label: 'Search text', max: 200, optional: true },
  note: { label: 'Note', max: LIMITS.noteLength, optional: true, verbatim: true },
};

/** The text as it is stored: trimmed, and with a pasted line break or tab turned into a space. */
export function tidyText(rule, text) {
  if (rule.verbatim) return text;
  if (rule.multiline) return text.replace(/\r\n?/g, '\n').trim();
  return text
    .split(/[\p{Cc}\u2028\u2029]+/u)
    .map((part) => part.trim())
    .filter(Boolean)
    .join(' ');
}

/** A message fit to show beside the field, or null when the text is fine. */
export function findTextProblem(rule, text) {
  const tidy = tidyText(rule, text);
  if (!tidy && !rule.optional) return `${rule.label} is needed`;
  if (tidy.length <= rule.max) return null;

  // An emoji is two UTF-16 units, but one character to the person who typed it.
  const excess = [...tidy].length - rule.max;
  if (excess <= 0) return null;
  const [most, over] = [rule.max, excess].map((count) => count.toLocaleString('en'));
  return `${rule.label} can have at most ${most} characters, and has ${over} too many`;
}

/** "1 item", "2 items". */
export const counted = (count, one, many = `${one}s`) => `${count} ${count === 1 ? one : many}`;
