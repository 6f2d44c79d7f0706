/** Returns the rows of every ordinary table, by table name. */
export function dumpDatabase(db) {
  const tableNames = db.getColumn(
    `SELECT name FROM pragma_table_list WHERE type = 'table' AND name NOT LIKE 'sqlite%'`,
  );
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
