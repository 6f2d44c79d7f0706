/** Returns a clock that starts at `initialIso` and changes only through `set` and `advance`. */
export function createFakeClock(initialIso) {
  let now = Date.parse(initialIso);
  return {
    now: () => now,
    set(iso) {
      now = Date.parse(iso);
    },
    advance(durationMs) {
      now += durationMs;
    },
  };
}
