import type { ReactNode } from 'react';

import { useFormat } from '@/components/format/useFormat';
import { openPaywall } from '@/components/navigation/routes';
import { type Segment, Segmented } from '@/components/ui/Segmented';

interface Props<Value> {
  label: string;
  segments: readonly Segment<Value>[];
  allowed: readonly Value[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A segmented control whose locked choices open the paywall. */
export function GatedChoice<Value extends string>({
  segments,
  allowed,
  onChange,
  ...props
}: Props<Value>): ReactNode {
  const { t } = useFormat();
  return (
    <Segmented
      {...props}
      segments={segments.map((segment) =>
        allowed.includes(segment.value)
          ? segment
          : { ...segment, lockedLabel: t('pro.locked', { name: segment.label }) },
      )}
      onChange={(value) => (allowed.includes(value) ? onChange(value) : openPaywall())}
    />
  );
}
