const HOUR_MS = 3_600_000;
const tryAgainLater = () => {};

/** Keeps the app on the device, and calls `onRelease(reload)` when a newer one has been fetched. */
export function watchForRelease(onRelease) {
  const { serviceWorker } = navigator;
  // Only `npm run build` makes the worker, and some private windows have no place for one.
  if (__DEV__ || !serviceWorker) return;

  let isInstalled = Boolean(serviceWorker.controller);
  serviceWorker.addEventListener('controllerchange', () => {
    if (isInstalled) onRelease(() => window.location.reload());
    isInstalled = true;
  });

  const check = () =>
    serviceWorker
      .register('/sw.js')
      .then((registration) => registration.update())
      .catch(tryAgainLater);
  window.addEventListener('load', check);
  window.addEventListener('focus', check);
  setInterval(check, HOUR_MS);
}
