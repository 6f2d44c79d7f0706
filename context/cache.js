import sortBy from 'lodash/sortBy';
import { getKeyName } from '../utils/cacheKeys';

/** localStorage holds about five million characters, and Android's AsyncStorage six megabytes. */
export const CACHE_LIMITS = { entryCount: 300, characterCount: 1_500_000 };

const MEMORY_ONLY_KEY_NAMES = ['me', 'search'];
const TIMESTAMP_LENGTH = 13;

// An entry is its fetch time followed by its JSON, so entries can be sorted without parsing them.
const serializeEntry = (data) =>
  String(Date.now()).padStart(TIMESTAMP_LENGTH, '0') + JSON.stringify(data);
const getFetchTime = (entry) => Number(entry.slice(0, TIMESTAMP_LENGTH));
const parseEntry = (entry) => JSON.parse(entry.slice(TIMESTAMP_LENGTH));

/**
 * Creates an swr cache provider that persists to `storage`. Entries are parsed on first use.
 * The least recently fetched entries are evicted first.
 */
export function createCache(storage) {
  const states = new Map();
  const persisted = new Map(sortBy(storage.initialEntries, ([, entry]) => getFetchTime(entry)));
  let isOpen = true;

  function evictEntry(key) {
    if (persisted.delete(key)) storage.removeItem(key);
  }

  function enforceLimits() {
    const { entryCount, characterCount } = CACHE_LIMITS;
    let totalLength = [...persisted.values()].reduce((sum, entry) => sum + entry.length, 0);
    for (const [key, entry] of persisted) {
      if (persisted.size <= entryCount && totalLength <= characterCount) return;
      totalLength -= entry.length;
      evictEntry(key);
    }
  }

  function evictAll() {
    persisted.clear();
    return storage.clear();
  }

  function persistEntry(key, data) {
    if (!isOpen || MEMORY_ONLY_KEY_NAMES.includes(getKeyName(key))) return;
    const entry = serializeEntry(data);
    persisted.delete(key);
    persisted.set(key, entry);
    storage.setItem(key, entry).catch(evictAll);
    enforceLimits();
  }

  function get(key) {
    if (!states.has(key) && persisted.has(key)) {
      states.set(key, { data: parseEntry(persisted.get(key)) });
    }
    return states.get(key);
  }

  function set(key, state) {
    const previous = get(key);
    // swr keeps the same `data` object when a refetch is equal. The timestamp must still advance.
    const wasFetched = previous?.isValidating && !state.isValidating;
    states.set(key, state);
    if (state.data === undefined) evictEntry(key);
    else if (state.data !== previous?.data || wasFetched) persistEntry(key, state.data);
  }

  return {
    get,
    set,
    delete: (key) => set(key, {}),
    keys: () => states.keys(),
    evictAll,
    /** Clears the persisted entries, and stops in-flight responses from being persisted. */
    close() {
      isOpen = false;
      return evictAll();
    },
  };
}
