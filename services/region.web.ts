import countryToCurrency from 'country-to-currency';

import type { Weekday } from '@/domain/calendar';
import { readCurrency } from '@/domain/money';
import type { Region } from '@/domain/region';

/** In a browser, expo-localization knows neither the currency, the clock nor the first weekday. */
export function deviceRegion(): Region {
  const locale = new Intl.Locale(navigator.language.replace(/@.*/, ''));
  const tag = locale.baseName;
  const parts = new Intl.NumberFormat(tag).formatToParts(10000.5);
  const mark = (type: string): string | undefined => parts.find((part) => part.type === type)?.value;
  const currencies: Partial<Record<string, string>> = countryToCurrency;
  return {
    tag,
    decimal: mark('decimal') ?? '.',
    group: mark('group') ?? ',',
    currency: readCurrency(currencies[locale.maximize().region ?? ''] ?? '') ?? 'USD',
    uses24Hours: !new Intl.DateTimeFormat(locale, { hour: 'numeric' }).resolvedOptions().hour12,
    // Intl counts from 1 for Monday to 7 for Sunday. Firefox does not say.
    weekStartsOn: ((locale.getWeekInfo?.().firstDay ?? 1) % 7) as Weekday,
  };
}
