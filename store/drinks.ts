import { randomUUID } from 'expo-crypto';

import { drinkById, type Log } from '@/domain/log';
import { planAdd, planDelete, planEdit } from '@/domain/plans';
import type { DrinkInput, Usual } from '@/domain/schema';
import type { Day } from '@/domain/time';
import { usualOf, withPinRepriced } from '@/domain/usuals';
import { buzzSaved } from '@/services/haptics';

import { momentNow } from './clock';
import { commit, currentLog } from './log';
import { attempt } from './notices';
import { updatePreferences } from './preferences';
import { rankUsuals } from './usuals';

export const newDrinkId = (): string => randomUUID();

const unlessRead = (id: string) => (log: Log) => !drinkById(log, id);

/** One tap: logs a usual now, or on a day of the calendar at the current clock time. Gives the new id. */
export async function logUsual(usual: Usual, day?: Day): Promise<string> {
  const drink = { ...usual, ...momentNow(day), id: newDrinkId() };
  await commit((log, now) => planAdd(log, [drink], now));
  buzzSaved();
  return drink.id;
}

/** Takes back a one-tap log. The buttons stay as they are. */
export async function undoLog(id: string): Promise<void> {
  await commit((log, now) => planDelete(log, id, now), unlessRead(id));
}

/** Saves the form, as a new drink or over the one with that id. */
export async function saveDrink(id: string, input: DrinkInput, { isNew }: { isNew: boolean }): Promise<void> {
  const change = await (isNew
    ? commit((log, now) => planAdd(log, [{ ...input, id }], now))
    : commit((log, now) => planEdit(log, id, input, now), unlessRead(id)));
  buzzSaved();

  const saved = change?.drinks?.[0]?.after;
  if (!saved) return;
  const usual = usualOf(currentLog().brands, saved);
  // The drink is on disk by now, so a failure here must not make the form offer to save it again.
  await attempt('save', () =>
    updatePreferences(({ pins }) => ({
      lastSaved: { drinkId: id, savedAt: saved.updatedAt, usual },
      pins: isNew ? withPinRepriced(pins, usual) : pins,
    })),
  );
  rankUsuals();
}

export async function deleteDrink(id: string): Promise<void> {
  await undoLog(id);
  await attempt('save', () =>
    updatePreferences(({ lastSaved }) => (lastSaved?.drinkId === id ? { lastSaved: null } : {})),
  );
  rankUsuals();
}
