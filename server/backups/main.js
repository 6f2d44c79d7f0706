/** `npm run backup`: creates a verified backup, whether or not the server is running. */
import { existsSync } from 'node:fs';
import Database from 'better-sqlite3';
import { loadEnvironment, readStorageSettings } from '../settings.js';
import { createBackup } from './backupFiles.js';

try {
  const { databaseFile, backupDir } = readStorageSettings(loadEnvironment());
  if (!existsSync(databaseFile)) throw new Error(`DATABASE_FILE ${databaseFile} does not exist`);

  // Not openDatabase: a migration here would change the schema under a running older release.
  const db = new Database(databaseFile);
  console.log(createBackup(db, { backupDir, kind: 'manual', createdAt: Date.now() }));
  db.close();
} catch (error) {
  console.error(`No backup was made: ${error.message}`);
  process.exitCode = 1;
}
