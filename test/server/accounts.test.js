import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { assertError, assertFieldError } from '../support/assertions.js';
import { createMeeting } from '../support/meetings.js';
import { startServerWithMeeting } from '../support/teamFixture.js';

const GUEST_EMAIL = 'guest@example.org';

async function startServerWithAdmin(t, options) {
  const server = await startServerWithMeeting(t, options);
  const admin = await server.createUser('Admin');
  const setActive = (user, active) => admin.patch(`/users/${user.id}`, { active });
  return { ...server, admin, setActive };
}

const getNames = (users) => users.map(({ displayName }) => displayName);

describe('profile and directory', () => {
  test('PATCH /me stores the trimmed name', async (t) => {
    const { participant } = await startServerWithMeeting(t);
    await participant.patch('/me', { displayName: '  Sam Okafor ' });
    assert.equal((await participant.get('/me')).displayName, 'Sam Okafor');
  });

  test('PATCH /me rejects a blank name', async (t) => {
    const { participant } = await startServerWithMeeting(t);
    assertFieldError(await participant.send('PATCH', '/me', { displayName: ' ' }), 'displayName');
  });

  test('PATCH /me ignores every other field', async (t) => {
    const { participant } = await startServerWithMeeting(t);
    const expected = await participant.get('/me');
    const changes = { displayName: 'Sam', email: 'admin@stmarks.example', isAdmin: true };
    assert.deepEqual(await participant.patch('/me', changes), expected);
  });

  test('GET /users lists the active users by name', async (t) => {
    const { organiser, participant, setActive } = await startServerWithAdmin(t);
    await setActive(participant, false);
    assert.deepEqual(getNames((await organiser.get('/users')).users), ['Admin', 'Ruth']);
  });
});

describe('adding a user', () => {
  test('an added address outside the staff domains can sign in', async (t) => {
    const { admin, signIn } = await startServerWithAdmin(t);
    const added = await admin.post('/users', { email: ' Guest@Example.org', displayName: 'Gil' });
    const guest = await signIn(GUEST_EMAIL);
    assert.deepEqual([guest.id, guest.displayName], [added.id, 'Gil']);
  });

  test('an active address is rejected', async (t) => {
    const { admin, participant } = await startServerWithAdmin(t);
    assertError(await admin.send('POST', '/users', { email: participant.email }), 409, /already/);
  });

  test('a retry with the same id returns the stored user', async (t) => {
    const { admin } = await startServerWithAdmin(t);
    const body = { id: randomUUID(), email: GUEST_EMAIL };
    assert.deepEqual(await admin.post('/users', body), await admin.post('/users', body));
  });

  test('the id of another user is rejected', async (t) => {
    const { admin, participant } = await startServerWithAdmin(t);
    const body = { id: participant.id, email: GUEST_EMAIL };
    assertError(await admin.send('POST', '/users', body), 409);
  });

  test('a reused address gets an account that sees nothing of the old one', async (t) => {
    const { admin, participant, occurrenceId, setActive, signIn } = await startServerWithAdmin(t);
    await participant.put(`/occurrences/${occurrenceId}/note`, { body: 'Private', baseVersion: 0 });
    await participant.post('/templates', { name: 'Private', items: ['Prayer'] });
    await setActive(participant, false);

    await admin.post('/users', { email: participant.email, displayName: 'Tess' });
    const successor = await signIn(participant.email);

    assertError(await successor.send('GET', `/occurrences/${occurrenceId}`), 403);
    assert.doesNotMatch((await successor.send('GET', '/me/export')).text, /Private/);
  });

  test('a code issued to the old account does not open the new one', async (t) => {
    const server = await startServerWithAdmin(t);
    const { email } = server.participant;
    const code = await server.requestCode(email);
    await server.setActive(server.participant, false);
    await server.admin.post('/users', { email });
    assertError(await server.anonymousClient.send('POST', '/auth/session', { email, code }), 401);
  });
});

describe('deactivating a user', () => {
  test('ends their sessions', async (t) => {
    const { participant, setActive } = await startServerWithAdmin(t);
    await setActive(participant, false);
    assertError(await participant.send('GET', '/me'), 401);
  });

  test('stops their codes, even where every address is allowed', async (t) => {
    const server = await startServerWithAdmin(t, { isAddressAllowed: () => true });
    await server.setActive(server.participant, false);
    assert.equal(await server.requestCode(server.participant.email), undefined);
  });

  test('removes them from their meetings', async (t) => {
    const { organiser, participant, meeting, setActive } = await startServerWithAdmin(t);
    await setActive(participant, false);
    const { participants } = await organiser.get(`/meetings/${meeting.id}`);
    assert.deepEqual(getNames(participants), ['Ruth']);
  });

  test('passes their meeting to its longest-standing participant', async (t) => {
    const { admin, organiser, participant, meeting, setActive } = await startServerWithAdmin(t);
    await organiser.put(`/meetings/${meeting.id}/participants/${admin.id}`);
    await setActive(organiser, false);
    assert.equal((await participant.get(`/meetings/${meeting.id}`)).organiserId, participant.id);
  });

  test('keeps the invitations of a meeting that has a new organiser', async (t) => {
    const { organiser, meeting, setActive, requestCode } = await startServerWithAdmin(t);
    await organiser.post(`/meetings/${meeting.id}/invitations`, { email: GUEST_EMAIL });
    await setActive(organiser, false);
    assert.match(await requestCode(GUEST_EMAIL), /^\d{8}$/);
  });

  test('withdraws the invitations of a meeting with no other participant', async (t) => {
    const { organiser, setActive, requestCode } = await startServerWithAdmin(t);
    const meeting = await createMeeting(organiser);
    await organiser.post(`/meetings/${meeting.id}/invitations`, { email: GUEST_EMAIL });
    await setActive(organiser, false);
    assert.equal(await requestCode(GUEST_EMAIL), undefined);
  });

  test('is rejected for the administrator’s own account', async (t) => {
    const { admin } = await startServerWithAdmin(t);
    const response = await admin.send('PATCH', `/users/${admin.id}`, { active: false });
    assertFieldError(response, 'active', /yourself/);
  });

  test('cannot change their address', async (t) => {
    const { admin, participant } = await startServerWithAdmin(t);
    const changes = { active: false, email: GUEST_EMAIL };
    assert.equal((await admin.patch(`/users/${participant.id}`, changes)).email, participant.email);
  });
});

describe('reactivating a user', () => {
  test('lets them sign in to the same account', async (t) => {
    const { participant, setActive, signIn } = await startServerWithAdmin(t);
    await setActive(participant, false);
    await setActive(participant, true);
    assert.equal((await signIn(participant.email)).id, participant.id);
  });

  test('restores only the meetings that had no other participant', async (t) => {
    const { organiser, meeting, setActive, signIn } = await startServerWithAdmin(t);
    const dormantMeeting = await createMeeting(organiser);
    await setActive(organiser, false);
    await setActive(organiser, true);
    const client = await signIn(organiser.email);
    assert.equal((await client.send('GET', `/meetings/${dormantMeeting.id}`)).status, 200);
    assertError(await client.send('GET', `/meetings/${meeting.id}`), 403);
  });

  test('is rejected while another account uses the address', async (t) => {
    const { admin, participant, setActive } = await startServerWithAdmin(t);
    await setActive(participant, false);
    await admin.post('/users', { email: participant.email });
    assertError(await admin.send('PATCH', `/users/${participant.id}`, { active: true }), 409);
  });
});
