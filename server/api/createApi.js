import { z } from 'zod';
import { authenticateToken } from '../users/sessions.js';
import { ApiError, toErrorResponse, UnauthorizedError } from './errors.js';
import { flag, parseInput } from './fields.js';

const WriteQuery = z.object({ notify: flag('notify') });

function invokeHandler(route, context, request) {
  Object.assign(context, route.guard?.(context));
  if (route.method !== 'GET') context.notify = parseInput(WriteQuery, request.query).notify;
  if (route.query) context.query = parseInput(route.query, request.query);
  if (route.body) context.body = parseInput(route.body, request.body);
  return route.handle(context) ?? {};
}

/**
 * Runs route descriptors, independently of HTTP. A descriptor has:
 *
 *   method, path   in Express syntax, without the /api prefix
 *   isPublic       true if the route needs no session
 *   isSignIn       true if the route counts towards the sign-in rate limit
 *   guard          (context) => loaded records, such as { series }; runs before input validation
 *   query, body    zod schemas
 *   handle         (context) => the response body; synchronous, and inside one transaction
 *   status         the success status, if not 200
 *   headers        the success headers; with a Content-Type here, the body can be a string
 *
 * The context contains `services`, `now, user, session, params, query, body, notify, emit`, and the
 * records that the guard returned.
 */
export function createApi({ clock, events, ...services }) {
  const { db, settings, log } = services;

  function runWithContext(callback, { session, params, isReadOnly = false } = {}) {
    const context = { ...services, now: clock.now(), session, user: session?.user, params };
    const eventBuffer = events.createBuffer(context);
    context.emit = eventBuffer.emit;
    const result = isReadOnly
      ? db.runReadTransaction(() => callback(context))
      : db.runWriteTransaction(() => callback(context));
    eventBuffer.flush();
    return result;
  }

  function getResponse(route, request) {
    const { session, params } = request;
    if (!route.isPublic && !session) throw new UnauthorizedError();

    const options = { session, params, isReadOnly: route.method === 'GET' };
    const body = runWithContext((context) => invokeHandler(route, context, request), options);

    // A returned ApiError, unlike a thrown one, commits: a failed sign-in attempt must be counted.
    if (body instanceof ApiError) return body.toResponse();
    return { status: route.status ?? 200, headers: route.headers, body };
  }

  return {
    /** Returns the session `{ tokenHash, user }` of a bearer token, or null. */
    authenticate: (token) => authenticateToken({ db, settings, now: clock.now() }, token),

    /** `request` is `{ session, params, query, body }`. Returns `{ status, headers, body }`. */
    runRoute(route, request) {
      try {
        return getResponse(route, request);
      } catch (error) {
        return toErrorResponse(error, log);
      }
    },

    /** Calls `callback(context)` in a write transaction with no user, for background jobs. */
    runTransaction: (callback) => runWithContext(callback),
  };
}
