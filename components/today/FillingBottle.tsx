import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BottleShape } from '@/components/collection/BottleShape';
import { useFormat } from '@/components/format/useFormat';
import { layout } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { BOTTLE_CAPACITY } from '@/constants/limits';
import { useLog } from '@/store/log';
import { useSettings } from '@/store/selectors';

export function FillingBottle(): ReactNode {
  const { t } = useFormat();
  const { fillingIndex: index, fillingCount: cups } = useLog(({ log }) => log.summary);
  const { bottleStyle } = useSettings();
  const count = { index, cups, capacity: BOTTLE_CAPACITY };
  return (
    <View
      accessible
      role="img"
      aria-label={t('today.bottle', count)}
      style={[layout.center, layout.tightStack]}
    >
      <BottleShape style={bottleStyle} cups={cups} width={68} />
      <Text testID="bottle-count" variant="smallStrong" maxFontSizeMultiplier={1.4}>
        {t('today.bottleCount', count)}
      </Text>
    </View>
  );
}
