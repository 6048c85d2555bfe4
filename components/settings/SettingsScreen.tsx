import Constants from 'expo-constants';
import type { ReactNode } from 'react';

import { useFormat } from '@/components/format/useFormat';
import { TabScreen } from '@/components/navigation/TabScreen';
import { layout } from '@/components/ui/layout';
import { Hint } from '@/components/ui/Text';

import { AppearanceCard } from './AppearanceCard';
import { BasicSettings } from './BasicSettings';
import { BedtimeCard } from './BedtimeCard';
import { SavingInput } from './SavingInput';

export function SettingsScreen(): ReactNode {
  const { t } = useFormat();
  return (
    <TabScreen title={t('tabs.settings')}>
      <BasicSettings input={(field) => <SavingInput field={field} />} />
      <BedtimeCard />
      <AppearanceCard />
      <Hint style={layout.centerText}>
        {t('settings.version', { version: Constants.expoConfig?.version ?? '' })}
      </Hint>
    </TabScreen>
  );
}
