import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CouponScore } from '@/domain/scoring';
import { CELL_FONT_SCALE, Text } from '@/shared/components/ui/Text';

export function ScoreCounts({
  hits,
  misses,
  pending,
}: Pick<CouponScore, 'hits' | 'misses' | 'pending'>): ReactElement {
  const { t } = useTranslation('coupons');
  const figures = [
    { count: hits, label: t('hits', { count: hits }), tone: 'success' },
    { count: misses, label: t('misses', { count: misses }), tone: 'error' },
    { count: pending, label: t('pending', { count: pending }), tone: 'default' },
  ] as const;

  return (
    <View
      accessible
      role="img"
      aria-live="polite"
      aria-label={figures.map(({ count, label }) => `${count} ${label.toLowerCase()}`).join(', ')}
      className="flex-row"
    >
      {figures.map(({ count, label, tone }) => (
        <View key={tone} className="flex-1 items-center">
          <Text size="3xl" weight="heavy" tone={tone} isTabular maxFontSizeMultiplier={1.5}>
            {count}
          </Text>
          <Text size="sm" tone="muted" maxFontSizeMultiplier={CELL_FONT_SCALE}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}
