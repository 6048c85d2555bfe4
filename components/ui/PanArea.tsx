import { type ReactNode, useMemo } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';

export interface PanAreaProps {
  onMove?: (distance: number) => void;
  /** A drag that the system cancels ends at 0. */
  onEnd: (distance: number) => void;
  style?: StyleProp<ViewStyle>;
  testID: string;
  children?: ReactNode;
}

const START = 16;

export function PanArea({ onMove, onEnd, style, testID, children }: PanAreaProps): ReactNode {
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
