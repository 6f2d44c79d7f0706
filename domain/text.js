import { LIMITS } from './limits.js';

/** Validation rules for each text field, shared by the forms and the server. */
export const TEXT_RULES = {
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

/** Returns `text` as it is stored: trimmed and, unless `rule.multiline`, on a single line. */
export function normalizeText(rule, text) {
  if (rule.verbatim) return text;
  if (rule.multiline) return text.replace(/\r\n?/g, '\n').trim();
  return text
    .split(/[\p{Cc}\u2028\u2029]+/u)
    .map((part) => part.trim())
    .filter(Boolean)
    .join(' ');
}

/** Returns a user-facing validation message, or null if `text` satisfies `rule`. */
export function getTextError(rule, text) {
  const normalized = normalizeText(rule, text);
  if (!normalized && !rule.optional) return `${rule.label} is needed`;
  if (normalized.length <= rule.max) return null;

  // Count code points, so that a surrogate pair (an emoji) is one character.
  const excessCount = [...normalized].length - rule.max;
  if (excessCount <= 0) return null;
  const [max, excess] = [rule.max, excessCount].map((count) => count.toLocaleString('en'));
  return `${rule.label} can have at most ${max} characters, and has ${excess} too many`;
}

/** Returns "1 item" or "2 items". */
export const formatCount = (count, singular, plural = `${singular}s`) =>
  `${count} ${count === 1 ? singular : plural}`;
