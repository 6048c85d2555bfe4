import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect } from 'react';

import { ask } from '@/components/ui/ask';
import type { Question } from '@/components/ui/question';

import { guardBrowser } from './guardBrowser';
import { goBack } from './routes';

/** While `isGuarded`, asks before the screen is left, and in a browser before the page is. */
export function useLeaveGuard(isGuarded: boolean, question: Question): void {
  const navigation = useNavigation();
  usePreventRemove(isGuarded, ({ data }) => {
    void ask(question).then((yes) => yes && navigation.dispatch(data.action));
  });

  useEffect(() => (isGuarded ? guardBrowser(goBack) : undefined), [isGuarded]);
}
