import { create } from 'zustand';

import { defaultPreferences, type Preferences } from '@/domain/preferences';
import { preferenceKey, readPreferences, writePreferences } from '@/storage/preferences';

import { ledger } from './log';

export const usePreferences = create<Preferences>(defaultPreferences);

/** Reads the preferences. One that does not parse gets its default, once its bytes are kept safe. */
export async function openPreferences(): Promise<Preferences> {
  const { preferences, damaged } = await readPreferences();
  usePreferences.setState(preferences);
  for (const [name, bytes] of damaged) {
    await ledger.keepDamaged(preferenceKey(name), bytes);
    await writePreferences({ [name]: preferences[name] });
  }
  return preferences;
}

let queue: Promise<unknown> = Promise.resolve();

/** Starts from what is on disk, so that neither another tab's change nor an unread value is overwritten. */
export function updatePreferences(change: (current: Preferences) => Partial<Preferences>): Promise<void> {
  const done = queue.then(async () => {
    const patch = change(await openPreferences());
    if (Object.keys(patch).length === 0) return;
    await writePreferences(patch);
    usePreferences.setState(patch);
  });
  queue = done.catch(() => undefined);
  return done;
}
