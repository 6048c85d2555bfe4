import { BOTTLE_CAPACITY } from '@/constants/limits';

import type { Drink, Shelf } from './schema';

const ID_PREFIX = 'b0771e00-0000-8000-8000-';

/** A bottle's id is a UUID that ends in its index, so devices agree on it unasked. */
export const bottleIdOf = (index: number): string => ID_PREFIX + String(index).padStart(12, '0');
export const bottleIndexOf = (id: string): number => Number(id.slice(ID_PREFIX.length));

export interface Bottle {
  id: string;
  index: number;
  capacity: number;
  state: 'filling' | 'sealed';
  sealedAt?: number;
}

export function bottleAt(shelf: Shelf, index: number): Bottle {
  const sealedAt = shelf.sealedAt[index - 1];
  const state = sealedAt === undefined ? 'filling' : 'sealed';
  return { id: bottleIdOf(index), index, capacity: BOTTLE_CAPACITY, state, sealedAt };
}

export const fillingIndex = (shelf: Shelf): number => shelf.sealedAt.length + 1;

export function cupsIn(index: number, drinks: readonly (Drink | undefined)[]): number {
  const id = bottleIdOf(index);
  return drinks.filter((drink) => drink?.bottleId === id && !drink.deleted).length;
}

/** Puts cups into the filling bottle, which holds `count`, and seals each bottle as it fills. */
export function bottleFiller(
  shelf: Shelf,
  count: number,
  now: number,
): { pour(): string; changedShelf(): Shelf | undefined } {
  const sealed: number[] = [];
  let cups = count;
  function sealIfFull(): void {
    if (cups < BOTTLE_CAPACITY) return;
    sealed.push(now);
    cups = 0;
  }
  sealIfFull();
  return {
    pour() {
      const id = bottleIdOf(fillingIndex(shelf) + sealed.length);
      cups++;
      sealIfFull();
      return id;
    },
    changedShelf: () =>
      sealed.length > 0
        ? { generation: shelf.generation, sealedAt: [...shelf.sealedAt, ...sealed] }
        : undefined,
  };
}
