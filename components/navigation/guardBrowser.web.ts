/**
 * Holds the page against the browser's own ways out, until the function that it gives is called. The router
 * answers Back by resetting its state, which asks no screen, so the step is kept from it and undone.
 */
export function guardBrowser(onBack: () => void): (() => void) | undefined {
  const here = location.href;
  const guard = new AbortController();
  const options = { capture: true, signal: guard.signal };
  window.addEventListener('beforeunload', (event) => event.preventDefault(), options);
  window.addEventListener(
    'popstate',
    (event) => {
      event.stopImmediatePropagation();
      if (location.href === here) onBack();
      else history.forward();
    },
    options,
  );
  return () => guard.abort();
}
