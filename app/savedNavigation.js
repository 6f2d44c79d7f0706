const TODAY_STATE = { routes: [{ name: 'Tabs', state: { routes: [{ name: 'Today' }] } }] };

/** Keeps the navigation state across Sign-in, so an expired session returns to the same screen. */
export function createSavedNavigation() {
  let saved = null;
  return {
    saveState(userId, state) {
      saved = { userId, state };
    },
    resetToToday() {
      saved = { userId: null };
    },
    clear() {
      saved = null;
    },
    /** Returns undefined to start from the URL, which is only safe if no other user left it there. */
    getInitialState(userId) {
      if (!saved) return undefined;
      return saved.userId === userId ? saved.state : TODAY_STATE;
    },
  };
}
