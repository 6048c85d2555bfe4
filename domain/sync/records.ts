import * as v from 'valibot';

import { Fault } from '@/domain/fault';
import { parseJson } from '@/domain/json';
import { type Log, recordsWhere } from '@/domain/log';
import { thumbnailPath } from '@/domain/pictures';
import {
  BrandSchema,
  type Drink,
  DrinkSchema,
  InstantSchema,
  SettingsSchema,
  ShelfSchema,
  wholeFrom,
} from '@/domain/schema';

/** The version of the payloads. A device that meets a later one stops, so that it overwrites nothing. */
const CLOUD_FORMAT = 1;

/** What one record in iCloud holds. The flags that only concern one device are left out. */
const ItemSchema = v.variant('kind', [
  // A brand travels with each of its drinks, so it never arrives late and never outlives them.
  v.object({
    kind: v.literal('drink'),
    drink: v.omit(DrinkSchema, ['inCloud', 'awaitsPictures']),
    brand: v.optional(BrandSchema),
  }),
  // All that iCloud keeps of a deleted drink. The serial keeps other devices from giving it out again.
  v.object({
    kind: v.literal('deleted'),
    id: v.string(),
    updatedAt: InstantSchema,
    receiptSerial: wholeFrom(1),
  }),
  v.object({ kind: v.literal('settings'), settings: v.omit(SettingsSchema, ['inCloud']) }),
  v.object({ kind: v.literal('shelf'), shelf: v.omit(ShelfSchema, ['inCloud']) }),
]);

export type Item = v.InferOutput<typeof ItemSchema>;

export const drinkRecordName = (id: string): string => `drink-${id}`;

export function recordNameOf(item: Item): string {
  if (item.kind === 'drink') return drinkRecordName(item.drink.id);
  return item.kind === 'deleted' ? drinkRecordName(item.id) : item.kind;
}

/** Passing through the schema fixes the order of the fields, so equal items give equal text on every device. */
export const encodeItem = (item: Item): string =>
  JSON.stringify({ format: CLOUD_FORMAT, ...v.parse(ItemSchema, item) });

/** Undefined for a payload that makes no sense, which this device's version may then replace. */
export function decodeItem(payload: string): Item | undefined {
  const value = parseJson(payload);
  if (v.is(v.object({ format: v.number() }), value) && value.format > CLOUD_FORMAT)
    throw new Fault('newerCloudFormat');
  const result = v.safeParse(ItemSchema, value);
  return result.success ? result.output : undefined;
}

export function itemOfDrink(brands: Log['brands'], drink: Drink): Item {
  const { id, updatedAt, receiptSerial, brandId = '' } = drink;
  return drink.deleted
    ? { kind: 'deleted', id, updatedAt, receiptSerial }
    : { kind: 'drink', drink, brand: brands.get(brandId) };
}

const unsentDrinks = recordsWhere((records) => records.filter((drink) => !drink.inCloud));

/**
 * The next records to send. The shelf goes first and alone, so that no device meets a drink in a bottle that
 * it has not heard of.
 */
export function unsentItems(log: Log, most: number): Item[] {
  if (!log.shelf.inCloud) return [{ kind: 'shelf', shelf: log.shelf }];
  const items: Item[] = log.settings.inCloud ? [] : [{ kind: 'settings', settings: log.settings }];
  const drinks = unsentDrinks(log).slice(0, most - items.length);
  return [...items, ...drinks.map((drink) => itemOfDrink(log.brands, drink))];
}

export const drinksAwaitingPictures = recordsWhere((records) =>
  records.filter((drink) => drink.awaitsPictures),
);

/** A drink's pictures are files on its own record, so whichever version wins brings its own. */
export const PICTURE_SLOTS = ['photo', 'photoThumbnail', 'sticker', 'stickerThumbnail'] as const;
export type PictureSlot = (typeof PICTURE_SLOTS)[number];

export function picturePathsOf(item: Item | undefined): Partial<Record<PictureSlot, string>> {
  if (item?.kind !== 'drink') return {};
  const { photoPath: photo, stickerPath: sticker } = item.drink;
  return {
    photo,
    photoThumbnail: photo && thumbnailPath(photo),
    sticker,
    stickerThumbnail: sticker && thumbnailPath(sticker),
  };
}
