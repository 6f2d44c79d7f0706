import Database from 'better-sqlite3';
import memoize from 'lodash/memoize.js';

/** Short, because waiting for a lock blocks the event loop and therefore every other request. */
const BUSY_TIMEOUT_MS = 1000;

function toRow(columnNames, values) {
  const row = {};
  columnNames.forEach((name, index) => {
    row[name] = values[index];
  });
  return row;
}

/** A better-sqlite3 database that caches prepared statements, so that SQL can be written inline. */
export class Connection extends Database {
  #getStatement = memoize((sql) => this.prepare(sql));
  #getPluckStatement = memoize((sql) => this.prepare(sql).pluck());
  #getRawStatement = memoize((sql) => {
    const statement = this.prepare(sql).raw();
    return { statement, columnNames: statement.columns().map(({ name }) => name) };
  });
  #transaction = this.transaction((callback) => callback());

  constructor(file) {
    super(file, { timeout: BUSY_TIMEOUT_MS });
    this.pragma('foreign_keys = ON');
  }

  get(sql, ...parameters) {
    return this.#getStatement(sql).get(...parameters);
  }

  /** Builds the row objects in JavaScript, which takes about half the time of the native code. */
  all(sql, ...parameters) {
    const { statement, columnNames } = this.#getRawStatement(sql);
    return statement.all(...parameters).map((values) => toRow(columnNames, values));
  }

  iterate(sql, ...parameters) {
    return this.#getStatement(sql).iterate(...parameters);
  }

  run(sql, ...parameters) {
    return this.#getStatement(sql).run(...parameters);
  }

  /** Returns the first column of the first row. */
  getValue(sql, ...parameters) {
    return this.#getPluckStatement(sql).get(...parameters);
  }

  /** Returns the first column of every row. */
  getColumn(sql, ...parameters) {
    return this.#getPluckStatement(sql).all(...parameters);
  }

  runReadTransaction(callback) {
    return this.#transaction.deferred(callback);
  }

  runWriteTransaction(callback) {
    return this.#transaction.immediate(callback);
  }
}
