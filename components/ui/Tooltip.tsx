import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACE } from '@/constants/theme';

import { layout } from './layout';
import { Text } from './Text';
import { themedStyles } from './theme';

/** A chart's read-out, along its top. `position` runs from 0 at the left to 1, and it never leaves the chart. */
export function Tooltip({ text, position }: { text: string; position: number }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.track, layout.untouchable]}>
      <View style={{ flexGrow: position }} />
      <View style={styles.bubble}>
        <Text testID="tooltip" variant="smallStrong" color="page" maxFontSizeMultiplier={1.3}>
          {text}
        </Text>
      </View>
      <View style={{ flexGrow: 1 - position }} />
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  track: { position: 'absolute', top: 0, left: 0, right: 0, flexDirection: 'row' },
  bubble: {
    paddingHorizontal: SPACE.sm,
    paddingVertical: 2,
    borderRadius: RADIUS.sm,
    backgroundColor: theme.text,
  },
}));
