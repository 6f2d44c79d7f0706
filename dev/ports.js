import { once } from 'node:events';
import { createServer } from 'node:net';

export const APP_PORT = 8081;
export const SERVER_PORT = 3000;

/** Returns `requestedPort`, or any free port if it is 0. Rejects if `requestedPort` is in use. */
export async function findFreePort(requestedPort = 0) {
  const probe = createServer().listen(requestedPort, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}
