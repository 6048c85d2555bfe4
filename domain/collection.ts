import type { DrinkType } from '@/constants/presets';

import { bottleIdOf } from './bottles';
import { groupBy, type Log } from './log';
import { hasSticker } from './pictures';
import type { Bottle, Brand, Drink } from './schema';

/**
 * Works something out for each month's live drinks, newest first, and keeps it for as long as the month is
 * unchanged. So a screen over the whole history redoes one month after a save.
 */
function perMonth<Result>(work: (drinks: Drink[]) => Result): (log: Pick<Log, 'months'>) => Result[] {
  const kept = new WeakMap<readonly Drink[], Result>();
  return ({ months }) =>
    Object.entries(months)
      .sort(([a], [b]) => (a < b ? 1 : -1))
      .map(([, drinks]) => {
        const result = kept.get(drinks) ?? work(drinks.filter((drink) => !drink.deleted).reverse());
        kept.set(drinks, result);
        return result;
      });
}

const stickersByMonth = perMonth((drinks) => drinks.filter(hasSticker));

export const stickersNewestFirst = (log: Pick<Log, 'months'>): Drink[] => stickersByMonth(log).flat();

export interface StickerFilter {
  drinkType?: DrinkType;
  brandId?: string;
}

export const passes = (drink: Drink, { drinkType, brandId }: StickerFilter): boolean =>
  (!drinkType || drink.drinkType === drinkType) && (!brandId || drink.brandId === brandId);

const brandsByMonth = perMonth((drinks) => groupBy(drinks, (drink) => drink.brandId ?? ''));

/** The brands in use, by their last visit. */
export function brandsInUse(log: Pick<Log, 'months' | 'brands'>): Brand[] {
  const ids = new Set(brandsByMonth(log).flatMap((month) => [...month.keys()]));
  return [...ids].flatMap((id) => log.brands.get(id) ?? []);
}

export const drinksOfBrand = (log: Pick<Log, 'months'>, brandId: string): Drink[] =>
  brandsByMonth(log).flatMap((month) => month.get(brandId) ?? []);

export interface ShelvedBottle {
  bottle: Bottle;
  cups: number;
}

const bottlesByMonth = perMonth((drinks) => groupBy(drinks, (drink) => drink.bottleId));

/** A bottle's cups in the order in which they went in. */
export const cupsOfBottle = (log: Pick<Log, 'months'>, index: number): Drink[] =>
  bottlesByMonth(log)
    .flatMap((month) => month.get(bottleIdOf(index)) ?? [])
    .sort((a, b) => a.createdAt - b.createdAt || a.receiptSerial - b.receiptSerial);

/** The sealed bottles, the latest first, each with the cups that it holds now. */
export function shelf(log: Pick<Log, 'months' | 'bottles'>): ShelvedBottle[] {
  const counts = new Map<string, number>();
  for (const month of bottlesByMonth(log)) {
    for (const [id, cups] of month) counts.set(id, (counts.get(id) ?? 0) + cups.length);
  }
  return [...log.bottles.values()]
    .sort((a, b) => b.index - a.index)
    .map((bottle) => ({ bottle, cups: counts.get(bottle.id) ?? 0 }));
}
