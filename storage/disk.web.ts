import { createStore, getMany, keys, promisifyRequest } from 'idb-keyval';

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
      const finished = promisifyRequest(objects.transaction);
      const isCurrent = promisifyRequest<string | undefined>(objects.get(guard.key)).then((value) => {
        if ((value || undefined) !== guard.value) return false;
        try {
          for (const [key, text] of entries) objects.put(text, key);
        } catch (error) {
          // The puts before the one that threw would otherwise be committed.
          objects.transaction.abort();
          throw error;
        }
        objects.transaction.commit();
        return true;
      });
      const [written] = await Promise.all([isCurrent, finished]);
      if (written) otherTabs.postMessage(null);
      return written;
    }),
  watch(onWrite) {
    otherTabs.addEventListener('message', onWrite);
    return () => otherTabs.removeEventListener('message', onWrite);
  },
};
