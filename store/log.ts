import { create } from 'zustand';

import type { Change } from '@/domain/change';
import { EMPTY_LOG, type Log } from '@/domain/log';
import { disk } from '@/storage/disk';
import { Ledger, type LedgerState, type Plan } from '@/storage/ledger';

import { tick, useRegion } from './clock';

export const useLog = create<LedgerState>(() => ({
  log: EMPTY_LOG,
  hasHistory: false,
  damagedKeys: [],
}));

export const currentLog = (): Log => useLog.getState().log;

export const ledger = new Ledger({
  disk,
  deviceCurrency: () => useRegion.getState().currency,
  now: () => Date.now(),
  onState(state) {
    // The clock moves with each write, so a drink just saved is in "remaining" in the same frame.
    if (state.log.summary.revision !== currentLog().summary.revision) tick();
    useLog.setState(state);
  },
});

const watchers = new Set<(change: Change) => void>();

/** Calls back with each change once it is on disk, whoever made it. */
export function watchChanges(watcher: (change: Change) => void): () => void {
  watchers.add(watcher);
  return () => watchers.delete(watcher);
}

/** The one path by which anything in the log changes. It resolves once the change is on disk. */
export async function commit(plan: Plan, needsHistory?: (log: Log) => boolean): Promise<Change | undefined> {
  const change = await ledger.commit(plan, needsHistory);
  if (change) for (const watcher of watchers) watcher(change);
  return change;
}

export const WHOLE_HISTORY = (): boolean => true;
