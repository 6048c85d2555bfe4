import { CATALOGUE, OTHER_NAMES } from '@/constants/catalogue';

import { drinksNewestFirst, type Log } from './log';
import type { Usual } from './schema';
import { searchForm } from './text';

export interface LookupResult extends Pick<
  Usual,
  'drinkType' | 'sizeMl' | 'caffeineMg' | 'nutritionSourceId'
> {
  customName: string;
  /** Who measured it. The user's own drinks have none. */
  source?: string;
}

const OWN_RESULTS = 8;

const catalogueResults = (): LookupResult[] =>
  CATALOGUE.map(([nutritionSourceId, customName, drinkType, sizeMl, caffeineMg, source]) => ({
    nutritionSourceId,
    customName,
    drinkType,
    sizeMl,
    caffeineMg,
    source,
  }));

export const sourceOf = (nutritionSourceId: string | undefined): string | undefined =>
  catalogueResults().find((result) => result.nutritionSourceId === nutritionSourceId)?.source;

/** The user's own named drinks, as last logged, then the catalogue's, whose names hold each typed word. */
export function lookUp(log: Log, typed: string): LookupResult[] {
  const words = searchForm(typed).split(' ');
  const matches = (name: string): boolean => {
    const form = searchForm(name);
    return words.every((word) => form.includes(word));
  };
  const listed = catalogueResults().filter(({ customName, nutritionSourceId = '' }) =>
    matches(`${customName} ${OTHER_NAMES[nutritionSourceId] ?? ''}`),
  );

  const own: LookupResult[] = [];
  const seen = new Set<string>();
  for (const { customName, drinkType, sizeMl, caffeineMg, nutritionSourceId } of drinksNewestFirst(log)) {
    if (own.length === OWN_RESULTS) break;
    if (customName === undefined || seen.has(customName)) continue;
    seen.add(customName);
    const isListed = listed.some(
      (result) =>
        result.customName === customName && result.sizeMl === sizeMl && result.caffeineMg === caffeineMg,
    );
    if (!isListed && matches(customName))
      own.push({ customName, drinkType, sizeMl, caffeineMg, nutritionSourceId });
  }
  return [...own, ...listed];
}
