import { existsSync } from 'node:fs';
import path from 'node:path';
import { Router } from 'express';
import expressStaticGzip from 'express-static-gzip';

/** Every file name in these directories contains a content hash. */
const HASHED_PATH = /^\/(_expo\/static|assets)\//;
const TOP_LEVEL_FILE = /^\/[^/]*\.[^/]*$/;

function setCacheControl(response) {
  const isImmutable = HASHED_PATH.test(response.req.path);
  response.set('Cache-Control', isImmutable ? 'public, max-age=31536000, immutable' : 'no-cache');
}

/** A missing file stays a 404; otherwise a browser would cache index.html under a script's URL. */
function routePagesToIndex(request, response, next) {
  if (!HASHED_PATH.test(request.path) && !TOP_LEVEL_FILE.test(request.path))
    request.url = '/index.html';
  next();
}

const createNotFoundHandler = (message) => (request, response) =>
  response.status(404).type('text').send(message);

/** Serves the built web app from `webRoot`, using its precompressed .br and .gz files. */
export function serveWebApp(webRoot) {
  if (!webRoot || !existsSync(path.join(webRoot, 'index.html'))) {
    return createNotFoundHandler(
      'The web app is not built. Run "npm run build", then restart Vestry.',
    );
  }
  const files = expressStaticGzip(webRoot, {
    enableBrotli: true,
    orderPreference: ['br'],
    index: false,
    serveStatic: { cacheControl: false, redirect: false, setHeaders: setCacheControl },
  });
  return Router().use(routePagesToIndex, files, createNotFoundHandler('Not found'));
}
