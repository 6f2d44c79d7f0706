import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';
import { findSignInCode } from '../../dev/apiClient.js';
import { createMeeting } from '../support/meetings.js';
import { startTestServer } from '../support/testServer.js';

const SECRET_TEXT = 'pastoral';

async function setUpUser(t) {
  const app = await startTestServer(t);
  return { app, ruth: await app.createUser('Ruth') };
}

function assertNotLogged({ logLines }, text) {
  assert.deepEqual(
    logLines.filter((line) => line.includes(text)),
    [],
  );
}

test('a request is logged as JSON with its route pattern, status and duration only', async (t) => {
  const { app, ruth } = await setUpUser(t);
  await ruth.send('GET', '/meetings/unknown');
  const entry = JSON.parse(app.logLines.at(-1));
  assert.deepEqual(entry, {
    level: 'info',
    time: entry.time,
    method: 'GET',
    route: '/meetings/:id',
    status: 404,
    ms: entry.ms,
    msg: 'request completed',
  });
});

test('the log contains no session token or sign-in code', async (t) => {
  const { app, ruth } = await setUpUser(t);
  assertNotLogged(app, ruth.token);
  assertNotLogged(app, findSignInCode(app.mails[0]));
});

test('the log contains no query string', async (t) => {
  const { app, ruth } = await setUpUser(t);
  await ruth.get(`/search?q=${SECRET_TEXT}`);
  assertNotLogged(app, SECRET_TEXT);
});

test('the log contains no calendar feed secret', async (t) => {
  const { app, ruth } = await setUpUser(t);
  const secret = path.basename((await ruth.post('/me/calendar-feed')).url, '.ics');
  await app.anonymousClient.get(`/calendar/${secret}.ics`);
  assertNotLogged(app, secret);
});

test('the log contains no body of a request with malformed JSON', async (t) => {
  const { app, ruth } = await setUpUser(t);
  const response = await ruth.send('PATCH', '/me', `{"displayName": ${SECRET_TEXT}`);
  assert.equal(response.status, 400);
  assertNotLogged(app, SECRET_TEXT);
});

test('the log contains the error but not the body of a failed note save', async (t) => {
  const { app, ruth } = await setUpUser(t);
  const { occurrenceId } = await createMeeting(ruth);
  app.db.pragma('query_only = ON');
  await ruth.send('PUT', `/occurrences/${occurrenceId}/note`, {
    body: SECRET_TEXT,
    baseVersion: 0,
  });
  assert.match(app.logLines.join(''), /SQLITE_READONLY/);
  assertNotLogged(app, SECRET_TEXT);
});

test('a sign-in code is redacted from an SMTP error that quotes the mail', async (t) => {
  const send = (mail) => Promise.reject(new Error(`554 Rejected: ${findSignInCode(mail)}`));
  const app = await startTestServer(t, { mailer: { send } });
  await app.anonymousClient.post('/auth/code', { email: 'ruth@stmarks.example' });
  assert.match(app.logLines.join(''), /"554 Rejected: \[redacted\]"/);
});
