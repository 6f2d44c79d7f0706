import { createStore } from 'zustand/vanilla';

const PROBE_EVERY_MS = 3000;

/**
 * Whether the server can be reached. Wi-Fi can be up with no server behind it, so the last call's
 * outcome decides, and the device's own word only hurries that along.
 */
export function createConnection({ device, probe }) {
  const store = createStore(() => ({ offline: false }));
  let nextProbe;

  // The api reports the outcome of this call, as of any other.
  const probeNow = () => probe().catch(() => {});

  function setReachable(reachable) {
    clearTimeout(nextProbe);
    if (!reachable) nextProbe = setTimeout(probeNow, PROBE_EVERY_MS);
    store.setState({ offline: !reachable });
  }

  device.watchNetwork((connected) => (connected ? probeNow() : setReachable(false)));

  return {
    ...store,
    setReachable,
    onReconnect: (listener) =>
      store.subscribe((now, before) => before.offline && !now.offline && listener()),
  };
}
