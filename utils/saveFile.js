import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Offers `text` as a file through the system share sheet. */
export async function saveTextFile(fileName, text) {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType: 'text/plain', UTI: 'public.plain-text' });
}
