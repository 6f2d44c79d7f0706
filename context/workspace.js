import { deleteSharedFiles } from '../utils/saveFile';
import { openUserStorage } from '../utils/userStorage';
import { createCache } from './cache';
import { addCacheEviction } from './cacheEviction';
import { createPersistentStore } from './persistentStore';
import { createSync } from './sync';
import { createWriteQueue } from './writeQueue';

/**
 * Opens one user's state on this device. Signing out clears `cache` and `drafts`, and keeps
 * `queue` and `settings`.
 */
export async function openWorkspace({ userId, api, device, connection, feedback }) {
  const [cacheStorage, queueStorage, draftStorage, settingStorage] = await Promise.all(
    ['cache', 'queue', 'draft', 'setting'].map((name) => openUserStorage(device, name, userId)),
  );
  const cache = createCache(cacheStorage);
  const withCacheEviction = (storage) =>
    addCacheEviction(storage, cache, () => feedback.setStorageFull(true));

  const drafts = createPersistentStore(withCacheEviction(draftStorage));
  const settings = createPersistentStore(withCacheEviction(settingStorage));
  const queue = createWriteQueue({
    storage: withCacheEviction(queueStorage),
    api,
    device,
    feedback,
  });
  const sync = createSync({ userId, api, cache, queue, connection });

  function close() {
    queue.stopWatchingOtherTabs();
    deleteSharedFiles();
    return cache.close();
  }

  return { id: device.createId(), userId, api, cache, drafts, settings, queue, sync, close };
}
