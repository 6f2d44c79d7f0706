import { createStore } from 'zustand/vanilla';
import { subjectOf } from './changeKinds';

/**
 * The write queue's memory, the same in every tab. `waiting` has the newest change on each subject,
 * oldest first. `refused` has those that the server turned down, each with its `refusal`.
 */
export function createChangeList(shelf) {
  const changes = new Map(shelf.entries.map(([id, json]) => [id, JSON.parse(json)]));

  function sorted() {
    const all = [...changes.values()].sort((a, b) => a.at - b.at);
    const open = all.filter(({ refusal }) => !refusal);
    const newest = new Map(open.map((change) => [subjectOf(change), change]));
    return {
      waiting: open.filter((change) => newest.get(subjectOf(change)) === change),
      refused: all.filter(({ refusal }) => refusal),
    };
  }

  const store = createStore(() => ({ ...sorted(), stalled: false }));
  const publish = () => store.setState(sorted());

  const newestLike = (change) =>
    store.getState().waiting.find((other) => subjectOf(other) === subjectOf(change));

  const replacedBy = (change) =>
    [...changes.values()].filter(
      (other) => !other.refusal && other.at < change.at && subjectOf(other) === subjectOf(change),
    );

  function forget({ id }) {
    changes.delete(id);
    shelf.remove(id);
  }

  /** Shows the change at once. Those it replaces go only when it is safely on the device. */
  async function put(change) {
    changes.set(change.id, change);
    publish();
    if (await shelf.put(change.id, JSON.stringify(change))) replacedBy(change).forEach(forget);
  }

  function remove(change) {
    [...replacedBy(change), change].forEach(forget);
    publish();
  }

  function clear() {
    changes.clear();
    publish();
    return shelf.clear();
  }

  /** `onChange(sent)` is given the change if another tab has just finished sending it. */
  const followOtherTabs = (onChange) =>
    shelf.watch((id, json) => {
      const known = changes.get(id);
      onChange(!json && known && newestLike(known) === known ? known : null);
      if (json) changes.set(id, JSON.parse(json));
      else changes.delete(id);
      publish();
    });

  return { store, newestLike, put, remove, clear, followOtherTabs };
}
