import { useDeferredValue } from 'react';

/** False in a screen's first frame, so that its main figures are drawn before its slower parts. */
export const useSecondFrame = (): boolean => useDeferredValue(true, false);
