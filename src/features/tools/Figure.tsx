import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/shared/components/ui/Text';
import type { Tone } from '@/shared/styles/theme';

interface FigureProps {
  label: string;
  value: string;
  tone?: Tone;
  isRightAligned?: boolean;
}

/** A labelled figure that shares a row with others. */
export function Figure({ label, value, tone, isRightAligned = false }: FigureProps): ReactElement {
  const alignment = isRightAligned ? 'text-right' : '';
  return (
    <View
      accessible
      role="img"
      aria-label={`${label}: ${value}`}
      className="shrink grow justify-between"
    >
      <Text size="xs" tone="muted" className={alignment}>
        {label}
      </Text>
      <Text size="lg" weight="heavy" tone={tone} isTabular className={alignment}>
        {value}
      </Text>
    </View>
  );
}
