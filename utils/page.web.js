export function setPageTitle(title) {
  document.title = title;
}

export const resetPageUrl = () => window.history.replaceState(null, '', '/');

/** Returns how to add the app to the home screen, or null on a desktop or once installed. */
export function getInstallHint() {
  if (!window.matchMedia('(pointer: coarse) and (display-mode: browser)').matches) return null;
  return /Android/.test(navigator.userAgent)
    ? 'Open your browser’s menu and choose “Add to Home screen”. Then open Vestry from there.'
    : 'Tap Share, then “Add to Home Screen”. Then open Vestry from there and sign in.';
}
