import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '../../server/time.js';
import { connectLive, waitForDisconnect } from '../support/live.js';
import { addAgendaItems, createMeeting } from '../support/meetings.js';
import { startTestServer } from '../support/testServer.js';

/** The administrator organises a meeting with David that has one agenda item. */
async function setUpLiveMeeting(t) {
  const app = await startTestServer(t);
  const admin = await app.createUser('Admin');
  const david = await app.createUser('David');
  const meeting = await createMeeting(admin, { participantIds: [david.id] });
  const [item] = await addAgendaItems(admin, meeting.id, null, ['Boiler']);
  const tickItem = () =>
    admin.put(`/occurrences/${meeting.occurrenceId}/agenda/${item.id}/done`, { done: true });

  /** A WebSocket is ordered, so every update has arrived once the server has closed it. */
  async function collectUpdates({ socket, updates }) {
    await app.server.close();
    await waitForDisconnect(socket);
    return updates;
  }
  const connectAs = ({ token }) => connectLive(t, app.url, token);
  return { app, admin, david, meeting, tickItem, connectAs, collectUpdates };
}

test('a participant receives one update for a tick, with only the series id', async (t) => {
  const { david, meeting, tickItem, connectAs, collectUpdates } = await setUpLiveMeeting(t);
  const connection = await connectAs(david);
  await tickItem();
  assert.deepEqual(await collectUpdates(connection), [{ topic: 'meeting', seriesId: meeting.id }]);
});

test('an open connection receives one update for a new meeting', async (t) => {
  const { admin, david, connectAs, collectUpdates } = await setUpLiveMeeting(t);
  const connection = await connectAs(david);
  const { id } = await createMeeting(admin, { participantIds: [david.id] });
  assert.deepEqual(await collectUpdates(connection), [{ topic: 'meeting', seriesId: id }]);
});

test('a non-participant receives no update', async (t) => {
  const { app, tickItem, connectAs, collectUpdates } = await setUpLiveMeeting(t);
  const connection = await connectAs(await app.createUser('Joy'));
  await tickItem();
  assert.deepEqual(await collectUpdates(connection), []);
});

test('a note update reaches only the owner of the note', async (t) => {
  const { admin, david, meeting, connectAs, collectUpdates } = await setUpLiveMeeting(t);
  const { occurrenceId } = meeting;
  const ownerConnection = await connectAs(david);
  const otherConnection = await connectAs(admin);
  await david.put(`/occurrences/${occurrenceId}/note`, { body: 'Private', baseVersion: 0 });
  assert.deepEqual(await collectUpdates(ownerConnection), [{ topic: 'note', occurrenceId }]);
  assert.deepEqual(await collectUpdates(otherConnection), []);
});

test('a removed participant receives an access update and nothing afterwards', async (t) => {
  const { admin, david, meeting, tickItem, connectAs, collectUpdates } = await setUpLiveMeeting(t);
  const connection = await connectAs(david);
  await admin.delete(`/meetings/${meeting.id}/participants/${david.id}`);
  await tickItem();
  assert.deepEqual(await collectUpdates(connection), [{ topic: 'access' }]);
});

const SESSION_ENDINGS = {
  'signing out': ({ david }) => david.delete('/auth/session'),
  'signing out everywhere from another device': async ({ app, david }) => {
    const otherDevice = await app.signIn(david.email);
    await otherDevice.delete('/auth/session?everywhere=true');
  },
  deactivation: ({ admin, david }) => admin.patch(`/users/${david.id}`, { active: false }),
  'session expiry': async ({ app, admin }) => {
    app.clock.advance(20 * DAY_MS);
    await admin.get('/me');
    app.clock.advance(20 * DAY_MS);
  },
};
for (const [name, endSession] of Object.entries(SESSION_ENDINGS)) {
  test(`${name} disconnects the socket before any further update`, async (t) => {
    const fixture = await setUpLiveMeeting(t);
    const { socket, updates } = await fixture.connectAs(fixture.david);
    await endSession(fixture);
    await fixture.tickItem();
    await waitForDisconnect(socket);
    assert.deepEqual(updates, []);
  });
}

test('a connection without a valid token is rejected', async (t) => {
  const { url } = await startTestServer(t);
  for (const token of [undefined, 'invalid', 42]) {
    await assert.rejects(connectLive(t, url, token), /Please sign in/);
  }
});
