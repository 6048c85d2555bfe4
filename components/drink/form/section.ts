import type { Format } from '@/components/format/format';
import { type Draft, type DraftText, withText } from '@/domain/draft';
import type { DraftFaults } from '@/domain/readDraft';

/** What each card of the form is given. */
export interface SectionProps {
  draft: Draft;
  /** The faults that are to be shown. */
  faults: DraftFaults;
  update: (change: (draft: Draft) => Draft) => void;
}

/** The props that tie an input to one of the draft's fields. */
export function bindField(
  { draft, faults, update }: SectionProps,
  format: Format,
  field: DraftText,
): { testID: string; label: string; value: string; error?: string; onChangeText: (text: string) => void } {
  const name = field === 'day' ? 'date' : field;
  return {
    testID: `field-${name}`,
    label: format.t(`form.${name}`),
    value: draft[field],
    error: format.fault(faults[field]),
    onChangeText: (text) => update((current) => withText(current, field, text)),
  };
}
