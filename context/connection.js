import noop from 'lodash/noop';
import { createStore } from 'zustand/vanilla';

const PROBE_INTERVAL_MS = 3000;

/**
 * Tracks whether the server is reachable. Wi-Fi can be up while the server is not, so the result of
 * the last request decides, and a network event only triggers an early probe.
 */
export function createConnectionStore({ device, getHealth }) {
  const store = createStore(() => ({ isOffline: false }));
  let probeTimer;

  // The API client reports the result to setReachable, as it does for every request.
  const probeServer = () => getHealth().catch(noop);

  function setReachable(isReachable) {
    clearTimeout(probeTimer);
    if (!isReachable) probeTimer = setTimeout(probeServer, PROBE_INTERVAL_MS);
    store.setState({ isOffline: !isReachable });
  }

  device.watchNetwork((isConnected) => (isConnected ? probeServer() : setReachable(false)));

  return {
    ...store,
    setReachable,
    onReconnect: (listener) =>
      store.subscribe((state, previous) => previous.isOffline && !state.isOffline && listener()),
  };
}
