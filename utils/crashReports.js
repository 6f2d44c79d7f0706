let sentryPromise = null;

/** Sentry is large, so it is bundled only if a DSN is set, and is then loaded lazily. */
export function startCrashReports() {
  if (process.env.EXPO_PUBLIC_SENTRY_DSN) {
    sentryPromise = import('./sentry').then(({ startSentry }) =>
      startSentry(process.env.EXPO_PUBLIC_SENTRY_DSN),
    );
  }
}

/** Reports a caught `error`. Sentry's global handlers report uncaught ones. */
export function reportCrash(error) {
  console.error(error);
  sentryPromise?.then((captureException) => captureException(error));
}
