import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { setUpMeeting } from '../support/meetings.js';

const MARCH_10 = '2027-03-10T12:00:00-06:00';
const MARCH_9_AT_8 = '2027-03-09T08:00:00-06:00';

describe('a new start for all occurrences', () => {
  test('T5 keeps past times, cancellations, notes and ids', async (t) => {
    const fixture = await setUpMeeting(t, { now: MARCH_10 });
    await fixture.cancelOccurrence('03-16');
    await fixture.writeNote('03-23', 'Ask about the roof');
    const idWithNote = await fixture.getOccurrenceId('03-23');

    await fixture.editAll('03-30', { startAt: '2027-04-01T09:00:00-05:00' });

    assert.deepEqual(await fixture.getSchedule(5), [
      '03-02 09:00',
      '03-09 09:00',
      '03-18 09:00 cancelled',
      '03-25 09:00',
      '04-01 09:00',
    ]);
    const { id, note } = await fixture.getDetail('03-25');
    assert.deepEqual([id, note.body], [idWithNote, 'Ask about the roof']);
  });

  test('moves upcoming occurrences that precede the edited one', async (t) => {
    const { editAll, getSchedule } = await setUpMeeting(t);
    const meeting = await editAll('03-16', { startAt: '2027-03-17T10:30:00-05:00' });
    assert.deepEqual(await getSchedule(3), ['03-03 10:30', '03-10 10:30', '03-17 10:30']);
    assert.equal(meeting.startAt, '2027-03-03T16:30:00.000Z');
  });

  test('does not move an individually moved occurrence', async (t) => {
    const { editThis, editAll, getSchedule } = await setUpMeeting(t);
    await editThis('03-09', { startAt: '2027-03-12T14:00:00-06:00' });
    await editAll('03-02', { startAt: '2027-03-03T09:00:00-06:00' });
    assert.deepEqual(await getSchedule(3), ['03-03 09:00', '03-12 14:00', '03-17 09:00']);
  });

  test('moves an individually moved occurrence if it is the edited one', async (t) => {
    const { editThis, editAll, getSchedule } = await setUpMeeting(t);
    await editThis('03-09', { startAt: '2027-03-12T14:00:00-06:00' });
    await editAll('03-12', { startAt: '2027-03-11T10:00:00-06:00' });
    assert.deepEqual(await getSchedule(3), ['03-04 10:00', '03-11 10:00', '03-18 10:00']);
  });

  test('does not move an occurrence into the past', async (t) => {
    const { editAll, getSchedule } = await setUpMeeting(t, { now: MARCH_9_AT_8 });
    await editAll('03-16', { startAt: '2027-03-15T09:00:00-05:00' });
    const expected = ['03-02 09:00', '03-09 09:00', '03-15 09:00', '03-22 09:00'];
    assert.deepEqual(await getSchedule(4), expected);
  });

  test('from a started occurrence applies from the next one, and reports that', async (t) => {
    const { editAll, getSchedule } = await setUpMeeting(t, { now: MARCH_10 });
    const { keptTime } = await editAll('03-09', { startAt: '2027-03-11T09:00:00-06:00' });
    assert.deepEqual(await getSchedule(3), ['03-02 09:00', '03-09 09:00', '03-18 09:00']);
    assert.deepEqual(keptTime, { reason: 'started', appliesFrom: '2027-03-18T14:00:00.000Z' });
  });

  test('changes nothing when it is sent again', async (t) => {
    const { editAll, listYear } = await setUpMeeting(t, { now: MARCH_10 });
    const changes = { startAt: '2027-03-11T09:00:00-06:00' };
    await editAll('03-09', changes);
    const expected = await listYear();
    await editAll('03-09', changes);
    assert.deepEqual(await listYear(), expected);
  });
});

describe('the end date after a move', () => {
  const cases = [
    ['moves later so that no occurrence is dropped', '03-09', '03-04', '03-11'],
    ['moves earlier so that no occurrence is added', '03-15', '03-01', '03-08'],
    ['is unchanged if the occurrence count is the same', '03-13', '03-04', '03-13'],
  ];
  for (const [description, endDate, newDate, expectedEndDate] of cases) {
    test(description, async (t) => {
      const { editAll, listYear } = await setUpMeeting(t, { recurrenceUntil: `2027-${endDate}` });
      const meeting = await editAll('03-02', { startAt: `2027-${newDate}T09:00:00-06:00` });
      assert.equal(meeting.recurrenceUntil, `2027-${expectedEndDate}`);
      assert.equal((await listYear()).length, 2);
    });
  }
});

describe('moving a monthly series', () => {
  const setUpMonthly = (t, date, monthlyBy) =>
    setUpMeeting(t, {
      now: '2027-01-20T12:00:00Z',
      startAt: `2027-${date}T10:00:00-06:00`,
      recurrence: 'monthly',
      monthlyBy,
    });

  test('T3 a new hour on a clamped date keeps the day of the month', async (t) => {
    const { editAll, getSchedule } = await setUpMonthly(t, '01-31');
    await editAll('02-28', { startAt: '2027-02-28T11:00:00-06:00' });
    const expected = ['01-31 11:00', '02-28 11:00', '03-31 11:00', '04-30 11:00'];
    assert.deepEqual(await getSchedule(4), expected);
  });

  test('a new date sets the day of the month', async (t) => {
    const { editAll, getSchedule } = await setUpMonthly(t, '01-31');
    await editAll('02-28', { startAt: '2027-02-25T10:00:00-06:00' });
    assert.deepEqual(await getSchedule(3), ['01-25 10:00', '02-25 10:00', '03-25 10:00']);
  });

  test('a new date in the last week keeps monthlyBy lastWeekday', async (t) => {
    const { editAll, getSchedule } = await setUpMonthly(t, '01-26', 'lastWeekday');
    await editAll('02-23', { startAt: '2027-02-24T10:00:00-06:00' });
    assert.deepEqual(await getSchedule(3), ['01-27 10:00', '02-24 10:00', '03-31 10:00']);
  });

  test('a new date before the last week changes lastWeekday to weekday', async (t) => {
    const { editAll } = await setUpMonthly(t, '02-23', 'lastWeekday');
    const meeting = await editAll('02-23', { startAt: '2027-02-11T10:00:00-06:00' });
    assert.equal(meeting.repeatText, 'Monthly on the second Thursday');
  });
});

describe('a move is rejected, and stores nothing, if', () => {
  async function assertRejected({ sendEdit, listYear }, date, startAt, expectedMessage) {
    const expectedOccurrences = await listYear();
    const response = await sendEdit('all', date, { startAt, title: 'Not stored' });
    assert.equal(response.status, 400);
    assert.match(response.body.error.fields.startAt, expectedMessage);
    assert.deepEqual(await listYear(), expectedOccurrences);
  }

  test('it puts the upcoming edited occurrence in the past', async (t) => {
    const fixture = await setUpMeeting(t, { now: MARCH_10 });
    await assertRejected(fixture, '03-16', '2027-03-10T09:00:00-06:00', /in the past/);
  });

  test('it puts next week’s occurrence onto this week’s', async (t) => {
    const fixture = await setUpMeeting(t, { now: MARCH_9_AT_8 });
    await assertRejected(fixture, '03-16', '2027-03-09T09:00:00-06:00', /Tuesday 9 March/);
  });

  test('it puts another occurrence before an individually moved one', async (t) => {
    const fixture = await setUpMeeting(t);
    await fixture.editThis('04-06', { startAt: '2027-04-12T15:00:00-05:00' });
    await assertRejected(fixture, '03-09', '2027-03-08T09:00:00-06:00', /Monday 12 April/);
  });

  for (const changes of [{ recurrence: 'biweekly' }, { recurrenceUntil: '2027-03-05' }]) {
    test(`it is made from an occurrence that ${Object.keys(changes)} excludes`, async (t) => {
      const fixture = await setUpMeeting(t);
      await fixture.writeNote('03-09', 'Keeps the occurrence');
      await fixture.editAll('03-02', changes);
      await assertRejected(fixture, '03-09', '2027-03-09T10:00:00-06:00', /no longer part/);
    });
  }
});
