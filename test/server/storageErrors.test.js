import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import Database from 'better-sqlite3';
import { HOUR_MS } from '../../server/time.js';
import { assertError } from '../support/assertions.js';
import { dumpDatabase } from '../support/database.js';
import { startServerWithMeeting } from '../support/teamFixture.js';

/** Makes SQLite return SQLITE_FULL, as on a full disk. Returns a function that reverts this. */
function limitDatabaseSize({ db }) {
  const initialLimit = db.pragma('max_page_count', { simple: true });
  db.pragma(`max_page_count = ${db.pragma('page_count', { simple: true })}`);
  return () => db.pragma(`max_page_count = ${initialLimit}`);
}

/** Takes the write lock from a second connection. Returns a function that releases it. */
function lockDatabase({ settings }) {
  const connection = new Database(settings.databaseFile).exec('BEGIN EXCLUSIVE');
  return () => connection.close();
}

/** Inserts enough rows to need new pages partway through the transaction. */
function sendLargeWrite({ organiser, meeting, occurrenceId }) {
  const items = Array.from({ length: 100 }, () => ({ title: 'x'.repeat(200) }));
  return organiser.send('POST', `/meetings/${meeting.id}/agenda`, { occurrenceId, items });
}

const FAULTS = [
  { name: 'a full database', injectFault: limitDatabaseSize, messagePattern: /storage is full/ },
  { name: 'a locked database', injectFault: lockDatabase, messagePattern: /database is locked/ },
];

for (const { name, injectFault, messagePattern } of FAULTS) {
  describe(name, () => {
    test('rejects a write with the cause, and stores no part of it', async (t) => {
      const server = await startServerWithMeeting(t, { onDisk: true });
      const initialRows = dumpDatabase(server.db);
      const clearFault = injectFault(server);
      const response = await sendLargeWrite(server);
      clearFault();

      assertError(response, 503, messagePattern);
      assert.deepEqual(dumpDatabase(server.db), initialRows);
    });

    test('is intact and accepts the retry after the fault is cleared', async (t) => {
      const server = await startServerWithMeeting(t, { onDisk: true });
      const clearFault = injectFault(server);
      await sendLargeWrite(server);
      clearFault();

      assert.equal((await sendLargeWrite(server)).body.items.length, 100);
      assert.equal(server.db.pragma('integrity_check', { simple: true }), 'ok');
    });

    test('still serves a read whose session is due for renewal', async (t) => {
      const server = await startServerWithMeeting(t, { onDisk: true });
      server.clock.advance(HOUR_MS);
      const clearFault = injectFault(server);
      const { status } = await server.organiser.send('GET', `/occurrences/${server.occurrenceId}`);
      clearFault();

      assert.equal(status, 200);
    });
  });
}
