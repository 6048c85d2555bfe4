import Storage from 'expo-sqlite/kv-store';

import type { Disk } from './types';

/** SQLite in the document folder, which iOS backs up. This process is its only writer, so nothing can have changed. */
export const disk: Disk = {
  async read(keys) {
    const pairs = await Storage.multiGet([...keys]);
    return pairs.map(([, value]) => value || undefined);
  },
  keys: () => Storage.getAllKeys(),
  async write(entries) {
    await Storage.multiSet(entries.map(([key, value]) => [key, value]));
    return true;
  },
  watch: () => () => undefined,
};
