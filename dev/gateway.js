import { createServer } from 'node:http';
import { createProxyMiddleware } from 'http-proxy-middleware';

/**
 * A reverse proxy, for HTTP and WebSockets, that gives the API and the bundler a single origin. The
 * app can then call `/api` on its own origin, as it does in production.
 */
export function createGateway({ serverUrl, bundlerUrl }) {
  const proxy = createProxyMiddleware({
    router: ({ url }) => (url.startsWith('/api/') ? serverUrl : bundlerUrl),
  });
  return createServer(proxy).on('upgrade', proxy.upgrade);
}
