import assert from 'node:assert/strict';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { Agent } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import supertest from 'supertest';
import { findSignInCode } from '../../dev/apiClient.js';
import { createServer } from '../../server/createServer.js';
import { openDatabase } from '../../server/db/open.js';
import { createLog } from '../../server/log.js';
import { readSettings } from '../../server/settings.js';
import { createFakeClock } from './fakeClock.js';

export const TIME_ZONE = 'America/Chicago';

export const TEST_ENVIRONMENT = {
  PUBLIC_URL: 'https://vestry.stmarks.example',
  SMTP_URL: 'smtp://127.0.0.1',
  MAIL_FROM: 'vestry@stmarks.example',
  ADMIN_EMAILS: 'admin@stmarks.example',
  STAFF_DOMAINS: 'stmarks.example',
  CHURCH_NAME: 'St Mark’s',
};

/**
 * `send` resolves to the response, whatever its status. `get`, `post`, `put`, `patch` and `delete`
 * assert a 2xx status and resolve to the response body.
 */
function createApiClient(url, agent, token) {
  function send(method, route, body) {
    const request = supertest(url)[method.toLowerCase()](`/api${route}`).agent(agent);
    return (token ? request.auth(token, { type: 'bearer' }) : request).send(body);
  }

  const client = { token, send };
  for (const method of ['get', 'post', 'put', 'patch', 'delete']) {
    client[method] = async (route, body) => {
      const response = await send(method, route, body);
      assert.ok(response.ok, `${method} ${route} returned ${response.status} ${response.text}`);
      return response.body;
    };
  }
  return client;
}

/**
 * Starts the real server on a free port with an empty database and a fake clock, and stops it when
 * the test `t` ends. Unless `options.mailer` is given, sent mails are collected in `mails`.
 */
export async function startTestServer(t, options = {}) {
  const { now = '2027-03-01T12:00:00Z', onDisk = false, env, ...overrides } = options;
  const directory = mkdtempSync(path.join(tmpdir(), 'vestry-'));
  const DATABASE_FILE = path.join(directory, 'vestry.db');
  const settings = readSettings({ ...TEST_ENVIRONMENT, DATABASE_FILE, ...env });
  const db = openDatabase(onDisk ? settings.databaseFile : ':memory:');
  const clock = createFakeClock(now);
  const mails = [];
  const logLines = [];
  const mailer = { send: async (mail) => void mails.push(mail) };
  const log = createLog({ write: (line) => logLines.push(line) });

  const server = createServer({ db, mailer, clock, settings, log, ...overrides });
  await once(server.httpServer.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${server.httpServer.address().port}`;
  const agent = new Agent({ keepAlive: true });
  const createClient = (token) => createApiClient(url, agent, token);
  const anonymousClient = createClient();

  t.after(async () => {
    agent.destroy();
    await server.close();
    db.close();
    rmSync(directory, { recursive: true, force: true });
  });

  /** Requests a sign-in code. Resolves to the mailed code, or undefined if none was mailed. */
  async function requestCode(email) {
    const initialMailCount = mails.length;
    await anonymousClient.post('/auth/code', { email });
    return mails.slice(initialMailCount).map(findSignInCode).find(Boolean);
  }

  /** Signs in with a mailed code. Resolves to the User merged with an API client. */
  async function signIn(email) {
    const code = await requestCode(email);
    const { token, user } = await anonymousClient.post('/auth/session', { email, code });
    return { ...user, ...createClient(token) };
  }

  /** Signs in a new staff member named `displayName`. The name "Admin" is the administrator. */
  async function createUser(displayName) {
    const localPart = displayName.toLowerCase().replace(/[^a-z0-9]/g, '');
    const client = await signIn(`${localPart}@stmarks.example`);
    return { ...client, ...(await client.patch('/me', { displayName })) };
  }

  return {
    url,
    server,
    db,
    clock,
    settings,
    mails,
    logLines,
    anonymousClient,
    createClient,
    requestCode,
    signIn,
    createUser,
  };
}
