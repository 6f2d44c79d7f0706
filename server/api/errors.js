/** A refusal whose message is fit to show. `beside` goes into the reply next to `error`. */
export class ApiError extends Error {
  constructor(status, code, message, { fields, beside } = {}) {
    super(message);
    Object.assign(this, { status, code, fields, beside });
  }

  get reply() {
    const { status, code, message, fields, beside } = this;
    return { status, body: { error: { code, message, ...(fields && { fields }) }, ...beside } };
  }
}

/** `fields` is `{ field: message }`. */
export const badInput = (fields) =>
  new ApiError(400, 'bad_input', Object.values(fields).join('. '), { fields });

export const unreadable = (message) => new ApiError(400, 'bad_input', message);

export const notSignedIn = () => new ApiError(401, 'not_signed_in', 'Please sign in');

export const noAccess = () => new ApiError(403, 'no_access', 'No access');

export const notFound = (thing) =>
  new ApiError(404, 'not_found', `This ${thing} does not exist, or has been deleted`);

export const conflict = (code, message, beside) => new ApiError(409, code, message, { beside });

export const idTaken = () => conflict('id_taken', 'This id already belongs to something else');

export const tooMany = (message) => new ApiError(429, 'too_many', message);

const STORAGE_FAULTS = [
  [/^SQLITE_(BUSY|LOCKED)/, 'storage_busy', 'The database is locked by another program'],
  [/^SQLITE_FULL/, 'storage_full', 'The server’s storage is full'],
  [/^SQLITE_(IOERR|READONLY|CANTOPEN)/, 'storage_failed', 'The server’s storage is full or faulty'],
];

/** The 503 for an error that is the disk's fault rather than the code's, or else undefined. */
export function storageFault(error) {
  const [, code, cause] = STORAGE_FAULTS.find(([pattern]) => pattern.test(error.code)) ?? [];
  const advice = 'so nothing was saved. Try again, and tell your administrator if it goes on';
  return code && new ApiError(503, code, `${cause}, ${advice}`);
}

/** The one place where an error becomes `{ status, body }`. Whatever is not a refusal is logged. */
export function replyToError(error, log) {
  if (error instanceof ApiError) return error.reply;
  log.error({ err: error }, 'request failed');
  const unexpected = new ApiError(500, 'server_error', 'Something went wrong on the server');
  return (storageFault(error) ?? unexpected).reply;
}
