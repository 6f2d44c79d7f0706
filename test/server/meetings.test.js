import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { createMeeting, DEFAULT_MEETING, setUpMeeting } from '../support/meetings.js';
import { startTestServer } from '../support/testServer.js';

const getNames = (meeting) => meeting.participants.map(({ displayName }) => displayName);

describe('POST /meetings', () => {
  test('makes the organiser the first participant', async (t) => {
    const { organiser, createUser } = await setUpMeeting(t);
    const paul = await createUser('Paul');
    const meeting = await createMeeting(organiser, { participantIds: [paul.id, organiser.id] });
    assert.deepEqual(getNames(meeting), ['Ruth', 'Paul']);
  });

  test('accepts a start without seconds', async (t) => {
    const { meeting } = await setUpMeeting(t, { startAt: '2027-03-02T09:00-06:00' });
    assert.equal(meeting.startAt, '2027-03-02T15:00:00.000Z');
  });

  test('P2 a repeated request returns the stored meeting', async (t) => {
    const fields = { id: randomUUID(), recurrence: 'none' };
    const { organiser, meeting, getSchedule } = await setUpMeeting(t, fields);
    assert.deepEqual(await createMeeting(organiser, fields), meeting);
    assert.deepEqual(await getSchedule(), ['03-02 09:00']);
  });

  test('rejects the id of another user’s meeting', async (t) => {
    const { meeting, createUser } = await setUpMeeting(t);
    const outsider = await createUser('Omar');
    const body = { ...DEFAULT_MEETING, id: meeting.id };
    assert.equal((await outsider.send('POST', '/meetings', body)).status, 409);
  });

  test('names the invalid field and stores nothing', async (t) => {
    const { db, createUser } = await startTestServer(t);
    const organiser = await createUser('Ruth');
    const invalidValues = {
      title: '   ',
      startAt: '2027-03-02T09:00:00',
      durationMin: 4,
      timeZone: 'Chicago',
      recurrence: 'hourly',
      recurrenceUntil: '2027-03-01',
      monthlyBy: 'lastWeekday',
      participantIds: [randomUUID()],
    };
    for (const [name, value] of Object.entries(invalidValues)) {
      const body = { ...DEFAULT_MEETING, recurrence: 'monthly', [name]: value };
      const response = await organiser.send('POST', '/meetings', body);
      assert.equal(response.status, 400, name);
      assert.deepEqual(Object.keys(response.body.error.fields), [name]);
    }
    assert.equal(db.getValue('SELECT count(*) FROM meetingSeries'), 0);
  });
});

describe('participants', () => {
  async function setUpParticipant(t) {
    const fixture = await setUpMeeting(t);
    const paul = await fixture.createUser('Paul');
    const path = `/meetings/${fixture.meeting.id}`;
    await fixture.organiser.put(`${path}/participants/${paul.id}`);
    return { ...fixture, paul, path };
  }

  test('adding a participant twice lists them once', async (t) => {
    const { organiser, paul, path } = await setUpParticipant(t);
    await organiser.put(`${path}/participants/${paul.id}`);
    assert.deepEqual(getNames(await paul.get(path)), ['Ruth', 'Paul']);
  });

  test('an unknown user cannot be added', async (t) => {
    const { organiser, path } = await setUpParticipant(t);
    const response = await organiser.send('PUT', `${path}/participants/${randomUUID()}`);
    assert.equal(response.status, 404);
  });

  test('a removed participant loses access', async (t) => {
    const { organiser, paul, path } = await setUpParticipant(t);
    await organiser.delete(`${path}/participants/${paul.id}`);
    assert.equal((await paul.send('GET', path)).status, 403);
  });

  test('the organiser cannot be removed', async (t) => {
    const { organiser, path } = await setUpParticipant(t);
    const response = await organiser.send('DELETE', `${path}/participants/${organiser.id}`);
    assert.equal(response.status, 400);
  });

  test('a handover transfers the permission to edit', async (t) => {
    const { organiser, paul, path } = await setUpParticipant(t);
    const meeting = await organiser.put(`${path}/organiser`, { userId: paul.id });

    const edit = { scope: 'all', title: 'Renamed' };
    assert.equal(meeting.organiserId, paul.id);
    assert.equal((await paul.send('PUT', path, edit)).status, 200);
    assert.equal((await organiser.send('PUT', path, edit)).status, 403);
  });

  test('a handover to a non-participant is rejected', async (t) => {
    const { organiser, path, createUser } = await setUpParticipant(t);
    const outsider = await createUser('Omar');
    const response = await organiser.send('PUT', `${path}/organiser`, { userId: outsider.id });
    assert.equal(response.status, 400);
  });
});

describe('deleting one occurrence', () => {
  test('cancels only that occurrence', async (t) => {
    const { cancelOccurrence, getSchedule } = await setUpMeeting(t);
    await cancelOccurrence('03-09');
    assert.deepEqual(await getSchedule(3), ['03-02 09:00', '03-09 09:00 cancelled', '03-16 09:00']);
  });

  test('is undone by restore', async (t) => {
    const { organiser, cancelOccurrence, getDetail } = await setUpMeeting(t);
    const original = await getDetail('03-09');
    await cancelOccurrence('03-09');
    await organiser.post(`/occurrences/${original.id}/restore`);
    assert.deepEqual(await getDetail('03-09'), original);
  });
});

describe('deleting this and following occurrences', () => {
  const deleteFollowing = async ({ organiser, getOccurrenceId }, date) =>
    organiser.delete(`/occurrences/${await getOccurrenceId(date)}?following=true`);

  test('ends the series before the occurrence', async (t) => {
    const fixture = await setUpMeeting(t);
    await deleteFollowing(fixture, '03-16');
    assert.deepEqual(await fixture.getSchedule(), ['03-02 09:00', '03-09 09:00']);
  });

  test('keeps a later occurrence with a note, as cancelled', async (t) => {
    const fixture = await setUpMeeting(t);
    await fixture.writeNote('03-23', 'Call the roofer');
    await deleteFollowing(fixture, '03-09');
    assert.deepEqual(await fixture.getSchedule(), ['03-02 09:00', '03-23 09:00 cancelled']);
    assert.equal((await fixture.getDetail('03-23')).note.body, 'Call the roofer');
  });

  test('keeps a later occurrence that was moved before it', async (t) => {
    const fixture = await setUpMeeting(t);
    await fixture.editThis('03-23', { startAt: '2027-03-05T09:00:00-06:00' });
    await deleteFollowing(fixture, '03-09');
    assert.deepEqual(await fixture.getSchedule(), ['03-02 09:00', '03-05 09:00']);
  });

  test('from the first occurrence leaves only that one, as cancelled', async (t) => {
    const fixture = await setUpMeeting(t);
    await deleteFollowing(fixture, '03-02');
    assert.deepEqual(await fixture.getSchedule(), ['03-02 09:00 cancelled']);
  });

  test('from an occurrence after the end date does not extend the series', async (t) => {
    const fixture = await setUpMeeting(t, { recurrenceUntil: '2027-03-09' });
    await fixture.editThis('03-09', { startAt: '2027-04-20T09:00:00-05:00' });
    await deleteFollowing(fixture, '04-20');
    assert.deepEqual(await fixture.getSchedule(), ['03-02 09:00', '04-20 09:00 cancelled']);
  });
});

describe('deleting a series', () => {
  async function setUpDeletedMeeting(t) {
    const fixture = await setUpMeeting(t);
    await fixture.addItems('03-09', ['Roof']);
    const detail = await fixture.getDetail('03-09');
    await fixture.organiser.delete(`/meetings/${fixture.meeting.id}`);
    return { ...fixture, detail };
  }

  test('removes its occurrences from the list', async (t) => {
    const { getSchedule } = await setUpDeletedMeeting(t);
    assert.deepEqual(await getSchedule(), []);
  });

  test('makes its occurrences return 404', async (t) => {
    const { organiser, detail } = await setUpDeletedMeeting(t);
    assert.equal((await organiser.send('GET', `/occurrences/${detail.id}`)).status, 404);
  });

  test('adds it to the deleted list of the organiser only', async (t) => {
    const { organiser, meeting, createUser } = await setUpDeletedMeeting(t);
    const outsider = await createUser('Omar');
    const expected = { ...meeting, deletedAt: '2027-03-01T12:00:00.000Z' };
    assert.deepEqual(await organiser.get('/meetings?deleted=true'), { meetings: [expected] });
    assert.deepEqual(await outsider.get('/meetings?deleted=true'), { meetings: [] });
  });

  test('is undone by restore', async (t) => {
    const { organiser, meeting, detail, getDetail } = await setUpDeletedMeeting(t);
    await organiser.post(`/meetings/${meeting.id}/restore`);
    assert.deepEqual(await getDetail('03-09'), detail);
  });
});
