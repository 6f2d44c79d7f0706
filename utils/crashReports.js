let reporter = null;

/** Sentry is large, so it is bundled only where a DSN is set, and then loads behind the app. */
export function startCrashReports() {
  if (process.env.EXPO_PUBLIC_SENTRY_DSN) {
    reporter = import('./sentry').then(({ startSentry }) =>
      startSentry(process.env.EXPO_PUBLIC_SENTRY_DSN),
    );
  }
}

/** For a fault in the app that was caught. An uncaught one is reported by itself. */
export function reportCrash(error) {
  console.error(error);
  reporter?.then((report) => report(error));
}
