/**
 * Usage: node expandCases.js CASES_FILE CLOCK...
 * Prints the starts that the API returns for each recurrence case at each clock. It is a separate
 * process so that the caller can set TZ, and so that no offset cache is shared between host zones.
 */
import { readFileSync } from 'node:fs';
import range from 'lodash/range.js';
import { createInMemoryServer } from './inMemoryServer.js';

const [casesFile, ...clocks] = process.argv.slice(2);

function expandCase(now, { name, timeZone, startAt, recurrence, recurrenceUntil }) {
  const { handleRequest, signIn } = createInMemoryServer({ now });
  const { token } = signIn('ruth@stmarks.example');
  const body = { title: name, durationMin: 60, timeZone, startAt, recurrence, recurrenceUntil };
  handleRequest({ method: 'POST', path: '/meetings', body, token });

  const occurrences = range(2026, 2034).flatMap((year) => {
    const query = { from: `${year}-01-01T00:00:00Z`, to: `${year + 1}-01-01T00:00:00Z` };
    return handleRequest({ method: 'GET', path: '/occurrences', query, token }).body.occurrences;
  });
  return { name, starts: occurrences.map((occurrence) => occurrence.startAt) };
}

const cases = JSON.parse(readFileSync(casesFile, 'utf8'));
const results = clocks.map((now) => cases.map((testCase) => expandCase(now, testCase)));
const hostZone = new Intl.DateTimeFormat().resolvedOptions().timeZone;
console.log(JSON.stringify({ hostZone, results }));
