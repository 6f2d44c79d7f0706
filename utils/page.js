/** A native app has no document title, address bar or home screen installation step. */
export function setPageTitle() {}
export function resetPageUrl() {}
export const getInstallHint = () => null;
