/**
 * `npm run test:browser`. Settings, from the environment:
 *
 *   CHROMIUM_PATH   the browser to run; by default `chromium` on PATH
 *   WEB_ROOT        an existing build to test; by default the app is built into .cache/browser/web
 */
import { existsSync } from 'node:fs';
import path from 'node:path';
import { defineConfig } from '@playwright/test';
import { TIME_ZONE } from './support/clock.js';
import { DESKTOP, PHONE } from './support/devices.js';

function findChromium() {
  const executablePath = process.env.PATH.split(path.delimiter)
    .map((directory) => path.join(directory, 'chromium'))
    .find(existsSync);
  if (!executablePath) throw new Error('chromium is not on PATH: install it, or set CHROMIUM_PATH');
  return executablePath;
}

export default defineConfig({
  globalSetup: './support/build.js',
  outputDir: '../../.cache/browser/results',
  fullyParallel: true,
  workers: '100%',
  forbidOnly: Boolean(process.env.CI),
  timeout: 60_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? findChromium() },
    locale: 'en-US',
    timezoneId: TIME_ZONE,
    // Precaching costs every test time, so only the specs about the service worker allow it.
    serviceWorkers: 'block',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'desktop', use: DESKTOP },
    { name: 'phone', use: PHONE, grep: /@phone/ },
  ],
});
