import { BOTTLE_CAPACITY } from '@/constants/limits';

import { bottleIdOf, bottleIndexOf, sealedBottle } from './bottles';
import { allRecords, byTime, type Log } from './log';
import type { Bottle, Brand, Drink, Settings, Summary } from './schema';
import { dayOf, type Month, monthOf } from './time';

/** A new drink has no `before`; a purged tombstone has no `after`. */
export interface DrinkChange {
  before?: Drink;
  after?: Drink;
}

/** All that one transaction changes. The form, one tap, an import and sync each come down to one. */
export interface Change {
  drinks?: readonly DrinkChange[];
  brands?: readonly Brand[];
  bottles?: readonly Bottle[];
  settings?: Settings;
  /** Overrules what would follow from the rest. */
  summary?: Partial<Omit<Summary, 'revision'>>;
}

export const monthOfDrink = (drink: Drink): Month => monthOf(dayOf(drink));

export function monthsTouched({ drinks = [] }: Change): Month[] {
  const months = new Set<Month>();
  for (const { before, after } of drinks) {
    if (before) months.add(monthOfDrink(before));
    if (after) months.add(monthOfDrink(after));
  }
  return [...months];
}

function changedMonths(months: Log['months'], change: Change): Log['months'] {
  const { drinks = [] } = change;
  if (drinks.length === 0) return months;
  const replaced = new Set(drinks.map(({ before }) => before?.id));
  const touched: Record<Month, Drink[]> = {};
  for (const month of monthsTouched(change)) {
    touched[month] = (months[month] ?? []).filter((drink) => !replaced.has(drink.id));
  }
  for (const { after } of drinks) if (after) touched[monthOfDrink(after)]?.push(after);
  for (const month of Object.values(touched)) month.sort(byTime);
  return { ...months, ...touched };
}

export function withRecords<Key, Value>(
  map: ReadonlyMap<Key, Value>,
  records: readonly Value[] | undefined,
  keyOf: (record: Value) => Key,
): ReadonlyMap<Key, Value> {
  if (!records?.length) return map;
  const next = new Map(map);
  for (const record of records) next.set(keyOf(record), record);
  return next;
}

function cupsIn(bottleIndex: number, drinks: readonly (Drink | undefined)[]): number {
  const id = bottleIdOf(bottleIndex);
  return drinks.filter((drink) => drink?.bottleId === id && !drink.deleted).length;
}

const serialAfter = (floor: number, drinks: readonly (Drink | undefined)[]): number =>
  drinks.reduce((next, drink) => Math.max(next, (drink?.receiptSerial ?? 0) + 1), floor);

const indexAfter = (floor: number, sealed: readonly Bottle[]): number =>
  sealed.reduce((next, bottle) => Math.max(next, bottle.index + 1), floor);

function changedSummary(summary: Summary, change: Change, months: Log['months']): Summary {
  const { drinks = [], bottles = [] } = change;
  const gone = drinks.map(({ before }) => before);
  const come = drinks.map(({ after }) => after);
  const fillingIndex = change.summary?.fillingIndex ?? indexAfter(summary.fillingIndex, bottles);
  return {
    onboarded: summary.onboarded,
    nextReceiptSerial: serialAfter(summary.nextReceiptSerial, come),
    fillingIndex,
    fillingCount:
      fillingIndex === summary.fillingIndex
        ? Math.max(0, summary.fillingCount - cupsIn(fillingIndex, gone) + cupsIn(fillingIndex, come))
        : cupsIn(fillingIndex, allRecords({ months })),
    ...change.summary,
    revision: summary.revision + 1,
  };
}

/** The log after a change. The months that the change touches must have been read. */
export function applyChange(log: Log, change: Change): Log {
  const months = changedMonths(log.months, change);
  return {
    ...log,
    months,
    brands: withRecords(log.brands, change.brands, (brand) => brand.id),
    bottles: withRecords(log.bottles, change.bottles, (bottle) => bottle.index),
    settings: change.settings ?? log.settings,
    summary: changedSummary(log.summary, change, months),
  };
}

/**
 * What brings the summary and the shelf into line with the drinks, after part of the log was damaged.
 * Nothing, if they agree. It needs the whole history.
 */
export function planRebuild(log: Log, now: number): Change | undefined {
  const { summary } = log;
  const drinks = allRecords(log);
  let fillingIndex = indexAfter(summary.fillingIndex, [...log.bottles.values()]);
  for (const drink of drinks) {
    if (!drink.deleted) fillingIndex = Math.max(fillingIndex, bottleIndexOf(drink.bottleId));
  }
  if (cupsIn(fillingIndex, drinks) >= BOTTLE_CAPACITY) fillingIndex++;

  const bottles: Bottle[] = [];
  for (let index = 1; index < fillingIndex; index++) {
    if (!log.bottles.has(index)) bottles.push(sealedBottle(index, now));
  }
  const fillingCount = cupsIn(fillingIndex, drinks);
  const nextReceiptSerial = serialAfter(summary.nextReceiptSerial, drinks);
  const agrees =
    bottles.length === 0 &&
    fillingIndex === summary.fillingIndex &&
    fillingCount === summary.fillingCount &&
    nextReceiptSerial === summary.nextReceiptSerial;
  return agrees ? undefined : { bottles, summary: { fillingIndex, fillingCount, nextReceiptSerial } };
}
