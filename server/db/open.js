import { appendFileSync, mkdirSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { Connection } from './Connection.js';
import { migrate } from './migrate.js';

const MIGRATIONS = fileURLToPath(new URL('../migrations', import.meta.url));

/** SQLite gives its -wal and -shm files the mode of the database, so all three stay private. */
function createPrivately(file) {
  mkdirSync(path.dirname(file), { recursive: true, mode: 0o700 });
  appendFileSync(file, '', { mode: 0o600 });
}

/** Opens a database file (or ':memory:'), creating and migrating it as needed. */
export function openDatabase(file, { beforeMigrating } = {}) {
  if (file !== ':memory:') createPrivately(file);
  const db = new Connection(file);
  try {
    // Under WAL the default is NORMAL, which can lose acknowledged writes in a power cut.
    db.pragma('synchronous = FULL');
    migrate(db, MIGRATIONS, beforeMigrating);
    // This writes to the file, so it waits until the database is known not to be a newer one.
    db.pragma('journal_mode = WAL');
    return db;
  } catch (error) {
    db.close();
    throw error;
  }
}
