/** What was typed into a form and not saved yet. It outlasts a reload and an expired sign-in. */
export function createDrafts(shelf) {
  const drafts = new Map(shelf.entries.map(([name, json]) => [name, JSON.parse(json)]));

  return {
    get: (name) => drafts.get(name),
    set(name, draft) {
      drafts.set(name, draft);
      shelf.put(name, JSON.stringify(draft));
    },
    remove(name) {
      drafts.delete(name);
      shelf.remove(name);
    },
    clear: shelf.clear,
  };
}
