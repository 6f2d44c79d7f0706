/**
 * The part of the device's storage that holds one kind of thing for one user. Each entry is JSON
 * under a key of its own, "kind:userId:name", so that two tabs never overwrite each other's.
 */
export async function openShelf(device, kind, userId) {
  const { storage } = device;
  const prefix = `${kind}:${userId}:`;
  const storedKeys = async () => (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
  const entries = await storage.multiGet(await storedKeys());

  return {
    /** What the shelf held when it was opened, as `[name, json]` pairs. */
    entries: entries.map(([key, json]) => [key.slice(prefix.length), json]),
    put: (name, json) => storage.setItem(prefix + name, json),
    remove: (name) => storage.removeItem(prefix + name),
    clear: async () => storage.multiRemove(await storedKeys()),
    /** Hears what other tabs put here. `json` is null for a removal. */
    watch: (listener) =>
      device.watchOtherTabs((key, json) => {
        if (key.startsWith(prefix)) listener(key.slice(prefix.length), json);
      }),
  };
}
