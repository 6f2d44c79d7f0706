import { z } from 'zod';
import { resumeSession } from '../users/sessions.js';
import { ApiError, notSignedIn, replyToError } from './errors.js';
import { flag, parseInput } from './fields.js';

const WriteQuery = z.object({ notify: flag('notify') });

/**
 * Runs route descriptors, with no knowledge of HTTP. A descriptor has:
 *
 *   method, path   as Express writes them, without /api
 *   open           true if it needs no sign-in
 *   signIn         true if it counts towards the limit on sign-in requests
 *   guard          (call) => what it found, such as { series }; runs before the input is read
 *   query, body    zod schemas
 *   handle         (call) => the reply's body; synchronous, and inside one transaction
 *   status         of a success, if not 200
 *   headers        of a success; with a Content-Type here, the body can be a string
 *
 * A call holds the `services`, and `now, user, session, params, query, body, notify, emit`, and
 * whatever the guard found.
 */
export function createApi({ clock, events, ...services }) {
  const { db, settings, log } = services;

  function perform(route, call, request) {
    Object.assign(call, route.guard?.(call));
    if (route.method !== 'GET') call.notify = parseInput(WriteQuery, request.query).notify;
    if (route.query) call.query = parseInput(route.query, request.query);
    if (route.body) call.body = parseInput(route.body, request.body);
    return route.handle(call);
  }

  function answer(route, request) {
    const { session, params } = request;
    if (!route.open && !session) throw notSignedIn();

    const call = { ...services, now: clock.now(), session, user: session?.user, params };
    const facts = events.begin(call);
    call.emit = facts.emit;
    const work = () => perform(route, call, request);
    const body = route.method === 'GET' ? db.reading(work) : db.writing(work);
    facts.committed();

    // A refusal that is returned, not thrown, keeps its writes: a wrong code is counted.
    if (body instanceof ApiError) return body.reply;
    return { status: route.status ?? 200, headers: route.headers, body };
  }

  return {
    /** The `{ tokenHash, user }` that a bearer token stands for, or null. */
    identify: (token) => resumeSession({ db, settings, now: clock.now() }, token),

    /** Answers `{ session, params, query, body }` with `{ status, headers, body }`. */
    run(route, request) {
      try {
        return answer(route, request);
      } catch (error) {
        return replyToError(error, log);
      }
    },
  };
}
