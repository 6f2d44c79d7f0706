import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import throttle from 'lodash/throttle';

export const SERVER_URL = window.location.origin;

const LAST_ACTIVE = 'lastActive';
const IDLE_CHECK_MS = 5000;

function listenTo(types, listener) {
  const listening = new AbortController();
  const options = { capture: true, passive: true, signal: listening.signal };
  for (const type of types) window.addEventListener(type, listener, options);
  return () => listening.abort();
}

/** The last activity is stored, so that it counts across tabs, sleep and a closed browser. */
function watchIdle({ since, limitMs }, onIdle) {
  const isIdle = () => Date.now() - Math.max(since, localStorage.getItem(LAST_ACTIVE)) >= limitMs;
  const check = () => isIdle() && onIdle();
  const noteActivity = () => (isIdle() ? onIdle() : localStorage.setItem(LAST_ACTIVE, Date.now()));

  queueMicrotask(check);
  const timer = setInterval(check, IDLE_CHECK_MS);
  const stopListening = listenTo(
    ['pointerdown', 'pointermove', 'keydown', 'input', 'wheel'],
    throttle(noteActivity, IDLE_CHECK_MS, { trailing: false }),
  );
  return () => {
    clearInterval(timer);
    stopListening();
  };
}

/** What the stores need of a browser. */
export const device = {
  storage: AsyncStorage,
  // Browsers have no secure store. The server's Content-Security-Policy guards this one.
  secrets: AsyncStorage,
  newId: randomUUID,
  // NetInfo ignores these two events in Chromium, and so misses a connection's return.
  watchNetwork: (listener) => listenTo(['online', 'offline'], () => listener(navigator.onLine)),
  watchOtherTabs: (listener) =>
    listenTo(['storage'], ({ key, newValue }) => key && listener(key, newValue)),
  watchIdle,
  exclusively: (name, task) => navigator.locks.request(name, task),
};
