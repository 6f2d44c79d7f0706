import { randomUUID } from 'node:crypto';
import noop from 'lodash/noop';

/**
 * Creates a phone's or browser's storage, which outlives app instances and is shared by tabs.
 * A write takes `writeDelayMs`, and fails if the values would exceed `capacity` characters.
 */
export function createFakeHardware({ entries = {}, writeDelayMs = 0 } = {}) {
  return {
    values: new Map(Object.entries(entries)),
    capacity: Infinity,
    writeDelayMs,
    storageWatchers: new Set(),
    lockPromise: Promise.resolve(),
  };
}

export const countCharacters = (values) => [...values].reduce((sum, { length }) => sum + length, 0);

/** Creates the `device` of one app instance. After `kill()`, its unfinished writes never happen. */
export function createFakeDevice(hardware) {
  const { values, storageWatchers } = hardware;
  let isKilled = false;
  let releaseLocks;
  const killPromise = new Promise((resolve) => {
    releaseLocks = resolve;
  });

  /** A null `value` removes the keys. */
  async function writeKeys(keys, value) {
    await new Promise((resolve) => setTimeout(() => isKilled || resolve(), hardware.writeDelayMs));
    for (const key of keys) {
      const growth = (value?.length ?? 0) - (values.get(key)?.length ?? 0);
      if (growth > 0 && countCharacters(values.values()) + growth > hardware.capacity) {
        throw new Error('database or disk is full');
      }
      if (value === null) values.delete(key);
      else values.set(key, value);
      for (const { owner, listener } of storageWatchers) {
        if (owner !== storage) setTimeout(listener, 0, key, value);
      }
    }
  }

  const storage = {
    getAllKeys: async () => [...values.keys()],
    getItem: async (key) => values.get(key) ?? null,
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
    setItem: (key, value) => writeKeys([key], value),
    removeItem: (key) => writeKeys([key], null),
    multiRemove: (keys) => writeKeys(keys, null),
  };

  return {
    storage,
    secureStorage: storage,
    createId: randomUUID,
    watchNetwork: () => noop,
    watchIdle: () => noop,
    watchOtherTabs(listener) {
      const watcher = { owner: storage, listener: (...event) => isKilled || listener(...event) };
      storageWatchers.add(watcher);
      return () => storageWatchers.delete(watcher);
    },
    runWithLock(lockName, task) {
      hardware.lockPromise = hardware.lockPromise.then(() => Promise.race([task(), killPromise]));
      return hardware.lockPromise;
    },
    kill() {
      isKilled = true;
      releaseLocks();
    },
  };
}
