import express from 'express';
import { rateLimit } from 'express-rate-limit';
import { MINUTE_MS } from '../time.js';
import {
  ApiError,
  BadRequestError,
  NotFoundError,
  RateLimitError,
  toErrorResponse,
  UnauthorizedError,
} from './errors.js';

const MAX_BODY_KB = 256;

const createRateLimiter = (message, options) =>
  rateLimit({
    ...options,
    // The library prints its TRUST_PROXY warnings as plain text, which would corrupt the JSON log.
    validate: false,
    handler: (request, response, next) => next(new RateLimitError(message)),
  });

const sendResponse = (response, { status, headers = {}, body }) =>
  response.status(status).set('Cache-Control', 'no-store').set(headers).send(body);

/** Express's own 4xx errors quote the request, so they are replaced and never logged. */
function sanitizeError(error) {
  const isExpressClientError = !(error instanceof ApiError) && error.status < 500;
  if (!isExpressClientError) return error;
  return error.status === 413
    ? new ApiError(413, 'too_large', `A request body can be at most ${MAX_BODY_KB} kB`)
    : new BadRequestError('The request could not be parsed: it needs a valid URL and a JSON body');
}

/** Returns an Express router that serves `routes`, with rate limits and a body size limit. */
export function createApiRouter({ api, routes, log }) {
  const parseBody = express.json({ limit: `${MAX_BODY_KB}kb`, type: () => true });
  const limitSignInRate = createRateLimiter(
    'Too many sign-in requests from this network: the limit is 300 in 15 minutes',
    { limit: 300, windowMs: 15 * MINUTE_MS },
  );
  const limitUserRate = createRateLimiter('Too many requests: the limit is 1,200 a minute', {
    limit: 1200,
    windowMs: MINUTE_MS,
    keyGenerator: (request, response) => response.locals.session.user.id,
  });

  function requireSession(request, response, next) {
    const [, token] = /^Bearer +(\S+)$/i.exec(request.headers.authorization) ?? [];
    response.locals.session = api.authenticate(token);
    next(response.locals.session ? undefined : new UnauthorizedError());
  }

  const router = express.Router();
  for (const route of routes) {
    const middleware = [
      route.isSignIn && limitSignInRate,
      !route.isPublic && [requireSession, limitUserRate],
      route.method !== 'GET' && parseBody,
    ].filter(Boolean);
    router[route.method.toLowerCase()](route.path, middleware, (request, response) => {
      const { params, query, body } = request;
      const { session } = response.locals;
      sendResponse(response, api.runRoute(route, { session, params, query, body }));
    });
  }
  router.use((request, response, next) => next(new NotFoundError('address')));
  // Express identifies an error handler by its four parameters.
  router.use((error, request, response, _next) => {
    sendResponse(response, toErrorResponse(sanitizeError(error), log));
  });
  return router;
}
