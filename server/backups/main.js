/** `npm run backup`: one checked copy of the database, whether or not the server is running. */
import { existsSync } from 'node:fs';
import Database from 'better-sqlite3';
import { loadEnvironment, readStorageSettings } from '../settings.js';
import { makeBackup } from './backupFiles.js';

try {
  const { databaseFile, backupDir } = readStorageSettings(loadEnvironment());
  if (!existsSync(databaseFile)) throw new Error(`DATABASE_FILE ${databaseFile} does not exist`);

  // Opened as it is: migrating here would change the tables under a running older release.
  const db = new Database(databaseFile);
  console.log(makeBackup(db, { backupDir, kind: 'manual', at: Date.now() }));
  db.close();
} catch (error) {
  console.error(`No backup was made: ${error.message}`);
  process.exitCode = 1;
}
