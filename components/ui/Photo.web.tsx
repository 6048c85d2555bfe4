import type { ReactNode } from 'react';

import type { PhotoProps } from './photoProps';

/** A real image element: React Native's is a CSS background, which comes out blurred in a shared month. */
export function Photo({ uri, size, radius, label = '' }: PhotoProps): ReactNode {
  const fit = radius === undefined ? { maxWidth: size, maxHeight: size } : { width: size, height: size };
  return (
    <img
      src={uri}
      alt={label}
      draggable={false}
      style={{ ...fit, objectFit: 'cover', borderRadius: radius }}
    />
  );
}
