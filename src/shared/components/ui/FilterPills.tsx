import type { ReactElement } from 'react';
import { FlatList } from 'react-native';

import { Pill } from './Pill';

interface FilterPillsProps {
  /** The label of the first pill, which selects null. */
  allLabel: string;
  values: readonly string[];
  getLabel(value: string): string;
  selectedValue: string | null;
  onSelect(value: string | null): void;
}

/** A row of filters that spans the screen, and renders only the pills in view. */
export function FilterPills({
  allLabel,
  values,
  getLabel,
  selectedValue,
  onSelect,
}: FilterPillsProps): ReactElement {
  return (
    <FlatList
      horizontal
      showsHorizontalScrollIndicator={false}
      className="shrink-0 grow-0"
      contentContainerClassName="gap-2 px-4 pb-2"
      initialNumToRender={5}
      windowSize={3}
      data={[null, ...values]}
      keyExtractor={(value) => value ?? ''}
      renderItem={({ item: value }) => (
        <Pill
          label={value === null ? allLabel : getLabel(value)}
          isSelected={value === selectedValue}
          onPress={() => onSelect(value)}
        />
      )}
    />
  );
}
