/**
 * The development server: the production server with a terminal mailer, a sign-in rule that allows
 * any address, and sample data. PORT, PUBLIC_URL and DATABASE_FILE can be set in the environment.
 */
import { once } from 'node:events';
import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { createServer } from '../server/createServer.js';
import { openDatabase } from '../server/db/open.js';
import { createLog } from '../server/log.js';
import { readSettings } from '../server/settings.js';
import { SERVER_PORT } from './ports.js';
import { PEOPLE } from './sample/people.js';
import { seedDatabase } from './sample/seedDatabase.js';
import { terminalMailer } from './terminalMailer.js';

const {
  PORT = String(SERVER_PORT),
  PUBLIC_URL = `http://localhost:${PORT}`,
  DATABASE_FILE = 'data/dev/vestry.db',
} = process.env;

const settings = readSettings({
  PORT,
  PUBLIC_URL,
  DATABASE_FILE,
  // Required, but unused by terminalMailer.
  SMTP_URL: 'smtp://localhost',
  MAIL_FROM: 'vestry@stmarks.example',
  ADMIN_EMAILS: PEOPLE.ruth.email,
  CHURCH_NAME: 'St Mark’s',
});

// Request logs would scroll the sign-in codes out of view.
const log = createLog().child({}, { level: 'warn' });

/** Seeds in memory, so that an interrupted start leaves no partial database. */
async function createSampleDatabase(file) {
  const memoryDb = openDatabase(':memory:');
  await seedDatabase({ db: memoryDb, settings, log, now: Date.now() });
  mkdirSync(path.dirname(file), { recursive: true });
  writeFileSync(file, memoryDb.serialize());
  memoryDb.close();
}

if (!existsSync(settings.databaseFile)) await createSampleDatabase(settings.databaseFile);

const server = createServer({
  db: openDatabase(settings.databaseFile),
  mailer: terminalMailer,
  clock: { now: Date.now },
  settings,
  log,
  isAddressAllowed: () => true,
});
await once(server.httpServer.listen(settings.port, settings.host), 'listening');
server.startJobs();
console.log(`Listening on port ${settings.port}, with the database ${DATABASE_FILE}`);
