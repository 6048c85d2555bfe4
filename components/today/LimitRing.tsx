import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useFormat } from '@/components/format/useFormat';
import { layout } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/components/ui/theme';
import { limitLevel } from '@/domain/caffeine';
import { useDailyLimit } from '@/store/selectors';
import { useTodayMg } from '@/store/today';

const SIZE = 160;
const STROKE = 16;
const RADIUS = (SIZE - STROKE) / 2;
const LENGTH = 2 * Math.PI * RADIUS;
/** A circle that starts at the top and runs clockwise. */
const CIRCLE = `M${SIZE / 2} ${STROKE / 2}a${RADIUS} ${RADIUS} 0 0 1 0 ${2 * RADIUS}a${RADIUS} ${RADIUS} 0 0 1 0 ${-2 * RADIUS}`;
/** The figures have to fit inside the ring. */
const FITS = { maxFontSizeMultiplier: 1.15 };

export function LimitRing(): ReactNode {
  const format = useFormat();
  const { t } = format;
  const theme = useTheme();
  const limit = useDailyLimit();
  const mg = useTodayMg();
  const level = limitLevel(mg, limit);
  return (
    <View
      accessible
      role="img"
      testID="today-ring"
      aria-label={t('today.ring', { mg, limit, level: format.level(level) })}
      style={styles.ring}
    >
      <View style={[layout.center, styles.inside]}>
        <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
          <Path d={CIRCLE} fill="none" stroke={theme.track} strokeWidth={STROKE} />
          {mg > 0 && (
            <Path
              testID="ring-arc"
              d={CIRCLE}
              fill="none"
              stroke={theme[level]}
              strokeWidth={STROKE}
              strokeLinecap="round"
              strokeDasharray={[Math.min(1, mg / limit) * LENGTH, LENGTH]}
            />
          )}
        </Svg>
        <View testID="today-total" style={layout.center}>
          <Text variant="hero" {...FITS}>
            {mg}
          </Text>
          <Text variant="small" color="secondary" {...FITS}>
            {t('today.outOf', { limit })}
          </Text>
        </View>
        <Text
          variant="smallStrong"
          color={level === 'over' ? 'danger' : 'text'}
          {...FITS}
          style={styles.rest}
        >
          {t(level === 'over' ? 'today.over' : 'today.left', { mg: Math.abs(limit - mg) })}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE },
  // Out of the flow and clipped, so that a new total lays out nothing around it.
  inside: { position: 'absolute', width: SIZE, height: SIZE, overflow: 'hidden' },
  rest: { marginTop: 3 },
});
