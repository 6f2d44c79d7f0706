import { once } from 'node:events';
import { createServer } from 'node:net';

export const APP_PORT = 8081;
export const SERVER_PORT = 3000;

/** A port that nothing listens on: any one, or the one asked for. Throws if that one is taken. */
export async function freePort(wanted = 0) {
  const probe = createServer().listen(wanted, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}
