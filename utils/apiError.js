export const OFFLINE = "You're offline";

/** A call that failed. `status` is 0 when Vestry's server gave no answer. */
export class ApiError extends Error {
  constructor(status, message, { fields, note } = {}) {
    super(message);
    Object.assign(this, { name: 'ApiError', status, fields, note });
  }

  /** Whether the same call may succeed later. */
  get isPassing() {
    return this.status === 0 || this.status === 429 || this.status >= 500;
  }

  /** Whether what was asked for is deleted, or closed to this person. */
  get isGone() {
    return this.status === 403 || this.status === 404;
  }
}
