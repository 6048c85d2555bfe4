import { type RefObject, useRef } from 'react';
import { Platform, type ScrollView, type ScrollViewProps, TextInput } from 'react-native';

import { SPACE } from '@/constants/theme';

/** When the keyboard lifts the footer, scrolls the focused field clear of it. A browser does that itself. */
export function useFieldInView(scroller: RefObject<ScrollView | null>): ScrollViewProps {
  const offset = useRef(0);
  if (Platform.OS !== 'ios') return {};
  return {
    scrollEventThrottle: 32,
    onScroll: ({ nativeEvent }) => (offset.current = nativeEvent.contentOffset.y),
    onLayout: () =>
      scroller.current?.getNativeScrollRef()?.measureInWindow((_x, top, _width, height) => {
        TextInput.State.currentlyFocusedInput()?.measureInWindow(
          (_fieldX, fieldTop, _fieldWidth, fieldHeight) => {
            const hidden = fieldTop + fieldHeight + SPACE.md - (top + height);
            if (hidden > 0) scroller.current?.scrollTo({ y: offset.current + hidden });
          },
        );
      }),
  };
}
