/** The Vibration API is too coarse for selection feedback, so browsers get none. */
export function playSelectionHaptic() {}
