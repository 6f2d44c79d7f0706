import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertError } from '../support/assertions.js';
import { startServerWithMeeting } from '../support/teamFixture.js';

const EMPTY_NOTE = { body: '', version: 0 };

const saveNote = (client, occurrenceId, body, baseVersion = 0) =>
  client.send('PUT', `/occurrences/${occurrenceId}/note`, { body, baseVersion });

const getNote = async (client, occurrenceId) =>
  (await client.get(`/occurrences/${occurrenceId}`)).note;

test('each save increments the version', async (t) => {
  const { participant, occurrenceId } = await startServerWithMeeting(t);
  await saveNote(participant, occurrenceId, 'First');
  const response = await saveNote(participant, occurrenceId, 'Second', 1);
  assert.deepEqual(response.body, { body: 'Second', version: 2 });
});

test('a note is stored verbatim', async (t) => {
  const { participant, occurrenceId } = await startServerWithMeeting(t);
  const body = '  Visit Mrs O’Brien 🙏\r\n\t<b>Tuesday</b>\u0000\n\n';
  await saveNote(participant, occurrenceId, body);
  assert.equal((await getNote(participant, occurrenceId)).body, body);
});

test('a note can be cleared', async (t) => {
  const { participant, occurrenceId } = await startServerWithMeeting(t);
  await saveNote(participant, occurrenceId, 'First');
  await saveNote(participant, occurrenceId, '', 1);
  assert.deepEqual(await getNote(participant, occurrenceId), { body: '', version: 2 });
});

test('each participant has their own note', async (t) => {
  const { organiser, participant, occurrenceId } = await startServerWithMeeting(t);
  await saveNote(participant, occurrenceId, 'Private');
  assert.deepEqual(await getNote(organiser, occurrenceId), EMPTY_NOTE);
});

test('each occurrence has its own note', async (t) => {
  const { participant, occurrenceId } = await startServerWithMeeting(t);
  await saveNote(participant, occurrenceId, 'This week');
  const { nextId } = await participant.get(`/occurrences/${occurrenceId}`);
  assert.deepEqual(await getNote(participant, nextId), EMPTY_NOTE);
});

test('a stale baseVersion gets a 409 with the stored note', async (t) => {
  const { participant, occurrenceId } = await startServerWithMeeting(t);
  await saveNote(participant, occurrenceId, 'From the laptop');
  const response = await saveNote(participant, occurrenceId, 'From the phone');
  assertError(response, 409);
  assert.deepEqual(response.body.note, { body: 'From the laptop', version: 1 });
});

test('a baseVersion ahead of the stored one is also a conflict', async (t) => {
  const { participant, occurrenceId } = await startServerWithMeeting(t);
  assertError(await saveNote(participant, occurrenceId, 'After a restored backup', 7), 409);
});

test('a retry of the same body succeeds and keeps the version', async (t) => {
  const { participant, occurrenceId } = await startServerWithMeeting(t);
  await saveNote(participant, occurrenceId, 'Once');
  const response = await saveNote(participant, occurrenceId, 'Once');
  assert.deepEqual(response.body, { body: 'Once', version: 1 });
});

test('a former participant gets their note back when added again', async (t) => {
  const { organiser, participant, meeting, occurrenceId } = await startServerWithMeeting(t);
  const participantPath = `/meetings/${meeting.id}/participants/${participant.id}`;
  await saveNote(participant, occurrenceId, 'Kept');
  await organiser.delete(participantPath);
  await organiser.put(participantPath);
  assert.equal((await getNote(participant, occurrenceId)).body, 'Kept');
});
