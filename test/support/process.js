import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { signInByCode } from '../../dev/apiClient.js';
import { findFreePort } from '../../dev/ports.js';
import { startSmtpServer } from './smtp.js';

export const PROJECT_ROOT = fileURLToPath(new URL('../..', import.meta.url));
export const ADMIN_EMAIL = 'admin@stmarks.example';
export const STAFF_DOMAIN = 'stmarks.example';

/**
 * Spawns `script`, resolved against the project root, with `env` as its whole environment.
 * `exited` resolves to `{ code, output }`, where `output` is stdout and stderr combined.
 */
export function spawnScript(script, { cwd, env }) {
  const child = spawn(process.execPath, [path.resolve(PROJECT_ROOT, script)], { cwd, env });
  const run = { child, output: '' };
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text) => (run.output += text));
  }
  run.exited = once(child, 'close').then(([code]) => ({ code, output: run.output }));
  return run;
}

/** Resolves once a spawned script has printed `text` to stdout, and rejects if it exits first. */
const waitForOutput = (run, text) =>
  new Promise((resolve, reject) => {
    run.child.stdout.on('data', function checkOutput() {
      if (!run.output.includes(text)) return;
      run.child.stdout.off('data', checkOutput);
      resolve();
    });
    run.exited.then(({ code, output }) => {
      reject(new Error(`Process exited with code ${code} before printing ${text}:\n${output}`));
    });
  });

/**
 * Starts the production server in a child process, on a free port with a new database, sending
 * mail to `smtp`. Any address at STAFF_DOMAIN may sign in. A restart keeps the port and the data.
 */
export async function startServerProcess({ smtp, env: envOverrides = {} }) {
  const directory = mkdtempSync(path.join(tmpdir(), 'vestry-'));
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const env = {
    PUBLIC_URL: url,
    PORT: String(port),
    SMTP_URL: smtp.url,
    MAIL_FROM: `vestry@${STAFF_DOMAIN}`,
    ADMIN_EMAILS: ADMIN_EMAIL,
    STAFF_DOMAINS: STAFF_DOMAIN,
    CHURCH_NAME: 'St Mark’s',
    DATABASE_FILE: path.join(directory, 'data', 'vestry.db'),
    ...envOverrides,
  };
  const runs = [];

  async function start() {
    runs.push(spawnScript('server/main.js', { cwd: directory, env }));
    await waitForOutput(runs.at(-1), '"msg":"listening"');
  }

  function sendSignal(signal) {
    runs.at(-1).child.kill(signal);
    return runs.at(-1).exited;
  }

  async function close() {
    await sendSignal('SIGKILL');
    rmSync(directory, { recursive: true, force: true });
  }

  await start().catch(async (error) => {
    await close();
    throw error;
  });
  return {
    url,
    env,
    directory,
    /** Resolves to `{ token, user, request(method, route, body) }`. */
    signIn: (email, displayName) =>
      signInByCode({ url, getCode: smtp.waitForCode }, email, displayName),
    start,
    /** `stop` sends SIGTERM and `kill` SIGKILL. Both resolve to `{ code, output }` on exit. */
    stop: () => sendSignal('SIGTERM'),
    kill: () => sendSignal('SIGKILL'),
    restart: () => sendSignal('SIGTERM').then(start),
    waitForOutput: (text) => waitForOutput(runs.at(-1), text),
    getPid: () => runs.at(-1).child.pid,
    getOutput: () => runs.map((run) => run.output).join(''),
    /** Kills the process and deletes its data. */
    close,
  };
}

/** Starts an SMTP server and a server process, and stops both when the test `t` ends. */
export async function startTestProcess(t) {
  const smtp = await startSmtpServer();
  t.after(smtp.stop);
  const server = await startServerProcess({ smtp });
  t.after(server.close);
  return { smtp, server };
}
