import { type ReactNode, useMemo } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';

interface Props {
  onMove?: (distance: number) => void;
  /** A drag that the system cancels ends at 0. */
  onEnd: (distance: number) => void;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  children?: ReactNode;
}

const START = 16;

/** Follows a drag to the left or right, and leaves taps and vertical scrolling to others. */
export function SidewaysDrag({ onMove, onEnd, style, testID = 'drag', children }: Props): ReactNode {
  const pan = useMemo(
    () =>
      Gesture.Pan()
        .withTestId(testID)
        .runOnJS(true)
        .activeOffsetX([-START, START])
        .failOffsetY([-START, START])
        .onUpdate(({ translationX }) => onMove?.(translationX))
        .onEnd(({ translationX }, finished) => onEnd(finished ? translationX : 0)),
    [onMove, onEnd, testID],
  );
  return (
    <GestureHandlerRootView style={style ?? {}}>
      <GestureDetector gesture={pan} touchAction="pan-y">
        <View collapsable={false} style={style}>
          {children}
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}
