import { setImmediate as flushPromises } from 'node:timers/promises';
import { act } from '@testing-library/react-native';

/** Longer than the queue's longest backoff plus a request timeout. */
export const RETRY_WINDOW_MS = 50_000;

/**
 * Advances the fake clock, running every timer, promise and render that becomes due.
 * jest.advanceTimersByTimeAsync would do the same, but waits a real millisecond for each timer.
 */
export const advanceTime = (durationMs) =>
  act(async () => {
    await flushPromises();
    let isFinished = false;
    setTimeout(() => {
      isFinished = true;
    }, durationMs);
    while (!isFinished) {
      jest.advanceTimersToNextTimer();
      await flushPromises();
    }
  });
