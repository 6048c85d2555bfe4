import { createStore, getMany, keys } from 'idb-keyval';

import type { Disk } from './types';

const NAME = 'coffee-intake-log';
const store = createStore(NAME, 'log');
const otherTabs = new BroadcastChannel(NAME);

export const disk: Disk = {
  async read(wanted) {
    const values = await getMany<string | undefined>([...wanted], store);
    return values.map((value) => value || undefined);
  },
  keys: () => keys<string>(store),
  write: (entries, guard) =>
    store('readwrite', async (objects) => {
      const { transaction } = objects;
      // The puts go out with the guard's read, to save a round trip, and are rolled back if it has changed.
      let isCurrent = true;
      const check = objects.get(guard.key);
      check.onsuccess = () => {
        isCurrent = (check.result || undefined) === guard.value;
        if (isCurrent) transaction.commit();
        else transaction.abort();
      };
      try {
        for (const [key, text] of entries) objects.put(text, key);
      } catch (error) {
        transaction.abort();
        throw error;
      }
      await new Promise<void>((resolve, reject) => {
        transaction.oncomplete = () => resolve();
        transaction.onabort = () => (isCurrent ? reject(transaction.error) : resolve());
      });
      if (isCurrent) setTimeout(() => otherTabs.postMessage(null));
      return isCurrent;
    }),
  watch(onWrite) {
    otherTabs.addEventListener('message', onWrite);
    return () => otherTabs.removeEventListener('message', onWrite);
  },
};
