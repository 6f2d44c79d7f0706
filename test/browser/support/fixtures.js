import { test as baseTest, expect } from '@playwright/test';
import { startServerProcess } from '../../support/process.js';
import { startSmtpServer } from '../../support/smtp.js';
import { createApiUser } from './apiUser.js';
import { WEB_ROOT } from './build.js';
import { START_TIME } from './clock.js';
import { createConsoleMonitor } from './consoleMonitor.js';
import { CRASH_REPORT_DSN, CRASH_REPORT_HOST, startCrashListener } from './crashListener.js';

const OFFSET_CLOCK_URL = new URL('offsetClock.js', import.meta.url);

export { expect };

/** Each test has its own production server, database and SMTP listener. */
export const test = baseTest.extend({
  startTime: [START_TIME, { option: true }],
  webRoot: [WEB_ROOT, { option: true }],

  crashListener: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
    async ({}, provide) => {
      const listener = await startCrashListener();
      await provide(listener);
      listener.stop();
    },
    { scope: 'worker' },
  ],

  launchOptions: [
    async ({ launchOptions, crashListener }, provide) => {
      // No other host name resolves, so the browser cannot leave this machine.
      const rules = `MAP ${CRASH_REPORT_HOST} 127.0.0.1:${crashListener.port}, MAP * ~NOTFOUND, EXCLUDE 127.0.0.1`;
      const args = ['--no-proxy-server', `--host-resolver-rules=${rules}`];
      await provide({ ...launchOptions, args });
    },
    { scope: 'worker' },
  ],

  clockOffsetMs: ({ startTime }, provide) => provide(Date.parse(startTime) - Date.now()),

  // eslint-disable-next-line no-empty-pattern
  async smtp({}, provide) {
    const smtp = await startSmtpServer();
    await provide(smtp);
    await smtp.stop();
  },

  async server({ smtp, webRoot, clockOffsetMs }, provide) {
    const env = {
      WEB_ROOT: webRoot,
      EXPO_PUBLIC_SENTRY_DSN: CRASH_REPORT_DSN,
      NODE_OPTIONS: `--import=${OFFSET_CLOCK_URL}`,
      CLOCK_OFFSET_MS: String(clockOffsetMs),
    };
    const server = await startServerProcess({ smtp, env });
    await provide(server);
    await server.close();
  },

  baseURL: ({ server }, provide) => provide(server.url),

  ruth: async ({ server }, provide) => provide(await createApiUser(server, 'ruth', 'Ruth Adeyemi')),
  sam: async ({ server }, provide) => provide(await createApiUser(server, 'sam', 'Sam Lee')),
  admin: async ({ server }, provide) => provide(await createApiUser(server, 'admin', 'Ann Clark')),

  /** Fails the test on any console error that it has not allowed. */
  // eslint-disable-next-line no-empty-pattern
  async consoleMonitor({}, provide) {
    const monitor = createConsoleMonitor();
    await provide(monitor);
    expect(monitor.getUnexpectedErrors(), 'unexpected console errors').toEqual([]);
  },

  prepareContext: ({ consoleMonitor, clockOffsetMs }, provide) =>
    provide(async (context) => {
      consoleMonitor.watchContext(context);
      await context.clock.install({ time: Date.now() + clockOffsetMs });
    }),

  async context({ context, prepareContext }, provide) {
    await prepareContext(context);
    await provide(context);
  },

  /** `createDevice(contextOptions)` resolves to a page that shares no storage with `page`. */
  async createDevice({ browser, baseURL, prepareContext }, provide) {
    const contexts = [];
    await provide(async (contextOptions) => {
      const context = await browser.newContext({ baseURL, ...contextOptions });
      contexts.push(context);
      await prepareContext(context);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
