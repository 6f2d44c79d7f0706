import debounce from 'lodash/debounce';
import throttle from 'lodash/throttle';
import { fetchKey, keys, nameOfKey } from '../utils/cacheKeys';
import { keysToFetchAhead } from './fetchAhead';
import { overlay } from './overlay';

const REFRESH_GAP_MS = 150;
const FETCH_AHEAD_PAUSE_MS = 700;

const ABOUT_MEETINGS = [
  'upcoming',
  'month',
  'openActionItems',
  'doneActionItems',
  'deletedMeetings',
  'search',
];

/** Keeps swr's cache in step with the server: after writes, on live updates, and ahead of need. */
export function createSync({ userId, api, cache, queue, connection }) {
  const fresh = new Set();
  const stale = new Set();
  let mutate = null;

  async function fetch(key) {
    fresh.add(key);
    try {
      return await fetchKey(api, key);
    } catch (error) {
      if (error.isGone) cache.delete(key);
      else fresh.delete(key);
      throw error;
    } finally {
      if (key === keys.upcoming) fetchAheadSoon();
    }
  }

  const nextToFetchAhead = () => mutate && keysToFetchAhead(cache).find((key) => !fresh.has(key));

  /** It stops at a failure that may pass. The refresh that follows the outage starts it again. */
  async function fetchAhead() {
    for (let key = nextToFetchAhead(); key; key = nextToFetchAhead()) {
      await mutate(key, fetch(key), { throwOnError: false });
      if (!fresh.has(key)) return;
    }
  }
  const fetchAheadSoon = debounce(fetchAhead, FETCH_AHEAD_PAUSE_MS);

  // swr fetches the keys that a screen is using, and the others when one next does.
  const refreshStale = throttle(() => {
    stale.forEach((key) => mutate?.(key));
    stale.clear();
  }, REFRESH_GAP_MS);

  function markStale(isAffected) {
    const affected = [...cache.keys()].filter(isAffected);
    affected.forEach((key) => fresh.delete(key));
    fetchAheadSoon();
    return affected;
  }

  function refreshSoon(isAffected) {
    markStale(isAffected).forEach((key) => stale.add(key));
    refreshStale();
  }

  const refreshAll = () => Promise.all(markStale(() => true).map((key) => mutate?.(key)));

  function onLiveUpdate({ topic, seriesId, occurrenceId }) {
    refreshSoon((key) => {
      if (topic === 'note') return key === keys.occurrence(occurrenceId);
      if (topic !== 'meeting') return true;
      if (nameOfKey(key) !== 'occurrence') return ABOUT_MEETINGS.includes(nameOfKey(key));
      return (cache.get(key).data?.seriesId ?? seriesId) === seriesId;
    });
  }

  /** Writing to a key also makes swr drop any read of it that began before the change arrived. */
  function onSent(change) {
    const { kind, occurrenceId, seriesId = change.actionItem?.seriesId } = change;
    for (const key of new Set([keys.occurrence(occurrenceId), ...cache.keys()])) {
      const before = cache.get(key)?.data;
      const after = overlay(key, before, [change], { cache, userId });
      if (after !== before) mutate(key, after, { revalidate: false });
    }
    onLiveUpdate({ topic: kind === 'note' ? 'note' : 'meeting', seriesId, occurrenceId });
  }

  function catchUp() {
    queue.sendNow();
    refreshSoon(() => true);
  }

  /** Runs, with the `mutate` of swr's provider, until the function that it gives is called. */
  function start(boundMutate) {
    mutate = boundMutate;
    const stops = [queue.start(onSent), connection.onReconnect(catchUp)];
    // Live updates are an extra: if their code cannot be fetched, screens still refresh on opening.
    const listening = api.listen({ onChange: onLiveUpdate, onConnect: catchUp }).catch(() => null);
    fetchAheadSoon();
    return () => {
      mutate = null;
      stops.forEach((stop) => stop());
      listening.then((stop) => stop?.());
    };
  }

  return { fetch, start, catchUp, refreshAll };
}
