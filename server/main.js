/** `npm start`: the production server. */
import { once } from 'node:events';
import { makeBackup } from './backups/backupFiles.js';
import { createServer } from './createServer.js';
import { openDatabase } from './db/open.js';
import { createLog } from './log.js';
import { createSmtpMailer } from './mail/smtpMailer.js';
import { loadEnvironment, readSettings } from './settings.js';

/** Some settings prove wrong only in use. The error then names them, as `readSettings` does. */
async function blaming(names, step) {
  try {
    return await step();
  } catch (error) {
    throw new Error(`${error.message} (see ${names})`, { cause: error });
  }
}

async function start() {
  const settings = readSettings(loadEnvironment());
  const { databaseFile, backupDir, host, port } = settings;
  const log = createLog();
  const clock = { now: Date.now };

  function beforeMigrating(outdated) {
    const file = makeBackup(outdated, { backupDir, kind: 'upgrade', at: clock.now() });
    log.info({ file }, 'backup made before migrating');
  }
  const db = await blaming('DATABASE_FILE', () => openDatabase(databaseFile, { beforeMigrating }));

  const server = createServer({ db, mailer: createSmtpMailer(settings), clock, settings, log });
  await blaming('HOST and PORT', () => once(server.httpServer.listen(port, host), 'listening'));
  server.startJobs();

  const signalled = new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
  log.info({ host, port: server.httpServer.address().port }, 'listening');

  return async function runUntilSignalled() {
    log.info({ signal: await signalled }, 'stopping');
    await server.close();
    db.close();
    log.info('stopped');
  };
}

process.umask(0o077);

const runUntilSignalled = await start().catch((error) => {
  console.error(`Vestry cannot start: ${error.message}`);
  process.exit(1);
});
await runUntilSignalled();
// A mail server that has stopped answering must not keep the process alive.
process.exit(0);
