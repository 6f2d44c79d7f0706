import { once } from 'node:events';
import { createServer } from 'node:http';
import { text as readText } from 'node:stream/consumers';

/** The DSN is fixed at build time, so Chromium maps this host name to the listener's port. */
export const CRASH_REPORT_HOST = 'crash-reports.invalid';
export const CRASH_REPORT_DSN = `http://test@${CRASH_REPORT_HOST}/1`;

/** Starts an HTTP server on loopback that records each request as `{ url, headers, body }`. */
export async function startCrashListener() {
  const requests = [];
  const server = createServer(async (request, response) => {
    requests.push({ url: request.url, headers: request.headers, body: await readText(request) });
    response.writeHead(200, { 'Access-Control-Allow-Origin': '*' }).end('{}');
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return { port: server.address().port, requests, stop: () => server.close() };
}
