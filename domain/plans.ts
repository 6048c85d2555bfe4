import { bottleFiller } from './bottles';
import { brandIdOf, brandNamed } from './brands';
import { type Change, serialAfter } from './change';
import { Fault } from './fault';
import { drinkById, type Log } from './log';
import type { Brand, Drink, DrinkInput, Settings } from './schema';
import { tidyName } from './text';

/** Later than the last change even if the clock was set back, so that an edit beats what it edited. */
export const nextUpdatedAt = (record: { updatedAt: number }, now: number): number =>
  Math.max(now, record.updatedAt + 1);

/** Finds or makes brands by name. `made` gathers the new ones. */
function brandFinder(log: Log, now: number) {
  const made = new Map<string, Brand>();
  const ids = new Map<string, string>();
  function idOf(name: string | undefined, firstSeenAt: number): string | undefined {
    if (!name) return undefined;
    const id = ids.get(name) ?? brandNamed(log, name)?.id ?? brandIdOf(name);
    ids.set(name, id);
    if (!log.brands.has(id) && !made.has(id))
      made.set(id, { id, name: tidyName(name), firstSeenAt, createdAt: now });
    return id;
  }
  return { made, idOf };
}

export interface NewDrink extends DrinkInput {
  id: string;
  /** A serial that the drink already has, and that the caller knows to be free. */
  receiptSerial?: number;
  /** It may be a stale copy, with no photo, of a drink in iCloud. So it gets the oldest `updatedAt`. */
  isImported?: boolean;
}

/**
 * Gives each drink its serial, its brand and its place in the filling bottle. A drink that comes back takes
 * the place of its tombstone, which `tombstones` holds by id.
 */
export function planAdd(
  log: Log,
  inputs: readonly NewDrink[],
  now: number,
  tombstones?: ReadonlyMap<string, Drink>,
): Change {
  const brands = brandFinder(log, now);
  const bottles = bottleFiller(log.shelf, log.summary.fillingCount, now);
  let serial = serialAfter(log.summary.nextReceiptSerial, inputs);

  const drinks = inputs.map(({ isImported, brandName, ...input }) => {
    const before = tombstones?.get(input.id);
    const after: Drink = {
      ...input,
      brandId: brands.idOf(brandName, input.consumedAt),
      stickerState: input.stickerState ?? 'none',
      receiptSerial: input.receiptSerial ?? serial++,
      bottleId: bottles.pour(),
      createdAt: now,
      updatedAt: before ? nextUpdatedAt(before, now) : isImported ? 0 : now,
      deleted: false,
    };
    return { before, after };
  });
  return { drinks, brands: [...brands.made.values()], shelf: bottles.changedShelf() };
}

/** A drink with some fields changed by the app itself: a sticker made, or a clash mended. */
export const maintained = (drink: Drink, fields: Partial<Drink>): Drink => ({
  ...drink,
  ...fields,
  upkeep: (drink.upkeep ?? 0) + 1,
  inCloud: undefined,
});

/** Writes the fields given, and leaves the others as they are now. */
export function planEdit(log: Log, id: string, patch: Partial<DrinkInput>, now: number): Change | undefined {
  const before = drinkById(log, id);
  if (!before) throw new Fault('drinkGone');
  if (Object.keys(patch).length === 0) return undefined;
  const brands = brandFinder(log, now);
  const { brandName, ...fields } = patch;
  const after: Drink = {
    ...before,
    ...fields,
    updatedAt: nextUpdatedAt(before, now),
    upkeep: undefined,
    inCloud: undefined,
  };
  if ('brandName' in patch) after.brandId = brands.idOf(brandName, after.consumedAt);
  return { drinks: [{ before, after }], brands: [...brands.made.values()] };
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

export type SettingsPatch = Partial<Omit<Settings, 'updatedAt' | 'inCloud'>>;

/** Values that are already set change nothing, so defaults accepted as they are stay the oldest. */
export function planSettings({ settings }: Log, patch: SettingsPatch, now: number): Change | undefined {
  const names = Object.keys(patch) as (keyof SettingsPatch)[];
  if (names.every((name) => patch[name] === settings[name])) return undefined;
  return { settings: { ...settings, ...patch, updatedAt: nextUpdatedAt(settings, now), inCloud: undefined } };
}
