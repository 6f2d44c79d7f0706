/** A phone takes a new release from its store. */
export function watchForRelease() {}
