import { createStore } from 'zustand/vanilla';

/** Creates a store of named JSON values, each persisted under its own key in `storage`. */
export function createPersistentStore(storage) {
  const store = createStore(() =>
    Object.fromEntries(storage.initialEntries.map(([name, json]) => [name, JSON.parse(json)])),
  );

  /** Stores `value`, or removes the entry if `value` is undefined. */
  function setValue(name, value) {
    store.setState({ [name]: value });
    if (value === undefined) storage.removeItem(name);
    else storage.setItem(name, JSON.stringify(value));
  }

  return { ...store, setValue, clear: storage.clear };
}
