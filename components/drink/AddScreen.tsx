import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { useFormat } from '@/components/format/useFormat';
import { draftFromUsual, newDraft } from '@/domain/draft';
import { decodeOne } from '@/domain/json';
import { type DrinkInput, UsualSchema } from '@/domain/schema';
import { dayOf, isDay } from '@/domain/time';
import { momentNow, useClock } from '@/store/clock';
import { currentLog } from '@/store/log';

import { sayLogged } from './actions';
import { DrinkForm } from './form/DrinkForm';

export function AddScreen(): ReactNode {
  const { t, region } = useFormat();
  const params = useLocalSearchParams<{ day?: string; usual?: string }>();
  const [initial] = useState(() => {
    const moment = momentNow(params.day && isDay(params.day) ? params.day : undefined);
    const usual = params.usual && decodeOne(UsualSchema, params.usual);
    return usual ? draftFromUsual(usual, moment, region) : newDraft(moment, currentLog().settings.currency);
  });
  /** A drink on another day than the screen behind shows would seem not to have been saved. */
  function sayIfElsewhere(id: string, input: DrinkInput): void {
    if (dayOf(input) !== (params.day ?? useClock.getState().today)) sayLogged(id, input, dayOf(input));
  }
  return <DrinkForm title={t('form.addTitle')} initial={initial} onSaved={sayIfElsewhere} />;
}
