import AsyncStorage from '@react-native-async-storage/async-storage';
import * as v from 'valibot';

import { parseJson } from '@/domain/json';
import { defaultPreferences, type Preferences, PreferencesSchema } from '@/domain/preferences';

export type PreferenceName = keyof Preferences;

export const preferenceKey = (name: PreferenceName): string => `preference/${name}`;

export interface PreferencesReading {
  preferences: Preferences;
  /** The bytes of each preference that did not parse, and so has its default. */
  damaged: [PreferenceName, string][];
}

export async function readPreferences(): Promise<PreferencesReading> {
  const preferences = defaultPreferences();
  const names = Object.keys(preferences) as PreferenceName[];
  const stored = new Map(await AsyncStorage.multiGet(names.map(preferenceKey)));
  const damaged: PreferencesReading['damaged'] = [];
  for (const name of names) {
    const bytes = stored.get(preferenceKey(name));
    if (!bytes) continue;
    const value = parseJson(bytes);
    if (value !== undefined && v.is(PreferencesSchema.entries[name], value)) {
      Object.assign(preferences, { [name]: value });
    } else damaged.push([name, bytes]);
  }
  return { preferences, damaged };
}

export const writePreferences = (patch: Partial<Preferences>): Promise<void> =>
  AsyncStorage.multiSet(
    Object.entries(patch).map(([name, value]) => [
      preferenceKey(name as PreferenceName),
      JSON.stringify(value),
    ]),
  );
