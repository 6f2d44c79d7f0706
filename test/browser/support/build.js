import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { PROJECT_ROOT } from '../../support/process.js';
import { CRASH_REPORT_DSN } from './crashListener.js';

export const WEB_ROOT = path.resolve(PROJECT_ROOT, process.env.WEB_ROOT ?? '.cache/browser/web');

/** Builds the app once for the whole suite, with crash reports on. dist/ is left alone. */
export default function buildWebApp() {
  if (process.env.WEB_ROOT) return;
  execFileSync(process.execPath, ['scripts/build.js', WEB_ROOT], {
    cwd: PROJECT_ROOT,
    env: { ...process.env, EXPO_PUBLIC_SENTRY_DSN: CRASH_REPORT_DSN },
    stdio: 'inherit',
  });
}
