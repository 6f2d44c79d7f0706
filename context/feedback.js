import { createStore } from 'zustand/vanilla';

/** Holds the visible dialog, error banner, toast, storage warning and update offer. */
export function createFeedbackStore() {
  const store = createStore(() => ({
    dialog: null,
    error: null,
    toast: null,
    applyUpdate: null,
    isStorageFull: false,
  }));

  /**
   * Shows `{ icon, title, message, choices, cancelLabel, canNotify }`. Resolves to the selected
   * choice, or null if dismissed. With `canNotify`, the result's `notify` is the "Email them" box.
   */
  function showDialog(dialog) {
    store.getState().dialog?.close(null);
    return new Promise((resolve) => {
      function close(choice) {
        store.setState({ dialog: null });
        resolve(choice);
      }
      store.setState({ dialog: { ...dialog, close } });
    });
  }

  async function showMenu(title, choices) {
    const choice = await showDialog({ title, choices: choices.filter(Boolean), isMenu: true });
    choice?.onPress();
  }

  return {
    ...store,
    showDialog,
    showMenu,
    /** Shows a dialog whose only choice is the destructive action `label`. */
    confirmAction: ({ label, ...dialog }) =>
      showDialog({ icon: 'trash-outline', ...dialog, choices: [{ label, variant: 'danger' }] }),
    showError: (message, retry) => store.setState({ error: { message, retry } }),
    dismissError: () => store.setState({ error: null }),
    showToast: (message, undo) => store.setState({ toast: { message, undo } }),
    dismissToast: () => store.setState({ toast: null }),
    setStorageFull: (isStorageFull) => store.setState({ isStorageFull }),
    offerUpdate: (applyUpdate) => store.setState({ applyUpdate }),
    /** Dismisses the dialog and the error banner, which belong to the screen that caused them. */
    dismissScreenFeedback() {
      store.getState().dialog?.close(null);
      store.setState({ error: null });
    },
    /** Removes everything that could show one user's data to the next. */
    clear: () => store.setState({ dialog: null, error: null, toast: null }),
  };
}
