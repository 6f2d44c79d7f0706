/** A native build is updated by its app store, so there is nothing to watch. */
export function watchAppUpdates() {}
