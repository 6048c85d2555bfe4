import { type ReactNode, useRef } from 'react';
import type { View } from 'react-native';

import { useFormat } from '@/components/format/useFormat';
import { TabScreen } from '@/components/navigation/TabScreen';
import { IconButton } from '@/components/ui/Button';
import { useOnce } from '@/components/ui/useOnce';
import { sharing } from '@/services/sharing';
import { useCalendar } from '@/store/calendar';
import { attempt } from '@/store/notices';

import { MonthCard } from './MonthCard';
import { SelectedDay } from './SelectedDay';

export function CalendarScreen(): ReactNode {
  const { t } = useFormat();
  const { month } = useCalendar();
  const card = useRef<View>(null);
  const [share] = useOnce(() =>
    attempt('share', async () => card.current && sharing.image(`coffee-${month}.png`, card.current)),
  );
  return (
    <TabScreen
      title={t('tabs.calendar')}
      accessory={
        <IconButton testID="share-month" icon="share-outline" label={t('calendar.share')} onPress={share} />
      }
    >
      <MonthCard ref={card} />
      <SelectedDay />
    </TabScreen>
  );
}
