import { useMemo } from 'react';

import { fillingIndex } from '@/domain/bottles';
import { daysAround, totalMg } from '@/domain/caffeine';
import { drinksOnDays } from '@/domain/log';
import type { Drink, Settings } from '@/domain/schema';
import { monthOf } from '@/domain/time';

import { type Clock, useClock, useToday } from './clock';
import { useLater } from './later';
import { currentLog, useLog } from './log';

export function useTodayMg(): number {
  const today = useToday();
  return useLog(({ log }) => totalMg(drinksOnDays(log, today)));
}

export interface TodayDetails {
  clock: Clock;
  settings: Settings;
  /** Today's. */
  drinks: Drink[];
  /** All whose caffeine can be in the body today. */
  doses: Drink[];
  bottle: { index: number; cups: number };
}

const STORES = [useLog, useClock];

/** Changes with every write and tick, and stays the same while older months are being read. */
function readVersion() {
  const clock = useClock.getState();
  const { summary, months } = currentLog();
  return { clock, summary, month: months[monthOf(clock.today)] };
}

/** What Today shows besides its total. */
export function useTodayDetails(): TodayDetails | undefined {
  const version = useLater(readVersion, STORES);
  return useMemo(() => {
    if (!version) return undefined;
    const { clock } = version;
    const log = currentLog();
    return {
      clock,
      settings: log.settings,
      drinks: drinksOnDays(log, clock.today),
      doses: drinksOnDays(log, ...daysAround(clock.today)),
      bottle: { index: fillingIndex(log.shelf), cups: log.summary.fillingCount },
    };
  }, [version]);
}
