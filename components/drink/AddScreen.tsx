import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { useFormat } from '@/components/format/useFormat';
import { draftFromUsual, newDraft } from '@/domain/draft';
import { decodeOne } from '@/domain/json';
import { UsualSchema } from '@/domain/schema';
import { isDay } from '@/domain/time';
import { momentNow } from '@/store/clock';
import { currentLog } from '@/store/log';

import { DrinkForm } from './form/DrinkForm';

export function AddScreen(): ReactNode {
  const { t, region } = useFormat();
  const params = useLocalSearchParams<{ day?: string; usual?: string }>();
  const [initial] = useState(() => {
    const moment = momentNow(params.day && isDay(params.day) ? params.day : undefined);
    const usual = params.usual && decodeOne(UsualSchema, params.usual);
    return usual ? draftFromUsual(usual, moment, region) : newDraft(moment, currentLog().settings.currency);
  });
  return <DrinkForm title={t('form.addTitle')} initial={initial} />;
}
