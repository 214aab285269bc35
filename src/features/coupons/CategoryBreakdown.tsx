import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type CouponScore, countColumnsByCategory } from '@/domain/scoring';
import { PRIZE_CATEGORIES, type Prize, ROW_COUNT } from '@/domain/types';
import { Section } from '@/shared/components/layout/Section';
import { RowCard } from '@/shared/components/ui/Card';
import { Text } from '@/shared/components/ui/Text';
import { useFormatters } from '@/shared/i18n/formatters';

/** The number of bets that reach each category if they hit every pending row. */
function countReachingColumns({
  columnsByHits,
  pending,
  plenoHit,
}: CouponScore): ReturnType<typeof countColumnsByCategory> {
  const entries = Object.entries(columnsByHits).map(([hits, count]) => [
    Number(hits) + pending,
    count,
  ]);
  return countColumnsByCategory({ columnsByHits: Object.fromEntries(entries), plenoHit });
}

interface CategoryBreakdownProps {
  score: CouponScore;
  prizes: readonly Prize[];
}

/** How many of a coupon's bets are in each prize category, from its first decided row. */
export function CategoryBreakdown({ score, prizes }: CategoryBreakdownProps): ReactElement | null {
  const { t } = useTranslation(['coupons', 'common']);
  const { formatMoney } = useFormatters();
  const counts = countReachingColumns(score);
  const isFinal = score.pending === 0;
  const categories = PRIZE_CATEGORIES.filter(
    (category) => counts[category] > 0 && (isFinal || category !== 'special'),
  );
  if (score.pending === ROW_COUNT || categories.length === 0) return null;

  return (
    <Section title={isFinal ? t('categories.final') : t('categories.reachable')}>
      <RowCard>
        {categories.map((category) => {
          const count = counts[category];
          const amountCents = prizes.find(
            (prize) => prize.category === category,
          )?.prizePerWinnerCents;
          return (
            <View key={category} accessible className="flex-row items-center gap-3 px-4 py-3">
              <Text size="sm" weight="bold" className="flex-1">
                {t(`common:categories.${category}`)}
              </Text>
              <Text size="sm" tone="muted" isTabular className="shrink text-right">
                {t('common:bets', { count })}
              </Text>
              {typeof amountCents === 'number' && (
                <Text size="sm" weight="bold" isTabular className="min-w-[30%] text-right">
                  {formatMoney(count * amountCents)}
                </Text>
              )}
            </View>
          );
        })}
      </RowCard>
    </Section>
  );
}
