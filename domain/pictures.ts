import type { DrinkChange } from './change';
import type { Drink } from './schema';

export const PICTURE_FOLDER = 'pictures';

/** A picture's file never changes: another picture gets another id. */
export const picturePath = (id: string, format: 'jpeg' | 'png'): string =>
  `${PICTURE_FOLDER}/${id}.${format === 'png' ? 'png' : 'jpg'}`;

/** A path as `picturePath` makes them. No record can name a file outside the folder. */
export const PICTURE_PATH = /^pictures\/[\w-]+\.(?:jpg|png)$/;

export const thumbnailPath = (path: string): string => path.replace('.', '-small.');

export const withThumbnail = (path: string | undefined): string[] =>
  path ? [path, thumbnailPath(path)] : [];

export const filesOf = (drink: Drink | undefined): string[] => [
  ...withThumbnail(drink?.photoPath),
  ...withThumbnail(drink?.stickerPath),
];

/** The files that no drink needs after a change. */
export const filesDropped = (changes: readonly DrinkChange[]): string[] =>
  changes.flatMap(({ before, after }) => filesOf(before).filter((path) => !filesOf(after).includes(path)));

/** Pending, done and fallback all count, in the collection and against the free limit. */
export const hasSticker = (drink: Drink): boolean => drink.stickerState !== 'none';
