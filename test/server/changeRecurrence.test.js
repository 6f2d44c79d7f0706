import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { setUpMeeting } from '../support/meetings.js';

const MARCH_10 = '2027-03-10T12:00:00-06:00';

describe('a new recurrence', () => {
  test('T6 keeps each note on its date, and cancels the excluded occurrence', async (t) => {
    const { writeNote, editAll, getSchedule, getDetail } = await setUpMeeting(t);
    await writeNote('03-09', 'Ninth');
    await writeNote('03-16', 'Sixteenth');

    await editAll('03-02', { recurrence: 'biweekly' });

    const expected = ['03-02 09:00', '03-09 09:00 cancelled', '03-16 09:00', '03-30 09:00'];
    assert.deepEqual(await getSchedule(4), expected);
    assert.equal((await getDetail('03-09')).note.body, 'Ninth');
    assert.equal((await getDetail('03-16')).note.body, 'Sixteenth');
  });

  test('counts from the new start of the edited occurrence', async (t) => {
    const { editAll, getSchedule } = await setUpMeeting(t);
    await editAll('03-02', { recurrence: 'monthly', startAt: '2027-03-05T11:00:00-06:00' });
    assert.deepEqual(await getSchedule(2), ['03-05 11:00', '04-05 11:00']);
  });

  test('applies the new time of day to an occurrence that keeps its date', async (t) => {
    const { writeNote, editAll, getSchedule } = await setUpMeeting(t);
    await writeNote('03-16', 'Sixteenth');
    await editAll('03-02', { recurrence: 'biweekly', startAt: '2027-03-02T11:00:00-06:00' });
    assert.deepEqual(await getSchedule(3), ['03-02 11:00', '03-16 11:00', '03-30 11:00']);
  });

  test('keeps started occurrences and creates no past ones', async (t) => {
    const { editAll, getSchedule } = await setUpMeeting(t, { now: MARCH_10 });
    await editAll('03-02', { recurrence: 'daily' });
    const expected = ['03-02 09:00', '03-09 09:00', '03-11 09:00', '03-12 09:00'];
    assert.deepEqual(await getSchedule(4), expected);
  });

  test('adds no second occurrence on a date whose occurrence has started', async (t) => {
    const { editAll, getSchedule } = await setUpMeeting(t, { now: '2027-03-09T12:00:00-06:00' });
    await editAll('03-02', { recurrence: 'daily', startAt: '2027-03-02T15:00:00-06:00' });
    assert.deepEqual(await getSchedule(3), ['03-02 09:00', '03-09 09:00', '03-10 15:00']);
  });

  test('keeps an earlier upcoming occurrence only if the pattern has its date', async (t) => {
    const { editAll, getSchedule } = await setUpMeeting(t);
    await editAll('03-16', { recurrence: 'biweekly' });
    assert.deepEqual(await getSchedule(3), ['03-02 09:00', '03-16 09:00', '03-30 09:00']);
  });

  test('creates no occurrence before the edited one', async (t) => {
    const { editAll, getSchedule } = await setUpMeeting(t);
    await editAll('03-09', { recurrence: 'daily' });
    assert.deepEqual(await getSchedule(3), ['03-02 09:00', '03-09 09:00', '03-10 09:00']);
  });

  test('keeps a moved occurrence as the replacement for its original date', async (t) => {
    const { editThis, editAll, getSchedule } = await setUpMeeting(t);
    await editThis('03-16', { startAt: '2027-03-17T09:00:00-05:00' });
    await editAll('03-02', { recurrence: 'biweekly' });
    assert.deepEqual(await getSchedule(3), ['03-02 09:00', '03-17 09:00', '03-30 09:00']);
  });

  test('never resolves an old id to a different occurrence', async (t) => {
    const { organiser, editAll, getOccurrenceId } = await setUpMeeting(t);
    const excludedId = await getOccurrenceId('03-09');
    await editAll('03-02', { recurrence: 'biweekly' });
    assert.equal((await organiser.send('GET', `/occurrences/${excludedId}`)).status, 404);
  });

  test('can be a change of monthlyBy alone', async (t) => {
    const { editAll, getSchedule } = await setUpMeeting(t, { recurrence: 'monthly' });
    await editAll('03-02', { monthlyBy: 'weekday' });
    assert.deepEqual(await getSchedule(3), ['03-02 09:00', '04-06 09:00', '05-04 09:00']);
  });
});

describe('recurrence "none"', () => {
  test('ends the series at the edited occurrence', async (t) => {
    const { editAll, getSchedule } = await setUpMeeting(t);
    await editAll('03-16', { recurrence: 'none' });
    assert.deepEqual(await getSchedule(), ['03-02 09:00', '03-09 09:00', '03-16 09:00']);
  });

  test('cancels a later occurrence that has an agenda', async (t) => {
    const { addItems, editAll, getSchedule } = await setUpMeeting(t);
    await addItems('03-16', ['Roof']);
    await editAll('03-02', { recurrence: 'none' });
    assert.deepEqual(await getSchedule(), ['03-02 09:00', '03-16 09:00 cancelled']);
  });

  test('keeps a later occurrence that has started', async (t) => {
    const { editAll, getSchedule } = await setUpMeeting(t, { now: MARCH_10 });
    await editAll('03-02', { recurrence: 'none' });
    assert.deepEqual(await getSchedule(), ['03-02 09:00', '03-09 09:00']);
  });
});

describe('a new end date', () => {
  test('cancels a later occurrence with a note and drops the others', async (t) => {
    const { writeNote, editAll, getSchedule } = await setUpMeeting(t);
    await writeNote('03-23', 'Call the roofer');
    await editAll('03-02', { recurrenceUntil: '2027-03-09' });
    assert.deepEqual(await getSchedule(), ['03-02 09:00', '03-09 09:00', '03-23 09:00 cancelled']);
  });

  test('cancels the edited occurrence if it excludes it', async (t) => {
    const { editAll, getSchedule } = await setUpMeeting(t);
    await editAll('03-16', { recurrenceUntil: '2027-03-02' });
    assert.deepEqual(await getSchedule(), ['03-02 09:00', '03-16 09:00 cancelled']);
  });

  test('keeps started occurrences', async (t) => {
    const { editAll, getSchedule } = await setUpMeeting(t, { now: MARCH_10 });
    await editAll('03-02', { recurrenceUntil: '2027-03-02' });
    assert.deepEqual(await getSchedule(), ['03-02 09:00', '03-09 09:00']);
  });

  test('creates no past occurrences when it resumes an ended series', async (t) => {
    const fixture = await setUpMeeting(t, { now: MARCH_10, recurrenceUntil: '2027-03-02' });
    await fixture.editAll('03-02', { recurrenceUntil: null });
    assert.deepEqual(await fixture.getSchedule(2), ['03-02 09:00', '03-16 09:00']);
  });

  test('does not duplicate an occurrence that a move left at its time', async (t) => {
    const fixture = await setUpMeeting(t, { now: MARCH_10, recurrenceUntil: '2027-03-16' });
    await fixture.editAll('03-09', { startAt: '2027-03-02T09:00:00-06:00' });
    await fixture.editAll('03-09', { recurrenceUntil: '2027-03-23' });
    const expected = ['03-02 09:00', '03-09 09:00', '03-16 09:00', '03-23 09:00'];
    assert.deepEqual(await fixture.getSchedule(), expected);
  });

  test('is rejected if it is before the first occurrence', async (t) => {
    const { sendEdit } = await setUpMeeting(t);
    const response = await sendEdit('all', '03-09', { recurrenceUntil: '2027-03-01' });
    assert.deepEqual(Object.keys(response.body.error.fields), ['recurrenceUntil']);
  });
});
