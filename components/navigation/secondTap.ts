import type { GestureResponderEvent } from 'react-native';

const WITHIN_MS = 400;
const WITHIN_POINTS = 16;

let last: { control: string; x: number; y: number; time: number } | undefined;

/**
 * For the controls at the foot of the screen, which take each other's place: "+" gives way to Save, and Save
 * to the tabs. The second half of a double tap must not press whichever has come under the finger.
 */
export function unlessSecondTap(control: string, press: () => void): (event?: GestureResponderEvent) => void {
  return (event) => {
    const { pageX: x = 0, pageY: y = 0 } = event?.nativeEvent ?? {};
    const time = event?.timeStamp ?? 0;
    // A keyboard or VoiceOver press has no place.
    const isSecond =
      x + y > 0 &&
      last &&
      last.control !== control &&
      time - last.time < WITHIN_MS &&
      Math.hypot(x - last.x, y - last.y) < WITHIN_POINTS;
    if (isSecond) return;
    last = { control, x, y, time };
    press();
  };
}
