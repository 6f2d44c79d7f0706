import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { drainMails, getRecipients } from '../support/mail.js';
import { createMeeting, DEFAULT_MEETING, listOccurrences } from '../support/meetings.js';
import { startTestServer } from '../support/testServer.js';

/** Ruth organises a weekly meeting with David and Joy. `occurrenceId` is that of 16 March. */
async function setUpParticipants(t, overrides) {
  const app = await startTestServer(t);
  const ruth = await app.createUser('Ruth');
  const david = await app.createUser('David');
  const joy = await app.createUser('Joy');
  const meeting = await createMeeting(ruth, { participantIds: [david.id, joy.id], ...overrides });
  const [{ id: occurrenceId }] = await listOccurrences(ruth, '2027-03-16', '2027-03-17');
  await drainMails(app);
  return { app, ruth, david, joy, meeting, occurrenceId };
}

const NEW_START = '2027-03-17T10:00:00-05:00';

const MEETING_ACTIONS = {
  'moving one occurrence': ({ ruth, meeting, occurrenceId }, query) =>
    ruth.put(`/meetings/${meeting.id}?${query}`, {
      scope: 'this',
      occurrenceId,
      startAt: NEW_START,
    }),
  'moving all occurrences': ({ ruth, meeting, occurrenceId }, query) =>
    ruth.put(`/meetings/${meeting.id}?${query}`, {
      scope: 'all',
      occurrenceId,
      startAt: NEW_START,
    }),
  'changing the recurrence': ({ ruth, meeting, occurrenceId }, query) =>
    ruth.put(`/meetings/${meeting.id}?${query}`, {
      scope: 'all',
      occurrenceId,
      recurrence: 'monthly',
    }),
  'cancelling one occurrence': ({ ruth, occurrenceId }, query) =>
    ruth.delete(`/occurrences/${occurrenceId}?${query}`),
  'ending the series': ({ ruth, occurrenceId }, query) =>
    ruth.delete(`/occurrences/${occurrenceId}?following=true&${query}`),
  'deleting the series': ({ ruth, meeting }, query) =>
    ruth.delete(`/meetings/${meeting.id}?${query}`),
};

for (const [name, performAction] of Object.entries(MEETING_ACTIONS)) {
  test(`${name} with notify=true mails each other participant once`, async (t) => {
    const fixture = await setUpParticipants(t);
    await performAction(fixture, 'notify=true');
    const mails = await drainMails(fixture.app);
    assert.deepEqual(getRecipients(mails), [fixture.david.email, fixture.joy.email]);
  });
}

for (const scope of ['this', 'all']) {
  test(`a location change with scope ${scope} mails the new location`, async (t) => {
    const { app, ruth, meeting, occurrenceId } = await setUpParticipants(t);
    await ruth.put(`/meetings/${meeting.id}?notify=true`, {
      scope,
      occurrenceId,
      location: 'Crypt',
    });
    const mails = await drainMails(app);
    assert.equal(mails.length, 2);
    assert.match(mails[0].text, /Ruth has moved (this meeting|these meetings) to Crypt\./);
  });
}

const moveOccurrence = MEETING_ACTIONS['moving one occurrence'];

test('notify=false mails nobody', async (t) => {
  const fixture = await setUpParticipants(t);
  await moveOccurrence(fixture, 'notify=false');
  assert.deepEqual(await drainMails(fixture.app), []);
});

test('a move notice has both times in the series zone and a link to the occurrence', async (t) => {
  const fixture = await setUpParticipants(t);
  await moveOccurrence(fixture, 'notify=true');
  const [mail] = await drainMails(fixture.app);
  assert.equal(mail.subject, 'Moved: Staff meeting, Wednesday 17 March 2027, 10:00 AM CDT');
  assert.match(mail.text, /It was on Tuesday 16 March 2027, 9:00 AM CDT/);
  assert.ok(
    mail.text.includes(`${fixture.app.settings.publicUrl}/meetings/${fixture.occurrenceId}`),
  );
});

test('a retried move sends no second notice', async (t) => {
  const fixture = await setUpParticipants(t);
  await moveOccurrence(fixture, 'notify=true');
  await drainMails(fixture.app);
  await moveOccurrence(fixture, 'notify=true');
  assert.deepEqual(await drainMails(fixture.app), []);
});

test('cancelling an occurrence that has ended mails nobody', async (t) => {
  const { app, ruth, occurrenceId } = await setUpParticipants(t);
  app.clock.set('2027-03-17T12:00:00Z');
  await ruth.delete(`/occurrences/${occurrenceId}?notify=true`);
  assert.deepEqual(await drainMails(app), []);
});

test('ending the series from a past occurrence announces the first upcoming one', async (t) => {
  const { app, ruth, occurrenceId } = await setUpParticipants(t);
  app.clock.set('2027-03-17T12:00:00Z');
  await ruth.delete(`/occurrences/${occurrenceId}?following=true&notify=true`);
  const [mail] = await drainMails(app);
  assert.equal(mail.subject, 'Cancelled: Staff meeting, Tuesday 23 March 2027, 9:00 AM CDT');
});

test('moving a cancelled occurrence mails nobody', async (t) => {
  const fixture = await setUpParticipants(t);
  await fixture.ruth.delete(`/occurrences/${fixture.occurrenceId}`);
  await moveOccurrence(fixture, 'notify=true');
  assert.deepEqual(await drainMails(fixture.app), []);
});

test('restoring an occurrence with notify=true retracts the cancellation', async (t) => {
  const { app, ruth, occurrenceId } = await setUpParticipants(t);
  await ruth.delete(`/occurrences/${occurrenceId}`);
  await ruth.post(`/occurrences/${occurrenceId}/restore?notify=true`);
  const [mail] = await drainMails(app);
  assert.equal(mail.subject, 'Back on: Staff meeting, Tuesday 16 March 2027, 9:00 AM CDT');
});

test('deleting and restoring a series with no scheduled occurrence mails nobody', async (t) => {
  const overrides = { recurrence: 'none', startAt: '2027-03-16T09:00:00-05:00' };
  const { app, ruth, meeting, occurrenceId } = await setUpParticipants(t, overrides);
  await ruth.delete(`/occurrences/${occurrenceId}`);
  await ruth.delete(`/meetings/${meeting.id}?notify=true`);
  await ruth.post(`/meetings/${meeting.id}/restore?notify=true`);
  assert.deepEqual(await drainMails(app), []);
});

/** Applies `changes` to all occurrences with notify=true. Resolves to the first mail. */
async function editAllAndGetMail({ app, ruth, meeting, occurrenceId }, changes) {
  await ruth.put(`/meetings/${meeting.id}?notify=true`, { scope: 'all', occurrenceId, ...changes });
  return (await drainMails(app))[0];
}

test('recurrence "none" on a past occurrence announces a cancellation', async (t) => {
  const fixture = await setUpParticipants(t);
  fixture.app.clock.set('2027-03-17T12:00:00Z');
  const mail = await editAllAndGetMail(fixture, { recurrence: 'none' });
  assert.equal(mail.subject, 'Cancelled: Staff meeting, Tuesday 23 March 2027, 9:00 AM CDT');
});

test('a new recurrence from a cancelled occurrence announces the next scheduled one', async (t) => {
  const fixture = await setUpParticipants(t);
  await fixture.ruth.delete(`/occurrences/${fixture.occurrenceId}`);
  const mail = await editAllAndGetMail(fixture, { recurrence: 'biweekly' });
  assert.equal(mail.subject, 'New dates: Staff meeting, Tuesday 30 March 2027, 9:00 AM CDT');
});

test('a move that also sets an end date announces that date', async (t) => {
  const changes = { startAt: NEW_START, recurrenceUntil: '2027-03-31' };
  const mail = await editAllAndGetMail(await setUpParticipants(t), changes);
  assert.match(mail.text, /Weekly on Wednesday, until 31 March 2027/);
});

test('creating a meeting mails each participant except the organiser', async (t) => {
  const { app, ruth, david } = await setUpParticipants(t);
  const participantIds = [ruth.id, david.id, david.id];
  await ruth.post('/meetings?notify=true', { ...DEFAULT_MEETING, participantIds });
  assert.deepEqual(getRecipients(await drainMails(app)), [david.email]);
});

test('adding a participant mails only that participant', async (t) => {
  const { app, ruth, meeting } = await setUpParticipants(t);
  const sam = await app.createUser('Sam');
  await drainMails(app);
  await ruth.put(`/meetings/${meeting.id}/participants/${sam.id}?notify=true`);
  assert.deepEqual(getRecipients(await drainMails(app)), [sam.email]);
});

test('an assignment mails the assignee once, even if it is retried', async (t) => {
  const { app, ruth, david, occurrenceId } = await setUpParticipants(t);
  const body = { id: randomUUID(), occurrenceId, title: 'Book the hall', assigneeId: david.id };
  await ruth.post('/action-items?notify=true', body);
  await ruth.post('/action-items?notify=true', body);
  assert.deepEqual(getRecipients(await drainMails(app)), [david.email]);
});

test('a self-assignment mails nobody', async (t) => {
  const { app, ruth, occurrenceId } = await setUpParticipants(t);
  await ruth.post('/action-items?notify=true', {
    occurrenceId,
    title: 'Rota',
    assigneeId: ruth.id,
  });
  assert.deepEqual(await drainMails(app), []);
});

test('an invitation names the inviter, the time and the address to sign in with', async (t) => {
  const { app, ruth, meeting } = await setUpParticipants(t);
  await ruth.post(`/meetings/${meeting.id}/invitations`, { email: 'curate@example.org' });
  const [mail] = await drainMails(app);
  assert.equal(mail.to, 'curate@example.org');
  assert.equal(mail.subject, 'Invitation: Staff meeting, Tuesday 2 March 2027, 9:00 AM CST');
  assert.match(mail.text, /Ruth has invited you.*sign in as curate@example\.org/s);
});

test('a user added by an administrator gets a welcome mail that names the church', async (t) => {
  const app = await startTestServer(t);
  const admin = await app.createUser('Admin');
  await drainMails(app);
  await admin.post('/users', { email: 'verger@example.org', displayName: 'Verger' });
  const [mail] = await drainMails(app);
  assert.equal(mail.to, 'verger@example.org');
  assert.match(mail.text, /Admin has added you\. Vestry is where the staff of St Mark’s/);
});
