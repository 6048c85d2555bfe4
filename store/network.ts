import { useEffect, useState } from 'react';

import { watchConnection } from '@/services/network';

export function useIsOnline(): boolean {
  const [isOnline, setOnline] = useState(true);
  useEffect(() => watchConnection(setOnline), []);
  return isOnline;
}
