import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CouponScore } from '@/domain/scoring';
import { Card } from '@/shared/components/ui/Card';
import { Icon } from '@/shared/components/ui/Icon';
import { ListRow } from '@/shared/components/ui/ListRow';
import { Overline } from '@/shared/components/ui/Overline';
import { CELL_FONT_SCALE, Text } from '@/shared/components/ui/Text';
import { useFormatters } from '@/shared/i18n/formatters';

interface PrizeCardProps {
  score: CouponScore;
  isBought: boolean;
}

/** The outcome of a coupon whose 15 matches are decided; nothing before then. */
export function PrizeCard({ score, isBought }: PrizeCardProps): ReactElement | null {
  const { t } = useTranslation('coupons');
  const { formatMoney } = useFormatters();
  const { pending, plenoHit, prizeCents, bestReachableCategory } = score;
  if (pending > 0 || plenoHit === null) return null;

  if (bestReachableCategory === null || prizeCents === 0) {
    return (
      <Card>
        <ListRow
          icon="trophy-outline"
          tone="muted"
          title={t('status.noPrize')}
          description={bestReachableCategory === null ? t('prize.none') : t('prize.unpaid')}
        />
      </Card>
    );
  }
  if (prizeCents === null) {
    return (
      <Card>
        <ListRow icon="hourglass-outline" tone="warning" title={t('prize.awaiting')} />
      </Card>
    );
  }

  const tone = isBought ? 'success' : 'secondary';
  return (
    <View
      accessible
      className={`gap-1 rounded-card border p-4 ${isBought ? 'border-success/40 bg-success/10' : 'border-secondary/40 bg-secondary/10'}`}
    >
      <View className="flex-row items-center gap-2">
        <Icon name="trophy" size={16} tone={tone} />
        <Overline>{isBought ? t('prize.won') : t('prize.wouldHaveWon')}</Overline>
      </View>
      <Text size="3xl" weight="heavy" tone={tone} maxFontSizeMultiplier={CELL_FONT_SCALE}>
        {formatMoney(prizeCents)}
      </Text>
      <Text size="xs" tone="muted">
        {isBought ? t('prize.beforeTax') : t('prize.notBought')}
      </Text>
    </View>
  );
}
