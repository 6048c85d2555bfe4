import type { Change } from './change';
import { stickersNewestFirst } from './collection';
import { drinkById, drinksNewestFirst, type Log } from './log';
import { hasSticker } from './pictures';
import { maintained } from './plans';
import type { Drink, PhotoFields } from './schema';

export const NO_PHOTO: PhotoFields = {
  photoPath: undefined,
  stickerPath: undefined,
  stickerState: 'none',
  awaitsPictures: undefined,
};

/** A new photo waits for its sticker or, past the limit, stays plain. With a limit it needs the whole history. */
export function newPhotoFields(log: Log, drinkId: string, photoPath: string, limit: number): PhotoFields {
  const others = stickersNewestFirst(log).filter((drink) => drink.id !== drinkId);
  return { ...NO_PHOTO, photoPath, stickerState: others.length < limit ? 'pending' : 'none' };
}

/** Nothing, if the drink has been deleted or has another photo by now. */
export function planSticker(
  log: Log,
  job: Drink,
  sticker: Omit<PhotoFields, 'photoPath'>,
): Change | undefined {
  const before = drinkById(log, job.id);
  if (before?.stickerState !== 'pending' || before.photoPath !== job.photoPath) return undefined;
  return { drinks: [{ before, after: maintained(before, sticker) }] };
}

/** With Pro, the photos that the free limit left plain become stickers. */
export function planStickersForPlainPhotos(log: Log): Change | undefined {
  const plain = [...drinksNewestFirst(log)].filter((drink) => drink.photoPath && !hasSticker(drink));
  const drinks = plain.map((before) => ({
    before,
    after: maintained(before, { stickerState: 'pending' }),
  }));
  return drinks.length > 0 ? { drinks } : undefined;
}
