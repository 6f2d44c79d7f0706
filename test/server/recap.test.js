import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS } from '../../server/time.js';
import { drainMails, getRecipients } from '../support/mail.js';
import { addAgendaItems } from '../support/meetings.js';
import { startServerWithMeeting } from '../support/teamFixture.js';

/** The meeting has one agenda item. `sendRecap` resolves to the mails that the request causes. */
async function setUpRecap(t) {
  const server = await startServerWithMeeting(t);
  const { organiser, meeting, occurrenceId } = server;
  const path = `/occurrences/${occurrenceId}`;
  const [item] = await addAgendaItems(organiser, meeting.id, occurrenceId, ['Boiler']);
  const setOutcome = (text) => organiser.put(`${path}/agenda/${item.id}/outcome`, { text });

  async function sendRecap() {
    await drainMails(server);
    assert.equal((await organiser.send('POST', `${path}/recap`)).status, 202);
    return drainMails(server);
  }
  return { ...server, path, setOutcome, sendRecap };
}

test('a recap is mailed to every participant', async (t) => {
  const { organiser, participant, sendRecap } = await setUpRecap(t);
  assert.deepEqual(getRecipients(await sendRecap()), [organiser.email, participant.email]);
});

test('a recap contains the outcomes', async (t) => {
  const { setOutcome, sendRecap } = await setUpRecap(t);
  await setOutcome('Take the second quote');
  const [mail] = await sendRecap();
  assert.match(mail.text, /Take the second quote/);
});

test('a recap omits the note of its sender', async (t) => {
  const { organiser, path, sendRecap } = await setUpRecap(t);
  await organiser.put(`${path}/note`, { body: 'A pastoral matter', baseVersion: 0 });
  const [mail] = await sendRecap();
  assert.doesNotMatch(mail.text + mail.html, /pastoral/);
});

test('an identical recap is sent again only after 5 minutes', async (t) => {
  const { clock, sendRecap } = await setUpRecap(t);
  await sendRecap();
  clock.advance(5 * MINUTE_MS - 1);
  assert.equal((await sendRecap()).length, 0);
  clock.advance(1);
  assert.equal((await sendRecap()).length, 2);
});

test('a recap that differs from the previous one is sent immediately', async (t) => {
  const { setOutcome, sendRecap } = await setUpRecap(t);
  for (const outcome of ['Repair it', 'Replace it', 'Repair it']) {
    await setOutcome(outcome);
    assert.equal((await sendRecap()).length, 2, outcome);
  }
});
