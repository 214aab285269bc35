import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type Sign, SIGNS } from '@/domain/types';
import { CELL_FONT_SCALE, Text } from '@/shared/components/ui/Text';

import type { SignPercentages } from './likelihood';

const SEGMENT_CLASSES: Record<Sign, string> = {
  '1': 'bg-primary',
  X: 'bg-neutral',
  '2': 'bg-secondary',
};

interface LikelihoodBarProps {
  percentages: SignPercentages;
  /** Prints the three figures under the bar. */
  hasFigures?: boolean;
}

/** Fills the width of its parent. */
export function LikelihoodBar({
  percentages,
  hasFigures = false,
}: LikelihoodBarProps): ReactElement {
  const { t } = useTranslation('insights');
  const label = t('likelihood.label', {
    home: percentages['1'],
    draw: percentages.X,
    away: percentages['2'],
  });
  return (
    <View accessible role="img" aria-label={label} className="gap-1 self-stretch">
      <View className="flex-row gap-0.5">
        {SIGNS.filter((sign) => percentages[sign] > 0).map((sign) => (
          <View
            key={sign}
            className={`h-1.5 rounded-full ${SEGMENT_CLASSES[sign]}`}
            style={{ flex: percentages[sign] }}
          />
        ))}
      </View>
      {hasFigures && (
        <View className="flex-row justify-between">
          {SIGNS.map((sign) => (
            <Text
              key={sign}
              size="xs"
              tone="muted"
              isTabular
              maxFontSizeMultiplier={CELL_FONT_SCALE}
            >
              {percentages[sign]}
            </Text>
          ))}
        </View>
      )}
    </View>
  );
}
