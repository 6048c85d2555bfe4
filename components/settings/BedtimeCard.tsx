import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { useFormat } from '@/components/format/useFormat';
import { Card } from '@/components/ui/Card';
import { DateTimeField } from '@/components/ui/DateTimeField';
import { layout } from '@/components/ui/layout';
import { Hint } from '@/components/ui/Text';
import { clockText, readClock } from '@/domain/time';
import { attempt } from '@/store/notices';
import { useSettings } from '@/store/selectors';
import { saveSettings } from '@/store/settings';

import { SavingInput } from './SavingInput';

export function BedtimeCard(): ReactNode {
  const { t, fault } = useFormat();
  const { bedtimeMinute: stored } = useSettings();
  const [typed, setTyped] = useState<string>();

  async function change(text: string): Promise<void> {
    setTyped(text);
    const bedtimeMinute = readClock(text);
    if (bedtimeMinute === undefined) return;
    await attempt('save', () => saveSettings({ bedtimeMinute }));
    setTyped((current) => (current === text ? undefined : current));
  }

  return (
    <Card>
      <View style={layout.wideColumns}>
        <DateTimeField
          testID="setting-bedtime"
          mode="time"
          label={t('settings.bedtime')}
          value={typed ?? clockText(stored)}
          error={typed === '' ? fault({ code: 'time' }) : undefined}
          onChange={(text) => void change(text)}
          frameStyle={layout.wideColumn}
        />
        <SavingInput field="bedtimeTargetMg" frameStyle={layout.wideColumn} />
      </View>
      <Hint>{t('settings.bedtimeHint')}</Hint>
    </Card>
  );
}
