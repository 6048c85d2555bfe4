import { create } from 'zustand';

import type { Usual } from '@/domain/schema';
import { chooseUsuals, withPinToggled } from '@/domain/usuals';

import { useClock } from './clock';
import { currentLog } from './log';
import { updatePreferences, usePreferences } from './preferences';

/** The one-tap drinks. They are held, not derived, so that a one-tap log never moves them under the thumb. */
export const useUsuals = create<{ usuals: readonly Usual[] }>(() => ({ usuals: [] }));

export function rankUsuals(): void {
  const usuals = chooseUsuals(currentLog(), usePreferences.getState(), useClock.getState());
  if (JSON.stringify(usuals) !== JSON.stringify(useUsuals.getState().usuals)) useUsuals.setState({ usuals });
}

export async function togglePin(usual: Usual): Promise<void> {
  await updatePreferences(({ pins }) => ({ pins: withPinToggled(pins, usual) }));
  rankUsuals();
}
