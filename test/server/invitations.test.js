import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { assertError, assertFieldError } from '../support/assertions.js';
import { createMeeting } from '../support/meetings.js';
import { startServerWithMeeting } from '../support/teamFixture.js';

const email = 'office@example.org';

const getInvitationsPath = (meeting) => `/meetings/${meeting.id}/invitations`;

test('P1: an invitee signs in to one account that has the meeting', async (t) => {
  const { organiser, meeting, signIn } = await startServerWithMeeting(t);
  await organiser.post(getInvitationsPath(meeting), { email: ' Office@Example.ORG ' });

  const invitee = await signIn(email);

  const { participants, invitations } = await invitee.get(`/meetings/${meeting.id}`);
  const { users } = await organiser.get('/users');
  assert.equal(participants.at(-1).id, invitee.id);
  assert.equal(invitations[0].status, 'accepted');
  assert.equal(users.filter((user) => user.email === email).length, 1);
});

test('sign-in accepts the invitations of every meeting', async (t) => {
  const { organiser, meeting, signIn } = await startServerWithMeeting(t);
  const meetings = [meeting, await createMeeting(organiser)];
  for (const each of meetings) await organiser.post(getInvitationsPath(each), { email });
  const invitee = await signIn(email);
  for (const { id } of meetings) assert.equal((await invitee.get(`/meetings/${id}`)).id, id);
});

test('a pasted "Name <address>" is stored as its address', async (t) => {
  const { organiser, meeting } = await startServerWithMeeting(t);
  await organiser.post(getInvitationsPath(meeting), { email: `Church Office <${email}>` });
  const [invitation] = (await organiser.get(`/meetings/${meeting.id}`)).invitations;
  assert.deepEqual([invitation.email, invitation.status], [email, 'pending']);
});

test('a duplicate is rejected with "Already invited"', async (t) => {
  const { organiser, meeting } = await startServerWithMeeting(t);
  await organiser.post(getInvitationsPath(meeting), { email: email.toUpperCase() });
  const response = await organiser.send('POST', getInvitationsPath(meeting), { email });
  assertError(response, 409, /^Already invited$/);
});

test('a retry with the same id is not a duplicate', async (t) => {
  const { organiser, meeting } = await startServerWithMeeting(t);
  const body = { id: randomUUID(), email };
  await organiser.post(getInvitationsPath(meeting), body);
  assert.deepEqual(await organiser.post(getInvitationsPath(meeting), body), { status: 'pending' });
});

test('an existing user is added directly', async (t) => {
  const { organiser, meeting, createUser } = await startServerWithMeeting(t);
  const colleague = await createUser('Tess');
  const { status } = await organiser.post(getInvitationsPath(meeting), { email: colleague.email });
  assert.equal(status, 'added');
  assert.deepEqual((await colleague.get(`/meetings/${meeting.id}`)).invitations, []);
});

test('a deactivated address is rejected with the reason', async (t) => {
  const { organiser, participant, meeting, createUser } = await startServerWithMeeting(t);
  const admin = await createUser('Admin');
  await admin.patch(`/users/${participant.id}`, { active: false });
  const body = { email: participant.email };
  const response = await organiser.send('POST', getInvitationsPath(meeting), body);
  assertFieldError(response, 'email', /deactivated/);
});

test('withdrawing an invitation invalidates a code that was already mailed', async (t) => {
  const { organiser, meeting, anonymousClient, requestCode } = await startServerWithMeeting(t);
  const id = randomUUID();
  await organiser.post(getInvitationsPath(meeting), { id, email });
  const code = await requestCode(email);
  await organiser.delete(`${getInvitationsPath(meeting)}/${id}`);
  assertError(await anonymousClient.send('POST', '/auth/session', { email, code }), 401);
});

test('an invitation cannot be withdrawn through another meeting', async (t) => {
  const { organiser, participant, meeting } = await startServerWithMeeting(t);
  const id = randomUUID();
  await organiser.post(getInvitationsPath(meeting), { id, email });
  const otherMeeting = await createMeeting(participant);
  assertError(await participant.send('DELETE', `${getInvitationsPath(otherMeeting)}/${id}`), 404);
});

test('an invitation to a deleted meeting gets no code', async (t) => {
  const { organiser, meeting, requestCode } = await startServerWithMeeting(t);
  await organiser.post(getInvitationsPath(meeting), { email });
  await organiser.delete(`/meetings/${meeting.id}`);
  assert.equal(await requestCode(email), undefined);
});

test('a removed invitee is not added again at their next sign-in', async (t) => {
  const { organiser, meeting, signIn } = await startServerWithMeeting(t);
  await organiser.post(getInvitationsPath(meeting), { email });
  const { id } = await signIn(email);
  await organiser.delete(`/meetings/${meeting.id}/participants/${id}`);
  const invitee = await signIn(email);
  assertError(await invitee.send('GET', `/meetings/${meeting.id}`), 403);
});
