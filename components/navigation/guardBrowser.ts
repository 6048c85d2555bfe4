/** iOS has no way out of a screen that navigation does not hear of. */
export const guardBrowser = (_onBack: () => void): (() => void) | undefined => undefined;
