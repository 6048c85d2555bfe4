import { millisecondsInDay } from 'date-fns/constants';

import { BOTTLE_CAPACITY, TOMBSTONE_DAYS } from '@/constants/limits';

import { bottleIdOf, sealedBottle } from './bottles';
import { brandIdOf, brandNamed } from './brands';
import type { Change } from './change';
import { Fault } from './fault';
import { allRecords, drinkById, type Log } from './log';
import type { Bottle, Brand, Drink, DrinkInput, Settings } from './schema';
import { tidyName } from './text';

/** Later than the last change even if the clock was set back, so that an edit beats what it edited. */
export const nextUpdatedAt = (record: { updatedAt: number }, now: number): number =>
  Math.max(now, record.updatedAt + 1);

/** Finds or makes the brand of each input. `made` gathers the new ones. */
function brandFinder(log: Log, now: number) {
  const made = new Map<string, Brand>();
  const ids = new Map<string, string>();
  function withBrandId<Input extends DrinkInput>({ brandName, ...fields }: Input) {
    if (!brandName) return { ...fields, brandId: undefined };
    const id = ids.get(brandName) ?? brandNamed(log, brandName)?.id ?? brandIdOf(brandName);
    ids.set(brandName, id);
    if (!log.brands.has(id) && !made.has(id)) {
      made.set(id, { id, name: tidyName(brandName), firstSeenAt: fields.consumedAt, createdAt: now });
    }
    return { ...fields, brandId: id };
  }
  return { made, withBrandId };
}

export interface NewDrink extends DrinkInput {
  id: string;
  /** A serial that the drink already has, and that the caller knows to be free. */
  receiptSerial?: number;
}

/** Gives each drink its serial, its brand and its place in the filling bottle, sealing bottles as they fill. */
export function planAdd(log: Log, inputs: readonly NewDrink[], now: number): Change {
  const { made, withBrandId } = brandFinder(log, now);
  const bottles: Bottle[] = [];
  let { fillingIndex, fillingCount } = log.summary;
  let serial = inputs.reduce(
    (next, input) => Math.max(next, (input.receiptSerial ?? 0) + 1),
    log.summary.nextReceiptSerial,
  );

  const drinks = inputs.map((input) => {
    const after: Drink = {
      ...withBrandId(input),
      stickerState: input.stickerState ?? 'none',
      receiptSerial: input.receiptSerial ?? serial++,
      bottleId: bottleIdOf(fillingIndex),
      createdAt: now,
      updatedAt: now,
      deleted: false,
    };
    if (++fillingCount >= BOTTLE_CAPACITY) {
      bottles.push(sealedBottle(fillingIndex++, now));
      fillingCount = 0;
    }
    return { after };
  });
  return { drinks, brands: [...made.values()], bottles };
}

/** A drink with some fields changed by this device. */
export const revised = (drink: Drink, fields: Partial<Drink>, now: number): Drink => ({
  ...drink,
  ...fields,
  updatedAt: nextUpdatedAt(drink, now),
});

export function planEdit(log: Log, id: string, input: DrinkInput, now: number): Change {
  const before = drinkById(log, id);
  if (!before) throw new Fault('drinkGone');
  const { made, withBrandId } = brandFinder(log, now);
  return {
    drinks: [{ before, after: revised(before, withBrandId(input), now) }],
    brands: [...made.values()],
  };
}

/** What stays of a deleted drink: enough to find and order it, and nothing of what it was. */
export const tombstoneOf = (drink: Drink, now: number): Drink => ({
  id: drink.id,
  drinkType: 'other',
  sizeMl: 1,
  caffeineMg: 0,
  currency: drink.currency,
  consumedAt: drink.consumedAt,
  utcOffset: drink.utcOffset,
  stickerState: 'none',
  receiptSerial: drink.receiptSerial,
  bottleId: drink.bottleId,
  createdAt: drink.createdAt,
  updatedAt: nextUpdatedAt(drink, now),
  deleted: true,
});

export function planDelete(log: Log, id: string, now: number): Change | undefined {
  const before = drinkById(log, id);
  return before && { drinks: [{ before, after: tombstoneOf(before, now) }] };
}

/** Drops the tombstones that have had their time. */
export function planPurge(log: Log, now: number): Change | undefined {
  const cutoff = now - TOMBSTONE_DAYS * millisecondsInDay;
  const expired = allRecords(log).filter((drink) => drink.deleted && drink.updatedAt < cutoff);
  return expired.length > 0 ? { drinks: expired.map((before) => ({ before })) } : undefined;
}

export type SettingsPatch = Partial<Omit<Settings, 'updatedAt'>>;

/** Values that are already set change nothing, so defaults accepted as they are stay the oldest. */
export function planSettings({ settings }: Log, patch: SettingsPatch, now: number): Change | undefined {
  const names = Object.keys(patch) as (keyof SettingsPatch)[];
  if (names.every((name) => patch[name] === settings[name])) return undefined;
  return { settings: { ...settings, ...patch, updatedAt: nextUpdatedAt(settings, now) } };
}
