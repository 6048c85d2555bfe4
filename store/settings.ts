import { planSettings, type SettingsPatch } from '@/domain/plans';
import type { Preferences } from '@/domain/preferences';

import { commit } from './log';
import { updatePreferences } from './preferences';
import { rankUsuals } from './usuals';

type Patch = SettingsPatch & Partial<Pick<Preferences, 'weightKg'>>;

/** The weight goes with this device's preferences, and the rest with the settings that sync. */
export async function saveSettings({ weightKg, ...shared }: Patch): Promise<void> {
  if (weightKg !== undefined) await updatePreferences(() => ({ weightKg }));
  await commit((log, now) => planSettings(log, shared, now));
  if (shared.currency) rankUsuals();
}

export async function finishOnboarding(patch: Patch): Promise<void> {
  await saveSettings(patch);
  await commit(() => ({ summary: { onboarded: true } }));
}
