import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Text } from './Text';

interface SegmentedControlProps<Value> {
  /** Read by screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row rounded-card bg-surface p-1">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className={`min-h-11 flex-1 items-center justify-center rounded-control px-2 active:opacity-70 ${isSelected ? 'bg-elevated' : ''}`}
          >
            <Text
              size="sm"
              weight={isSelected ? 'bold' : 'medium'}
              tone={isSelected ? 'default' : 'muted'}
              className="text-center"
            >
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
