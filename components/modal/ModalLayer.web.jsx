import { useLayoutEffect, useRef } from 'react';

/** Presents `children` in a modal <dialog>, which traps focus and restores it on close. */
export function ModalLayer({ label, onDismiss, children }) {
  const dialogRef = useRef(null);

  useLayoutEffect(() => {
    const dialog = dialogRef.current;
    dialog.showModal();
    // showModal focuses the backdrop, and React's autoFocus ran while the input was still hidden.
    (dialog.querySelector('[data-autofocus]') ?? dialog.querySelector('button')).focus();
    return () => dialog.close();
  }, []);

  function handleCancel(event) {
    event.preventDefault();
    onDismiss();
  }

  return (
    <dialog
      ref={dialogRef}
      aria-label={label}
      onCancel={handleCancel}
      // Chromium force-closes on a second Escape unless the keydown itself is prevented.
      onKeyDownCapture={(event) => event.key === 'Escape' && handleCancel(event)}
    >
      {children}
    </dialog>
  );
}
