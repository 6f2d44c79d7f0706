/** Jest loads this module through Babel, so neither it nor its imports can use `import.meta`. */
import path from 'node:path';
import { match } from 'path-to-regexp';
import { createApi } from '../../server/api/createApi.js';
import { NotFoundError } from '../../server/api/errors.js';
import { createNightlyBackups } from '../../server/backups/nightly.js';
import { Connection } from '../../server/db/Connection.js';
import { applyMigrations } from '../../server/db/migrate.js';
import { createEventBus } from '../../server/events.js';
import { registerNoticeListeners } from '../../server/notices/listeners.js';
import { routes } from '../../server/routes.js';
import { createFakeClock } from './fakeClock.js';

const SETTINGS = {
  publicUrl: 'https://vestry.stmarks.example',
  adminEmails: ['admin@stmarks.example'],
  staffDomains: ['stmarks.example'],
  churchName: 'St Mark’s',
  // Never created, because no backup job runs.
  backupDir: '.cache/in-memory-backups',
};

const routeMatchers = routes.map((route) => ({ route, matchPath: match(route.path) }));

/** Handlers and callers must see only values that survive serialization. */
const roundTripJson = (value) => value && JSON.parse(JSON.stringify(value));

/** Converts values to strings and omits null ones, as a query string would. */
const serializeQuery = (query = {}) =>
  Object.fromEntries(
    Object.entries(query)
      .filter(([, value]) => value !== undefined && value !== null)
      .map(([name, value]) => [name, Array.isArray(value) ? value.map(String) : String(value)]),
  );

/**
 * Runs the server's routes on an in-memory database, without HTTP, SMTP or background jobs. `clock`
 * defaults to a fake clock that starts at `now`. Other options override the services of `createApi`.
 */
export function createInMemoryServer(options = {}) {
  const { now = '2027-03-01T12:00:00Z', clock = createFakeClock(now), ...services } = options;
  const db = new Connection(':memory:');
  applyMigrations(db, path.resolve('server/migrations'));
  const events = createEventBus(console);
  const dependencies = { db, clock, events, settings: SETTINGS, log: console, ...services };
  const api = createApi({ ...dependencies, backups: createNightlyBackups(dependencies) });
  registerNoticeListeners(events);

  let lastCode;
  events.onAfterCommit('codeIssued', ({ code }) => {
    lastCode = code;
  });

  /** `request.path` has no /api prefix or query string. Returns `{ status, headers, body }`. */
  function handleRequest(request) {
    const method = request.method.toUpperCase();
    for (const { route, matchPath } of routeMatchers) {
      const pathMatch = route.method === method && matchPath(request.path);
      if (!pathMatch) continue;
      const {
        status,
        headers = {},
        body,
      } = api.runRoute(route, {
        session: api.authenticate(request.token),
        params: pathMatch.params,
        query: serializeQuery(request.query),
        body: roundTripJson(request.body),
      });
      return { status, headers, body: roundTripJson(body) };
    }
    return { headers: {}, ...new NotFoundError('address').toResponse() };
  }

  /** Signs in through the routes and sets `displayName`, if given. Returns `{ token, user }`. */
  function signIn(email, displayName) {
    handleRequest({ method: 'POST', path: '/auth/code', body: { email } });
    const credentials = { email, code: lastCode };
    const session = handleRequest({
      method: 'POST',
      path: '/auth/session',
      body: credentials,
    }).body;
    if (!displayName) return session;
    const { token } = session;
    const response = handleRequest({ method: 'PATCH', path: '/me', body: { displayName }, token });
    return { token, user: response.body };
  }

  return { db, clock, events, handleRequest, signIn, getLastCode: () => lastCode };
}
