import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { useFormat } from '@/components/format/useFormat';
import { layout } from '@/components/ui/layout';
import { Hint, Text } from '@/components/ui/Text';
import { BOTTLE_CAPACITY } from '@/constants/limits';

interface Props {
  index: number;
  cups: number;
  isSealed?: boolean;
  isNumbered?: boolean;
  style?: StyleProp<ViewStyle>;
  /** The drawing. */
  children: ReactNode;
}

/** A bottle with its count below it. */
export function BottleFigure({
  index,
  cups,
  isSealed = false,
  isNumbered = false,
  style,
  children,
}: Props): ReactNode {
  const { t } = useFormat();
  const count = { index, cups, capacity: BOTTLE_CAPACITY };
  return (
    <View
      accessible
      role="img"
      testID={isSealed ? 'sealed-bottle' : undefined}
      aria-label={t(isSealed ? 'collection.sealedLabel' : 'collection.bottleLabel', count)}
      style={[layout.center, layout.tightStack, style]}
    >
      {children}
      <Text testID={isSealed ? undefined : 'bottle-count'} variant="smallStrong" maxFontSizeMultiplier={1.4}>
        {t('collection.bottleCount', count)}
      </Text>
      {isNumbered && <Hint>{` ${t('collection.bottleNumber', count)}`}</Hint>}
    </View>
  );
}
