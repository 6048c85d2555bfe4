let guard: { here: string; onBack: () => void } | undefined;

// The router answers Back by resetting its state, which asks no screen, so the step is kept from it and
// undone. Listeners on the window run in the order they were added, so `Root` imports this file early.
window.addEventListener('popstate', (event) => {
  if (!guard) return;
  event.stopImmediatePropagation();
  if (location.href === guard.here) guard.onBack();
  else history.forward();
});

const warn = (event: Event): void => event.preventDefault();

/** Holds the page against the browser's own ways out, until the function that it gives is called. */
export function guardBrowser(onBack: () => void): (() => void) | undefined {
  guard = { here: location.href, onBack };
  window.addEventListener('beforeunload', warn);
  return () => {
    guard = undefined;
    window.removeEventListener('beforeunload', warn);
  };
}
