import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useEffectEvent, useState } from 'react';

import { ask } from '@/components/ui/ask';
import type { Question } from '@/components/ui/question';

import { guardBrowser } from './guardBrowser';
import { goBack } from './routes';

/** While there is something to lose, asks before the screen is left, and in a browser before the page is. */
export function useLeaveGuard(hasChanges: boolean, question: Question): void {
  const navigation = useNavigation();
  const [leaveBy, setLeaveBy] = useState<Parameters<typeof navigation.dispatch>[0]>();
  const isGuarded = hasChanges && !leaveBy;
  usePreventRemove(isGuarded, ({ data }) => void ask(question).then((yes) => yes && setLeaveBy(data.action)));
  useEffect(() => (isGuarded ? guardBrowser(goBack) : undefined), [isGuarded]);

  // In an effect, so that both guards are off by then.
  const leave = useEffectEvent(() => leaveBy && navigation.dispatch(leaveBy));
  useEffect(() => leave(), [leaveBy]);
}
