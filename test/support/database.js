/** Returns the rows of every table, by table name. */
export function dumpDatabase(db) {
  const tableNames = db.getColumn(`SELECT name FROM sqlite_schema WHERE type = 'table'`);
  return Object.fromEntries(tableNames.map((name) => [name, db.all(`SELECT * FROM ${name}`)]));
}

/** Awaits `callback`, then discards its writes. The server's transactions nest as savepoints. */
export async function runAndRollBack(db, callback) {
  db.exec('BEGIN');
  try {
    await callback();
  } finally {
    db.exec('ROLLBACK');
  }
}
