import { createStore } from 'zustand/vanilla';
import { CHANGE_TYPES, getTargetKey } from './changeTypes';

const hasSameTarget = (a, b) => a.type === b.type && getTargetKey(a) === getTargetKey(b);

/**
 * The write queue's persisted state, shared between tabs. `pending` has the latest change for each
 * target, oldest first. `rejected` has the changes that the server rejected, each with its `error`.
 */
export function createChangeStore(storage) {
  const changes = new Map(storage.initialEntries.map(([id, json]) => [id, JSON.parse(json)]));

  function partitionChanges() {
    // An unknown type was stored by a tab that runs a later release, and is left for that release.
    const sorted = [...changes.values()]
      .filter(({ type }) => type in CHANGE_TYPES)
      .sort((a, b) => a.createdAt - b.createdAt);
    const latestByTarget = new Map(sorted.map((change) => [getTargetKey(change), change]));
    const isLatest = (change) => latestByTarget.get(getTargetKey(change)) === change;
    return {
      pending: sorted.filter((change) => !change.error && isLatest(change)),
      rejected: sorted.filter(({ error }) => error),
    };
  }

  const store = createStore(() => ({ ...partitionChanges(), isRetrying: false }));
  const publishChanges = () => store.setState(partitionChanges());

  const findLatest = (change) =>
    store.getState().pending.find((other) => hasSameTarget(other, change));

  const findSuperseded = (change) =>
    [...changes.values()].filter(
      (other) => !other.error && other.createdAt < change.createdAt && hasSameTarget(other, change),
    );

  function deleteEntry({ id }) {
    changes.delete(id);
    storage.removeItem(id);
  }

  /** Publishes `change` synchronously. Superseded changes are deleted once it is persisted. */
  async function saveChange(change) {
    changes.set(change.id, change);
    publishChanges();
    const isPersisted = await storage.setItem(change.id, JSON.stringify(change));
    if (isPersisted) findSuperseded(change).forEach(deleteEntry);
  }

  function removeChange(change) {
    [...findSuperseded(change), change].forEach(deleteEntry);
    publishChanges();
  }

  function clear() {
    changes.clear();
    publishChanges();
    return storage.clear();
  }

  /** Mirrors other tabs' writes. Calls `onSent(change)` when another tab has sent a change. */
  const watchOtherTabs = ({ onSaved, onSent }) =>
    storage.watchOtherTabs((id, json) => {
      const existing = changes.get(id);
      if (json) {
        changes.set(id, JSON.parse(json));
        onSaved();
      } else {
        if (existing && findLatest(existing) === existing) onSent(existing);
        changes.delete(id);
      }
      publishChanges();
    });

  return { store, findLatest, saveChange, removeChange, clear, watchOtherTabs };
}
