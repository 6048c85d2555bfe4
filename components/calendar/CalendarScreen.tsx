import type { ReactNode } from 'react';

import { useFormat } from '@/components/format/useFormat';
import { TabScreen } from '@/components/navigation/TabScreen';

import { MonthCard } from './MonthCard';
import { SelectedDay } from './SelectedDay';

export function CalendarScreen(): ReactNode {
  const { t } = useFormat();
  return (
    <TabScreen title={t('tabs.calendar')}>
      <MonthCard />
      <SelectedDay />
    </TabScreen>
  );
}
