import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startServerWithMeeting } from '../support/teamFixture.js';

/** Gives the participant one note, one action item and one template. */
async function startServerWithContent(t) {
  const server = await startServerWithMeeting(t);
  const { organiser, participant, occurrenceId } = server;
  const note = { body: 'Visit Zoë\non Friday', baseVersion: 0 };
  await participant.put(`/occurrences/${occurrenceId}/note`, note);
  await participant.post('/templates', { name: 'Council', items: ['Prayer', 'Minutes'] });
  await organiser.post('/action-items', {
    occurrenceId,
    title: 'Book the hall',
    assigneeId: participant.id,
    dueDate: '2027-03-15',
  });
  return server;
}

const downloadExport = (client) => client.send('GET', '/me/export');

test('the export is a UTF-8 text attachment', async (t) => {
  const { participant } = await startServerWithMeeting(t);
  const { headers } = await downloadExport(participant);
  assert.equal(headers['content-type'], 'text/plain; charset=utf-8');
  assert.equal(headers['content-disposition'], 'attachment; filename="vestry-notes.txt"');
});

test('the export has the user’s notes, action items and templates', async (t) => {
  const { participant } = await startServerWithContent(t);
  const { text } = await downloadExport(participant);
  assert.match(text, /Staff meeting, Tuesday 2 March 2027, 9:00 AM CST\n-+\nVisit Zoë\non Friday/);
  assert.match(text, /\[ \] Book the hall\n +Meeting: Staff meeting\n +Due: 2027-03-15/);
  assert.match(text, /Council\n-+\n1\. Prayer\n2\. Minutes/);
});

test('the export has nothing of other users', async (t) => {
  const { organiser } = await startServerWithContent(t);
  assert.doesNotMatch((await downloadExport(organiser)).text, /Zoë|Book the hall|Council/);
});

test('the export has the notes of a deleted meeting', async (t) => {
  const { organiser, participant, meeting } = await startServerWithContent(t);
  await organiser.delete(`/meetings/${meeting.id}`);
  assert.match((await downloadExport(participant)).text, /Visit Zoë/);
});

test('the export has the notes of a former participant', async (t) => {
  const { organiser, participant, meeting } = await startServerWithContent(t);
  await organiser.delete(`/meetings/${meeting.id}/participants/${participant.id}`);
  assert.match((await downloadExport(participant)).text, /Visit Zoë/);
});
