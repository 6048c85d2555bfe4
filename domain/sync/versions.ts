import { encodeItem, type Item } from './records';

export const compareText = (a: string, b: string): number => Number(a > b) - Number(a < b);

/** The user's latest change, then a delete, then the app's latest upkeep, then having a photo. */
function rankOf(item: Item): [number, number, number] {
  if (item.kind === 'deleted') return [item.updatedAt, Number.MAX_SAFE_INTEGER, 0];
  if (item.kind === 'drink')
    return [item.drink.updatedAt, item.drink.upkeep ?? 0, item.drink.photoPath ? 1 : 0];
  return [item.kind === 'settings' ? item.settings.updatedAt : 0, 0, 0];
}

const withoutBrand = (item: Item): Item => (item.kind === 'drink' ? { ...item, brand: undefined } : item);

/** Above 0 if `a` wins, whole. A tie falls to the text, so it breaks the same way on every device. */
export function compareVersions(a: Item, b: Item): number {
  const [rankA, rankB] = [rankOf(a), rankOf(b)];
  return (
    rankA[0] - rankB[0] ||
    rankA[1] - rankB[1] ||
    rankA[2] - rankB[2] ||
    compareText(encodeItem(withoutBrand(a)), encodeItem(withoutBrand(b)))
  );
}

/** The same record if its flag is already right, so that nothing is written for it. */
export function flagged<Record extends { inCloud?: true }>(record: Record, isInCloud: boolean): Record {
  return Boolean(record.inCloud) === isInCloud ? record : { ...record, inCloud: isInCloud || undefined };
}
