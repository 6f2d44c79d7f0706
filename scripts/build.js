/** `npm run build [outputDirectory]`: exports the web app, with a service worker, precompressed. */
import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { generateSW } from 'workbox-build';
import { exportApp } from './expo.js';

const COMPRESSIBLE = /\.(html|js|css|ttf|svg|webmanifest)$/;
const outputDirectory = process.argv[2] ?? 'dist';

const listFiles = async (pattern) =>
  (await readdir(outputDirectory, { recursive: true })).filter((name) => pattern.test(name));

/** Without these links, the fonts are requested only after the entry script has run. */
async function addFontPreloads() {
  const links = (await listFiles(/\.ttf$/)).map(
    (name) => `<link rel="preload" as="font" fetchpriority="low" crossorigin href="/${name}">`,
  );
  const indexFile = path.join(outputDirectory, 'index.html');
  const html = await readFile(indexFile, 'utf8');
  await writeFile(indexFile, html.replace('</body>', `${links.join('\n')}\n</body>`));
}

async function compressFile(name) {
  const file = path.join(outputDirectory, name);
  const content = await readFile(file);
  await writeFile(`${file}.br`, await promisify(brotliCompress)(content));
  await writeFile(`${file}.gz`, await promisify(gzip)(content, { level: 9 }));
}

exportApp('--platform', 'web', '--output-dir', outputDirectory);
await addFontPreloads();

await generateSW({
  globDirectory: outputDirectory,
  globPatterns: ['**/*.{html,js,css,ttf,png,svg,webmanifest}'],
  // The default ignores node_modules/, which is in the path of the fonts.
  globIgnores: [],
  maximumFileSizeToCacheInBytes: 5_000_000,
  dontCacheBustURLsMatching: /^(_expo\/static|assets)\//,
  navigateFallback: '/index.html',
  navigateFallbackDenylist: [/^\/api\//],
  // A new release serves the next page load. An open page is never reloaded automatically.
  skipWaiting: true,
  clientsClaim: true,
  inlineWorkboxRuntime: true,
  sourcemap: false,
  swDest: path.join(outputDirectory, 'sw.js'),
});

await Promise.all((await listFiles(COMPRESSIBLE)).map(compressFile));
