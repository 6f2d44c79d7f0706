import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { DAY_MS, HOUR_MS, toIso } from '../../server/time.js';
import { createInMemoryServer } from '../support/inMemoryServer.js';
import { DEFAULT_MEETING } from '../support/meetings.js';

const RANGE = { from: '2027-01-01T00:00:00Z', to: '2028-01-01T00:00:00Z', includeCancelled: true };

const buildEdit = (detail, scope, changes) => [
  'PUT',
  `/meetings/${detail.seriesId}`,
  { scope, occurrenceId: detail.id, ...changes },
];
const getItemPath = ({ seriesId, agenda }) => `/meetings/${seriesId}/agenda/${agenda[0]?.id}`;
const getRecordPath = ({ id, agenda }) => `/occurrences/${id}/agenda/${agenda[0]?.id}`;
const getActionItemPath = ({ actionItems }) => `/action-items/${actionItems[0]?.id}`;

/** Each maps a Detail and random values to `[method, path, body]`. The request may get a 4xx. */
const REQUEST_BUILDERS = {
  renameMeeting: (detail, { scope, title }) => buildEdit(detail, scope, { title }),
  moveMeeting: (detail, { scope, hours }) =>
    buildEdit(detail, scope, { startAt: toIso(Date.parse(detail.startAt) + hours * HOUR_MS) }),
  setRecurrence: (detail, { recurrence }) => buildEdit(detail, 'all', { recurrence }),
  setEndDate: (detail, { recurrenceUntil }) => buildEdit(detail, 'all', { recurrenceUntil }),
  addItem: ({ id, seriesId }, { scope, title }) => [
    'POST',
    `/meetings/${seriesId}/agenda`,
    { occurrenceId: scope === 'all' ? null : id, items: [{ title }] },
  ],
  renameItem: (detail, { title }) => ['PATCH', getItemPath(detail), { title }],
  deleteItem: (detail) => ['DELETE', getItemPath(detail)],
  tickItem: (detail) => ['PUT', `${getRecordPath(detail)}/done`, { done: true }],
  setOutcome: (detail, { title }) => ['PUT', `${getRecordPath(detail)}/outcome`, { text: title }],
  clearOutcome: (detail) => ['PUT', `${getRecordPath(detail)}/outcome`, { text: '' }],
  addActionItem: ({ id, meeting }, { title }) => [
    'POST',
    '/action-items',
    { occurrenceId: id, title, assigneeId: meeting.organiserId },
  ],
  renameActionItem: (detail, { title }) => ['PATCH', getActionItemPath(detail), { title }],
  deleteActionItem: (detail) => ['DELETE', getActionItemPath(detail)],
};

const Step = fc.record({
  name: fc.constantFrom(...Object.keys(REQUEST_BUILDERS)),
  occurrenceIndex: fc.nat(1),
  scope: fc.constantFrom('this', 'all'),
  // Every text contains the trigram "sta", so one FTS5 query returns the whole index.
  title: fc.nat(99).map((number) => `Staff ${number}`),
  hours: fc.integer({ min: -100, max: 400 }),
  recurrence: fc.constantFrom('none', 'weekly', 'monthly'),
  recurrenceUntil: fc.constantFrom(null, '2027-03-10', '2027-06-01'),
});

function assertEntriesMatchSources(db) {
  // The startAt of an entry on a whole series is an upper bound, so it can exceed its source's.
  const selectRows = (table) =>
    db.all(`SELECT sourceId, groupId, seriesId, occurrenceId, title, folded,
              iif(occurrenceId IS NULL, NULL, startAt) FROM ${table} ORDER BY sourceId`);
  const idsWithLowBound = db.getColumn(
    `SELECT sourceId FROM searchEntries AS entry JOIN searchSources AS source USING (sourceId)
     WHERE entry.startAt < source.startAt`,
  );
  assert.deepEqual(selectRows('searchEntries'), selectRows('searchSources'));
  assert.deepEqual(idsWithLowBound, []);
}

/** Compares the rowids as text, because they exceed Number.MAX_SAFE_INTEGER. */
function assertIndexMatchesEntries(db) {
  const actual = db.getColumn(`SELECT CAST(rowid AS TEXT) FROM searchIndex('sta') ORDER BY 1`);
  const expected = db.getColumn('SELECT CAST(indexRowid AS TEXT) FROM searchEntries ORDER BY 1');
  assert.deepEqual(actual, expected);
}

/** Applies `steps` to a new meeting, and checks the index after each. */
function runSteps(steps) {
  const { db, clock, signIn, handleRequest } = createInMemoryServer();
  const { token } = signIn('ruth@stmarks.example');
  function sendRequest(method, path, body) {
    const response = handleRequest({ method, path, body, token, query: RANGE });
    assert.ok(response.status < 500, `${method} ${path} returned ${response.status}`);
    return response.body;
  }

  sendRequest('POST', '/meetings', DEFAULT_MEETING);
  for (const step of steps) {
    const { occurrences } = sendRequest('GET', '/occurrences');
    const { id } = occurrences[step.occurrenceIndex % occurrences.length];
    sendRequest(...REQUEST_BUILDERS[step.name](sendRequest('GET', `/occurrences/${id}`), step));
    assertEntriesMatchSources(db);
    assertIndexMatchesEntries(db);
    clock.advance(DAY_MS / 20);
  }
  db.close();
}

test('the search index matches its sources after any sequence of edits', () => {
  const property = fc.property(fc.array(Step, { minLength: 80, maxLength: 80 }), runSteps);
  fc.assert(property, { seed: 1, numRuns: 12, unbiased: true, endOnFailure: true });
});
