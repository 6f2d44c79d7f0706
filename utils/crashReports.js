// Installs the chunk loader that import() needs. Inline requires would otherwise defer it.
import 'expo';
import noop from 'lodash/noop';

let sentryPromise = null;

/** Sentry is large, so it is bundled only if a DSN is set, and is then loaded lazily. */
export function startCrashReports() {
  if (process.env.EXPO_PUBLIC_SENTRY_DSN) {
    // If the connection drops while the chunk loads, this start reports nothing.
    sentryPromise = import('./sentry').then(
      ({ startSentry }) => startSentry(process.env.EXPO_PUBLIC_SENTRY_DSN),
      () => noop,
    );
  }
}

/** Reports a caught `error`. Sentry's global handlers report uncaught ones. */
export function reportCrash(error) {
  console.error(error);
  sentryPromise?.then((captureException) => captureException(error));
}
