import type { DrinkChange } from '@/domain/change';
import { allRecords, type Log } from '@/domain/log';
import { filesOf } from '@/domain/pictures';
import { maintained, tombstoneOf } from '@/domain/plans';
import type { Brand, Drink } from '@/domain/schema';

import type { FindRecord } from './drinkIndex';
import { type Item, itemOfDrink } from './records';
import { compareText, compareVersions, flagged } from './versions';

type DrinkItem = Extract<Item, { kind: 'drink' | 'deleted' }>;

/** Below 0 if `a` is the first spelling. */
const compareBrands = (a: Brand, b: Brand): number =>
  a.createdAt - b.createdAt || compareText(a.name, b.name) || a.firstSeenAt - b.firstSeenAt;

function incomingDrink(item: DrinkItem, local: Drink | undefined): Drink | undefined {
  // A tombstone for a drink that this device never had has nothing to delete.
  if (item.kind === 'deleted') {
    return (
      local && {
        ...tombstoneOf(local, 0),
        updatedAt: item.updatedAt,
        receiptSerial: item.receiptSerial,
        inCloud: true,
      }
    );
  }
  const present = local?.awaitsPictures ? [] : filesOf(local);
  const lacksFiles = filesOf(item.drink).some((path) => !present.includes(path));
  return { ...item.drink, inCloud: true, awaitsPictures: lacksFiles || undefined };
}

/** The drink that this device keeps, given iCloud's version and whether that wins (`order` above 0). */
function keptDrink(log: Log, item: DrinkItem, local: Drink | undefined, order: number): Drink | undefined {
  if (order === 0) return local && flagged(local, true);
  if (item.kind === 'deleted') {
    // An import brings a deleted drink back, also where this device no longer had the tombstone.
    const isRestored = local?.updatedAt === 0 && !local.inCloud && local.createdAt > item.updatedAt;
    if (isRestored) return { ...local, updatedAt: item.updatedAt + 1 };
  } else if (order > 0 && item.drink.createdAt <= (log.sync.erasedAt ?? -1)) {
    return tombstoneOf(item.drink, log.sync.erasedAt ?? 0);
  } else if (order < 0 && local?.awaitsPictures && String(filesOf(local)) !== String(filesOf(item.drink))) {
    // The pictures that it was waiting for have been replaced, and are nowhere now.
    const { photoPath, stickerPath, stickerState } = item.drink;
    return maintained(local, {
      photoPath,
      stickerPath,
      stickerState,
      awaitsPictures: photoPath ? true : undefined,
    });
  }
  return order > 0 ? incomingDrink(item, local) : local && flagged(local, false);
}

/** The brands among the items that are new here, or spelled earlier than this device's. */
function earlierBrands(log: Log, items: readonly DrinkItem[]): Map<string, Brand> {
  const brands = new Map<string, Brand>();
  for (const item of items) {
    const theirs = item.kind === 'drink' ? item.brand : undefined;
    const ours = theirs && (brands.get(theirs.id) ?? log.brands.get(theirs.id));
    if (theirs && (!ours || compareBrands(theirs, ours) < 0)) brands.set(theirs.id, theirs);
  }
  return brands;
}

/** `hasNews` says that a drink has come in or changed, and so may clash with another. */
export function mergeDrinks(
  log: Log,
  items: readonly DrinkItem[],
  find: FindRecord,
): { drinks: DrinkChange[]; brands: Brand[]; hasNews: boolean } {
  const compared = items.map((item) => {
    const before = find(log, item.kind === 'drink' ? item.drink.id : item.id);
    return { item, before, order: before ? compareVersions(item, itemOfDrink(log.brands, before)) : 1 };
  });
  const brands = earlierBrands(
    log,
    compared.filter(({ order }) => order >= 0).map(({ item }) => item),
  );

  /** A drink that iCloud holds with a later spelling of its brand goes back, so that the others learn the first. */
  function respelled(drink: Drink, held: Brand | undefined): Drink {
    const first = held && (brands.get(held.id) ?? log.brands.get(held.id));
    return drink.inCloud && held && first && compareBrands(first, held) < 0 ? maintained(drink, {}) : drink;
  }
  const drinks: DrinkChange[] = compared.map(({ item, before, order }) => {
    const after = keptDrink(log, item, before, order);
    return { before, after: after && respelled(after, item.kind === 'drink' ? item.brand : undefined) };
  });
  if ([...brands.keys()].some((id) => log.brands.has(id))) {
    const merged = new Set(compared.map(({ before }) => before));
    for (const before of allRecords(log)) {
      if (!merged.has(before))
        drinks.push({ before, after: respelled(before, log.brands.get(before.brandId ?? '')) });
    }
  }

  return {
    drinks: drinks.filter(({ before, after }) => before !== after),
    brands: [...brands.values()],
    hasNews: compared.some(({ item, before, order }) => order > 0 && (before ?? item.kind === 'drink')),
  };
}
