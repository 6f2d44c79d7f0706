/** Downloads `text` as a file. */
export async function saveTextFile(fileName, text) {
  const href = URL.createObjectURL(new Blob([text], { type: 'text/plain;charset=utf-8' }));
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  URL.revokeObjectURL(href);
}

/** A download leaves no copy in the app's storage. */
export function deleteSharedFiles() {}
