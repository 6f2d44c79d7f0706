import { nameOfKey } from '../utils/cacheKeys';

/** A browser gives a site about five million characters, and Android six megabytes. */
export const CACHE_LIMIT = { entries: 300, characters: 1_500_000 };

const NEVER_STORED = ['me', 'search'];
const STAMP_LENGTH = 13;

/**
 * swr's cache, kept on the device too. An entry is stored as the time it was last fetched and then
 * its JSON, which is parsed only when a screen asks for it. The oldest go first.
 */
export function createCache(shelf) {
  const states = new Map();
  const stored = new Map([...shelf.entries].sort(([, a], [, b]) => (a < b ? -1 : 1)));
  let isOpen = true;

  function unstore(key) {
    if (stored.delete(key)) shelf.remove(key);
  }

  function trim() {
    let characters = [...stored.values()].reduce((sum, entry) => sum + entry.length, 0);
    for (const [key, entry] of stored) {
      if (stored.size <= CACHE_LIMIT.entries && characters <= CACHE_LIMIT.characters) return;
      characters -= entry.length;
      unstore(key);
    }
  }

  function makeRoom() {
    stored.clear();
    return shelf.clear();
  }

  function store(key, data) {
    if (!isOpen || NEVER_STORED.includes(nameOfKey(key))) return;
    const entry = String(Date.now()).padStart(STAMP_LENGTH, '0') + JSON.stringify(data);
    stored.delete(key);
    stored.set(key, entry);
    shelf.put(key, entry).catch(makeRoom);
    trim();
  }

  function get(key) {
    if (!states.has(key) && stored.has(key)) {
      states.set(key, { data: JSON.parse(stored.get(key).slice(STAMP_LENGTH)) });
    }
    return states.get(key);
  }

  function set(key, state) {
    const before = get(key);
    // A fetch that finds nothing new keeps the same data, and still shows that the entry is in use.
    const wasFetched = before?.isValidating && !state.isValidating;
    states.set(key, state);
    if (state.data === undefined) unstore(key);
    else if (state.data !== before?.data || wasFetched) store(key, state.data);
  }

  return {
    get,
    set,
    delete: (key) => set(key, {}),
    keys: () => states.keys(),
    makeRoom,
    /** Empties the device's copy for good: a reply that is still on its way is not stored. */
    close() {
      isOpen = false;
      return makeRoom();
    },
  };
}
