import { type Change, serialAfter } from '@/domain/change';
import type { Log } from '@/domain/log';
import type { Settings, Shelf } from '@/domain/schema';

import type { FindRecord } from './drinkIndex';
import { mergeDrinks } from './mergeDrinks';
import type { Item } from './records';
import { compareVersions, flagged } from './versions';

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
