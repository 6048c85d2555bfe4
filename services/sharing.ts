import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';
import { Asset as LibraryAsset, requestPermissionsAsync } from 'expo-media-library';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { Sharing } from './types';

/** The file lies in the document folder while it is in use, and is then removed, so none goes stale. */
async function withFile(name: string, work: (file: File) => Promise<unknown>): Promise<void> {
  const file = new File(Paths.document, name);
  try {
    await work(file);
  } finally {
    if (file.exists) file.delete();
  }
}

async function capture(view: View, file: File): Promise<void> {
  file.write(await captureRef(view, { format: 'png', result: 'base64' }), { encoding: 'base64' });
}

export const sharing: Sharing = {
  text: (name, mimeType, text) =>
    withFile(name, (file) => {
      file.write(text);
      return shareAsync(file.uri, { mimeType });
    }),
  image: (name, view) =>
    withFile(name, async (file) => {
      await capture(view, file);
      await shareAsync(file.uri, { mimeType: 'image/png', UTI: 'public.png' });
    }),
  async saveToPhotos(name, view) {
    const writeOnly = true;
    if (!(await requestPermissionsAsync(writeOnly)).granted) return 'denied';
    await withFile(name, async (file) => {
      await capture(view, file);
      await LibraryAsset.create(file.uri);
    });
    return 'saved';
  },
  pdf: (name, html, page) =>
    withFile(name, async (file) => {
      const { uri } = await printToFileAsync({ html, ...page });
      await new File(uri).move(file, { overwrite: true });
      await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
    }),
  // The web view that prints cannot reach the app's files.
  async fontUrl(font) {
    const { localUri, uri } = await Asset.fromModule(font).downloadAsync();
    return `data:font/ttf;base64,${await new File(localUri ?? uri).base64()}`;
  },
};
