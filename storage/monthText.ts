import type { Drink } from '@/domain/schema';

// Most saves add one drink to the end of a month. With the month's text at hand, such a save need not
// encode the others again. The month is still written whole.
const texts = new WeakMap<readonly Drink[], string>();

/** `text` must be what `JSON.stringify` gave for exactly these drinks. */
export function rememberText(drinks: readonly Drink[], text: string): void {
  if (drinks.length > 0 && text.endsWith(']')) texts.set(drinks, text);
}

export function monthText(drinks: readonly Drink[], before: readonly Drink[] = []): string {
  const known = texts.get(before);
  const isOneMore =
    drinks.length === before.length + 1 && before.every((drink, index) => drink === drinks[index]);
  const text =
    known && isOneMore ? `${known.slice(0, -1)},${JSON.stringify(drinks.at(-1))}]` : JSON.stringify(drinks);
  if (known ?? isOneMore) rememberText(drinks, text);
  return text;
}
