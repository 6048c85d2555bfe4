import { defaultPreferences } from '@/domain/preferences';
import { planErase } from '@/domain/upkeep';
import { pictureFiles } from '@/services/pictureFiles';

import { goToToday } from './calendar';
import { useRegion } from './clock';
import { commit, WHOLE_HISTORY } from './log';
import { updatePreferences } from './preferences';
import { rankUsuals } from './usuals';

/** Deletes the log, the pictures and this device's preferences. A purchase stays. */
export async function eraseEverything(): Promise<void> {
  await commit((log, now) => planErase(log, now, useRegion.getState().currency), WHOLE_HISTORY);
  await Promise.all([
    pictureFiles.removeAll(),
    updatePreferences(({ entitlement }) => ({ ...defaultPreferences(), entitlement })),
  ]);
  goToToday();
  rankUsuals();
}
