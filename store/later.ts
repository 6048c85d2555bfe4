import { startTransition, useEffect, useState } from 'react';
import { shallow } from 'zustand/shallow';

export interface Watchable {
  subscribe(listener: () => void): () => void;
}

/**
 * Follows stores at low priority, so that Today's total is drawn first, at the start and after a save, and
 * the rest a frame later. It is undefined in the first frame. Both arguments must be constants.
 */
export function useLater<Value>(read: () => Value, stores: readonly Watchable[]): Value | undefined {
  const [value, setValue] = useState<Value>();
  useEffect(() => {
    let last: Value | undefined;
    function update(): void {
      const next = read();
      if (shallow(last, next)) return;
      last = next;
      startTransition(() => setValue(next));
    }
    update();
    const stops = stores.map((store) => store.subscribe(update));
    return () => stops.forEach((stop) => stop());
  }, [read, stores]);
  return value;
}
