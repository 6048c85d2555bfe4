import type { ReactNode } from 'react';
import { FlatList } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { layout } from '@/components/ui/layout';

interface Props<Value> {
  /** The chip that lifts the filter. */
  allLabel: string;
  choices: readonly { value: Value; label: string }[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
  testID: string;
}

export function FilterRow<Value extends string>({
  allLabel,
  choices,
  value,
  onChange,
  testID,
}: Props<Value>): ReactNode {
  return (
    <FlatList<{ value?: Value; label: string }>
      horizontal
      role="radiogroup"
      aria-label={allLabel}
      data={[{ label: allLabel }, ...choices]}
      extraData={value}
      keyExtractor={(choice) => choice.value ?? 'all'}
      initialNumToRender={8}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={layout.row}
      renderItem={({ item }) => (
        <Chip
          testID={testID}
          label={item.label}
          selected={item.value === value}
          onPress={() => onChange(item.value)}
        />
      )}
    />
  );
}
