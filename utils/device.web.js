import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import throttle from 'lodash/throttle';

export const SERVER_URL = window.location.origin;

const LAST_ACTIVE_KEY = 'lastActiveAt';
const IDLE_CHECK_INTERVAL_MS = 5000;

function addWindowListeners(eventTypes, listener) {
  const controller = new AbortController();
  const options = { capture: true, passive: true, signal: controller.signal };
  for (const eventType of eventTypes) window.addEventListener(eventType, listener, options);
  return () => controller.abort();
}

/** The last activity time is persisted, so the timeout spans tabs, sleep and browser restarts. */
function watchIdle({ startedAt, timeoutMs }, onIdle) {
  const isIdle = () =>
    Date.now() - Math.max(startedAt, localStorage.getItem(LAST_ACTIVE_KEY)) >= timeoutMs;
  const checkIdle = () => isIdle() && onIdle();
  const recordActivity = () =>
    isIdle() ? onIdle() : localStorage.setItem(LAST_ACTIVE_KEY, Date.now());

  queueMicrotask(checkIdle);
  const timer = setInterval(checkIdle, IDLE_CHECK_INTERVAL_MS);
  const removeListeners = addWindowListeners(
    ['pointerdown', 'pointermove', 'keydown', 'input', 'wheel'],
    throttle(recordActivity, IDLE_CHECK_INTERVAL_MS, { trailing: false }),
  );
  return () => {
    clearInterval(timer);
    removeListeners();
  };
}

/** The platform services that the stores use, in a browser. */
export const device = {
  storage: AsyncStorage,
  // Browsers have no secure store. The server's Content-Security-Policy protects localStorage.
  secureStorage: AsyncStorage,
  createId: randomUUID,
  // In Chromium, NetInfo ignores these two events and so misses a reconnect.
  watchNetwork: (listener) =>
    addWindowListeners(['online', 'offline'], () => listener(navigator.onLine)),
  watchOtherTabs: (listener) =>
    addWindowListeners(['storage'], ({ key, newValue }) => key && listener(key, newValue)),
  watchIdle,
  runWithLock: (lockName, task) => navigator.locks.request(lockName, task),
};
