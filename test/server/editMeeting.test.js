import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { formatLocalTime, listOccurrences, setUpMeeting } from '../support/meetings.js';

const MARCH_10 = '2027-03-10T12:00:00-06:00';

/** Resolves to the values of `fieldName` in the first `count` occurrences. */
const listValues = async ({ listYear }, fieldName, count) =>
  (await listYear()).slice(0, count).map((occurrence) => occurrence[fieldName]);

describe('scope "this"', () => {
  const cases = [
    ['title', 'Staff meeting', 'Staff lunch'],
    ['durationMin', 60, 90],
    ['location', 'Hall', 'Vestry'],
    ['location', 'Hall', null],
  ];
  for (const [name, seriesValue, value] of cases) {
    test(`sets ${name} to ${value} on only that occurrence`, async (t) => {
      const fixture = await setUpMeeting(t, { [name]: seriesValue });
      await fixture.editThis('03-09', { [name]: value });
      assert.deepEqual(await listValues(fixture, name, 3), [seriesValue, value, seriesValue]);
    });
  }

  test('T4 a moved occurrence is listed only on its new date', async (t) => {
    const { organiser, editThis } = await setUpMeeting(t, { recurrenceUntil: '2027-04-06' });
    await editThis('03-30', { startAt: '2027-04-02T09:00:00-05:00' });

    const listTimes = async (from, to) =>
      (await listOccurrences(organiser, from, to)).map(({ startAt }) => formatLocalTime(startAt));
    assert.deepEqual(await listTimes('2027-03-20', '2027-04-01'), ['03-23 09:00']);
    assert.deepEqual(await listTimes('2027-04-01', '2027-05-01'), ['04-02 09:00', '04-06 09:00']);
  });

  test('a moved occurrence keeps its id', async (t) => {
    const { editThis, getOccurrenceId } = await setUpMeeting(t);
    const id = await getOccurrenceId('03-09');
    await editThis('03-09', { startAt: '2027-03-11T14:00:00-06:00' });
    assert.equal(await getOccurrenceId('03-11'), id);
  });

  test('an occurrence moved back to its original start follows the series again', async (t) => {
    const { editThis, editAll, getSchedule } = await setUpMeeting(t);
    await editThis('03-09', { startAt: '2027-03-09T14:00:00-06:00' });
    await editThis('03-09', { startAt: '2027-03-09T09:00:00-06:00' });
    await editAll('03-02', { startAt: '2027-03-02T10:00:00-06:00' });
    assert.deepEqual(await getSchedule(2), ['03-02 10:00', '03-09 10:00']);
  });

  for (const changes of [{ recurrence: 'daily' }, { recurrenceUntil: '2027-06-01' }]) {
    test(`rejects a change of ${Object.keys(changes)}`, async (t) => {
      const { sendEdit } = await setUpMeeting(t);
      const response = await sendEdit('this', '03-09', changes);
      assert.equal(response.status, 400);
      assert.deepEqual(Object.keys(response.body.error.fields), Object.keys(changes));
    });
  }
});

describe('scope "all"', () => {
  for (const name of ['title', 'location']) {
    test(`sets ${name} on past and future occurrences, except those with their own`, async (t) => {
      const fixture = await setUpMeeting(t, { now: MARCH_10 });
      await fixture.editThis('03-09', { [name]: 'Own' });
      await fixture.editAll('03-16', { [name]: 'New' });
      assert.deepEqual(await listValues(fixture, name, 4), ['New', 'Own', 'New', 'New']);
    });
  }

  test('replaces the overrides of the edited occurrence', async (t) => {
    const { editThis, editAll, getDetail } = await setUpMeeting(t);
    const expected = { title: 'New', location: 'Hall', durationMin: 30 };
    await editThis('03-09', { title: 'Own', location: 'Vestry', durationMin: 90 });
    await editAll('03-09', expected);

    const { title, location, durationMin } = await getDetail('03-09');
    assert.deepEqual({ title, location, durationMin }, expected);
  });

  test('keeps the duration of started occurrences, including the edited one', async (t) => {
    const fixture = await setUpMeeting(t, { now: MARCH_10 });
    const { keptTime } = await fixture.editAll('03-09', { durationMin: 30 });
    assert.deepEqual(await listValues(fixture, 'durationMin', 4), [60, 60, 30, 30]);
    assert.deepEqual(keptTime, { reason: 'started', appliesFrom: '2027-03-16T14:00:00.000Z' });
  });

  test('keeps the duration of an occurrence that has its own', async (t) => {
    const fixture = await setUpMeeting(t);
    await fixture.editThis('03-09', { durationMin: 90 });
    await fixture.editAll('03-02', { durationMin: 30 });
    assert.deepEqual(await listValues(fixture, 'durationMin', 3), [30, 90, 30]);
  });

  test('rejects a different time zone', async (t) => {
    const { sendEdit } = await setUpMeeting(t);
    assert.equal((await sendEdit('all', '03-09', { timeZone: 'Europe/London' })).status, 400);
  });
});

test('an edit of a series needs a scope', async (t) => {
  const { sendEdit } = await setUpMeeting(t);
  const response = await sendEdit(undefined, '03-09', { title: 'New' });
  assert.deepEqual(Object.keys(response.body.error.fields), ['scope']);
});

describe('a non-recurring meeting', () => {
  for (const scope of ['this', 'all']) {
    test(`moves after it has started, with scope "${scope}"`, async (t) => {
      const fixture = await setUpMeeting(t, { now: MARCH_10, recurrence: 'none' });
      const startAt = '2027-03-04T17:00:00.000Z';
      const { body: meeting } = await fixture.sendEdit(scope, '03-02', { startAt });
      assert.deepEqual(meeting, { ...fixture.meeting, startAt, keptTime: null });
      assert.deepEqual(await fixture.getSchedule(), ['03-04 11:00']);
    });
  }

  test('keeps its note when it becomes a series', async (t) => {
    const fixture = await setUpMeeting(t, { recurrence: 'none' });
    await fixture.writeNote('03-02', 'First thoughts');
    await fixture.editAll('03-02', { recurrence: 'weekly', recurrenceUntil: '2027-03-09' });
    assert.deepEqual(await fixture.getSchedule(), ['03-02 09:00', '03-09 09:00']);
    assert.equal((await fixture.getDetail('03-02')).note.body, 'First thoughts');
  });
});
