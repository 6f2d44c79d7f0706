import { openUserStorage } from '../utils/userStorage';
import { createCache } from './cache';
import { createPersistentStore } from './persistentStore';
import { createSync } from './sync';
import { createWriteQueue } from './writeQueue';

const STORAGE_FULL_MESSAGE =
  'This device is out of storage. Keep Vestry open until your changes are sent.';

/**
 * Opens one user's state on this device. Signing out clears `cache` and `drafts`, and keeps
 * `queue` and `settings`.
 */
export async function openWorkspace({ userId, api, device, connection, feedback }) {
  const [cacheStorage, queueStorage, draftStorage, settingStorage] = await Promise.all(
    ['cache', 'queue', 'draft', 'setting'].map((name) => openUserStorage(device, name, userId)),
  );
  const cache = createCache(cacheStorage);

  /** Wraps `setItem` to evict the cache when the device is full. It resolves to true if stored. */
  const addCacheEviction = (storage) => ({
    ...storage,
    async setItem(name, json) {
      const write = () => storage.setItem(name, json);
      try {
        await write().catch(() => cache.evictAll().then(write));
        return true;
      } catch {
        feedback.showError(STORAGE_FULL_MESSAGE);
        return false;
      }
    },
  });

  const drafts = createPersistentStore(addCacheEviction(draftStorage));
  const settings = createPersistentStore(addCacheEviction(settingStorage));
  const queue = createWriteQueue({
    storage: addCacheEviction(queueStorage),
    api,
    device,
    feedback,
  });
  const sync = createSync({ userId, api, cache, queue, connection });
  return { id: device.createId(), userId, api, cache, drafts, settings, queue, sync };
}
