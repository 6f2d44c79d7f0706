const MAX_LENGTH = 254;
const LOCAL_PART = String.raw`[a-z0-9!#$%&'*+/=?^_{|}~-]+`;
const LABEL = String.raw`[\p{L}\p{N}](?:[\p{L}\p{N}-]*[\p{L}\p{N}])?`;
const ADDRESS = new RegExp(`^${LOCAL_PART}(?:\\.${LOCAL_PART})*@${LABEL}(?:\\.${LABEL})+$`, 'iu');
const FORMAT_CHARACTERS = /\p{Cf}/gu;

export const isAddress = (text) => text.length <= MAX_LENGTH && ADDRESS.test(text);

const normalizeAddress = (token) =>
  token
    .replace(/’/g, "'")
    .replace(/^['‘]*(mailto:)?/i, '')
    .replace(/['.:]{1,3}$/, '')
    .toLowerCase();

const normalizeName = (name) =>
  name
    .replace(/^(?:to|cc|bcc|from):\s*/i, '')
    .replace(/\s?[,:–-]$/, '')
    .replace(/^'(.*)'$/, '$1');

function parseEntry(entry) {
  const tokens = entry.split(/[\s<>()[\]"“”]+|,(?=\S*@)/).filter(Boolean);
  const emails = [...new Set(tokens.filter((token) => token.includes('@')).map(normalizeAddress))];
  if (emails.length === 0 || !emails.every(isAddress)) return null;
  const name = emails.length === 1 ? tokens.filter((token) => !token.includes('@')).join(' ') : '';
  return emails.map((email) => ({ email, name }));
}

/** "Adeyemi, Ruth <ruth@…>" contains a comma, so a comma is a delimiter only after an address. */
function splitAtCommas(line) {
  const entries = [''];
  for (const segment of line.split(',')) {
    const entry = [entries.pop(), segment].filter((part) => part.trim()).join(',');
    entries.push(entry);
    if (/@|\w\.[a-z]{2}/.test(segment)) entries.push('');
  }
  return entries;
}

/**
 * Parses email addresses pasted from a mail client or spreadsheet, with or without display names,
 * delimited by commas, semicolons or newlines. Returns `people`, as unique `{ email, name }`, and
 * `rejected`, the entries that contain no valid address.
 */
export function parseAddresses(text) {
  const people = new Map();
  const rejected = [];
  const lines = text.replace(FORMAT_CHARACTERS, '').split(/[;\r\n]/);
  for (const entry of lines.flatMap(splitAtCommas).filter((part) => part.trim())) {
    const parsed = parseEntry(entry);
    if (!parsed) rejected.push(entry.trim());
    for (const { email, name } of parsed ?? []) {
      if (!people.has(email)) people.set(email, { email, name: normalizeName(name) });
    }
  }
  return { people: [...people.values()], rejected };
}
