import { type Change, type DrinkChange, serialAfter } from '@/domain/change';
import { allRecords, type Log } from '@/domain/log';
import { filesOf } from '@/domain/pictures';
import { maintained, tombstoneOf } from '@/domain/plans';
import type { Brand, Drink, Settings, Shelf } from '@/domain/schema';

import type { FindRecord } from './drinkIndex';
import { encodeItem, type Item, itemOfDrink } from './records';

type DrinkItem = Extract<Item, { kind: 'drink' | 'deleted' }>;

const compareText = (a: string, b: string): number => Number(a > b) - Number(a < b);

/** The user's latest change, then a delete, then the app's latest upkeep. */
function rankOf(item: Item): [number, number] {
  if (item.kind === 'deleted') return [item.updatedAt, Number.MAX_SAFE_INTEGER];
  if (item.kind === 'drink') return [item.drink.updatedAt, item.drink.upkeep ?? 0];
  return [item.kind === 'settings' ? item.settings.updatedAt : 0, 0];
}

const withoutBrand = (item: Item): Item => (item.kind === 'drink' ? { ...item, brand: undefined } : item);

/** Above 0 if `a` wins, whole. A tie falls to the text, so it breaks the same way on every device. */
function compareVersions(a: Item, b: Item): number {
  const [rankA, rankB] = [rankOf(a), rankOf(b)];
  return (
    rankA[0] - rankB[0] ||
    rankA[1] - rankB[1] ||
    compareText(encodeItem(withoutBrand(a)), encodeItem(withoutBrand(b)))
  );
}

/** Below 0 if `a` is the first spelling. */
const compareBrands = (a: Brand, b: Brand): number =>
  a.createdAt - b.createdAt || compareText(a.name, b.name) || a.firstSeenAt - b.firstSeenAt;

const isSameShelf = (a: Shelf, b: Shelf): boolean =>
  a.generation === b.generation && String(a.sealedAt) === String(b.sealedAt);

/** A bottle that either device sealed is sealed, at the earlier time. */
function combinedShelf(local: Shelf, remote: Shelf): Shelf {
  if (local.generation !== remote.generation) return local.generation > remote.generation ? local : remote;
  const length = Math.max(local.sealedAt.length, remote.sealedAt.length);
  const sealedAt = Array.from({ length }, (_, position) =>
    Math.min(local.sealedAt[position] ?? Infinity, remote.sealedAt[position] ?? Infinity),
  );
  return { generation: local.generation, sealedAt };
}

/** The same record if its flag is already right, so that nothing is written for it. */
function flagged<Record extends { inCloud?: true }>(record: Record, isInCloud: boolean): Record {
  return Boolean(record.inCloud) === isInCloud ? record : { ...record, inCloud: isInCloud || undefined };
}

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

function mergeDrinks(log: Log, items: readonly DrinkItem[], find: FindRecord) {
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
    const after = order > 0 ? incomingDrink(item, before) : before && flagged(before, order === 0);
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

function mergeSettings(local: Settings, item: Extract<Item, { kind: 'settings' }> | undefined): Settings {
  if (!item) return local;
  const order = compareVersions(item, { kind: 'settings', settings: local });
  return flagged<Settings>(order > 0 ? item.settings : local, order >= 0);
}

function mergeShelf(local: Shelf, item: Extract<Item, { kind: 'shelf' }> | undefined): Shelf {
  if (!item) return local;
  const both = combinedShelf(local, item.shelf);
  return flagged(isSameShelf(both, local) ? local : both, isSameShelf(both, item.shelf));
}

/**
 * Takes in what iCloud is known to hold, whether pulled, read before a push, or just pushed. Each record ends
 * up flagged as in iCloud, or queued because this device's version is the better one.
 */
export function planMerge(log: Log, items: readonly Item[], find: FindRecord): Change | undefined {
  const ofDrinks = items.filter((item) => item.kind === 'drink' || item.kind === 'deleted');
  const { drinks, brands, hasNews } = mergeDrinks(log, ofDrinks, find);
  const settings = mergeSettings(
    log.settings,
    items.find((item) => item.kind === 'settings'),
  );
  const shelf = mergeShelf(
    log.shelf,
    items.find((item) => item.kind === 'shelf'),
  );
  const ownNext = log.summary.nextReceiptSerial;
  const nextReceiptSerial = serialAfter(
    ownNext,
    items.filter((item) => item.kind === 'deleted'),
  );

  const isSame = settings === log.settings && shelf === log.shelf && nextReceiptSerial === ownNext;
  if (isSame && drinks.length + brands.length === 0) return undefined;
  return {
    drinks,
    brands,
    settings,
    shelf: shelf === log.shelf ? undefined : shelf,
    sync: hasNews || !isSameShelf(shelf, log.shelf) ? { ...log.sync, needsRepair: true } : undefined,
    summary: { nextReceiptSerial },
  };
}
