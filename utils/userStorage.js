/**
 * Opens one user's `namespace` of the device storage. Each entry has its own key,
 * "namespace:userId:name", so that two tabs never overwrite each other's entries.
 */
export async function openUserStorage(device, namespace, userId) {
  const { storage } = device;
  const prefix = `${namespace}:${userId}:`;
  const listKeys = async () => (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
  const entries = await storage.multiGet(await listKeys());

  return {
    /** The `[name, json]` pairs that were stored when the namespace was opened. */
    initialEntries: entries.map(([key, json]) => [key.slice(prefix.length), json]),
    setItem: (name, json) => storage.setItem(prefix + name, json),
    removeItem: (name) => storage.removeItem(prefix + name),
    clear: async () => storage.multiRemove(await listKeys()),
    /** Calls `listener(name, json)` for each write by another tab. `json` is null on removal. */
    watchOtherTabs: (listener) =>
      device.watchOtherTabs((key, json) => {
        if (key.startsWith(prefix)) listener(key.slice(prefix.length), json);
      }),
  };
}
