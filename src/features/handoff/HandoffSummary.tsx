import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MIN_TICKET_BET_COUNT, type OperatorTicket } from '@/domain/operatorTickets';
import { countBets } from '@/domain/picks';
import { useCostText, useCouponTitle } from '@/features/coupons/couponText';
import type { Matchday } from '@/shared/api/types';
import { Banner } from '@/shared/components/feedback/Banner';
import { Divider, HeroCard } from '@/shared/components/ui/Card';
import { Overline } from '@/shared/components/ui/Overline';
import { ResponsiblePlay } from '@/shared/components/ui/ResponsiblePlay';
import { Text } from '@/shared/components/ui/Text';
import { useFormatters } from '@/shared/i18n/formatters';
import type { StoredCoupon } from '@/state/coupons';
import { useSetting } from '@/state/settings';

import { SpendingLimitWarning } from './SpendingLimitWarning';

function CouponLine({
  coupon,
  matchday,
}: {
  coupon: StoredCoupon;
  matchday: Matchday;
}): ReactElement {
  const { t } = useTranslation('handoff');
  const title = useCouponTitle(coupon);
  const costText = useCostText(countBets(coupon), matchday);
  return (
    <View className="flex-row flex-wrap justify-between gap-x-3">
      <Text size="sm" weight="semibold" className="shrink">
        {title}
      </Text>
      <Text size="sm" tone={coupon.boughtAt ? 'link' : 'muted'} isTabular>
        {coupon.boughtAt ? t('alreadyBought') : costText}
      </Text>
    </View>
  );
}

interface HandoffSummaryProps {
  matchday: Matchday;
  coupons: readonly StoredCoupon[];
  /** The tickets of those `coupons` that are not bought yet. */
  tickets: readonly OperatorTicket[];
}

export function HandoffSummary({ matchday, coupons, tickets }: HandoffSummaryProps): ReactElement {
  const { t } = useTranslation(['handoff', 'common']);
  const { formatMoney, formatWeekdayTime } = useFormatters();
  const limitCents = useSetting('monthlyLimitCents');
  const betCount = tickets.reduce((sum, ticket) => sum + ticket.betCount, 0);
  const costCents = betCount * matchday.betPriceCents;

  return (
    <>
      <HeroCard isHighlighted className="gap-3">
        <View className="gap-1">
          <Overline>{t('total')}</Overline>
          <Text size="3xl" weight="heavy" isTabular maxFontSizeMultiplier={1.3}>
            {formatMoney(costCents)}
          </Text>
          <Text size="sm" tone="muted">
            {`${t('common:bets', { count: betCount })} · ${t('closes', { time: formatWeekdayTime(matchday.closesAt) })}`}
          </Text>
        </View>
        <Divider />
        {coupons.map((coupon) => (
          <CouponLine key={coupon.id} coupon={coupon} matchday={matchday} />
        ))}
      </HeroCard>
      {limitCents !== null && (
        <SpendingLimitWarning costCents={costCents} limitCents={limitCents} />
      )}
      {tickets.some((ticket) => ticket.betCount < MIN_TICKET_BET_COUNT) && (
        <Banner
          tone="warning"
          icon="warning-outline"
          title={t('loneBet.title')}
          message={t('loneBet.message')}
        />
      )}
      <View className="gap-1">
        <Banner
          tone="link"
          icon="receipt-outline"
          title={t('purchase.title')}
          message={t('purchase.message')}
        />
        <ResponsiblePlay />
      </View>
    </>
  );
}
