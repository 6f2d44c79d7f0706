import assert from 'node:assert/strict';
import { test } from 'node:test';
import { drainMails, getRecipients } from '../support/mail.js';
import { createMeeting } from '../support/meetings.js';
import { startTestServer } from '../support/testServer.js';

// Daylight saving time starts in Chicago on this date, so 07:00 is 12:00Z instead of 13:00Z.
const DUE_DATE = '2027-03-14';
const REMINDER_TIME = '2027-03-14T12:00:00Z';

async function runRemindersAt(app, time) {
  await drainMails(app);
  app.clock.set(time);
  await app.server.runJob('reminders');
  return drainMails(app);
}

/** David has one action item that is due on DUE_DATE. */
async function setUpDueItem(t, meetingOverrides) {
  const app = await startTestServer(t);
  const admin = await app.createUser('Admin');
  const david = await app.createUser('David');
  const meeting = await createMeeting(admin, { participantIds: [david.id], ...meetingOverrides });
  const assignItem = (title, dueDate) =>
    admin.post('/action-items', {
      occurrenceId: meeting.occurrenceId,
      assigneeId: david.id,
      title,
      dueDate,
    });
  const item = await assignItem('Book the engineer', DUE_DATE);
  return { app, admin, david, meeting, item, assignItem };
}

test('a reminder is sent at 07:00 local time on the day of a clock change', async (t) => {
  const { app, david } = await setUpDueItem(t);
  assert.deepEqual(await runRemindersAt(app, '2027-03-14T11:59:59Z'), []);
  assert.deepEqual(getRecipients(await runRemindersAt(app, REMINDER_TIME)), [david.email]);
});

test('a reminder follows the series zone when its date is ahead of UTC', async (t) => {
  const { app } = await setUpDueItem(t, { timeZone: 'Pacific/Auckland' });
  assert.equal((await runRemindersAt(app, '2027-03-13T17:59:59Z')).length, 0);
  assert.equal((await runRemindersAt(app, '2027-03-13T18:00:00Z')).length, 1);
});

test('one reminder lists exactly the items that are due that day', async (t) => {
  const { app, assignItem } = await setUpDueItem(t);
  await assignItem('Order candles', DUE_DATE);
  await assignItem('Print the rota', '2027-03-15');
  const mails = await runRemindersAt(app, REMINDER_TIME);
  assert.equal(mails.length, 1);
  assert.deepEqual(mails[0].text.match(/^- .*/gm), ['- Book the engineer', '- Order candles']);
});

test('a restarted server does not repeat a reminder', async (t) => {
  const { app } = await setUpDueItem(t);
  await runRemindersAt(app, REMINDER_TIME);
  const restartedApp = await startTestServer(t, { db: app.db });
  assert.deepEqual(await runRemindersAt(restartedApp, '2027-03-14T12:00:30Z'), []);
});

test('a server that was stopped at 07:00 sends the reminder later that day', async (t) => {
  const { app } = await setUpDueItem(t);
  await runRemindersAt(app, '2027-03-14T11:00:00Z');
  const restartedApp = await startTestServer(t, { db: app.db });
  assert.equal((await runRemindersAt(restartedApp, '2027-03-14T20:00:00Z')).length, 1);
});

test('a reminder that was missed for the whole day is not sent', async (t) => {
  const { app } = await setUpDueItem(t);
  assert.deepEqual(await runRemindersAt(app, '2027-03-15T06:00:00Z'), []);
});

test('setting the system clock back does not repeat a reminder', async (t) => {
  const { app } = await setUpDueItem(t);
  await runRemindersAt(app, REMINDER_TIME);
  await runRemindersAt(app, '2027-03-14T11:58:00Z');
  assert.deepEqual(await runRemindersAt(app, REMINDER_TIME), []);
});

test('reminders resume after a system clock in the wrong year is corrected', async (t) => {
  const { app } = await setUpDueItem(t);
  await runRemindersAt(app, '2037-03-13T12:00:00Z');
  await runRemindersAt(app, '2027-03-13T12:00:00Z');
  assert.equal((await runRemindersAt(app, REMINDER_TIME)).length, 1);
});

const SUPPRESSING_ACTIONS = {
  'the assignee has disabled reminders': ({ david }) =>
    david.patch('/me/preferences', { reminders: false }),
  'the assignee is deactivated': ({ admin, david }) =>
    admin.patch(`/users/${david.id}`, { active: false }),
  'the item is done': ({ david, item }) =>
    david.patch(`/action-items/${item.id}`, { status: 'done' }),
  'the series is deleted': ({ admin, meeting }) => admin.delete(`/meetings/${meeting.id}`),
};
for (const [condition, performAction] of Object.entries(SUPPRESSING_ACTIONS)) {
  test(`no reminder is sent if ${condition}`, async (t) => {
    const fixture = await setUpDueItem(t);
    await performAction(fixture);
    assert.deepEqual(await runRemindersAt(fixture.app, REMINDER_TIME), []);
  });
}

test('GET /me/preferences returns the last stored value of reminders', async (t) => {
  const { david } = await setUpDueItem(t);
  for (const reminders of [false, true]) {
    await david.patch('/me/preferences', { reminders });
    assert.deepEqual(await david.get('/me/preferences'), { reminders, calendarFeed: false });
  }
});
