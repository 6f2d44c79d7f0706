const MAX_LENGTH = 254;
const LOCAL_PART = String.raw`[a-z0-9!#$%&'*+/=?^_{|}~-]+`;
const LABEL = String.raw`[\p{L}\p{N}](?:[\p{L}\p{N}-]*[\p{L}\p{N}])?`;
const ADDRESS = new RegExp(`^${LOCAL_PART}(?:\\.${LOCAL_PART})*@${LABEL}(?:\\.${LABEL})+$`, 'iu');
const INVISIBLE = /\p{Cf}/gu;

export const isAddress = (text) => text.length <= MAX_LENGTH && ADDRESS.test(text);

const bareAddress = (word) =>
  word
    .replace(/’/g, "'")
    .replace(/^['‘]*(mailto:)?/i, '')
    .replace(/['.:]{1,3}$/, '')
    .toLowerCase();

function readEntry(entry) {
  const words = entry.split(/[\s<>()[\]"“”]+/).filter(Boolean);
  const emails = [...new Set(words.filter((word) => word.includes('@')).map(bareAddress))];
  if (emails.length === 0 || !emails.every(isAddress)) return null;
  const name = emails.length === 1 ? words.filter((word) => !word.includes('@')).join(' ') : '';
  return emails.map((email) => ({ email, name }));
}

/** A comma also stands inside "Adeyemi, Ruth <ruth@…>", so it ends an entry only after an address. */
function splitAtCommas(line) {
  const entries = [''];
  for (const piece of line.split(',')) {
    const entry = [entries.pop(), piece].filter((part) => part.trim()).join(',');
    entries.push(entry);
    if (/@|\w\.\w{2}/.test(piece)) entries.push('');
  }
  return entries;
}

/**
 * Reads addresses as people paste them from a mail program or a spreadsheet: bare, or with a name,
 * split by commas, semicolons or new lines. Whatever holds no valid address is `rejected`.
 */
export function parseAddresses(text) {
  const people = new Map();
  const rejected = [];
  const lines = text.replace(INVISIBLE, '').split(/[;\r\n]/);
  for (const entry of lines.flatMap(splitAtCommas).filter((part) => part.trim())) {
    const found = readEntry(entry);
    if (!found) rejected.push(entry.trim());
    for (const { email, name } of found ?? []) {
      if (!people.has(email)) people.set(email, { email, name: name.replace(/\s?[,:–-]$/, '') });
    }
  }
  return { people: [...people.values()], rejected };
}
