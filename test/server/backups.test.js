import assert from 'node:assert/strict';
import { copyFileSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import Database from 'better-sqlite3';
import { createBackup, listBackups } from '../../server/backups/backupFiles.js';
import { DAY_MS, toIso } from '../../server/time.js';
import { ADMIN_EMAIL, PROJECT_ROOT, spawnScript, startTestProcess } from '../support/process.js';
import { createTemporaryDirectory } from '../support/temporaryDirectory.js';
import { startTestServer } from '../support/testServer.js';
import { findMissingIds, startWriteLoad } from '../support/writeLoad.js';

const runBackupScript = (cwd, env) => spawnScript('server/backups/main.js', { cwd, env }).exited;

const listBackupTimes = ({ settings }) =>
  listBackups(settings.backupDir).map(({ createdAt }) => createdAt);

async function runBackupJobAt({ clock, server }, localTimes) {
  for (const localTime of localTimes) {
    clock.set(localTime);
    await server.runJob('backup');
  }
}

function deleteDatabase(file) {
  for (const suffix of ['', '-wal', '-shm']) rmSync(file + suffix, { force: true });
}

test('a backup taken under load restores every write acknowledged before it', async (t) => {
  const { server } = await startTestProcess(t);
  const admin = await server.signIn(ADMIN_EMAIL);
  const load = startWriteLoad(admin);
  await load.waitForWrites(50);
  const expectedIds = [...load.acknowledgedIds];
  const { output: backupFile } = await runBackupScript(server.directory, server.env);
  await load.stop();
  await server.kill();

  deleteDatabase(server.env.DATABASE_FILE);
  copyFileSync(backupFile.trim(), server.env.DATABASE_FILE);
  await server.start();
  assert.deepEqual(await findMissingIds(admin, expectedIds), []);
});

test('an outdated database is backed up before it is migrated', async (t) => {
  const { server } = await startTestProcess(t);
  const databaseFile = server.env.DATABASE_FILE;
  await server.kill();
  deleteDatabase(databaseFile);
  const schema = readFileSync(path.join(PROJECT_ROOT, 'server/migrations/001-core.sql'), 'utf8');
  new Database(databaseFile).exec(schema).exec('PRAGMA user_version = 1').close();

  await server.start();
  const [backup] = listBackups(path.join(path.dirname(databaseFile), 'backups'));
  const backupDb = new Database(readFileSync(backup.file));
  assert.equal(backup.kind, 'upgrade');
  assert.equal(backupDb.pragma('user_version', { simple: true }), 1);
});

test('the backup script fails if DATABASE_FILE does not exist', async (t) => {
  const { code, output } = await runBackupScript(createTemporaryDirectory(t), {});
  assert.equal(code, 1);
  assert.match(output, /DATABASE_FILE .* does not exist/);
});

test('one nightly backup is created per day, from 03:00 server time', async (t) => {
  const app = await startTestServer(t);
  const localTimes = [
    '2027-03-01T12:00',
    '2027-03-02T02:59',
    '2027-03-02T03:00',
    '2027-03-02T23:00',
  ];
  await runBackupJobAt(app, localTimes);
  assert.deepEqual(listBackupTimes(app), ['2027-03-02T03:00', '2027-03-01T12:00'].map(Date.parse));
});

test('nightly backups resume after a system clock in the wrong year is corrected', async (t) => {
  const app = await startTestServer(t);
  const localTimes = ['2037-03-01T12:00', '2027-03-01T12:00'];
  await runBackupJobAt(app, localTimes);
  assert.deepEqual(listBackupTimes(app), localTimes.map(Date.parse));
});

test('the last 14 nightly backups and every manual backup are retained', async (t) => {
  const app = await startTestServer(t, { now: '2027-01-01T12:00' });
  const manualTime = app.clock.now();
  createBackup(app.db, {
    backupDir: app.settings.backupDir,
    kind: 'manual',
    createdAt: manualTime,
  });
  const nightlyTimes = [];
  for (let index = 0; index < 16; index += 1) {
    app.clock.advance(DAY_MS);
    await app.server.runJob('backup');
    nightlyTimes.unshift(app.clock.now());
  }
  assert.deepEqual(listBackupTimes(app), [...nightlyTimes.slice(0, 14), manualTime]);
});

test('a copy that fails the integrity check is not kept as a backup', (t) => {
  const backupDir = createTemporaryDirectory(t);
  const db = new Database(':memory:').unsafeMode();
  db.exec(`CREATE TABLE items (title TEXT);
           INSERT INTO items VALUES (NULL);
           PRAGMA writable_schema = ON;
           UPDATE sqlite_schema SET sql = 'CREATE TABLE items (title TEXT NOT NULL)';
           PRAGMA writable_schema = RESET;`);
  const options = { backupDir, kind: 'manual', createdAt: 0 };
  assert.throws(() => createBackup(db, options), /integrity check/);
  assert.deepEqual(listBackups(backupDir), []);
});

test('GET /team reports a backup failure until a backup succeeds', async (t) => {
  const app = await startTestServer(t);
  const admin = await app.createUser('Admin');
  writeFileSync(app.settings.backupDir, 'A file where the directory should be');
  await app.server.runJob('backup');
  rmSync(app.settings.backupDir);
  assert.match((await admin.get('/team')).backupError, /ENOTDIR/);

  await app.server.runJob('backup');
  const { backupError, lastBackupAt } = await admin.get('/team');
  assert.equal(backupError, null);
  assert.equal(lastBackupAt, toIso(app.clock.now()));
});
