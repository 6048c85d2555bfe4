import { AppState } from 'react-native';

export const isInForeground = (): boolean => AppState.currentState !== 'background';

export function watchForeground(onReturn: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') onReturn();
  });
  return () => subscription.remove();
}
