import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/shared/components/ui/Text';
import type { Tone } from '@/shared/styles/theme';

interface ValueRowProps {
  label: string;
  value: string;
  tone?: Tone;
}

/** A label at the left and its figure at the right, which wraps as a whole. */
export function ValueRow({ label, value, tone }: ValueRowProps): ReactElement {
  return (
    <View
      accessible
      role="img"
      aria-label={`${label}: ${value}`}
      className="flex-row flex-wrap gap-x-3"
    >
      <Text size="sm" tone="muted">
        {label}
      </Text>
      <Text size="sm" weight="heavy" tone={tone} isTabular className="grow text-right">
        {value}
      </Text>
    </View>
  );
}
