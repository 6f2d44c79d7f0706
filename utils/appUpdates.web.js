import noop from 'lodash/noop';

const CHECK_INTERVAL_MS = 3_600_000;

/** Registers the service worker, and calls `onUpdate(reload)` once a new release is installed. */
export function watchAppUpdates(onUpdate) {
  const { serviceWorker } = navigator;
  // Only `npm run build` generates sw.js, and some private windows lack the API.
  if (__DEV__ || !serviceWorker) return;

  let hasController = Boolean(serviceWorker.controller);
  serviceWorker.addEventListener('controllerchange', () => {
    if (hasController) onUpdate(() => window.location.reload());
    hasController = true;
  });

  // A check fails offline, and the next one retries.
  const checkForUpdate = () =>
    serviceWorker
      .register('/sw.js')
      .then((registration) => registration.update())
      .catch(noop);
  window.addEventListener('load', checkForUpdate);
  window.addEventListener('focus', checkForUpdate);
  setInterval(checkForUpdate, CHECK_INTERVAL_MS);
}
