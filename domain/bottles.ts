import { BOTTLE_CAPACITY } from '@/constants/limits';

import type { Bottle } from './schema';

const ID_PREFIX = 'b0771e00-0000-8000-8000-';

/** A bottle's id is a UUID that ends in its index, so devices agree on it unasked. */
export const bottleIdOf = (index: number): string => ID_PREFIX + String(index).padStart(12, '0');
export const bottleIndexOf = (id: string): number => Number(id.slice(ID_PREFIX.length));

export const sealedBottle = (index: number, sealedAt: number): Bottle => ({
  id: bottleIdOf(index),
  index,
  capacity: BOTTLE_CAPACITY,
  state: 'sealed',
  sealedAt,
});
