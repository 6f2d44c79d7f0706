import assert from 'node:assert/strict';
import { once } from 'node:events';
import { chmodSync, cpSync, readdirSync, readFileSync, statSync, symlinkSync } from 'node:fs';
import http from 'node:http';
import path from 'node:path';
import { test } from 'node:test';
import Database from 'better-sqlite3';
import { openDatabase } from '../../server/db/open.js';
import { connectLive } from '../support/live.js';
import { ADMIN_EMAIL, PROJECT_ROOT, spawnScript, startTestProcess } from '../support/process.js';
import { createTemporaryDirectory } from '../support/temporaryDirectory.js';
import { findMissingIds, startWriteLoad } from '../support/writeLoad.js';

test('no acknowledged write is lost to SIGKILL', async (t) => {
  const { server } = await startTestProcess(t);
  const admin = await server.signIn(ADMIN_EMAIL);
  const load = startWriteLoad(admin);
  await load.waitForWrites(100);
  await server.kill();
  await load.stop();

  await server.start();
  assert.deepEqual(await findMissingIds(admin, load.acknowledgedIds), []);
});

test('SIGTERM closes the database and exits with 0 while a live connection is open', async (t) => {
  const { server } = await startTestProcess(t);
  const { token } = await server.signIn(ADMIN_EMAIL);
  await connectLive(t, server.url, token);

  const { code } = await server.stop();
  assert.equal(code, 0);
  assert.deepEqual(readdirSync(path.dirname(server.env.DATABASE_FILE)), ['vestry.db']);
});

test('a request in flight at SIGTERM gets its response', async (t) => {
  const { server } = await startTestProcess(t);
  const request = http.request(`${server.url}/api/auth/code`, {
    method: 'POST',
    headers: { Expect: '100-continue', Connection: 'close' },
  });
  await once(request, 'continue');

  const exited = server.stop();
  await server.waitForOutput('"msg":"stopping"');
  request.end(JSON.stringify({ email: ADMIN_EMAIL }));
  const [response] = await once(request, 'response');
  response.resume();
  await exited;
  assert.equal(response.statusCode, 202);
});

test('pending mail is retried at start-up, whatever its backoff', async (t) => {
  const { smtp, server } = await startTestProcess(t);
  const admin = await server.signIn(ADMIN_EMAIL);
  await smtp.stop();
  await admin.request('POST', '/users', { email: 'verger@example.org', displayName: 'Verger' });
  await server.kill();
  const db = new Database(server.env.DATABASE_FILE);
  db.prepare('UPDATE outbox SET nextAttemptAt = ?').run(Date.parse('2100-01-01'));
  db.close();

  await smtp.start();
  await server.start();
  assert.equal((await smtp.waitForMail('verger@example.org')).subject, 'Welcome to Vestry');
});

test('the database, its WAL and its backups are accessible only to their owner', async (t) => {
  const { server } = await startTestProcess(t);
  await spawnScript('server/backups/main.js', { cwd: server.directory, env: server.env }).exited;

  const names = readdirSync(server.directory, { recursive: true });
  const isShared = (name) => (statSync(path.join(server.directory, name)).mode & 0o077) !== 0;
  assert.match(names.join(), /vestry\.db-wal/);
  assert.match(names.join(), /manual\.db/);
  assert.deepEqual(names.filter(isShared), []);
});

test('opening a world-readable database restricts it to its owner', (t) => {
  const file = path.join(createTemporaryDirectory(t), 'vestry.db');
  openDatabase(file).close();
  chmodSync(file, 0o644);
  openDatabase(file).close();
  assert.equal(statSync(file).mode & 0o777, 0o600);
});

test('a database from a newer release stops the start and is not modified', async (t) => {
  const { server } = await startTestProcess(t);
  await server.stop();
  const db = new Database(server.env.DATABASE_FILE);
  db.pragma('user_version = 999');
  db.close();
  const expectedBytes = readFileSync(server.env.DATABASE_FILE);

  await assert.rejects(server.start(), /exited with code 1.*newer release/s);
  assert.ok(readFileSync(server.env.DATABASE_FILE).equals(expectedBytes));
});

test('a missing setting stops the start with a message that names it', async (t) => {
  const cwd = createTemporaryDirectory(t);
  const { code, output } = await spawnScript('server/main.js', { cwd, env: {} }).exited;
  assert.equal(code, 1);
  assert.match(output, /^Vestry cannot start: .*\n {2}PUBLIC_URL is missing/);
});

test('the production server loads without dev/ and test/', async (t) => {
  const cwd = createTemporaryDirectory(t);
  for (const name of ['package.json', 'server', 'domain']) {
    cpSync(path.join(PROJECT_ROOT, name), path.join(cwd, name), { recursive: true });
  }
  symlinkSync(path.join(PROJECT_ROOT, 'node_modules'), path.join(cwd, 'node_modules'));

  // Settings are validated only after every import has resolved.
  const { output } = await spawnScript(path.join(cwd, 'server/main.js'), { cwd, env: {} }).exited;
  assert.match(output, /PUBLIC_URL is missing/);
});
