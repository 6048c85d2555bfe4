import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { BottleFigure } from '@/components/collection/BottleFigure';
import { BottleShape } from '@/components/collection/BottleShape';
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
import { SPACE } from '@/constants/theme';
import type { Drink } from '@/domain/schema';
import { useStyle } from '@/store/pro';
import { useTodayDetails } from '@/store/today';

import { BodyCard } from './BodyCard';
import { LimitRing } from './LimitRing';

const BOTTLE_WIDTH = 68;

function FillingBottle({ index, cups }: { index: number; cups: number }): ReactNode {
  return (
    <BottleFigure index={index} cups={cups}>
      <BottleShape style={useStyle('bottleStyle')} cups={cups} width={BOTTLE_WIDTH} />
    </BottleFigure>
  );
}

function TodaysDrinks({ drinks }: { drinks: Drink[] }): ReactNode {
  const { t } = useFormat();
  if (drinks.length > 0) return <DrinkList drinks={drinks} />;
  return (
    <EmptyState icon="cafe-outline" title={t('today.empty')} hint={t('today.emptyHint')}>
      <Button testID="add-first" kind="soft" icon="add" label={t('today.add')} onPress={() => openAdd()} />
    </EmptyState>
  );
}

export function TodayScreen(): ReactNode {
  const format = useFormat();
  const details = useTodayDetails();
  // The one-tap buttons must be in reach without scrolling.
  const { height, fontScale } = useWindowDimensions();
  const isShort = height / fontScale < 640;
  return (
    <TabScreen
      title={format.t('tabs.today')}
      accessory={details && <Hint>{format.day(details.clock.today)}</Hint>}
    >
      <DamageNotice />
      <FeatureCard style={styles.gauges}>
        <LimitRing />
        <View style={styles.bottle}>{details && <FillingBottle {...details.bottle} />}</View>
      </FeatureCard>
      {isShort && <UsualButtons />}
      <BodyCard details={details} />
      {!isShort && <UsualButtons />}
      {details && <TodaysDrinks drinks={details.drinks} />}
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
  bottle: { width: BOTTLE_WIDTH },
});
