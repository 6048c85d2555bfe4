import { useEffect, useMemo, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { brandNameOf } from '@/domain/brands';
import { monthsBetween, shiftDay } from '@/domain/calendar';
import { drinkById, drinksOnDays, type Log } from '@/domain/log';
import type { Drink, Settings } from '@/domain/schema';
import type { Day } from '@/domain/time';

import { ledger, useLog } from './log';
import { attempt } from './notices';

export const useSettings = (): Settings => useLog(({ log }) => log.settings);
export const useDailyLimit = (): number => useLog(({ log }) => log.settings.dailyLimitMg);

export const useBrandName = (drink: Drink): string | undefined =>
  useLog(({ log }) => brandNameOf(log.brands, drink));

/** The months that hold some days, read from disk first if they have not been. */
export function useMonthsOf(first: Day, last: Day): { months: Log['months']; isRead: boolean } {
  const wanted = useMemo(() => monthsBetween(first, last), [first, last]);
  const months = useLog(
    useShallow(({ log }): Log['months'] =>
      Object.fromEntries(wanted.flatMap((month) => (log.months[month] ? [[month, log.months[month]]] : []))),
    ),
  );
  const isRead = useLog(({ log, hasHistory }) => hasHistory || wanted.every((month) => month in log.months));
  useEffect(() => {
    if (!isRead) void attempt('read', () => ledger.readMonths(wanted));
  }, [isRead, wanted]);
  return { months, isRead };
}

export function useDrinksOnDays(first: Day, last: Day = first): Drink[] {
  const { months } = useMonthsOf(first, last);
  return useMemo(() => drinksOnDays({ months }, first, last), [months, first, last]);
}

/** Every drink whose caffeine can be in the body on a day: 48 hours back, and a day's margin for zones. */
export function useDosesAround(day: Day): Drink[] {
  const [first, last] = useMemo(() => [shiftDay(day, -4), shiftDay(day, 2)], [day]);
  return useDrinksOnDays(first, last);
}

export type HistoryState = { isRead: boolean; error?: unknown; retry: () => void };

/** For screens that show the whole history: hurries its reading, and says how that stands. */
export function useHistory(isWanted = true): HistoryState {
  const isRead = useLog(({ hasHistory }) => hasHistory);
  const [error, setError] = useState<unknown>();
  useEffect(() => {
    if (isWanted && !isRead && error === undefined) ledger.readHistory().catch(setError);
  }, [isWanted, isRead, error]);
  return { isRead, error: isRead ? undefined : error, retry: () => setError(undefined) };
}

export function useDrink(id: string): { drink?: Drink; history: HistoryState } {
  const months = useLog(({ log }) => log.months);
  const drink = useMemo(() => drinkById({ months }, id), [months, id]);
  return { drink, history: useHistory(!drink) };
}
