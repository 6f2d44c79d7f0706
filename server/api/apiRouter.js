import express from 'express';
import { rateLimit } from 'express-rate-limit';
import { MINUTE } from '../time.js';
import { ApiError, notFound, notSignedIn, replyToError, tooMany, unreadable } from './errors.js';

const BODY_KB = 256;

const limiter = (message, options) =>
  rateLimit({
    ...options,
    // The host chooses TRUST_PROXY, and the library's doubts about it would break the JSON log.
    validate: false,
    handler: (request, response, next) => next(tooMany(message)),
  });

const send = (response, { status, headers = {}, body }) =>
  response.status(status).set('Cache-Control', 'no-store').set(headers).send(body);

/** Express's own refusals quote the request, so they are reworded and never logged. */
function reworded(error) {
  if (error instanceof ApiError || !(error.status < 500)) return error;
  return error.status === 413
    ? new ApiError(413, 'too_large', `A request body can be at most ${BODY_KB} kB`)
    : unreadable('The request could not be read: it needs a valid address and a JSON body');
}

/** Serves route descriptors over HTTP, with the limits that belong to requests as such. */
export function apiRouter({ api, routes, log }) {
  const readBody = express.json({ limit: `${BODY_KB}kb`, type: () => true });
  const limitSignIn = limiter(
    'Too many sign-in requests from this network: the limit is 300 in 15 minutes',
    { limit: 300, windowMs: 15 * MINUTE },
  );
  const limitUser = limiter('Too many requests: the limit is 1,200 a minute', {
    limit: 1200,
    windowMs: MINUTE,
    keyGenerator: (request, response) => response.locals.session.user.id,
  });

  function identify(request, response, next) {
    const [, token] = /^Bearer +(\S+)$/i.exec(request.headers.authorization) ?? [];
    response.locals.session = api.identify(token);
    next(response.locals.session ? undefined : notSignedIn());
  }

  const router = express.Router();
  for (const route of routes) {
    const steps = [
      route.signIn && limitSignIn,
      !route.open && [identify, limitUser],
      route.method !== 'GET' && readBody,
    ].filter(Boolean);
    router[route.method.toLowerCase()](route.path, steps, ({ params, query, body }, response) => {
      send(response, api.run(route, { session: response.locals.session, params, query, body }));
    });
  }
  router.use((request, response, next) => next(notFound('address')));
  // Express knows an error handler by its four parameters.
  router.use((error, request, response, _next) => {
    send(response, replyToError(reworded(error), log));
  });
  return router;
}
