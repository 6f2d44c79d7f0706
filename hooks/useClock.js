import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { toDay } from '../utils/dates';

const MINUTE_MS = 60_000;
const POLL_INTERVAL_MS = 5000;

/** Timers are suspended while the device sleeps, so the clock is also read on resume. */
function subscribeToClock(listener) {
  const timer = setInterval(listener, POLL_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', listener);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

const getCurrentMinute = () => Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;
const getToday = () => toDay(Date.now());

/** The current time in milliseconds, rounded down to the minute. */
export const useCurrentMinute = () => useSyncExternalStore(subscribeToClock, getCurrentMinute);

/** The device's date as YYYY-MM-DD. It updates at midnight. */
export const useToday = () => useSyncExternalStore(subscribeToClock, getToday);
