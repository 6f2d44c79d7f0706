import { createServer } from 'node:http';
import { createProxyMiddleware } from 'http-proxy-middleware';

/**
 * The app always calls `/api` on the address that it was loaded from, as it does in production.
 * So one port stands in front of both the server and the bundler, for HTTP and WebSockets alike.
 */
export function createGateway({ serverUrl, bundlerUrl }) {
  const proxy = createProxyMiddleware({
    router: ({ url }) => (url.startsWith('/api/') ? serverUrl : bundlerUrl),
  });
  return createServer(proxy).on('upgrade', proxy.upgrade);
}
