export const OFFLINE_MESSAGE = "You're offline";

/**
 * A failed API call. `status` is the HTTP status, or 0 if the server did not respond. `isOffline` is
 * true for a connection failure, and false for a timeout.
 */
export class ApiError extends Error {
  constructor(status, message, { fields, note, isOffline = false } = {}) {
    super(message);
    Object.assign(this, { name: 'ApiError', status, fields, note, isOffline });
  }

  /** True if a retry of the same request may succeed. */
  get isTransient() {
    return this.status === 0 || this.status === 429 || this.status >= 500;
  }

  /** True if the resource is deleted or forbidden to this user. */
  get isInaccessible() {
    return this.status === 403 || this.status === 404;
  }
}
