import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { DraftCard } from '@/features/editor/DraftCard';
import { listVisibleDrafts, useDraftStore } from '@/features/editor/draftStore';
import { useStartCoupon } from '@/features/editor/useStartCoupon';
import { useMatchday, useRefreshAll } from '@/features/matchday/hooks';
import { MatchdayStatusChip } from '@/features/matchday/MatchdayStatusChip';
import { useSync } from '@/features/sync/useSync';
import { Banner } from '@/shared/components/feedback/Banner';
import { EmptyState } from '@/shared/components/feedback/EmptyState';
import { Skeleton, SkeletonRows } from '@/shared/components/feedback/Skeleton';
import { ScreenContent } from '@/shared/components/layout/ScreenContent';
import { ScreenList } from '@/shared/components/layout/ScreenList';
import { SectionTitle } from '@/shared/components/layout/Section';
import { type StoredCoupon, useCouponIndex, useCoupons } from '@/state/coupons';
import { useSession } from '@/state/session';

import { buildListItems, type CouponListItem, takeMatchdayIds } from './couponListItems';
import { ReadFailure } from './ReadFailure';
import { SwipeableCouponCard } from './SwipeableCouponCard';
import { useMatchdayName } from './useMatchdayName';

const PAGE_COUPON_COUNT = 30;

function MatchdayHeader({ matchdayId }: { matchdayId: string }): ReactElement {
  const matchday = useMatchday(matchdayId);
  const getMatchdayName = useMatchdayName();
  return (
    <SectionTitle
      title={getMatchdayName(matchdayId)}
      trailing={matchday && <MatchdayStatusChip matchday={matchday} />}
    />
  );
}

function NoCoupons({ isFiltered }: { isFiltered: boolean }): ReactElement {
  const { t } = useTranslation(['coupons', 'common']);
  const { startNewCoupon } = useStartCoupon();
  return (
    <EmptyState
      icon="ticket-outline"
      title={isFiltered ? t('empty.filteredTitle') : t('empty.title')}
      message={t('empty.message')}
      action={{ label: t('common:newCoupon'), icon: 'add', onPress: startNewCoupon }}
    />
  );
}

interface CouponListProps {
  /** Every matchday that has a coupon, newest first. */
  matchdayIds: string[];
  filterId: string | null;
  /** Null unless coupons are being selected. */
  selectedIds: string[] | null;
  onSelect(coupon: StoredCoupon): void;
}

export function CouponList({
  matchdayIds,
  filterId,
  selectedIds,
  onSelect,
}: CouponListProps): ReactElement {
  const { t } = useTranslation(['coupons', 'common']);
  const refreshAll = useRefreshAll();
  const sync = useSync();
  const accountId = useSession().account?.id ?? null;
  const allDrafts = useStore(useDraftStore().state, (state) => state.drafts);
  const { countsByMatchday } = useCouponIndex();
  const [couponLimit, setCouponLimit] = useState(PAGE_COUPON_COUNT);
  const { status, coupons, unreadableCount, retry } = useCoupons(
    filterId === null ? takeMatchdayIds(matchdayIds, countsByMatchday, couponLimit) : [filterId],
  );

  const drafts = listVisibleDrafts(allDrafts, accountId).filter(
    (draft) => selectedIds === null && (filterId === null || draft.matchdayId === filterId),
  );
  const items = buildListItems(drafts, coupons);
  const refresh = (): Promise<unknown> => Promise.all([refreshAll(), sync.retry()]);

  if (items.length === 0 && unreadableCount === 0) {
    return (
      <ScreenContent onRefresh={refresh}>
        {status === 'loading' && (
          <Skeleton>
            <SkeletonRows count={2} />
            <SkeletonRows count={2} />
            <SkeletonRows count={2} />
          </Skeleton>
        )}
        {status === 'error' && <ReadFailure onRetry={retry} />}
        {status === 'ready' && <NoCoupons isFiltered={matchdayIds.length > 0} />}
      </ScreenContent>
    );
  }

  const renderItem = ({ item }: { item: CouponListItem }): ReactElement => (
    <View className="pb-2.5">
      {item.type === 'draft' && <DraftCard draft={item.draft} />}
      {item.type === 'header' && <MatchdayHeader matchdayId={item.matchdayId} />}
      {item.type === 'coupon' && (
        <SwipeableCouponCard
          coupon={item.coupon}
          isSelected={selectedIds?.includes(item.coupon.id)}
          onSelect={onSelect}
        />
      )}
    </View>
  );

  const hasReadFailure = status === 'error' || unreadableCount > 0;
  return (
    <>
      {hasReadFailure && (
        <View className="px-4 pb-2">
          <Banner
            tone="error"
            icon="alert-circle-outline"
            title={
              status === 'error'
                ? t('readFailure.title')
                : t('unreadable', { count: unreadableCount })
            }
            message={t('readFailure.message')}
            action={{ label: t('common:retry'), onPress: retry }}
          />
        </View>
      )}
      <ScreenList
        data={items}
        extraData={selectedIds}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        renderItem={renderItem}
        onRefresh={refresh}
        onEndReached={() => setCouponLimit(coupons.length + unreadableCount + PAGE_COUPON_COUNT)}
      />
    </>
  );
}
