import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

/**
 * Applies the pending numbered .sql files in `directory`, in one transaction. If the database is
 * not empty, `onBeforeMigration(db)` is called first.
 */
export function applyMigrations(db, directory, onBeforeMigration) {
  const fileNames = readdirSync(directory)
    .filter((name) => name.endsWith('.sql'))
    .sort();
  const version = db.pragma('user_version', { simple: true });
  if (version > fileNames.length) {
    throw new Error(
      `The database is from a newer release of Vestry: its schema version is ${version}, and this release supports up to ${fileNames.length}`,
    );
  }
  if (version === fileNames.length) return;

  if (version > 0) onBeforeMigration?.(db);
  db.runWriteTransaction(() => {
    for (const name of fileNames.slice(version)) {
      db.exec(readFileSync(path.join(directory, name), 'utf8'));
    }
    db.pragma(`user_version = ${fileNames.length}`);
  });
}
