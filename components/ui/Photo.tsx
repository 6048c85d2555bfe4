import type { ReactNode } from 'react';
import { Image } from 'react-native';

import type { PhotoProps } from './photoProps';

export function Photo({ uri, size, radius, label }: PhotoProps): ReactNode {
  return (
    <Image
      accessible={label !== undefined}
      alt={label}
      source={{ uri }}
      resizeMode={radius === undefined ? 'contain' : 'cover'}
      style={{ width: size, height: size, borderRadius: radius }}
    />
  );
}
