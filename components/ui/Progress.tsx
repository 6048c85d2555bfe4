import type { ReactNode } from 'react';
import { View } from 'react-native';

import { layout } from './layout';
import { Hint } from './Text';
import { themedStyles } from './theme';

/** `done` runs from 0 to 1. */
export function Progress({ label, done }: { label: string; done: number }): ReactNode {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(done * 100)}
      style={layout.tightStack}
    >
      <Hint>{label}</Hint>
      <View style={styles.track}>
        <View style={[styles.bar, { flex: done }]} />
      </View>
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  track: {
    flexDirection: 'row',
    height: 6,
    borderRadius: 3,
    overflow: 'hidden',
    backgroundColor: theme.track,
  },
  bar: { backgroundColor: theme.accent },
}));
