import { existsSync } from 'node:fs';
import { STATUS_CODES } from 'node:http';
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
  const isFile = HASHED_PATH.test(request.path) || TOP_LEVEL_FILE.test(request.path);
  if (!isFile) request.url = '/index.html';
  next();
}

function sendError(response, status, message = STATUS_CODES[status]) {
  // express-static-gzip sets this header before it knows whether the file can be sent.
  response.removeHeader('Content-Encoding');
  response.status(status).set('Cache-Control', 'no-store').type('text').send(message);
}

/** Replaces Express's default error handler, which prints plain text into the JSON log. */
function handleFileError(error, request, response, _next) {
  const { status = 500 } = error;
  if (status >= 500) request.log.error({ err: error }, 'file not served');
  if (response.headersSent) response.destroy();
  else sendError(response, status);
}

/** Serves the built web app from `webRoot`, using its precompressed .br and .gz files. */
export function serveWebApp(webRoot) {
  if (!existsSync(path.join(webRoot, 'index.html'))) {
    const message = 'The web app is not built. Run "npm run build", then restart Vestry.';
    return (request, response) => sendError(response, 404, message);
  }
  const serveFile = expressStaticGzip(webRoot, {
    enableBrotli: true,
    orderPreference: ['br'],
    index: false,
    serveStatic: { cacheControl: false, redirect: false, setHeaders: setCacheControl },
  });
  const sendNotFound = (request, response) => sendError(response, 404);
  return Router().use(routePagesToIndex, serveFile, sendNotFound, handleFileError);
}
