/** `npm start`: the production server. */
import { once } from 'node:events';
import { createBackup } from './backups/backupFiles.js';
import { createServer } from './createServer.js';
import { openDatabase } from './db/open.js';
import { createLog } from './log.js';
import { createSmtpMailer } from './mail/smtpMailer.js';
import { loadEnvironment, readSettings } from './settings.js';

/** Appends `settingNames` to an error from `action`, for settings that can only fail in use. */
async function annotateError(settingNames, action) {
  try {
    return await action();
  } catch (error) {
    throw new Error(`${error.message} (see ${settingNames})`, { cause: error });
  }
}

async function startServer(log) {
  const settings = readSettings(loadEnvironment());
  const { databaseFile, backupDir, host, port } = settings;
  const clock = { now: Date.now };

  function createUpgradeBackup(outdatedDb) {
    const file = createBackup(outdatedDb, { backupDir, kind: 'upgrade', createdAt: clock.now() });
    log.info({ file }, 'backup created before migration');
  }
  const db = await annotateError('DATABASE_FILE', () =>
    openDatabase(databaseFile, { onBeforeMigration: createUpgradeBackup }),
  );

  const server = createServer({ db, mailer: createSmtpMailer(settings), clock, settings, log });
  await annotateError('HOST and PORT', () =>
    once(server.httpServer.listen(port, host), 'listening'),
  );
  server.startJobs();
  log.info({ host, port: server.httpServer.address().port }, 'listening');
  return { server, db };
}

process.umask(0o077);
const log = createLog();
const stopSignal = new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));

const { server, db } = await startServer(log).catch((error) => {
  console.error(`Vestry cannot start: ${error.message}`);
  process.exit(1);
});

log.info({ signal: await stopSignal }, 'stopping');
await server.close();
db.close();
log.info('stopped');
// A socket to an unresponsive SMTP server must not keep the process alive.
process.exit(0);
