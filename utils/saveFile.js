import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const getShareDirectory = () => new Directory(Paths.cache, 'shared');

/** Offers `text` as a file through the system share sheet. */
export async function saveTextFile(fileName, text) {
  const file = new File(getShareDirectory(), fileName);
  file.create({ overwrite: true, intermediates: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType: 'text/plain', UTI: 'public.plain-text' });
}

/** The receiving app can read a file after the share sheet closes, so it is kept until sign-out. */
export function deleteSharedFiles() {
  const directory = getShareDirectory();
  if (directory.exists) directory.delete();
}
