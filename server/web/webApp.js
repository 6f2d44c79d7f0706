import { existsSync } from 'node:fs';
import path from 'node:path';
import { Router } from 'express';
import expressStaticGzip from 'express-static-gzip';

/** The build puts a hash of the content in the name of every file in these folders. */
const HASHED = /^\/(_expo\/static|assets)\//;
const TOP_LEVEL_FILE = /^\/[^/]*\.[^/]*$/;

function setCacheLife(response) {
  const lasting = HASHED.test(response.req.path);
  response.set('Cache-Control', lasting ? 'public, max-age=31536000, immutable' : 'no-cache');
}

/** A missing file must stay a 404, or a browser would keep the app's page under a script's name. */
function routePagesToIndex(request, response, next) {
  if (!HASHED.test(request.path) && !TOP_LEVEL_FILE.test(request.path)) request.url = '/index.html';
  next();
}

const notFound = (message) => (request, response) =>
  response.status(404).type('text').send(message);

/** Serves the built web app from `webRoot`, by its .br and .gz twins where the browser takes them. */
export function serveWebApp(webRoot) {
  if (!webRoot || !existsSync(path.join(webRoot, 'index.html'))) {
    return notFound('The web app is not built. Run "npm run build", then restart Vestry.');
  }
  const files = expressStaticGzip(webRoot, {
    enableBrotli: true,
    orderPreference: ['br'],
    index: false,
    serveStatic: { cacheControl: false, redirect: false, setHeaders: setCacheLife },
  });
  return Router().use(routePagesToIndex, files, notFound('Not found'));
}
