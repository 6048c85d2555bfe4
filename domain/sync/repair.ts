import { BOTTLE_CAPACITY } from '@/constants/limits';
import { bottleFiller, bottleIdOf, bottleIndexOf, fillingIndex } from '@/domain/bottles';
import type { Change } from '@/domain/change';
import { allRecords, groupBy, type Log } from '@/domain/log';
import { maintained } from '@/domain/plans';
import type { Drink } from '@/domain/schema';

const byCreation = (a: Drink, b: Drink): number => a.createdAt - b.createdAt || (a.id < b.id ? -1 : 1);

/** The drinks of each group beyond those that it has room for, which are the ones created last. */
function overflow<Key>(groups: Map<Key, Drink[]>, roomIn: (key: Key) => number): Drink[] {
  return [...groups]
    .flatMap(([key, drinks]) =>
      drinks.length > roomIn(key) ? drinks.sort(byCreation).slice(roomIn(key)) : [],
    )
    .sort(byCreation);
}

/**
 * Mends what two devices did apart: no serial twice, no bottle over 50, one filling bottle, and no brand
 * without a drink. It runs after a complete pull, when the shelf is up to date.
 */
export function planRepair(log: Log, now: number): Change | undefined {
  if (!log.sync.needsRepair) return undefined;
  const live = allRecords(log).filter((drink) => !drink.deleted);
  const fixes = new Map<Drink, Partial<Drink>>();

  let serial = log.summary.nextReceiptSerial;
  for (const drink of overflow(
    groupBy(live, (each) => each.receiptSerial),
    () => 1,
  )) {
    fixes.set(drink, { receiptSerial: serial++ });
  }

  const filling = fillingIndex(log.shelf);
  const bottles = groupBy(live, (drink) => drink.bottleId);
  const filler = bottleFiller(log.shelf, bottles.get(bottleIdOf(filling))?.length ?? 0, now);
  // A bottle past the filling one is left from before the data was deleted on another device.
  for (const drink of overflow(bottles, (id) => (bottleIndexOf(id) > filling ? 0 : BOTTLE_CAPACITY))) {
    fixes.set(drink, { ...fixes.get(drink), bottleId: filler.pour() });
  }

  const inUse = new Set(live.map((drink) => drink.brandId));
  return {
    drinks: Array.from(fixes, ([before, fields]) => ({ before, after: maintained(before, fields) })),
    droppedBrands: [...log.brands.values()].filter((brand) => !inUse.has(brand.id)),
    shelf: filler.changedShelf(),
    sync: { ...log.sync, needsRepair: false, erasedAt: undefined },
  };
}
