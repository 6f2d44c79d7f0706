import assert from 'node:assert/strict';
import { test } from 'node:test';
import { runAndRollBack } from '../support/database.js';
import { ALL_ROLES, ROUTE_CASES, startRouteFixture } from '../support/routeCases.js';

/** Includes the word that the table's search request looks for. */
const NOTE = { body: 'Budget for the hospice visit', baseVersion: 0 };
const NOTE_PATTERN = /hospice/i;

test('no route reveals a note to another user, in a response or a mail', async (t) => {
  const fixture = await startRouteFixture(t);
  await fixture.participant.put(`/occurrences/${fixture.occurrenceId}/note`, NOTE);

  for (const { name, buildRequest, sendRequest } of ROUTE_CASES) {
    for (const role of ALL_ROLES.filter((each) => each !== 'participant')) {
      await runAndRollBack(fixture.db, async () => {
        const request = await buildRequest(fixture);
        const query = { ...request.query, notify: 'true' };
        const { text } = await sendRequest(fixture[role], { ...request, query });
        await fixture.server.runJob('outbox');
        assert.doesNotMatch(text, NOTE_PATTERN, `${name} as ${role}`);
      });
    }
  }
  assert.doesNotMatch(JSON.stringify(fixture.mails), NOTE_PATTERN);
});

test('the owner’s requests reveal a note only in the detail, a save and the export', async (t) => {
  const fixture = await startRouteFixture(t);
  await fixture.organiser.put(`/occurrences/${fixture.occurrenceId}/note`, NOTE);

  const routeNames = [];
  for (const { name, buildRequest, sendRequest } of ROUTE_CASES) {
    await runAndRollBack(fixture.db, async () => {
      const { text } = await sendRequest(fixture.organiser, await buildRequest(fixture));
      await fixture.server.runJob('outbox');
      if (NOTE_PATTERN.test(text + JSON.stringify(fixture.mails))) routeNames.push(name);
    });
  }

  const expected = ['GET /me/export', 'GET /occurrences/:id', 'PUT /occurrences/:id/note'];
  assert.deepEqual(routeNames, expected);
});

test('no log line has a note, whether its save succeeds or fails', async (t) => {
  const { participant, occurrenceId, db, logLines } = await startRouteFixture(t);
  const saveNote = async (body) =>
    (await participant.send('PUT', `/occurrences/${occurrenceId}/note`, body)).status;

  assert.equal(await saveNote(NOTE), 200);
  assert.equal(await saveNote({ ...NOTE, body: `${NOTE.body}!` }), 409);
  assert.equal(await saveNote(`{"body": ${NOTE.body}`), 400);
  db.exec('DROP TABLE notes');
  assert.equal(await saveNote(NOTE), 500);

  assert.doesNotMatch(logLines.join(''), NOTE_PATTERN);
});
