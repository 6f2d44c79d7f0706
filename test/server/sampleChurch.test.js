import assert from 'node:assert/strict';
import { test } from 'node:test';
import dayjs from 'dayjs';
import { PEOPLE } from '../../dev/sample/people.js';
import { seedDatabase } from '../../dev/sample/seedDatabase.js';
import { createLog } from '../../server/log.js';
import { startTestServer } from '../support/testServer.js';

for (const now of ['2027-03-14T00:05', '2027-05-26T23:55']) {
  test(`the sample church has meetings today when seeded at ${now} local time`, async (t) => {
    const { db, settings, signIn } = await startTestServer(t, { now });
    await seedDatabase({ db, settings, log: createLog({ write() {} }), now: Date.parse(now) });

    const ruth = await signIn(PEOPLE.ruth.email);
    const from = dayjs(now).startOf('day').toISOString();
    const to = dayjs(now).endOf('day').toISOString();
    const { occurrences } = await ruth.get(`/occurrences?from=${from}&to=${to}`);
    assert.deepEqual(
      occurrences.map(({ title }) => title),
      ['Morning prayer', 'Staff meeting', 'Worship planning'],
    );
  });
}
