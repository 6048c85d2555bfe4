import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Offers text as a file, through the share sheet. The file is gone again when the sheet closes. */
export async function shareTextFile(name: string, mimeType: string, text: string): Promise<void> {
  const file = new File(Paths.cache, name);
  file.write(text);
  try {
    await shareAsync(file.uri, { mimeType });
  } finally {
    file.delete();
  }
}
