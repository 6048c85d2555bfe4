import { useFormat } from '@/components/format/useFormat';
import { usePreferences } from '@/store/preferences';

/** A dose against the user's weight, if they gave one. */
export function usePerKg(mg: number | undefined): string | undefined {
  const { t, number } = useFormat();
  const weightKg = usePreferences((preferences) => preferences.weightKg);
  return weightKg === null || mg === undefined
    ? undefined
    : t('form.perKg', { amount: number(mg / weightKg, 1) });
}
