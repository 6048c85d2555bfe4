import { type ReactNode, useDeferredValue } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { DrinkList } from '@/components/drink/DrinkList';
import { UsualButtons } from '@/components/drink/UsualButtons';
import { useFormat } from '@/components/format/useFormat';
import { openAdd } from '@/components/navigation/routes';
import { TabScreen } from '@/components/navigation/TabScreen';
import { DamageNotice } from '@/components/settings/DamageNotice';
import { Button } from '@/components/ui/Button';
import { FeatureCard } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Hint } from '@/components/ui/Text';
import { useSecondFrame } from '@/components/ui/useSecondFrame';
import { SPACE } from '@/constants/theme';
import type { Drink } from '@/domain/schema';
import { useToday } from '@/store/clock';
import { useDrinksOnDays } from '@/store/selectors';

import { BodyCard } from './BodyCard';
import { FillingBottle } from './FillingBottle';
import { LimitRing } from './LimitRing';

function TodaysDate(): ReactNode {
  const format = useFormat();
  const today = useToday();
  return useSecondFrame() && <Hint>{format.day(today)}</Hint>;
}

function TodaysDrinks(): ReactNode {
  const { t } = useFormat();
  // The figures are drawn first, and the rows a frame later.
  const drinks = useDeferredValue<Drink[] | null>(useDrinksOnDays(useToday()), null);
  if (!drinks) return null;
  if (drinks.length > 0) return <DrinkList drinks={drinks} />;
  return (
    <EmptyState icon="cafe-outline" title={t('today.empty')} hint={t('today.emptyHint')}>
      <Button testID="add-first" kind="soft" icon="add" label={t('today.add')} onPress={() => openAdd()} />
    </EmptyState>
  );
}

export function TodayScreen(): ReactNode {
  const { t } = useFormat();
  // The one-tap buttons must be in reach without scrolling.
  const { height, fontScale } = useWindowDimensions();
  const isShort = height / fontScale < 640;
  return (
    <TabScreen title={t('tabs.today')} accessory={<TodaysDate />}>
      <DamageNotice />
      <FeatureCard style={styles.gauges}>
        <LimitRing />
        <FillingBottle />
      </FeatureCard>
      {isShort && <UsualButtons />}
      <BodyCard />
      {!isShort && <UsualButtons />}
      <TodaysDrinks />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  gauges: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    paddingVertical: SPACE.gap,
  },
});
