import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { createMeeting, listOccurrences, setUpMeeting } from '../support/meetings.js';

describe('GET /occurrences', () => {
  test('merges all of the user’s series in start order', async (t) => {
    const { organiser } = await setUpMeeting(t);
    const startAt = '2027-03-05T10:00:00-06:00';
    await createMeeting(organiser, { title: 'Funeral', startAt, recurrence: 'none' });

    const occurrences = await listOccurrences(organiser, '2027-03-01', '2027-03-10');
    const titles = occurrences.map(({ title }) => title);
    assert.deepEqual(titles, ['Staff meeting', 'Funeral', 'Staff meeting']);
  });

  test('omits the meetings of other users', async (t) => {
    const { createUser } = await setUpMeeting(t);
    const outsider = await createUser('Omar');
    assert.deepEqual(await listOccurrences(outsider, '2027-03-01', '2027-04-01'), []);
  });

  test('includes `from` and excludes `to`', async (t) => {
    const { organiser } = await setUpMeeting(t);
    const range = 'from=2027-03-09T15:00:00Z&to=2027-03-16T14:00:00Z';
    const { occurrences } = await organiser.get(`/occurrences?${range}`);
    assert.deepEqual(
      occurrences.map(({ startAt }) => startAt),
      ['2027-03-09T15:00:00.000Z'],
    );
  });

  test('omits cancelled occurrences by default', async (t) => {
    const { organiser, cancelOccurrence } = await setUpMeeting(t);
    await cancelOccurrence('03-09');
    assert.deepEqual(await listOccurrences(organiser, '2027-03-09', '2027-03-10'), []);
  });

  test('counts the agenda items of each occurrence', async (t) => {
    const { organiser, meeting, addItems } = await setUpMeeting(t);
    const [prayer] = await addItems(null, ['Prayer']);
    await addItems('03-02', ['Roof', 'Budget']);
    const donePath = `/occurrences/${meeting.occurrenceId}/agenda/${prayer.id}/done`;
    await organiser.put(donePath, { done: true });

    const [first, second] = await listOccurrences(organiser, '2027-03-01', '2027-03-10');
    assert.deepEqual([first.agendaCount, first.openAgendaCount], [3, 2]);
    assert.deepEqual([second.agendaCount, second.openAgendaCount], [1, 1]);
  });

  test('rejects a range that ends before it starts', async (t) => {
    const { organiser } = await setUpMeeting(t);
    const range = 'from=2027-03-09T00:00:00Z&to=2027-03-08T00:00:00Z';
    const response = await organiser.send('GET', `/occurrences?${range}`);
    assert.equal(response.status, 400);
    assert.deepEqual(Object.keys(response.body.error.fields), ['to']);
  });
});

describe('GET /occurrences/:id', () => {
  test('stores nothing', async (t) => {
    const { db, getDetail } = await setUpMeeting(t);
    const changeCount = db.getValue('SELECT total_changes()');
    await getDetail('03-16');
    assert.equal(db.getValue('SELECT total_changes()'), changeCount);
  });

  test('formats the start in the series zone', async (t) => {
    const { getDetail } = await setUpMeeting(t);
    assert.equal((await getDetail('03-09')).whenText, 'Tuesday 9 March 2027, 9:00 AM CST');
    assert.equal((await getDetail('03-16')).whenText, 'Tuesday 16 March 2027, 9:00 AM CDT');
  });

  test('uses the local abbreviation of a zone outside America', async (t) => {
    const { getDetail } = await setUpMeeting(t, { timeZone: 'Europe/London' });
    assert.equal((await getDetail('04-06')).whenText, 'Tuesday 6 April 2027, 3:00 PM BST');
  });

  test('links to the previous and next occurrence by actual start', async (t) => {
    const { editThis, getDetail, getOccurrenceId } = await setUpMeeting(t);
    await editThis('03-09', { startAt: '2027-03-18T09:00:00-05:00' });

    const detail = await getDetail('03-16');
    assert.equal(detail.previousId, await getOccurrenceId('03-02'));
    assert.equal(detail.nextId, await getOccurrenceId('03-18'));
    assert.equal(detail.nextStartAt, '2027-03-18T14:00:00.000Z');
  });

  test('has no link before the first or after the last occurrence', async (t) => {
    const { getDetail } = await setUpMeeting(t, { recurrenceUntil: '2027-03-16' });
    assert.equal((await getDetail('03-02')).previousId, null);
    assert.equal((await getDetail('03-16')).nextId, null);
  });

  test('returns 404 for an id that the series does not generate', async (t) => {
    const { organiser, meeting } = await setUpMeeting(t, { recurrenceUntil: '2027-03-16' });
    for (const suffix of ['', '_0', '_0_-1', '_0_3', '_1_1', '_0_01', '_0_NaN', '_0_1_0']) {
      const response = await organiser.send('GET', `/occurrences/${meeting.id}${suffix}`);
      assert.equal(response.status, 404, `suffix "${suffix}"`);
    }
  });
});

describe('the occurrenceId of a Meeting', () => {
  const cases = [
    ['the occurrence in progress', '2027-03-09T09:59:00-06:00', '03-09'],
    ['the next occurrence after one has finished', '2027-03-09T10:00:00-06:00', '03-16'],
    ['the last occurrence after the series has ended', '2027-03-25T10:00:00-05:00', '03-23'],
  ];
  for (const [description, now, expectedDate] of cases) {
    test(`is ${description}`, async (t) => {
      const recurrenceUntil = '2027-03-23';
      const { meeting, getOccurrenceId } = await setUpMeeting(t, { now, recurrenceUntil });
      assert.equal(meeting.occurrenceId, await getOccurrenceId(expectedDate));
    });
  }

  test('skips a cancelled occurrence', async (t) => {
    const { organiser, meeting, cancelOccurrence, getOccurrenceId } = await setUpMeeting(t);
    await cancelOccurrence('03-02');
    const { occurrenceId } = await organiser.get(`/meetings/${meeting.id}`);
    assert.equal(occurrenceId, await getOccurrenceId('03-09'));
  });
});
