import { appendFileSync, chmodSync, mkdirSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { Connection } from './Connection.js';
import { applyMigrations } from './migrate.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));

/** SQLite copies the database file's mode to its -wal and -shm files, so all three are private. */
function ensurePrivateFile(file) {
  mkdirSync(path.dirname(file), { recursive: true, mode: 0o700 });
  appendFileSync(file, '', { mode: 0o600 });
  // An existing file, such as a restored backup, can have any mode.
  chmodSync(file, 0o600);
}

/** Opens `file` (a path or ':memory:'), creating and migrating the database as needed. */
export function openDatabase(file, { onBeforeMigration } = {}) {
  if (file !== ':memory:') ensurePrivateFile(file);
  const db = new Connection(file);
  try {
    // In WAL mode the default is NORMAL, which can lose acknowledged writes on power failure.
    db.pragma('synchronous = FULL');
    applyMigrations(db, MIGRATIONS_DIRECTORY, onBeforeMigration);
    // This pragma writes to the file, so it runs after the schema version check.
    db.pragma('journal_mode = WAL');
    return db;
  } catch (error) {
    db.close();
    throw error;
  }
}
