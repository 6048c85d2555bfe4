import { useEffect, useState } from 'react';

import { whenIdle } from '@/services/idle';

/** False at first, and true once the screen is drawn: for parts that no one needs in the first frame. */
export function useAfterPaint(): boolean {
  const [hasPainted, setPainted] = useState(false);
  useEffect(() => {
    let isMounted = true;
    void whenIdle().then(() => isMounted && setPainted(true));
    return () => {
      isMounted = false;
    };
  }, []);
  return hasPainted;
}
