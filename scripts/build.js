/** `npm run build [folder]`: the web app, with its service worker and compressed twins. */
import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { generateSW } from 'workbox-build';
import { exportApp } from './expo.js';

const COMPRESSIBLE = /\.(html|js|css|ttf|svg|webmanifest)$/;
const folder = process.argv[2] ?? 'dist';

async function compress(file) {
  const content = await readFile(file);
  await writeFile(`${file}.br`, await promisify(brotliCompress)(content));
  await writeFile(`${file}.gz`, await promisify(gzip)(content, { level: 9 }));
}

exportApp('--platform', 'web', '--output-dir', folder);

await generateSW({
  globDirectory: folder,
  globPatterns: ['**/*.{html,js,css,ttf,png,svg,webmanifest}'],
  // The defaults leave out node_modules/, which is in the path of the fonts.
  globIgnores: [],
  maximumFileSizeToCacheInBytes: 5_000_000,
  dontCacheBustURLsMatching: /^(_expo\/static|assets)\//,
  navigateFallback: '/index.html',
  navigateFallbackDenylist: [/^\/api\//],
  // A new release serves the next start. An open page is never reloaded unasked.
  skipWaiting: true,
  clientsClaim: true,
  inlineWorkboxRuntime: true,
  sourcemap: false,
  swDest: path.join(folder, 'sw.js'),
});

const names = await readdir(folder, { recursive: true });
await Promise.all(
  names.filter((name) => COMPRESSIBLE.test(name)).map((name) => compress(path.join(folder, name))),
);
