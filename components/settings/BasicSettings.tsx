import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useFormat } from '@/components/format/useFormat';
import { Card } from '@/components/ui/Card';
import { layout } from '@/components/ui/layout';
import { Hint } from '@/components/ui/Text';
import type { SettingField } from '@/domain/settingFields';

export const BASIC_FIELDS = ['dailyLimitMg', 'halfLifeHours', 'weightKg', 'currency'] as const;

/** The four settings that Onboarding and Settings share. Each screen brings its own way of saving them. */
export function BasicSettings({ input }: { input: (field: SettingField) => ReactNode }): ReactNode {
  const { t } = useFormat();
  return (
    <>
      <Card>
        <View style={layout.columns}>
          {input('dailyLimitMg')}
          {input('halfLifeHours')}
        </View>
        <Hint>{t('settings.caffeineHint')}</Hint>
      </Card>
      <Card>
        <View style={layout.columns}>
          {input('weightKg')}
          {input('currency')}
        </View>
        <Hint>{t('settings.weightHint')}</Hint>
      </Card>
    </>
  );
}
