import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect } from 'react';
import { Platform } from 'react-native';

import { ask } from '@/components/ui/ask';
import type { Question } from '@/components/ui/question';

/** While `isGuarded`, asks before the screen is left, and in a browser before the page is. */
export function useLeaveGuard(isGuarded: boolean, question: Question): void {
  const navigation = useNavigation();
  usePreventRemove(isGuarded, ({ data }) => {
    void ask(question).then((yes) => yes && navigation.dispatch(data.action));
  });

  useEffect(() => {
    if (!isGuarded || Platform.OS !== 'web') return undefined;
    const warn = (event: Event): void => event.preventDefault();
    window.addEventListener('beforeunload', warn);
    return () => window.removeEventListener('beforeunload', warn);
  }, [isGuarded]);
}
