import { create } from 'zustand';

import { planLink } from '@/domain/sync/link';
import { unsentItems } from '@/domain/sync/records';
import { afterFailure, SYNC_INTERVAL_MS, type SyncStatus } from '@/domain/sync/status';
import { cloud } from '@/services/cloud';
import { isInForeground, watchForeground } from '@/services/foreground';
import { watchConnection } from '@/services/network';
import { pictureFiles } from '@/services/pictureFiles';
import { commit, currentLog, ledger, useLog, watchChanges, WHOLE_HISTORY } from '@/store/log';
import { updatePreferences } from '@/store/preferences';

import { SyncEngine } from './engine';

export const useSync = create<{ status: SyncStatus; error?: unknown }>(() => ({ status: 'syncing' }));

export const setSyncEnabled = (isEnabled: boolean): Promise<unknown> =>
  commit((log) => planLink(log, { isEnabled, pausedFor: undefined }));

/** Saves that come close together go out as one. */
const AFTER_SAVE_MS = 500;

/** Syncs now, after a save, on reconnecting, on return to the foreground and every 30 s while the app is open. */
function syncWhileEnabled(): () => void {
  const engine = new SyncEngine({
    cloud,
    pictures: pictureFiles,
    log: () => ledger.readHistory(),
    commit: (plan) => commit(plan, WHOLE_HISTORY),
  });
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;
  let isRunning = false;
  let isOnline = true;
  let failures = 0;
  let notBefore = 0;

  function runIn(delay: number): void {
    if (isStopped || isRunning) return;
    clearTimeout(timer);
    timer = setTimeout(() => void run(), Math.max(delay, notBefore - Date.now()));
  }
  const hasUnsent = (): boolean => unsentItems(currentLog(), 1).length > 0;

  async function run(): Promise<void> {
    if (!isOnline) return useSync.setState({ status: 'offline' }, true);
    isRunning = true;
    let delay = SYNC_INTERVAL_MS;
    try {
      // A failure stays in view while it is tried again.
      if (failures === 0) useSync.setState({ status: 'syncing' }, true);
      await engine.run();
      failures = 0;
      if (hasUnsent()) delay = AFTER_SAVE_MS;
      if (!isStopped) await updatePreferences(() => ({ lastSyncAt: Date.now() }));
      useSync.setState({ status: 'idle' }, true);
    } catch (error) {
      const { status, waitMs } = afterFailure(error, ++failures);
      notBefore = Date.now() + waitMs;
      delay = waitMs || SYNC_INTERVAL_MS;
      useSync.setState({ status, error }, true);
    }
    isRunning = false;
    if (isInForeground()) runIn(delay);
  }

  const stops = [
    watchConnection((isConnected) => {
      isOnline = isConnected;
      runIn(0);
    }),
    watchForeground(() => runIn(0)),
    watchChanges(() => !isRunning && hasUnsent() && runIn(AFTER_SAVE_MS)),
  ];
  runIn(0);
  return () => {
    isStopped = true;
    clearTimeout(timer);
    stops.forEach((stop) => stop());
  };
}

/** Runs sync for as long as the user has it on. With it off, nothing here touches the network. */
export function followSyncSwitch(): () => void {
  let stop: (() => void) | undefined;
  function follow(): void {
    const { isEnabled } = currentLog().sync;
    if (isEnabled === (stop !== undefined)) return;
    stop?.();
    stop = isEnabled ? syncWhileEnabled() : undefined;
  }
  follow();
  const unsubscribe = useLog.subscribe(follow);
  return () => {
    unsubscribe();
    stop?.();
  };
}
