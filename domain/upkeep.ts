// Changes that the app makes to the log as a whole. Each needs the whole history.
import { millisecondsInDay } from 'date-fns/constants';

import { TOMBSTONE_DAYS } from '@/constants/limits';

import { bottleFiller, bottleIndexOf, cupsIn, fillingIndex } from './bottles';
import { type Change, serialAfter } from './change';
import { allRecords, EMPTY_LOG, type Log } from './log';
import { nextUpdatedAt, tombstoneOf } from './plans';
import { DEFAULT_SETTINGS } from './schema';

/** Brings the summary into line with the drinks, after a month was damaged. Nothing, if they agree. */
export function planRecount(log: Log): Change | undefined {
  const { summary } = log;
  const drinks = allRecords(log);
  const fillingCount = cupsIn(fillingIndex(log.shelf), drinks);
  const nextReceiptSerial = serialAfter(summary.nextReceiptSerial, drinks);
  const agrees = fillingCount === summary.fillingCount && nextReceiptSerial === summary.nextReceiptSerial;
  return agrees ? undefined : { summary: { fillingCount, nextReceiptSerial } };
}

/** Makes the summary and the shelf anew from the drinks, after one of them was lost. */
export function planRebuild(log: Log, now: number): Change {
  const drinks = allRecords(log);
  const last = drinks.reduce(
    (index, drink) => (drink.deleted ? index : Math.max(index, bottleIndexOf(drink.bottleId))),
    fillingIndex(log.shelf),
  );
  const sealedAt = Array.from({ length: last - 1 }, (_, position) => log.shelf.sealedAt[position] ?? now);
  const upToLast = { generation: log.shelf.generation, sealedAt };
  const shelf = bottleFiller(upToLast, cupsIn(last, drinks), now).changedShelf() ?? upToLast;
  return { shelf, summary: { ...planRecount({ ...log, shelf })?.summary, onboarded: true } };
}

/** Drops the tombstones that have had their time, unless iCloud has yet to hear of them. */
export function planPurge(log: Log, now: number): Change | undefined {
  const cutoff = now - TOMBSTONE_DAYS * millisecondsInDay;
  const expired = allRecords(log).filter(
    (drink) => drink.deleted && drink.updatedAt < cutoff && (drink.inCloud ?? !log.sync.wasLinked),
  );
  return expired.length > 0 ? { drinks: expired.map((before) => ({ before })) } : undefined;
}

/**
 * "Delete all data". The serial counter stays. With sync on, tombstones take the delete to iCloud and the
 * other devices. With it off, this device alone is emptied, and forgets iCloud so that it never sends any.
 */
export function planErase(log: Log, now: number, currency: string): Change {
  const isShared = log.sync.isEnabled && log.sync.wasLinked;
  return {
    drinks: allRecords(log)
      .filter((drink) => !(isShared && drink.deleted))
      .map((before) => ({ before, after: isShared ? tombstoneOf(before, now) : undefined })),
    droppedBrands: [...log.brands.values()],
    shelf: { generation: isShared ? log.shelf.generation + 1 : 0, sealedAt: [] },
    settings: { ...DEFAULT_SETTINGS, currency, updatedAt: isShared ? nextUpdatedAt(log.settings, now) : 0 },
    sync: isShared ? { ...log.sync, erasedAt: now, needsRepair: true } : EMPTY_LOG.sync,
    summary: { onboarded: false, fillingCount: 0 },
    dropsDamaged: true,
  };
}
