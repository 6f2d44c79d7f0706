/**
 * Wraps `storage` so that a write to a full device evicts `cache` and is retried. `setItem` resolves
 * to true if the value is stored. If the retry fails too, it calls `onFull`.
 */
export function addCacheEviction(storage, cache, onFull) {
  /** The latest unfinished write of each name. A retry must not undo a later write or removal. */
  const pendingValues = new Map();

  async function setItem(name, json) {
    pendingValues.set(name, json);
    const isLatest = () => pendingValues.get(name) === json;
    const writeValue = () => storage.setItem(name, json).then(() => true);
    const retryWrite = () => cache.evictAll().then(() => isLatest() && writeValue());
    try {
      return await writeValue().catch(retryWrite);
    } catch {
      onFull();
      return false;
    } finally {
      if (isLatest()) pendingValues.delete(name);
    }
  }

  function removeItem(name) {
    pendingValues.delete(name);
    return storage.removeItem(name);
  }

  return { ...storage, setItem, removeItem };
}
