import type { DrinkInput } from './schema';

/** Fields that only make sense together, so that a change to one writes all. */
const GROUPS: readonly (readonly (keyof DrinkInput)[])[] = [
  ['drinkType', 'customName', 'sizeMl', 'caffeineMg', 'nutritionSourceId'],
  ['consumedAt', 'utcOffset'],
  ['priceMinor', 'currency'],
  ['placeName', 'address', 'lat', 'lng'],
  ['brandName'],
  ['note'],
];

/** What the user changed in the form. The rest may have been changed elsewhere meanwhile, and is left alone. */
export function changedFields(opened: DrinkInput | undefined, saved: DrinkInput): Partial<DrinkInput> {
  const changed = GROUPS.filter((group) => group.some((field) => !opened || opened[field] !== saved[field]));
  return Object.fromEntries(changed.flat().map((field) => [field, saved[field]]));
}
