import assert from 'node:assert/strict';
import { copyFileSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import Database from 'better-sqlite3';
import { openDatabase } from '../../server/db/open.js';
import { listOccurrences } from '../support/meetings.js';
import { PROJECT_ROOT } from '../support/process.js';
import { createTemporaryDirectory } from '../support/temporaryDirectory.js';
import { startTestServer } from '../support/testServer.js';

const FIXTURE_DIRECTORY = path.join(PROJECT_ROOT, 'test/fixtures');

/** Excludes virtual tables and their shadow tables, whose content is derived. */
const listTables = (db) =>
  db
    .prepare(`SELECT name FROM pragma_table_list WHERE type = 'table' AND name NOT LIKE 'sqlite%'`)
    .pluck()
    .all();
const getSchema = (db) => db.prepare('SELECT sql FROM sqlite_schema ORDER BY name').pluck().all();

function openMigratedCopy(t, fixtureFile) {
  const file = path.join(createTemporaryDirectory(t), 'vestry.db');
  copyFileSync(fixtureFile, file);
  return openDatabase(file);
}

for (const name of readdirSync(FIXTURE_DIRECTORY).filter((file) => file.endsWith('.db'))) {
  const fixtureFile = path.join(FIXTURE_DIRECTORY, name);

  test(`${name} migrates to the same schema as a new database`, (t) => {
    const expectedSchema = getSchema(openDatabase(':memory:'));
    assert.deepEqual(getSchema(openMigratedCopy(t, fixtureFile)), expectedSchema);
  });

  test(`${name} keeps every stored value through the migrations`, (t) => {
    const originalDb = new Database(readFileSync(fixtureFile));
    const migratedDb = openMigratedCopy(t, fixtureFile);
    for (const table of listTables(originalDb)) {
      const statement = originalDb.prepare(`SELECT * FROM ${table}`);
      const columnNames = statement.columns().map((column) => column.name);
      const migratedRows = migratedDb.all(`SELECT ${columnNames.join()} FROM ${table}`);
      assert.deepEqual(migratedRows, statement.all(), table);
    }
  });

  test(`${name} serves its meeting content through the API`, async (t) => {
    const { signIn } = await startTestServer(t, { db: openMigratedCopy(t, fixtureFile) });
    const ruth = await signIn('ruth@stmarks.example');
    const occurrences = await listOccurrences(ruth, '2027-03-01', '2027-03-02');
    const { id } = occurrences.find(({ title }) => title === 'Staff meeting');

    const detail = await ruth.get(`/occurrences/${id}`);
    assert.equal(detail.startAt, '2027-03-01T16:00:00.000Z');
    assert.deepEqual(
      detail.agenda.map(({ done }) => done),
      [true, true, false, false, false],
    );
    assert.deepEqual(
      detail.actionItems.map(({ title }) => title),
      ['Send the rota', 'Book the engineer'],
    );
    assert.equal(detail.note.body, 'Ask whether the grant covers the second boiler quote.');
  });
}
