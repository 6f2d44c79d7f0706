import { openShelf } from '../utils/shelf';
import { createCache } from './cache';
import { createDrafts } from './drafts';
import { createSync } from './sync';
import { createWriteQueue } from './writeQueue';

const STORAGE_FULL = 'This device is out of storage. Keep Vestry open until your changes are sent.';

/** All that belongs to one signed-in person on this device. */
export async function openWorkspace({ user, api, device, connection, feedback }) {
  const [cacheShelf, queueShelf, draftShelf] = await Promise.all(
    ['cache', 'queue', 'draft'].map((kind) => openShelf(device, kind, user.id)),
  );
  const cache = createCache(cacheShelf);

  /** What a person typed outranks the cache, which gives up its room when the storage is full. */
  const outrankingCache = (shelf) => ({
    ...shelf,
    put: (name, json) =>
      shelf
        .put(name, json)
        .catch(() => cache.makeRoom().then(() => shelf.put(name, json)))
        .then(
          () => true,
          () => {
            feedback.showProblem(STORAGE_FULL);
            return false;
          },
        ),
  });

  const drafts = createDrafts(outrankingCache(draftShelf));
  const queue = createWriteQueue({ shelf: outrankingCache(queueShelf), api, device, feedback });
  const sync = createSync({ userId: user.id, api, cache, queue, connection });
  return { user, api, cache, drafts, queue, sync };
}
