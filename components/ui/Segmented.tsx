import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACE } from '@/constants/theme';

import { Icon } from './Icon';
import { layout } from './layout';
import { Text } from './Text';
import { themedStyles } from './theme';
import { Touchable } from './Touchable';

export interface Segment<Value> {
  value: Value;
  label: string;
  testID?: string;
  /** Shows a lock, and is spoken in place of the label. */
  lockedLabel?: string;
}

interface Props<Value> {
  label: string;
  segments: readonly Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Segmented<Value extends string>({
  label,
  segments,
  value,
  onChange,
}: Props<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {segments.map((segment) => {
        const isChosen = segment.value === value;
        return (
          <Touchable
            key={segment.value}
            role="radio"
            aria-checked={isChosen}
            aria-label={segment.lockedLabel ?? segment.label}
            testID={segment.testID}
            onPress={() => onChange(segment.value)}
            style={[styles.segment, isChosen && styles.chosen]}
          >
            {segment.lockedLabel !== undefined && <Icon name="lock-closed" size={12} color="secondary" />}
            <Text variant="smallStrong" color={isChosen ? 'onAccent' : 'secondary'} style={layout.shrink}>
              {segment.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  track: {
    flexDirection: 'row',
    padding: 2,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: theme.border,
    backgroundColor: theme.card,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 60,
    minWidth: 'auto',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.md - 3,
  },
  chosen: { backgroundColor: theme.accent },
}));
