import assert from 'node:assert/strict';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { Agent } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import supertest from 'supertest';
import { createServer } from '../../server/createServer.js';
import { openDatabase } from '../../server/db/open.js';
import { createLog } from '../../server/log.js';
import { readSettings } from '../../server/settings.js';

export const ZONE = 'America/Chicago';

const ENVIRONMENT = {
  PUBLIC_URL: 'https://vestry.stmarks.example',
  SMTP_URL: 'smtp://127.0.0.1',
  MAIL_FROM: 'vestry@stmarks.example',
  ADMIN_EMAILS: 'admin@stmarks.example',
  STAFF_DOMAINS: 'stmarks.example',
  CHURCH_NAME: 'St Mark’s',
};

function stoppedClock(iso) {
  let now = Date.parse(iso);
  return {
    now: () => now,
    set: (to) => (now = Date.parse(to)),
    advance: (ms) => (now += ms),
  };
}

/**
 * `send` gives the whole response, whatever its status. `get`, `post`, `put`, `patch` and `delete`
 * give the body, and fail the test on a refusal.
 */
function createClient(url, agent, token) {
  function send(method, route, body) {
    const request = supertest(url)[method.toLowerCase()](`/api${route}`).agent(agent);
    return (token ? request.auth(token, { type: 'bearer' }) : request).send(body);
  }
  const succeeding = (method) => async (route, body) => {
    const response = await send(method, route, body);
    assert.ok(response.ok, `${method} ${route} answered ${response.status} ${response.text}`);
    return response.body;
  };
  const verbs = ['get', 'post', 'put', 'patch', 'delete'].map((verb) => [verb, succeeding(verb)]);
  return { token, send, ...Object.fromEntries(verbs) };
}

/**
 * The real server on a free port and a new database, with a clock that stands still until it is
 * moved. It stops when the test `t` ends. Unless a `mailer` is given, mails collect in `mails`.
 */
export async function startChurch(t, options = {}) {
  const { now = '2027-03-01T12:00:00Z', onDisk = false, env, ...handedIn } = options;
  const folder = mkdtempSync(path.join(tmpdir(), 'vestry-'));
  const DATABASE_FILE = path.join(folder, 'vestry.db');
  const settings = readSettings({ ...ENVIRONMENT, DATABASE_FILE, ...env });
  const db = openDatabase(onDisk ? settings.databaseFile : ':memory:');
  const clock = stoppedClock(now);
  const mails = [];
  const logLines = [];
  const mailer = { send: async (mail) => void mails.push(mail) };
  const log = createLog({ write: (line) => logLines.push(line) });

  const server = createServer({ db, mailer, clock, settings, log, ...handedIn });
  await once(server.httpServer.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${server.httpServer.address().port}`;
  const agent = new Agent({ keepAlive: true });
  const withToken = (token) => createClient(url, agent, token);
  const visitor = withToken();

  t.after(async () => {
    agent.destroy();
    await server.close();
    db.close();
    rmSync(folder, { recursive: true, force: true });
  });

  /** Asks for a code, and gives the one that was mailed, if any was. */
  async function askForCode(email) {
    const earlier = mails.length;
    await visitor.post('/auth/code', { email });
    const codes = mails.slice(earlier).map(({ text }) => /^\d{8}$/m.exec(text)?.[0]);
    return codes.find(Boolean);
  }

  /** Signs in by mailed code, and gives the User joined with a client. */
  async function signIn(email) {
    const code = await askForCode(email);
    const { token, user } = await visitor.post('/auth/session', { email, code });
    return { ...user, ...withToken(token) };
  }

  /** A named member of staff, signed in. "Admin" is the administrator. */
  async function person(displayName) {
    const mailbox = displayName.toLowerCase().replace(/[^a-z0-9]/g, '');
    const client = await signIn(`${mailbox}@stmarks.example`);
    return { ...client, ...(await client.patch('/me', { displayName })) };
  }

  return {
    ...{ url, server, db, clock, settings, mails, logLines },
    ...{ visitor, withToken, askForCode, signIn, person },
  };
}
