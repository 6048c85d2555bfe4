import * as v from 'valibot';

import { type Range, RANGES } from '@/constants/limits';
import { DRINK_TYPES } from '@/constants/presets';

import { PICTURE_PATH } from './pictures';

export function numberIn({ min, max, decimals }: Range): v.GenericSchema<number> {
  return v.custom<number>(
    (value) =>
      typeof value === 'number' && value >= min && value <= max && (decimals > 0 || Number.isInteger(value)),
  );
}

export const wholeFrom = (min: number, max = Number.MAX_SAFE_INTEGER): v.GenericSchema<number> =>
  numberIn({ min, max, decimals: 0 });

/** Milliseconds since 1970, up to the year 9999. */
export const InstantSchema = wholeFrom(0, 253_402_000_000_000);
const currency = v.pipe(v.string(), v.length(3));
const optionalText = v.optional(v.string());
const picturePath = v.optional(v.pipe(v.string(), v.regex(PICTURE_PATH)));
/** iCloud holds this very version. Every change clears it, so the records without it are the queue. */
const inCloud = v.optional(v.literal(true));

/** What is in the cup and what it cost: the part of a drink that one tap repeats. */
const cup = {
  drinkType: v.picklist(DRINK_TYPES),
  customName: optionalText,
  sizeMl: numberIn(RANGES.sizeMl),
  caffeineMg: numberIn(RANGES.caffeineMg),
  /** In the currency's minor units: 450 is 4.50 EUR, or 450 JPY. */
  priceMinor: v.optional(wholeFrom(0)),
  currency,
  nutritionSourceId: optionalText,
};

export const UsualSchema = v.object({ ...cup, brandName: optionalText });

export const DrinkSchema = v.object({
  id: v.string(),
  ...cup,
  brandId: optionalText,
  consumedAt: InstantSchema,
  /** Minutes east of UTC where it was drunk. This fixes its day and clock time for good. */
  utcOffset: wholeFrom(-18 * 60, 18 * 60),
  placeName: optionalText,
  address: optionalText,
  lat: v.optional(v.number()),
  lng: v.optional(v.number()),
  note: optionalText,
  photoPath: picturePath,
  stickerPath: picturePath,
  stickerState: v.picklist(['none', 'pending', 'done', 'fallback']),
  receiptSerial: wholeFrom(1),
  bottleId: v.string(),
  createdAt: InstantSchema,
  updatedAt: InstantSchema,
  /** Counts the app's own changes since `updatedAt`, so that any later change by the user outranks them. */
  upkeep: v.optional(wholeFrom(1)),
  deleted: v.boolean(),
  inCloud,
  /** Sync has brought the record to this device, and not yet its pictures. */
  awaitsPictures: v.optional(v.literal(true)),
});

export const BrandSchema = v.object({
  id: v.string(),
  name: v.string(),
  firstSeenAt: InstantSchema,
  createdAt: InstantSchema,
});

/** All the bottles: `bottleAt` gives each one. The one after the last sealed is filling. */
export const ShelfSchema = v.object({
  /** Counts the times that all data was deleted. A shelf of a later generation replaces an earlier one. */
  generation: wholeFrom(0),
  /** When each bottle was sealed, from #1 on. */
  sealedAt: v.array(InstantSchema),
  inCloud,
});

/** Where this device stands with iCloud. */
export const SyncLinkSchema = v.object({
  isEnabled: v.boolean(),
  /** Once true, iCloud may hold this device's drinks, so no tombstone goes until it has been sent. */
  wasLinked: v.boolean(),
  account: optionalText,
  /** How far the changes have been pulled. */
  token: optionalText,
  /** Records have come in that may clash with this device's. */
  needsRepair: v.boolean(),
  /** All data was deleted then, and the next pull may bring older drinks that have to go too. */
  erasedAt: v.optional(InstantSchema),
  /** Why sync turned itself off. */
  pausedFor: v.optional(v.picklist(['accountChanged', 'cloudEmptied'])),
});

export const RECEIPT_STYLES = ['classic', 'diner', 'typewriter'] as const;
export const BOTTLE_STYLES = ['milk', 'jar', 'flask'] as const;

/** The settings that a user's devices share. Those of one device are in `preferences.ts`. */
export const SettingsSchema = v.object({
  dailyLimitMg: numberIn(RANGES.dailyLimitMg),
  halfLifeHours: numberIn(RANGES.halfLifeHours),
  currency,
  /** Minutes after midnight. */
  bedtimeMinute: wholeFrom(0, 24 * 60 - 1),
  bedtimeTargetMg: numberIn(RANGES.bedtimeTargetMg),
  receiptStyle: v.picklist(RECEIPT_STYLES),
  bottleStyle: v.picklist(BOTTLE_STYLES),
  /** 0 while they are the defaults, so that a new device never overrules a choice. */
  updatedAt: InstantSchema,
  inCloud,
});

/** What a save and Today need of the whole history. It is written with each save and can be rebuilt. */
export const SummarySchema = v.object({
  /** Counts writes, so that a browser tab can tell when another one has written. */
  revision: wholeFrom(0),
  onboarded: v.boolean(),
  nextReceiptSerial: wholeFrom(1),
  fillingCount: wholeFrom(0),
});

export type Usual = v.InferOutput<typeof UsualSchema>;
export type Drink = v.InferOutput<typeof DrinkSchema>;
export type Brand = v.InferOutput<typeof BrandSchema>;
export type Shelf = v.InferOutput<typeof ShelfSchema>;
export type SyncLink = v.InferOutput<typeof SyncLinkSchema>;
export type Settings = v.InferOutput<typeof SettingsSchema>;
export type Summary = v.InferOutput<typeof SummarySchema>;

export type PhotoFields = Pick<Drink, 'photoPath' | 'stickerPath' | 'stickerState' | 'awaitsPictures'>;

/** What the user says about a drink. Saving adds the rest. */
export type DrinkInput = Usual &
  Pick<Drink, 'consumedAt' | 'utcOffset' | 'placeName' | 'address' | 'lat' | 'lng' | 'note'> &
  Partial<PhotoFields>;

/** A log without stored settings takes the device's currency in place of this one. */
export const DEFAULT_SETTINGS: Settings = {
  dailyLimitMg: 400,
  halfLifeHours: 5,
  currency: 'USD',
  bedtimeMinute: 23 * 60,
  bedtimeTargetMg: 50,
  receiptStyle: 'classic',
  bottleStyle: 'milk',
  updatedAt: 0,
};
