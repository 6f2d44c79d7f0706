/** An error whose `message` is shown to the user. `extraBody` is merged into the response body. */
export class ApiError extends Error {
  constructor(status, code, message, { fields, extraBody } = {}) {
    super(message);
    Object.assign(this, { status, code, fields, extraBody });
  }

  toResponse() {
    const { status, code, message, fields, extraBody } = this;
    return { status, body: { error: { code, message, ...(fields && { fields }) }, ...extraBody } };
  }
}

export class BadRequestError extends ApiError {
  constructor(message) {
    super(400, 'bad_input', message);
  }
}

export class ValidationError extends ApiError {
  /** `fields` maps each invalid field name to its message. */
  constructor(fields) {
    super(400, 'bad_input', Object.values(fields).join('. '), { fields });
  }
}

export class UnauthorizedError extends ApiError {
  constructor() {
    super(401, 'not_signed_in', 'Please sign in');
  }
}

export class ForbiddenError extends ApiError {
  constructor() {
    super(403, 'no_access', 'No access');
  }
}

export class NotFoundError extends ApiError {
  constructor(resourceName) {
    super(404, 'not_found', `This ${resourceName} does not exist, or has been deleted`);
  }
}

export class ConflictError extends ApiError {
  constructor(code, message, extraBody) {
    super(409, code, message, { extraBody });
  }
}

export class IdConflictError extends ConflictError {
  constructor() {
    super('id_taken', 'This id already belongs to something else');
  }
}

export class RateLimitError extends ApiError {
  constructor(message) {
    super(429, 'too_many', message);
  }
}

const STORAGE_ERRORS = [
  {
    pattern: /^SQLITE_(BUSY|LOCKED)/,
    code: 'storage_busy',
    cause: 'The database is locked by another program',
  },
  { pattern: /^SQLITE_FULL/, code: 'storage_full', cause: 'The server’s storage is full' },
  {
    pattern: /^SQLITE_(IOERR|READONLY|CANTOPEN)/,
    code: 'storage_failed',
    cause: 'The server’s storage is full or faulty',
  },
];

/** Returns a 503 ApiError if `error` is a SQLite lock or disk error, and undefined otherwise. */
export function toStorageError(error) {
  const match = STORAGE_ERRORS.find(({ pattern }) => pattern.test(error.code));
  const advice = 'so nothing was saved. Try again, and tell your administrator if it goes on';
  return match && new ApiError(503, match.code, `${match.cause}, ${advice}`);
}

/** Converts any error to `{ status, body }`, and logs it unless it is an ApiError. */
export function toErrorResponse(error, log) {
  if (error instanceof ApiError) return error.toResponse();
  log.error({ err: error }, 'request failed');
  const internalError = new ApiError(500, 'server_error', 'Something went wrong on the server');
  return (toStorageError(error) ?? internalError).toResponse();
}
