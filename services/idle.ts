const LONGEST_WAIT_MS = 500;

/** Resolves when nothing is waiting to be drawn or answered. Safari has no idle callback, and gets a timer. */
export const whenIdle = (): Promise<void> =>
  new Promise((resolve) => {
    if (typeof requestIdleCallback === 'function')
      requestIdleCallback(() => resolve(), { timeout: LONGEST_WAIT_MS });
    else setTimeout(resolve, 1);
  });
