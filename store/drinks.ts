import { randomUUID } from 'expo-crypto';

import type { Change } from '@/domain/change';
import { drinkById, type Log } from '@/domain/log';
import { hasSticker } from '@/domain/pictures';
import { planAdd, planDelete, planEdit } from '@/domain/plans';
import type { Drink, DrinkInput, Usual } from '@/domain/schema';
import { newPhotoFields, NO_PHOTO } from '@/domain/stickerPlans';
import type { Day } from '@/domain/time';
import { usualOf, withPinRepriced } from '@/domain/usuals';
import { buzzSaved } from '@/services/haptics';

import { momentNow } from './clock';
import { commit, currentLog } from './log';
import { attempt } from './notices';
import { discardPicture, PHOTO, storePicture } from './pictures';
import { updatePreferences } from './preferences';
import { currentAllowance } from './pro';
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

interface FormSave {
  id: string;
  input: DrinkInput;
  /** For an edit, what the user changed. */
  patch?: Partial<DrinkInput>;
  /** The temporary URI of a new photo, null to remove the stored one, or undefined to leave it. */
  photo: string | null | undefined;
}

async function writeForm({ id, input, patch, photo }: FormSave): Promise<Drink | undefined> {
  const photoPath = photo ? await storePicture(photo, PHOTO) : undefined;
  const { stickers } = currentAllowance();
  function plan(log: Log, now: number): Change | undefined {
    const picture = photoPath ? newPhotoFields(log, id, photoPath, stickers) : photo === null && NO_PHOTO;
    return patch
      ? planEdit(log, id, { ...patch, ...picture }, now)
      : planAdd(log, [{ ...input, ...picture, id }], now);
  }
  const countsStickers = photoPath !== undefined && stickers < Infinity;
  try {
    const change = await commit(
      plan,
      (log) => countsStickers || (patch !== undefined && unlessRead(id)(log)),
    );
    return change?.drinks?.[0]?.after;
  } catch (error) {
    if (photoPath) await discardPicture(photoPath);
    throw error;
  }
}

/** Saves the form. `isPhotoPlain` says that the free limit kept a new photo from becoming a sticker. */
export async function saveDrink(form: FormSave): Promise<{ isPhotoPlain: boolean }> {
  const saved = await writeForm(form);
  if (!saved) return { isPhotoPlain: false };
  buzzSaved();
  const usual = usualOf(currentLog().brands, saved);
  // The drink is on disk by now, so a failure here must not make the form offer to save it again.
  await attempt('save', () =>
    updatePreferences(({ pins }) => ({
      lastSaved: { drinkId: saved.id, savedAt: saved.updatedAt, usual },
      pins: form.patch ? pins : withPinRepriced(pins, usual),
    })),
  );
  rankUsuals();
  return { isPhotoPlain: Boolean(form.photo) && !hasSticker(saved) };
}

export async function deleteDrink(id: string): Promise<void> {
  await undoLog(id);
  rankUsuals();
}
