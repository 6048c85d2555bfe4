import { type ReactNode, useCallback, useRef, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

import { useFormat } from '@/components/format/useFormat';

import { layout } from './layout';
import { NATIVE_DRIVER, useReducedMotion } from './motion';
import { SidewaysDrag } from './SidewaysDrag';
import { Text } from './Text';
import { themedStyles } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

const BUTTON_WIDTH = 88;
const FULL_SWIPE = 2 * BUTTON_WIDTH;
const SETTLE_MS = 160;

interface Props extends Omit<TouchableProps, 'onPress'> {
  onPress: () => void;
  onDelete: () => void;
}

/** A row that opens on a tap. A short swipe to the left uncovers Delete, and a long one presses it. */
export function SwipeToDelete({ onPress, onDelete, children, ...row }: Props): ReactNode {
  const { t } = useFormat();
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const [shift] = useState(() => new Animated.Value(0));
  const [isUncovered, setUncovered] = useState(false);
  const restsAt = useRef(0);
  // A browser sends a click when a mouse drag ends, and that is no tap.
  const isMoving = useRef(false);

  const settle = useCallback(
    (toValue: number) => {
      restsAt.current = toValue;
      Animated.timing(shift, {
        toValue,
        duration: isMotionReduced ? 1 : SETTLE_MS,
        useNativeDriver: NATIVE_DRIVER,
      }).start(({ finished }) => {
        if (!finished) return;
        isMoving.current = false;
        setUncovered(toValue !== 0);
      });
    },
    [shift, isMotionReduced],
  );
  const follow = useCallback(
    (distance: number) => {
      isMoving.current = true;
      setUncovered(true);
      shift.setValue(Math.min(0, restsAt.current + distance));
    },
    [shift],
  );
  const remove = useCallback(() => {
    settle(0);
    onDelete();
  }, [settle, onDelete]);
  const release = useCallback(
    (distance: number) => {
      const uncovered = -(restsAt.current + distance);
      if (uncovered > FULL_SWIPE) remove();
      else settle(uncovered > BUTTON_WIDTH / 2 ? -BUTTON_WIDTH : 0);
    },
    [remove, settle],
  );
  function press(): void {
    if (isMoving.current) return;
    if (isUncovered) settle(0);
    else onPress();
  }

  return (
    <View>
      {isUncovered && (
        <View style={styles.behind}>
          <Touchable testID="swipe-delete" onPress={remove} style={[layout.center, styles.button]}>
            <Text variant="strong" color="onAccent">
              {t('common.delete')}
            </Text>
          </Touchable>
        </View>
      )}
      <Animated.View style={[styles.front, { transform: [{ translateX: shift }] }]}>
        <Touchable
          {...row}
          onPress={press}
          accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
          onAccessibilityAction={({ nativeEvent }) => nativeEvent.actionName === 'delete' && onDelete()}
        >
          {children}
          <SidewaysDrag testID="row-drag" onMove={follow} onEnd={release} style={StyleSheet.absoluteFill} />
        </Touchable>
      </Animated.View>
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  behind: { ...StyleSheet.absoluteFill, alignItems: 'flex-end', backgroundColor: theme.danger },
  button: { flex: 1, width: BUTTON_WIDTH },
  front: { backgroundColor: theme.card },
}));
