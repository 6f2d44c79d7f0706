import debounce from 'lodash/debounce';
import { ApiError } from '../utils/apiError';
import { reportCrash } from '../utils/crashReports';
import { createChangeStore } from './changeStore';
import { CHANGE_TYPES, getTargetKey, isValidChange } from './changeTypes';
import { createStaleEditGuard } from './staleEdits';

const NOTE_DEBOUNCE_MS = 1000;
const OTHER_TAB_DELAY_MS = 3000;
const getBackoffMs = (failureCount) => Math.min(1000 * 2 ** failureCount, 30_000);

/** The single path of every offline-capable write: persist it, publish it, send it in order. */
export function createWriteQueue({ storage, api, device, feedback }) {
  const changeStore = createChangeStore(storage);
  const { store, findLatest, saveChange, removeChange } = changeStore;
  const { recordMerge, rebaseEdit } = createStaleEditGuard();
  const debouncedTargets = new Set();
  /** Null while the queue is stopped. */
  let onSent = null;
  let sendPromise = null;
  let failureCount = 0;
  let retryTimer;

  const findNextChange = () =>
    store
      .getState()
      .pending.find(
        (change) => isValidChange(change) && !debouncedTargets.has(getTargetKey(change)),
      );

  async function sendChange(change) {
    const { prepareRequest, sendRequest, mergeResponse } = CHANGE_TYPES[change.type];
    const request = prepareRequest?.(change) ?? change;
    if (request !== change) await saveChange(request);
    const response = await sendRequest(api, request);

    const latestChange = findLatest(request);
    if (!latestChange) return;
    const result = mergeResponse?.(response, request, latestChange) ?? { change, isComplete: true };
    if (change.type === 'note') {
      recordMerge(change.occurrenceId, latestChange.body, result.change.body);
    }
    if (result.message && onSent) feedback.showToast(result.message);
    if (result.isComplete) {
      onSent?.(result.change);
      removeChange(result.change);
    } else {
      await saveChange(result.change);
    }
  }

  /** Marks `change` as rejected if `error` is permanent, and rethrows it otherwise. */
  async function handleSendError(change, error) {
    if (!(error instanceof ApiError) || error.isTransient || error.status === 401) throw error;
    const latestChange = findLatest(change);
    if (latestChange) await saveChange({ ...latestChange, error: error.message });
  }

  async function drainQueue() {
    try {
      for (let change = findNextChange(); change; change = findNextChange()) {
        await sendChange(change).catch((error) => handleSendError(change, error));
      }
      failureCount = 0;
    } catch (error) {
      if (!(error instanceof ApiError)) reportCrash(error);
      if (onSent) retryTimer = setTimeout(sendPending, getBackoffMs(failureCount));
      failureCount += 1;
    }
    sendPromise = null;
    store.setState({ isRetrying: failureCount > 0 });
  }

  function sendPending() {
    clearTimeout(retryTimer);
    // Deferred by a microtask, so that drainQueue resets sendPromise only after it is assigned.
    sendPromise ??= Promise.resolve().then(() => device.runWithLock('writeQueue', drainQueue));
    return sendPromise;
  }

  /** Sends every pending change now, debounced notes included. */
  function flush() {
    flushDebounced.cancel();
    debouncedTargets.clear();
    return sendPending();
  }

  const flushDebounced = debounce(flush, NOTE_DEBOUNCE_MS);
  // Each tab sends its own changes. This covers a tab that is closed before it can.
  const sendForOtherTab = debounce(sendPending, OTHER_TAB_DELAY_MS);
  // This cannot wait for `start`: a change that another tab removed until then would be resent.
  const stopWatchingOtherTabs = changeStore.watchOtherTabs({
    onSent: (change) => onSent?.(change),
    onSaved: sendForOtherTab,
  });

  function appendChange(change) {
    // `createdAt` orders the queue, so it must increase even if the device clock is set back.
    const { pending, rejected } = store.getState();
    const lastCreatedAt = Math.max(pending.at(-1)?.createdAt ?? 0, rejected.at(-1)?.createdAt ?? 0);
    const createdAt = Math.max(Date.now(), lastCreatedAt + 1);
    return saveChange({ ...change, id: device.createId(), createdAt });
  }

  /** Starts sending, and calls `listener(change)` after each success. Returns the stop function. */
  function start(listener) {
    onSent = listener;
    sendPending();
    return () => {
      onSent = null;
      clearTimeout(retryTimer);
      flushDebounced.cancel();
      sendForOtherTab.cancel();
    };
  }

  return {
    ...store,
    start,
    flush,
    addChange: (change) => appendChange(change).then(sendPending),

    /** Persists one edit of a note. `serverNote` is the cached Note that the field was showing. */
    editNote(occurrenceId, typedBody, serverNote) {
      const body = rebaseEdit(occurrenceId, typedBody);
      const newChange = { type: 'note', occurrenceId, base: serverNote };
      debouncedTargets.add(getTargetKey(newChange));
      flushDebounced();
      return appendChange({ ...(findLatest(newChange) ?? newChange), body });
    },

    removeChange,
    clear: changeStore.clear,
    stopWatchingOtherTabs,
  };
}
