import { type ReactNode, useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Format } from '@/components/format/format';
import { useFormat } from '@/components/format/useFormat';
import { FeatureCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { layout } from '@/components/ui/layout';
import { Caption, Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACE } from '@/constants/theme';
import { type Advice, advise, forecastBedtime } from '@/domain/bedtime';
import { remainingAt, totalMg } from '@/domain/caffeine';
import { dayOf, momentIn, type Zone } from '@/domain/time';
import { useClock } from '@/store/clock';
import { useDosesAround, useDrinksOnDays, useSettings } from '@/store/selectors';

import { DecayChart } from './DecayChart';
import { EstimateSheet } from './EstimateSheet';

/** Further ahead than this, a time of day alone would not say which day is meant. */
const NAMES_THE_DAY_MS = 20 * 3_600_000;

function adviceText(
  format: Format,
  advice: Advice,
  target: number,
  { zone, now }: { zone: Zone; now: number },
): string {
  const { t } = format;
  if (advice.kind === 'room') return t(`today.advice.${advice.boundBy}`, { mg: advice.mg });
  if (advice.kind !== 'overTarget') return t(`today.advice.${advice.kind}`);
  const moment = momentIn(zone, advice.belowAt);
  const time = format.time(moment);
  return advice.belowAt - now < NAMES_THE_DAY_MS
    ? t('today.advice.overTarget', { target, time })
    : t('today.advice.overTargetLater', { target, time, day: format.day(dayOf(moment), 'weekday') });
}

function Disclaimer(): ReactNode {
  const { t } = useFormat();
  const [isExplaining, setExplaining] = useState(false);
  return (
    <>
      <Touchable
        testID="about-estimate"
        accessibilityHint={t('estimate.open')}
        onPress={() => setExplaining(true)}
        style={styles.disclaimer}
      >
        <Text variant="tiny" color="secondary" style={layout.shrink}>
          {t('today.disclaimer')}
        </Text>
        <Icon name="information-circle-outline" size={14} color="secondary" />
      </Touchable>
      {isExplaining && <EstimateSheet onClose={() => setExplaining(false)} />}
    </>
  );
}

// One element for every render, so that a tick or a save passes it by.
const DISCLAIMER = <Disclaimer />;

/** The caffeine in the body now and at bedtime, the curve between them, and what still fits. */
export function BodyCard(): ReactNode {
  const format = useFormat();
  const { t } = format;
  const clock = useClock();
  const { now, today, zone } = clock;
  const settings = useSettings();
  const doses = useDosesAround(today);
  const todayMg = totalMg(useDrinksOnDays(today));
  const nowMg = remainingAt(doses, now, settings.halfLifeHours);
  const forecast = forecastBedtime(doses, settings, zone, now);
  const advice = advise(doses, settings, { todayMg, forecast, now });
  // The figures are drawn first, and the curve a frame later.
  const chart = useDeferredValue(
    useMemo(() => ({ doses, settings, zone, now }), [doses, settings, zone, now]),
  );

  return (
    <FeatureCard style={styles.card}>
      <View style={styles.figures}>
        <View accessible style={layout.shrink}>
          <Caption>{t('today.inBody')}</Caption>
          <Text testID="remaining-now" variant="figure">
            {format.mg(nowMg)}
          </Text>
        </View>
        <View accessible style={layout.shrink}>
          <Caption style={layout.rightText}>
            {forecast.isPastBedtime
              ? t('today.pastBedtime')
              : t('today.atBedtime', { time: format.clock(settings.bedtimeMinute) })}
          </Caption>
          <Text testID="remaining-bedtime" variant="figure" style={layout.rightText}>
            {format.mg(forecast.mg)}
          </Text>
        </View>
      </View>
      <DecayChart {...chart} />
      <Text testID="advice" variant="small" style={[layout.centerText, styles.advice]}>
        {adviceText(format, advice, settings.bedtimeTargetMg, clock)}
      </Text>
      {DISCLAIMER}
    </FeatureCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: 0 },
  figures: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'space-between', gap: SPACE.sm },
  advice: { marginTop: 6 },
  // Its target reaches up over the advice, which keeps the card short.
  disclaimer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    marginTop: -SPACE.md,
    paddingTop: SPACE.gap,
  },
});
