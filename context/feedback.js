import { createStore } from 'zustand/vanilla';

/** What the app is telling or asking the person: a dialog, a banner, a toast. */
export function createFeedback() {
  const store = createStore(() => ({ dialog: null, problem: null, toast: null, reload: null }));

  /** Shows a dialog, and gives the chosen one of its `choices`, or null if it is dismissed. */
  function ask(dialog) {
    store.getState().dialog?.answer(null);
    return new Promise((resolve) => {
      function answer(choice) {
        store.setState({ dialog: null });
        resolve(choice);
      }
      store.setState({ dialog: { ...dialog, answer } });
    });
  }

  return {
    ...store,
    ask,
    /** Asks before a step that takes something away. */
    confirm: ({ label, ...dialog }) => ask({ ...dialog, choices: [{ label, kind: 'danger' }] }),
    async showMenu(title, choices) {
      (await ask({ title, choices: choices.filter(Boolean), isMenu: true }))?.onPress();
    },
    showProblem: (message, retry) => store.setState({ problem: { message, retry } }),
    dismissProblem: () => store.setState({ problem: null }),
    showToast: (message, undo) => store.setState({ toast: { message, undo } }),
    offerRelease: (reload) => store.setState({ reload }),
    /** Leaves nothing of one person's for the next to see. */
    clear: () => store.setState({ dialog: null, problem: null, toast: null }),
  };
}
