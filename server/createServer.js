import { once } from 'node:events';
import http from 'node:http';
import express from 'express';
import { apiRouter } from './api/apiRouter.js';
import { createApi } from './api/createApi.js';
import { createEvents } from './events.js';
import { createRequestLogger } from './log.js';
import { codeMail } from './mail/codeMail.js';
import { routes } from './routes.js';
import { createSecurityHeaders } from './web/securityHeaders.js';
import { serveWebApp } from './web/webApp.js';

/** `admits(call, email)`, if given, replaces the rule for which new addresses may sign in. */
export function createServer({ db, mailer, clock, settings, log, admits }) {
  const events = createEvents(log);
  const api = createApi({ db, clock, settings, log, events, admits });

  events.afterCommit('codeIssued', ({ email, code }) => {
    mailer
      .send({ to: email, ...codeMail({ code, settings }) })
      .catch((error) => log.error({ err: error }, 'a sign-in code could not be mailed'));
  });

  const app = express()
    .set('trust proxy', settings.trustProxy)
    .set('etag', false)
    .use(createRequestLogger(log), createSecurityHeaders(settings))
    .use('/api', apiRouter({ api, routes, log }))
    .use(serveWebApp(settings.webRoot));
  const httpServer = http.createServer(app);

  return {
    httpServer,
    startJobs() {},
    close: () => once(httpServer.close(), 'close'),
  };
}
