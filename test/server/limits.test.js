import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import set from 'lodash/set.js';
import { DAY_MS, MINUTE_MS, toIso } from '../../server/time.js';
import { assertError, assertFieldError } from '../support/assertions.js';
import { addAgendaItems, createMeeting } from '../support/meetings.js';
import { ROUTE_CASES, startRouteFixture } from '../support/routeCases.js';
import { startServerWithMeeting } from '../support/teamFixture.js';
import { startTestServer } from '../support/testServer.js';

/** Sends the valid request of `routeName` with the body field `fieldName` set to `value`. */
async function sendWithField(fixture, routeName, fieldName, value) {
  const routeCase = ROUTE_CASES.find(({ name }) => name === routeName);
  const request = set(await routeCase.buildRequest(fixture), `body.${fieldName}`, value);
  return routeCase.sendRequest(fixture[routeCase.allowedRoles[0]], request);
}

/** Awaits `callback(index)` `count` times in sequence, and returns the results. */
async function repeatCall(count, callback) {
  const results = [];
  for (let index = 0; index < count; index++) results.push(await callback(index));
  return results;
}

/** Creates a meeting with 200 participants, including `organiser`. */
async function createFullMeeting({ organiser, createUser }) {
  const admin = await createUser('Admin');
  const users = await repeatCall(199, (index) =>
    admin.post('/users', { email: `user${index}@example.org` }),
  );
  return createMeeting(organiser, { participantIds: users.map(({ id }) => id) });
}

const sendInvitation = (organiser, meeting, index) =>
  organiser.send('POST', `/meetings/${meeting.id}/invitations`, {
    email: `guest${index}@example.org`,
  });

describe('text lengths', () => {
  const trimmedFields = [
    ['POST /meetings', 'title', 120],
    ['POST /meetings', 'location', 200],
    ['PUT /meetings/:id', 'title', 120],
    ['PUT /meetings/:id', 'location', 200],
    ['POST /meetings/:id/agenda', 'items.0.title', 200],
    ['PATCH /meetings/:id/agenda/:itemId', 'title', 200],
    ['PUT /occurrences/:id/agenda/:itemId/outcome', 'text', 2000],
    ['POST /action-items', 'title', 200],
    ['PATCH /action-items/:id', 'title', 200],
    ['POST /templates', 'name', 80],
    ['POST /templates', 'items.0', 200],
    ['PATCH /me', 'displayName', 80],
    ['POST /users', 'displayName', 80],
  ];
  for (const [routeName, fieldName, max] of trimmedFields) {
    test(`${routeName}: ${fieldName} has at most ${max} characters after trimming`, async (t) => {
      const fixture = await startRouteFixture(t);
      const sendValue = (value) => sendWithField(fixture, routeName, fieldName, value);
      const limitPattern = new RegExp(`at most ${max.toLocaleString('en')} `);
      assertFieldError(await sendValue('x'.repeat(max + 1)), fieldName, limitPattern);
      assert.ok((await sendValue(` ${'x'.repeat(max)} `)).ok);
    });
  }

  test('a note has at most 20,000 characters, untrimmed', async (t) => {
    const fixture = await startRouteFixture(t);
    const sendNote = (body) => sendWithField(fixture, 'PUT /occurrences/:id/note', 'body', body);
    assertFieldError(await sendNote(`${'x'.repeat(20_000)} `), 'body', /20,000/);
    assert.ok((await sendNote('🙏'.repeat(20_000))).ok);
  });

  test('an address has at most 254 characters', async (t) => {
    const { anonymousClient } = await startTestServer(t);
    const sendAddress = (length) =>
      anonymousClient.send('POST', '/auth/code', { email: '@example.org'.padStart(length, 'x') });
    assertFieldError(await sendAddress(255), 'email', /254/);
    assert.ok((await sendAddress(254)).ok);
  });

  test('search text has at most 200 characters', async (t) => {
    const { organiser } = await startServerWithMeeting(t);
    const sendQuery = (length) => organiser.send('GET', `/search?q=${'x'.repeat(length)}`);
    assertFieldError(await sendQuery(201), 'q', /200/);
    assert.ok((await sendQuery(200)).ok);
  });
});

describe('ranges', () => {
  const boundaries = [
    ['POST /meetings', 'durationMin', 5, 4, /5 to 720/],
    ['POST /meetings', 'durationMin', 720, 721, /5 to 720/],
    ['POST /meetings', 'startAt', '2000-01-01T12:00:00Z', '1999-12-31T12:00:00Z', /2000 to 2100/],
    ['POST /meetings', 'startAt', '2100-12-31T12:00:00Z', '2101-01-01T12:00:00Z', /2000 to 2100/],
    ['POST /meetings', 'recurrenceUntil', '2100-12-31', '2101-01-01', /2000 to 2100/],
    ['POST /action-items', 'dueDate', '2000-01-01', '1999-12-31', /2000 to 2100/],
    ['POST /action-items', 'dueDate', '2100-12-31', '2101-01-01', /2000 to 2100/],
  ];
  for (const [routeName, fieldName, validValue, invalidValue, limitPattern] of boundaries) {
    test(`${routeName}: ${fieldName} can be ${validValue} but not ${invalidValue}`, async (t) => {
      const fixture = await startRouteFixture(t);
      const sendValue = (value) => sendWithField(fixture, routeName, fieldName, value);
      assertFieldError(await sendValue(invalidValue), fieldName, limitPattern);
      assert.ok((await sendValue(validValue)).ok);
    });
  }

  test('a listing spans at most 400 days', async (t) => {
    const { organiser, clock } = await startServerWithMeeting(t);
    const from = clock.now();
    const sendSpan = (spanMs) =>
      organiser.send('GET', `/occurrences?from=${toIso(from)}&to=${toIso(from + spanMs)}`);
    assertError(await sendSpan(401 * DAY_MS), 400, /400 days/);
    assert.ok((await sendSpan(400 * DAY_MS)).ok);
  });

  test('a request body has at most 256 kB', async (t) => {
    const { organiser } = await startServerWithMeeting(t);
    const sendBytes = (count) =>
      organiser.send('PATCH', '/me', '{"displayName":"R"}'.padEnd(count));
    assertError(await sendBytes(256 * 1024 + 1), 413, /256 kB/);
    assert.ok((await sendBytes(256 * 1024)).ok);
  });
});

describe('counts', () => {
  test('a template has at most 50 items', async (t) => {
    const fixture = await startRouteFixture(t);
    const sendItems = (count) =>
      sendWithField(fixture, 'POST /templates', 'items', Array(count).fill('Item'));
    assertFieldError(await sendItems(51), 'items', /50/);
    assert.ok((await sendItems(50)).ok);
  });

  test('an occurrence has at most 200 agenda items, repeating ones included', async (t) => {
    const { organiser, meeting } = await startServerWithMeeting(t);
    const sendItems = (occurrenceId, count) =>
      organiser.send('POST', `/meetings/${meeting.id}/agenda`, {
        occurrenceId,
        items: Array(count).fill({ title: 'Item' }),
      });
    assert.ok((await sendItems(null, 100)).ok);
    assert.ok((await sendItems(meeting.occurrenceId, 100)).ok);
    assertError(await sendItems(null, 1), 400, /200/);
    assertError(await sendItems(meeting.occurrenceId, 1), 400, /200/);
  });

  test('a meeting has at most 200 participants', async (t) => {
    const server = await startServerWithMeeting(t);
    const { organiser, participant: colleague } = server;
    const path = `/meetings/${(await createFullMeeting(server)).id}`;
    const { id, email } = colleague;
    assertError(await organiser.send('PUT', `${path}/participants/${id}`), 400, /200/);
    assertError(await organiser.send('POST', `${path}/invitations`, { email }), 400, /200/);
  });

  test('a meeting has at most 200 pending invitations', async (t) => {
    const { organiser, meeting, clock } = await startServerWithMeeting(t);
    const responses = await repeatCall(200, (index) => sendInvitation(organiser, meeting, index));
    clock.advance(DAY_MS);
    assert.ok(responses.every(({ ok }) => ok));
    assertError(await sendInvitation(organiser, meeting, 200), 400, /200 invitations/);
  });
});

describe('rates', () => {
  for (const email of ['ruth@stmarks.example', 'stranger@example.org']) {
    test(`${email} can request 5 codes in 15 minutes`, async (t) => {
      const { anonymousClient, clock } = await startTestServer(t);
      const sendRequest = () => anonymousClient.send('POST', '/auth/code', { email });
      await repeatCall(5, () => anonymousClient.post('/auth/code', { email }));
      clock.advance(15 * MINUTE_MS - 1);
      assertError(await sendRequest(), 429, /5 in 15 minutes/);
      clock.advance(1);
      assert.ok((await sendRequest()).ok);
    });
  }

  test('a network address can make 300 sign-in requests in 15 minutes', async (t) => {
    const { anonymousClient } = await startTestServer(t);
    const sendRequest = (index) =>
      anonymousClient.send('POST', '/auth/code', { email: `user${index}@example.org` });
    assert.ok((await repeatCall(300, sendRequest)).every(({ ok }) => ok));
    assertError(await sendRequest(300), 429, /300 in 15 minutes/);
    assertError(await anonymousClient.send('POST', '/auth/session', {}), 429);
    assert.ok((await sendRequest(300).set('X-Forwarded-For', '192.0.2.1')).ok);
  });

  test('a user can send 200 invitations a day across meetings', async (t) => {
    const { organiser, meeting, clock } = await startServerWithMeeting(t);
    const otherMeeting = await createMeeting(organiser);
    await repeatCall(200, (index) => sendInvitation(organiser, meeting, index));
    assertError(await sendInvitation(organiser, otherMeeting, 0), 429, /200 a day/);
    clock.advance(DAY_MS);
    assert.ok((await sendInvitation(organiser, otherMeeting, 0)).ok);
  });

  test('a user can cause 1,000 mails a day', async (t) => {
    const server = await startServerWithMeeting(t);
    const { organiser, meeting, clock } = server;
    const { id, occurrenceId } = await createFullMeeting(server);
    await repeatCall(5, async () => {
      // An unchanged recap would not be sent again.
      await addAgendaItems(organiser, id, occurrenceId, ['Item']);
      await organiser.post(`/occurrences/${occurrenceId}/recap`);
    });
    assertError(await sendInvitation(organiser, meeting, 0), 429, /1,000 a day/);
    clock.advance(DAY_MS);
    assert.ok((await sendInvitation(organiser, meeting, 0)).ok);
  });

  test('a user can make 1,200 requests a minute', async (t) => {
    // The rate limiter reads the system clock, which must not cross its window during the test.
    t.mock.timers.enable({ apis: ['Date'] });
    const { signIn } = await startTestServer(t);
    const client = await signIn('ruth@stmarks.example');
    const colleague = await signIn('sam@stmarks.example');
    await repeatCall(1200, () => client.get('/me'));
    assertError(await client.send('GET', '/me'), 429, /1,200 a minute/);
    assert.ok((await colleague.send('GET', '/me')).ok);
    t.mock.timers.tick(MINUTE_MS);
    assert.ok((await client.send('GET', '/me')).ok);
  });
});
