import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findSignInCode, signInByCode } from '../../dev/apiClient.js';
import { createSmtpMailer } from '../../server/mail/smtpMailer.js';
import { readSettings } from '../../server/settings.js';
import { DAY_MS, HOUR_MS, SECOND_MS } from '../../server/time.js';
import { createMeeting } from '../support/meetings.js';
import { startSmtpServer } from '../support/smtp.js';
import { startTestServer, TEST_ENVIRONMENT } from '../support/testServer.js';

const INVITEE = 'curate@example.org';

const createMailer = (SMTP_URL) =>
  createSmtpMailer(readSettings({ ...TEST_ENVIRONMENT, SMTP_URL }));

/** Starts a server that sends over real SMTP, with a meeting organised by the administrator. */
async function setUpSmtp(t, meetingOverrides) {
  const smtp = await startSmtpServer();
  const app = await startTestServer(t, { mailer: createMailer(smtp.url) });
  t.after(smtp.stop);
  const signInOptions = { url: app.url, getCode: smtp.waitForCode };
  const { token } = await signInByCode(signInOptions, TEST_ENVIRONMENT.ADMIN_EMAILS, 'Ruth');
  const admin = app.createClient(token);
  const meeting = await createMeeting(admin, meetingOverrides);

  async function sendInvitation() {
    await admin.post(`/meetings/${meeting.id}/invitations`, { email: INVITEE });
    await app.server.runJob('outbox');
  }
  async function flushAfter(elapsedMs) {
    app.clock.advance(elapsedMs);
    await app.server.runJob('outbox');
  }
  return {
    app,
    smtp,
    admin,
    meeting,
    sendInvitation,
    flushAfter,
    getInvitation: async () => (await admin.get(`/meetings/${meeting.id}`)).invitations[0],
    getFailingMails: async () => (await admin.get('/team')).failingMails,
    getInviteeMails: () => smtp.mails.filter(({ to }) => to === INVITEE),
    countAttempts: () => smtp.attemptedRecipients.filter((to) => to === INVITEE).length,
  };
}

test('a mail is sent on commit, with a text and an HTML part', async (t) => {
  const { smtp, admin, meeting } = await setUpSmtp(t);
  await admin.post(`/meetings/${meeting.id}/invitations`, { email: INVITEE });
  const mail = await smtp.waitForMail(INVITEE);
  assert.match(mail.raw, /Content-Type: text\/plain.*Content-Type: text\/html/s);
});

test('M1: markup and line breaks in a title stay plain text in a mail', async (t) => {
  const title = '<b>Q&A</b>; café,\r\nBcc: other@example.org';
  const { sendInvitation, getInviteeMails } = await setUpSmtp(t, { title });
  await sendInvitation();
  const [mail] = getInviteeMails();
  assert.match(mail.subject, /^Invitation: <b>Q&A<\/b>; café, Bcc: other@example\.org/);
  assert.match(mail.html, /&lt;b&gt;Q&amp;A&lt;\/b&gt;/);
  assert.doesNotMatch(mail.html, /<b>/);
  assert.doesNotMatch(mail.raw, /^Bcc:/m);
});

test('P3: a code still works after every link in the mails has been fetched', async (t) => {
  const { app, smtp, sendInvitation, getInviteeMails } = await setUpSmtp(t);
  await sendInvitation();
  await app.anonymousClient.post('/auth/code', { email: INVITEE });
  const code = await smtp.waitForCode(INVITEE);

  const links = getInviteeMails().flatMap(
    ({ text, html }) => (text + html).match(/https:[^\s"]+/g) ?? [],
  );
  assert.notEqual(links.length, 0);
  for (const { pathname, search } of links.map((link) => new URL(link))) {
    await (await fetch(app.url + pathname + search)).text();
  }

  const { user } = await app.anonymousClient.post('/auth/session', { email: INVITEE, code });
  assert.equal(user.email, INVITEE);
});

test('an invitation is rolled back if its mail cannot be stored', async (t) => {
  const { app, admin, meeting, getInvitation } = await setUpSmtp(t);
  app.db.exec(`CREATE TRIGGER fail BEFORE INSERT ON outbox BEGIN SELECT RAISE(ABORT, 'test'); END`);
  await admin.send('POST', `/meetings/${meeting.id}/invitations`, { email: INVITEE });
  assert.equal(await getInvitation(), undefined);
});

test('an invitation created during an SMTP outage is sent once afterwards', async (t) => {
  const { smtp, sendInvitation, flushAfter, getInviteeMails } = await setUpSmtp(t);
  await smtp.stop();
  await sendInvitation();
  await smtp.start();
  await flushAfter(HOUR_MS);
  await flushAfter(HOUR_MS);
  assert.equal(getInviteeMails().length, 1);
});

test('the retry interval doubles after each transient failure', async (t) => {
  const { smtp, sendInvitation, flushAfter, countAttempts } = await setUpSmtp(t);
  smtp.rejectRecipient(INVITEE, 451, 'Try later');
  await sendInvitation();
  const attemptCounts = [];
  for (let index = 0; index < 7; index += 1) {
    await flushAfter(2 * SECOND_MS);
    attemptCounts.push(countAttempts());
  }
  assert.deepEqual(attemptCounts, [2, 2, 3, 3, 3, 3, 4]);
});

test('GET /team lists a transient failure until the mail is sent', async (t) => {
  const { smtp, sendInvitation, flushAfter, getFailingMails } = await setUpSmtp(t);
  smtp.rejectRecipient(INVITEE, 451, 'Try later');
  await sendInvitation();
  const [failure] = await getFailingMails();
  assert.deepEqual(failure, {
    id: failure.id,
    to: INVITEE,
    kind: 'invitation',
    error: '451 Try later',
    attempts: 1,
    gaveUp: false,
  });

  smtp.acceptRecipient(INVITEE);
  await flushAfter(HOUR_MS);
  assert.deepEqual(await getFailingMails(), []);
});

test('GET /team omits a failing invitation once its meeting is deleted', async (t) => {
  const { smtp, admin, meeting, sendInvitation, getFailingMails } = await setUpSmtp(t);
  smtp.rejectRecipient(INVITEE, 451, 'Try later');
  await sendInvitation();
  await admin.delete(`/meetings/${meeting.id}`);
  assert.deepEqual(await getFailingMails(), []);
});

test('a permanent failure is not retried', async (t) => {
  const { smtp, sendInvitation, flushAfter, countAttempts } = await setUpSmtp(t);
  smtp.rejectRecipient(INVITEE);
  await sendInvitation();
  await flushAfter(DAY_MS);
  assert.equal(countAttempts(), 1);
});

test('a permanent failure is reported on the invitation and in GET /team', async (t) => {
  const { smtp, sendInvitation, getInvitation, getFailingMails } = await setUpSmtp(t);
  smtp.rejectRecipient(INVITEE);
  await sendInvitation();
  assert.equal((await getInvitation()).mailError, '550 No such mailbox');
  assert.equal((await getFailingMails())[0].gaveUp, true);
});

test('a permanent failure is deleted after 30 days', async (t) => {
  const { app, smtp, sendInvitation } = await setUpSmtp(t);
  smtp.rejectRecipient(INVITEE);
  await sendInvitation();
  app.clock.advance(31 * DAY_MS);
  await app.server.runJob('outboxCleanup');
  assert.equal(app.db.getValue('SELECT count(*) FROM outbox'), 0);
});

test('deactivating a user deletes their unsent mail', async (t) => {
  const { smtp, admin, flushAfter, getInviteeMails } = await setUpSmtp(t);
  await smtp.stop();
  const user = await admin.post('/users', { email: INVITEE, displayName: 'Curate' });
  await flushAfter(0);
  await admin.patch(`/users/${user.id}`, { active: false });
  await smtp.start();
  await flushAfter(HOUR_MS);
  assert.deepEqual(getInviteeMails(), []);
});

test('withdrawing an invitation deletes its unsent mail', async (t) => {
  const fixture = await setUpSmtp(t);
  const { smtp, admin, meeting } = fixture;
  await smtp.stop();
  await fixture.sendInvitation();
  const invitation = await fixture.getInvitation();
  await admin.delete(`/meetings/${meeting.id}/invitations/${invitation.id}`);
  await smtp.start();
  await fixture.flushAfter(HOUR_MS);
  assert.deepEqual(fixture.getInviteeMails(), []);
});

test('mails to one recipient keep their order through an outage', async (t) => {
  const { smtp, admin, sendInvitation, flushAfter, getInviteeMails } = await setUpSmtp(t);
  await smtp.stop();
  await sendInvitation();
  await flushAfter(HOUR_MS);
  await admin.post('/users', { email: INVITEE, displayName: 'Curate' });
  await flushAfter(0);
  await smtp.start();
  await flushAfter(2 * SECOND_MS);
  const firstLines = getInviteeMails().map(({ text }) => text.split('\n')[0]);
  assert.deepEqual(firstLines, ['INVITATION', 'WELCOME']);
});

test('a sent mail is not resent while its row cannot be deleted', async (t) => {
  const { app, sendInvitation, flushAfter, getInviteeMails } = await setUpSmtp(t);
  app.db.exec(`CREATE TRIGGER fail BEFORE DELETE ON outbox BEGIN SELECT RAISE(ABORT, 'test'); END`);
  await sendInvitation();
  await flushAfter(HOUR_MS);
  assert.equal(getInviteeMails().length, 1);
});

test('a sign-in code is never written to the database', async (t) => {
  const { app, smtp } = await setUpSmtp(t);
  assert.equal(app.db.serialize().includes(findSignInCode(smtp.mails[0])), false);
});

test('a rejected sender is a transient failure, because a setting can correct it', async (t) => {
  const senderError = Object.assign(new Error('Sender not allowed'), { responseCode: 550 });
  const smtp = await startSmtpServer({ onMailFrom: (address, session, done) => done(senderError) });
  t.after(smtp.stop);
  const mail = { to: INVITEE, subject: 'Subject', text: 'Text' };
  await assert.rejects(createMailer(smtp.url).send(mail), { permanent: false });
});
