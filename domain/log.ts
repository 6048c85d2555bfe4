import { millisecondsInDay } from 'date-fns/constants';

import { monthsBetween } from './calendar';
import { type Bottle, type Brand, DEFAULT_SETTINGS, type Drink, type Settings, type Summary } from './schema';
import { type Day, dayOf, dayStart, type Month, wallTime } from './time';

/** The user's records, as far as they have been read from disk. A change makes a new one. */
export interface Log {
  /** Each month that has been read: its drinks and tombstones, oldest first. */
  readonly months: Readonly<Record<Month, readonly Drink[]>>;
  readonly brands: ReadonlyMap<string, Brand>;
  /** The sealed bottles, by index. The summary names the filling one. */
  readonly bottles: ReadonlyMap<number, Bottle>;
  readonly settings: Settings;
  readonly summary: Summary;
}

export const EMPTY_LOG: Log = {
  months: {},
  brands: new Map(),
  bottles: new Map(),
  settings: DEFAULT_SETTINGS,
  summary: { revision: 0, onboarded: false, nextReceiptSerial: 1, fillingIndex: 1, fillingCount: 0 },
};

export const byTime = (a: Drink, b: Drink): number =>
  a.consumedAt - b.consumedAt || a.receiptSerial - b.receiptSerial;

/** The live drinks of some days, both ends included, each by the clock where it was drunk. */
export function drinksOnDays({ months }: Pick<Log, 'months'>, first: Day, last: Day = first): Drink[] {
  const start = dayStart(first);
  const end = dayStart(last) + millisecondsInDay;
  return monthsBetween(first, last).flatMap((month) =>
    (months[month] ?? []).filter((drink) => {
      const wall = wallTime(drink);
      return !drink.deleted && wall >= start && wall < end;
    }),
  );
}

export function groupBy<Key>(drinks: Iterable<Drink>, keyOf: (drink: Drink) => Key): Map<Key, Drink[]> {
  const groups = new Map<Key, Drink[]>();
  for (const drink of drinks) {
    const key = keyOf(drink);
    const group = groups.get(key);
    if (group) group.push(drink);
    else groups.set(key, [drink]);
  }
  return groups;
}

export const byDay = (drinks: readonly Drink[]): Map<Day, Drink[]> => groupBy(drinks, dayOf);

/** Walks the live drinks back in time, so that a search can stop as soon as it has enough. */
export function* drinksNewestFirst({ months }: Pick<Log, 'months'>): Generator<Drink> {
  for (const month of Object.keys(months).sort().reverse()) {
    const drinks = months[month] ?? [];
    for (let index = drinks.length - 1; index >= 0; index--) {
      const drink = drinks[index];
      if (drink && !drink.deleted) yield drink;
    }
  }
}

export function findDrink(log: Pick<Log, 'months'>, matches: (drink: Drink) => boolean): Drink | undefined {
  for (const drink of drinksNewestFirst(log)) if (matches(drink)) return drink;
  return undefined;
}

export const drinkById = (log: Pick<Log, 'months'>, id: string): Drink | undefined =>
  findDrink(log, (drink) => drink.id === id);

/** Every drink and tombstone that has been read, in no set order. */
export const allRecords = ({ months }: Pick<Log, 'months'>): Drink[] => Object.values(months).flat();
