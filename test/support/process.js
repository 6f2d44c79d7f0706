import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { freePort } from '../../dev/ports.js';

const ROOT = fileURLToPath(new URL('../..', import.meta.url));

export const ADMIN_EMAIL = 'admin@stmarks.example';
export const STAFF_DOMAIN = 'stmarks.example';

/** Runs one of the project's scripts in a Node process that sees only the environment given. */
export function runScript(script, { cwd, env }) {
  const child = spawn(process.execPath, [path.join(ROOT, script)], { cwd, env });
  const run = { child, output: '' };
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text) => (run.output += text));
  }
  run.ended = once(child, 'close').then(([code]) => ({ code, output: run.output }));
  return run;
}

const untilListening = (run) =>
  new Promise((resolve, reject) => {
    run.child.stdout.on('data', function check() {
      if (!run.output.includes('"msg":"listening"')) return;
      run.child.stdout.off('data', check);
      resolve();
    });
    run.ended.then(({ output }) => reject(new Error(`The server did not start:\n${output}`)));
  });

/**
 * The production server in its own process, on a free port with a new database, mailing to `smtp`.
 * Anyone at STAFF_DOMAIN may sign in. It keeps its port and its data when it is started again.
 */
export async function startServerProcess({ smtp, env: overrides = {} }) {
  const folder = mkdtempSync(path.join(tmpdir(), 'vestry-'));
  const port = await freePort();
  const url = `http://127.0.0.1:${port}`;
  const env = {
    PUBLIC_URL: url,
    PORT: String(port),
    SMTP_URL: smtp.url,
    MAIL_FROM: `vestry@${STAFF_DOMAIN}`,
    ADMIN_EMAILS: ADMIN_EMAIL,
    STAFF_DOMAINS: STAFF_DOMAIN,
    CHURCH_NAME: 'St Mark’s',
    DATABASE_FILE: path.join(folder, 'data', 'vestry.db'),
    ...overrides,
  };
  const runs = [];

  async function start() {
    runs.push(runScript('server/main.js', { cwd: folder, env }));
    await untilListening(runs.at(-1));
  }

  function end(signal) {
    runs.at(-1).child.kill(signal);
    return runs.at(-1).ended;
  }

  async function close() {
    await end('SIGKILL');
    rmSync(folder, { recursive: true, force: true });
  }

  const caller = (token) => async (method, route, body) => {
    const response = await fetch(`${url}/api${route}`, {
      method,
      headers: {
        'Content-Type': 'application/json',
        ...(token && { Authorization: `Bearer ${token}` }),
      },
      body: body && JSON.stringify(body),
    });
    if (response.ok) return response.json();
    throw new Error(`${method} ${route} answered ${response.status} ${await response.text()}`);
  };

  /** Signs in by mailed code. `call(method, route, body)` gives the reply, and throws on a refusal. */
  async function signIn(email, displayName) {
    await caller()('POST', '/auth/code', { email });
    const code = await smtp.nextCode(email);
    const { token, user } = await caller()('POST', '/auth/session', { email, code });
    const call = caller(token);
    return { token, call, user: displayName ? await call('PATCH', '/me', { displayName }) : user };
  }

  await start().catch(async (error) => {
    await close();
    throw error;
  });
  return {
    url,
    env,
    folder,
    signIn,
    start,
    /** `stop` is SIGTERM and `kill` is kill -9. Both give `{ code, output }` once it has gone. */
    stop: () => end('SIGTERM'),
    kill: () => end('SIGKILL'),
    restart: () => end('SIGTERM').then(start),
    output: () => runs.map((run) => run.output).join(''),
    /** Ends the process and deletes its data. */
    close,
  };
}
