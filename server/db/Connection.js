import Database from 'better-sqlite3';
import memoize from 'lodash/memoize.js';

/** The server has one thread, so everyone waits while one request waits for a lock. */
const LOCK_PATIENCE_MS = 1000;

/** A better-sqlite3 database that prepares each statement once, so SQL can stand where it is used. */
export class Connection extends Database {
  #statement = memoize((sql) => this.prepare(sql));
  #firstColumn = memoize((sql) => this.prepare(sql).pluck());
  #transaction = this.transaction((work) => work());

  constructor(file) {
    super(file, { timeout: LOCK_PATIENCE_MS });
    this.pragma('foreign_keys = ON');
  }

  get(sql, ...values) {
    return this.#statement(sql).get(...values);
  }

  all(sql, ...values) {
    return this.#statement(sql).all(...values);
  }

  run(sql, ...values) {
    return this.#statement(sql).run(...values);
  }

  /** The first column of the first row. */
  value(sql, ...values) {
    return this.#firstColumn(sql).get(...values);
  }

  /** The first column of every row. */
  column(sql, ...values) {
    return this.#firstColumn(sql).all(...values);
  }

  reading(work) {
    return this.#transaction.deferred(work);
  }

  writing(work) {
    return this.#transaction.immediate(work);
  }
}
