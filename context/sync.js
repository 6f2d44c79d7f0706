import debounce from 'lodash/debounce';
import noop from 'lodash/noop';
import throttle from 'lodash/throttle';
import { fetchByKey, getKeyName, getOccurrenceKey, KEYS } from '../utils/cacheKeys';
import { applyChanges } from './applyChanges';
import { getPrefetchKeys } from './prefetch';

const REVALIDATE_THROTTLE_MS = 150;
const PREFETCH_DEBOUNCE_MS = 700;
const RECONNECT_THROTTLE_MS = 3000;

/** The lists that a change to any meeting can affect. */
const MEETING_LIST_KEY_NAMES = [
  'upcoming',
  'month',
  'openActionItems',
  'doneActionItems',
  'deletedMeetings',
  'search',
];

/** Keeps the swr cache current: it revalidates after writes and live updates, and prefetches. */
export function createSync({ userId, api, cache, queue, connection }) {
  const freshKeys = new Set();
  const staleKeys = new Set();
  /** swr's `mutate`, or null while stopped. */
  let mutate = null;

  async function fetchKey(key) {
    freshKeys.add(key);
    try {
      const data = await fetchByKey(api, key);
      if (key === KEYS.upcoming) schedulePrefetch();
      return data;
    } catch (error) {
      if (error.isInaccessible) cache.delete(key);
      else freshKeys.delete(key);
      throw error;
    }
  }

  const findKeyToPrefetch = () =>
    mutate && getPrefetchKeys(cache).find((key) => !freshKeys.has(key));

  /** Stops at a transient error. The revalidation after a reconnect restarts it. */
  async function prefetchKeys() {
    for (let key = findKeyToPrefetch(); key; key = findKeyToPrefetch()) {
      try {
        await mutate(key, fetchKey(key));
      } catch (error) {
        if (!error.isInaccessible) return;
      }
    }
  }
  const schedulePrefetch = debounce(prefetchKeys, PREFETCH_DEBOUNCE_MS);

  // swr refetches mounted keys now, and the others on their next mount.
  const revalidateStaleKeys = throttle(() => {
    staleKeys.forEach((key) => mutate?.(key));
    staleKeys.clear();
  }, REVALIDATE_THROTTLE_MS);

  function invalidateKeys(isAffected) {
    // A key whose first prefetch is in flight is in freshKeys, but not yet in the cache.
    const affectedKeys = [...new Set([...cache.keys(), ...freshKeys])].filter(isAffected);
    affectedKeys.forEach((key) => freshKeys.delete(key));
    schedulePrefetch();
    return affectedKeys;
  }

  function scheduleRevalidation(isAffected) {
    invalidateKeys(isAffected).forEach((key) => staleKeys.add(key));
    revalidateStaleKeys();
  }

  const revalidateAll = () => Promise.all(invalidateKeys(() => true).map((key) => mutate?.(key)));

  function handleLiveUpdate({ topic, seriesId, occurrenceId }) {
    scheduleRevalidation((key) => {
      if (topic === 'note') return key === getOccurrenceKey(occurrenceId);
      if (topic !== 'meeting') return true;
      const keyName = getKeyName(key);
      if (keyName !== 'occurrence') return MEETING_LIST_KEY_NAMES.includes(keyName);
      const detail = cache.get(key)?.data;
      return !detail || detail.seriesId === seriesId;
    });
  }

  /** Mutating a key also makes swr discard any read of it that started before `change` was sent. */
  function handleChangeSent(change) {
    const { type, occurrenceId, seriesId } = change;
    for (const key of new Set([getOccurrenceKey(occurrenceId), ...cache.keys()])) {
      const data = cache.get(key)?.data;
      const updated = applyChanges(key, data, [change], { cache, userId });
      if (updated !== data) mutate(key, updated, { revalidate: false });
    }
    handleLiveUpdate({ topic: type === 'note' ? 'note' : 'meeting', seriesId, occurrenceId });
  }

  function resync() {
    queue.flush();
    scheduleRevalidation(() => true);
  }

  /** Starts with the `mutate` of swr's provider. Returns the stop function. */
  function start(providerMutate) {
    mutate = providerMutate;
    const stopQueue = queue.start(handleChangeSent);
    // If a proxy blocks one request and passes the others, every resync causes another reconnect.
    const resyncThrottled = throttle(resync, RECONNECT_THROTTLE_MS);
    const stopWatchingConnection = connection.onReconnect(resyncThrottled);
    // If the socket chunk fails to load, screens still revalidate on mount and focus.
    const subscription = api
      .subscribeToUpdates({ onUpdate: handleLiveUpdate, onConnect: resync })
      .catch(() => noop);
    schedulePrefetch();
    return () => {
      mutate = null;
      stopQueue();
      stopWatchingConnection();
      resyncThrottled.cancel();
      subscription.then((unsubscribe) => unsubscribe());
    };
  }

  return { fetchKey, start, resync, revalidateAll };
}
