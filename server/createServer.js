import http from 'node:http';
import { setTimeout as delay } from 'node:timers/promises';
import express from 'express';
import { createApi } from './api/createApi.js';
import { createApiRouter } from './api/createApiRouter.js';
import { createNightlyBackups } from './backups/nightly.js';
import { createEventBus } from './events.js';
import { createJobs } from './jobs.js';
import { attachLiveUpdates } from './live/liveUpdates.js';
import { createRequestLogger } from './log.js';
import { createMailWorker } from './mail/mailWorker.js';
import { registerNoticeListeners } from './notices/listeners.js';
import { routes } from './routes.js';
import { createSecurityHeaders } from './web/securityHeaders.js';
import { serveWebApp } from './web/webApp.js';

const SHUTDOWN_TIMEOUT_MS = 3000;

/**
 * Assembles the server from its dependencies. The caller listens on `httpServer` and then calls
 * `startJobs`. `isAddressAllowed(context, email)`, if given, replaces the sign-in rule.
 */
export function createServer({ db, mailer, clock, settings, log, isAddressAllowed }) {
  const events = createEventBus(log);
  const backups = createNightlyBackups({ db, clock, settings, log });
  const api = createApi({ db, clock, settings, log, events, backups, isAddressAllowed });
  const mailWorker = createMailWorker({ api, db, mailer, clock, settings, log });
  const { runJob, startJobs, stopJobs } = createJobs({ api, mailWorker, backups, log });

  registerNoticeListeners(events);
  events.onAfterCommit('mailEnqueued', mailWorker.flushOutbox);
  events.onAfterCommit('codeIssued', mailWorker.sendSignInCode);

  const app = express()
    // In any other `env`, Express's default error handler sends the stack trace to the client.
    .set('env', 'production')
    .set('trust proxy', settings.trustProxy)
    .set('etag', false)
    .use(createRequestLogger(log), createSecurityHeaders(settings))
    .use('/api', createApiRouter({ api, routes, log }))
    .use(serveWebApp(settings.webRoot));
  const httpServer = http.createServer(app);
  const io = attachLiveUpdates(httpServer, { api, events, log });

  /** Waits up to SHUTDOWN_TIMEOUT_MS for the requests and mails in flight. */
  async function close() {
    stopJobs();
    const timeout = delay(SHUTDOWN_TIMEOUT_MS, null, { ref: false });
    // io.close() also closes httpServer.
    await Promise.race([io.close(), timeout]);
    httpServer.closeAllConnections();
    await Promise.race([mailWorker.stop(), timeout]);
  }

  return { httpServer, startJobs, runJob, close };
}
