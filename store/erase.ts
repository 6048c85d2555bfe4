import { allRecords } from '@/domain/log';
import { defaultPreferences } from '@/domain/preferences';
import { planErase } from '@/domain/upkeep';
import { pictureFiles } from '@/services/pictureFiles';

import { goToToday } from './calendar';
import { useRegion } from './clock';
import { commit, useLog, WHOLE_HISTORY } from './log';
import { attempt } from './notices';
import { updatePreferences } from './preferences';
import { rankUsuals } from './usuals';

/** Deletes this device's preferences, the log and the pictures. A purchase stays. */
export async function eraseEverything(): Promise<void> {
  await updatePreferences(({ entitlement }) => ({ ...defaultPreferences(), entitlement }));
  await commit((log, now) => planErase(log, now, useRegion.getState().currency), WHOLE_HISTORY);
  goToToday();
  rankUsuals();
  await pictureFiles.removeAll();
}

/** Removes the pictures that are left if the app was closed in the middle of deleting everything. */
export async function finishErasing(): Promise<void> {
  const { log, hasHistory } = useLog.getState();
  const isErased = hasHistory && !log.summary.onboarded && allRecords(log).every((drink) => drink.deleted);
  if (isErased && log.summary.revision > 0) await pictureFiles.removeAll();
}

/** When sync brings word that all data was deleted, the pinned drinks and damaged bytes here go too. */
export const followErasures = (): (() => void) =>
  useLog.subscribe(({ log }, { log: before }) => {
    const isErasure = before.sync.account !== undefined && log.shelf.generation > before.shelf.generation;
    if (!isErasure) return;
    void attempt('delete', async () => {
      await updatePreferences(() => ({ pins: [], lastSaved: null }));
      await commit(() => ({ dropsDamaged: true }));
      rankUsuals();
    });
  });
