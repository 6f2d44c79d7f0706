/**
 * `npm run test:browser`. Settings, from the environment:
 *
 *   CHROMIUM_PATH   the browser to run; by default `chromium-headless-shell` or `chromium` on PATH
 *   WEB_ROOT        an existing build to test; by default the app is built into .cache/browser/web
 */
import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { findChromium } from '../support/chromium.js';
import { TIME_ZONE } from './support/clock.js';
import { DESKTOP, PHONE } from './support/devices.js';

const MAX_WORKER_COUNT = 5;

export default defineConfig({
  globalSetup: './support/build.js',
  outputDir: '../../.cache/browser/results',
  fullyParallel: true,
  // The extra worker uses the time that the others spend waiting for debounces and timeouts.
  workers: Math.min(availableParallelism() + 1, MAX_WORKER_COUNT),
  forbidOnly: Boolean(process.env.CI),
  timeout: 60_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    launchOptions: { executablePath: findChromium() },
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
