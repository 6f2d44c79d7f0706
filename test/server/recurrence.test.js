import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { describe, test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { listOccurrences, setUpMeeting } from '../support/meetings.js';

const CASES_FILE = fileURLToPath(new URL('../fixtures/recurrence-cases.json', import.meta.url));
const EXPAND_SCRIPT = fileURLToPath(new URL('../support/expandCases.js', import.meta.url));
const CLOCKS = ['2027-01-15T12:00:00Z', '2027-07-15T12:00:00Z'];

const getStarts = (occurrences) => occurrences.map(({ startAt }) => startAt);

for (const hostZone of ['UTC', 'Europe/London', 'America/New_York']) {
  test(`the recurrence cases hold with TZ=${hostZone}, in January and in July`, async () => {
    const { stdout } = await promisify(execFile)(
      process.execPath,
      [EXPAND_SCRIPT, CASES_FILE, ...CLOCKS],
      { env: { TZ: hostZone } },
    );

    const expectedCases = JSON.parse(readFileSync(CASES_FILE, 'utf8')).map(({ name, starts }) => ({
      name,
      starts: starts.map((start) => new Date(start).toISOString()),
    }));
    assert.deepEqual(JSON.parse(stdout), { hostZone, results: [expectedCases, expectedCases] });
  });
}

describe('weekly series', () => {
  test('T1 the wall time is constant across a clock change', async (t) => {
    const { getDetail } = await setUpMeeting(t, { startAt: '2027-03-09T09:00:00-06:00' });
    assert.equal((await getDetail('03-16')).startAt, '2027-03-16T14:00:00.000Z');
  });

  test('T2 the end date is inclusive in the series zone', async (t) => {
    const { getSchedule } = await setUpMeeting(t, {
      startAt: '2027-03-09T19:30:00-06:00',
      recurrenceUntil: '2027-03-30',
    });
    const expected = ['03-09 19:30', '03-16 19:30', '03-23 19:30', '03-30 19:30'];
    assert.deepEqual(await getSchedule(), expected);
  });

  test('T9 a series from 2022 with no end date still occurs today', async (t) => {
    const { organiser } = await setUpMeeting(t, {
      now: '2027-03-02T13:00:00Z',
      startAt: '2022-01-04T09:00:00-06:00',
    });
    const occurrences = await listOccurrences(organiser, '2027-03-02', '2027-03-03');
    assert.deepEqual(getStarts(occurrences), ['2027-03-02T15:00:00.000Z']);
  });

  test('a start in the second of two ambiguous hours is preserved', async (t) => {
    const { getDetail } = await setUpMeeting(t, { startAt: '2027-11-07T01:30:00-06:00' });
    assert.equal((await getDetail('11-07')).startAt, '2027-11-07T07:30:00.000Z');
  });
});

describe('the horizon of a series with no end date', () => {
  test('is two years from today', async (t) => {
    const { organiser } = await setUpMeeting(t, {
      startAt: '2022-01-04T09:00:00-06:00',
      recurrence: 'daily',
    });
    const occurrences = await listOccurrences(organiser, '2029-02-01', '2029-04-01');
    assert.equal(occurrences.at(-1).startAt, '2029-03-01T15:00:00.000Z');
  });

  test('is two years from the series start if that is later', async (t) => {
    const { organiser } = await setUpMeeting(t, {
      startAt: '2031-01-10T09:00:00-06:00',
      recurrence: 'daily',
    });
    const occurrences = await listOccurrences(organiser, '2033-01-01', '2033-02-01');
    assert.equal(occurrences.at(-1).startAt, '2033-01-10T15:00:00.000Z');
  });
});

describe('monthly series', () => {
  const cases = [
    ['date', '01-31', 'Monthly on the 31st', ['02-28', '03-31', '04-30']],
    ['weekday', '01-12', 'Monthly on the second Tuesday', ['02-09', '03-09', '04-13']],
    ['weekday', '01-26', 'Monthly on the fourth Tuesday', ['02-23', '03-23', '04-27']],
    ['lastWeekday', '01-26', 'Monthly on the last Tuesday', ['02-23', '03-30', '04-27']],
    ['weekday', '01-29', 'Monthly on the last Friday', ['02-26', '03-26', '04-30']],
  ];
  for (const [monthlyBy, firstDate, repeatText, laterDates] of cases) {
    test(`monthlyBy ${monthlyBy} from ${firstDate} is "${repeatText}"`, async (t) => {
      const { meeting, getSchedule } = await setUpMeeting(t, {
        startAt: `2027-${firstDate}T19:00:00-06:00`,
        recurrence: 'monthly',
        monthlyBy,
      });
      const expected = [firstDate, ...laterDates].map((date) => `${date} 19:00`);
      assert.deepEqual(await getSchedule(4), expected);
      assert.equal(meeting.repeatText, repeatText);
    });
  }
});
