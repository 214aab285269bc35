import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { countBets } from '@/domain/picks';
import { useSetBought } from '@/features/handoff/useSetBought';
import { useMatchday, useMatchdayLoadState, useRefreshAll } from '@/features/matchday/hooks';
import { MatchdayFallback } from '@/features/matchday/MatchdayFallback';
import { SyncNotice } from '@/features/sync/SyncNotice';
import type { Matchday } from '@/shared/api/types';
import { EmptyState } from '@/shared/components/feedback/EmptyState';
import { StaleDataBanner } from '@/shared/components/feedback/LoadState';
import { StackHeader } from '@/shared/components/layout/Header';
import { Screen } from '@/shared/components/layout/Screen';
import { ScreenContent } from '@/shared/components/layout/ScreenContent';
import { Card } from '@/shared/components/ui/Card';
import { SwitchRow } from '@/shared/components/ui/ListRow';
import { type StoredCoupon, useCoupons } from '@/state/coupons';

import { CategoryBreakdown } from './CategoryBreakdown';
import { CouponDetailFooter } from './CouponDetailFooter';
import { CouponDetailHeader } from './CouponDetailHeader';
import { getCouponProgress } from './couponProgress';
import { CouponRows } from './CouponRows';
import { PrizeCard } from './PrizeCard';
import { ReadFailure } from './ReadFailure';
import { ScoreCard } from './ScoreCard';
import { useMatchdayName } from './useMatchdayName';

function CouponDetail({
  coupon,
  matchday,
}: {
  coupon: StoredCoupon;
  matchday: Matchday;
}): ReactElement {
  const { t } = useTranslation('coupons');
  const query = useMatchdayLoadState(matchday.id);
  const refreshAll = useRefreshAll();
  const setBought = useSetBought();
  const progress = getCouponProgress(coupon, matchday);
  const isBought = coupon.boughtAt !== null;
  const breakdown = countBets(coupon) > 1 && (
    <CategoryBreakdown score={progress.score} prizes={matchday.prizes} />
  );

  return (
    <Screen>
      <CouponDetailHeader coupon={coupon} matchday={matchday} />
      <ScreenContent onRefresh={refreshAll}>
        <StaleDataBanner query={query} />
        <SyncNotice coupon={coupon} />
        <ScoreCard coupon={coupon} matchday={matchday} progress={progress} />
        <PrizeCard score={progress.score} isBought={isBought} />
        {/* The rows come first while they are still changing. */}
        {progress.score.pending === 0 && breakdown}
        <CouponRows coupon={coupon} matchday={matchday} progress={progress} />
        {progress.score.pending > 0 && breakdown}
        <Card>
          <SwitchRow
            icon="receipt-outline"
            tone="link"
            title={t('actions.markBought')}
            description={t('actions.markBoughtHint')}
            isOn={isBought}
            onChange={(isOn) => void setBought([coupon], isOn)}
          />
        </Card>
      </ScreenContent>
      <CouponDetailFooter coupon={coupon} />
    </Screen>
  );
}

type CouponDetailScreenProps = StaticScreenProps<{ matchdayId: string; couponId: string }>;

export function CouponDetailScreen({ route }: CouponDetailScreenProps): ReactElement {
  const { matchdayId, couponId } = route.params;
  const { t } = useTranslation(['coupons', 'common']);
  const navigation = useNavigation();
  const getMatchdayName = useMatchdayName();
  const matchday = useMatchday(matchdayId);
  const { status, coupons, retry } = useCoupons([matchdayId]);
  const coupon = coupons.find(({ id }) => id === couponId);
  if (coupon && matchday) return <CouponDetail coupon={coupon} matchday={matchday} />;

  return (
    <Screen>
      <StackHeader title={getMatchdayName(matchdayId)} />
      <ScreenContent>
        {(coupon || status === 'loading') && <MatchdayFallback matchdayId={matchdayId} />}
        {!coupon && status === 'error' && <ReadFailure onRetry={retry} />}
        {!coupon && status === 'ready' && (
          <EmptyState
            icon="ticket-outline"
            tone="muted"
            title={t('missing.title')}
            message={t('missing.message')}
            action={{
              label: t('common:tabs.coupons'),
              onPress: () => navigation.navigate('Tabs', { screen: 'Coupons' }, { pop: true }),
            }}
          />
        )}
      </ScreenContent>
    </Screen>
  );
}
