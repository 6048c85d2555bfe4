import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormat } from '@/components/format/useFormat';
import { TabScreen } from '@/components/navigation/TabScreen';
import { GatedChoice } from '@/components/pro/GatedChoice';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { HistoryWait } from '@/components/ui/HistoryWait';
import { layout } from '@/components/ui/layout';
import { Caption, Hint, Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/theme';
import { allowedChoice, STATS_RANGES, type StatsRange } from '@/domain/pro';
import { rangeStart, type Stats, statsOf } from '@/domain/stats';
import { useToday } from '@/store/clock';
import { useAllowance } from '@/store/pro';
import { useMonthsOf, useSettings } from '@/store/selectors';

import { Charts } from './Charts';

function Totals({ stats }: { stats: Stats }): ReactNode {
  const { t, number, money } = useFormat();
  const spent = stats.spent.length > 0 ? stats.spent : [{ minor: 0, currency: stats.currency }];
  const totals = [
    [t('stats.totalCups'), number(stats.cups)],
    [t('form.caffeine'), t('unit.amountMg', { mg: number(stats.mg) })],
    [t('stats.totalSpent'), spent.map(money).join('\n')],
  ];
  return (
    <Card testID="stats-totals" style={[layout.links, styles.totals]}>
      {totals.map(([label, value]) => (
        <View accessible key={label}>
          <Text variant="heading">{`${value} `}</Text>
          <Caption>{`${label} `}</Caption>
        </View>
      ))}
    </Card>
  );
}

function RangeStats({ range }: { range: StatsRange }): ReactNode {
  const { t } = useFormat();
  const today = useToday();
  const { currency } = useSettings();
  const { months, reading } = useMonthsOf(rangeStart(range, today), today);
  const stats = useMemo(
    () => reading.isRead && statsOf({ months }, range, today, currency),
    [reading.isRead, months, range, today, currency],
  );
  if (!stats) return <HistoryWait history={reading} />;
  return (
    <>
      <Totals stats={stats} />
      {stats.cups > 0 ? (
        <Charts stats={stats} range={range} />
      ) : (
        <EmptyState icon="stats-chart-outline" title={t('stats.empty')} hint={t('stats.emptyHint')} />
      )}
    </>
  );
}

export function StatsScreen(): ReactNode {
  const { t } = useFormat();
  const allowed = useAllowance().statsRange;
  const [chosen, choose] = useState<StatsRange>('week');
  const range = allowedChoice(allowed, chosen);
  return (
    <TabScreen title={t('tabs.stats')} accessory={<Hint>{t(`stats.span.${range}`)}</Hint>}>
      <GatedChoice
        label={t('stats.rangeLabel')}
        segments={STATS_RANGES.map((value) => ({
          value,
          label: t(`stats.range.${value}`),
          testID: `range-${value}`,
        }))}
        allowed={allowed}
        value={range}
        onChange={choose}
      />
      <RangeStats range={range} />
    </TabScreen>
  );
}

const styles = StyleSheet.create({ totals: { paddingHorizontal: SPACE.md } });
