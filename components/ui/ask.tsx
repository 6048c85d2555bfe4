import type { ReactNode } from 'react';
import { Alert } from 'react-native';

import type { Question } from './question';

export const ask = ({ title, body, yes, no }: Question): Promise<boolean> =>
  new Promise((answer) =>
    Alert.alert(title, body, [
      { text: no, style: 'cancel', onPress: () => answer(false) },
      { text: yes, style: 'destructive', onPress: () => answer(true) },
    ]),
  );

/** iOS draws the alert itself. */
export function QuestionHost(): ReactNode {
  return null;
}
