import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

/**
 * Runs the numbered .sql files of `folder` that the database has not had, all or none.
 * `beforeMigrating(db)` is called first if the database already holds tables.
 */
export function migrate(db, folder, beforeMigrating) {
  const files = readdirSync(folder)
    .filter((name) => name.endsWith('.sql'))
    .sort();
  const version = db.pragma('user_version', { simple: true });
  if (version > files.length) {
    throw new Error(
      `The database is from a newer release of Vestry: its schema is version ${version}, and this release knows ${files.length}`,
    );
  }
  if (version === files.length) return;

  if (version > 0) beforeMigrating?.(db);
  db.writing(() => {
    for (const name of files.slice(version)) db.exec(readFileSync(path.join(folder, name), 'utf8'));
    db.pragma(`user_version = ${files.length}`);
  });
}
