import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCurrentMatchdays } from '@/features/matchday/hooks';
import { isOlder, useMatchdayCache } from '@/features/matchday/matchdayCache';
import { hasClosed } from '@/features/matchday/matchdayStatus';
import type { Matchday } from '@/shared/api/types';
import { EmptyState } from '@/shared/components/feedback/EmptyState';
import { LoadFailure, StaleDataBanner } from '@/shared/components/feedback/LoadState';
import { Skeleton, SkeletonRows } from '@/shared/components/feedback/Skeleton';
import { ScreenContent } from '@/shared/components/layout/ScreenContent';
import { ScreenList } from '@/shared/components/layout/ScreenList';
import { Button } from '@/shared/components/ui/Button';

import { HistoryCard } from './HistoryCard';
import { useHistory } from './useHistory';

function CardSkeleton({ count }: { count: number }): ReactElement {
  return (
    <Skeleton>
      {Array.from({ length: count }, (_, index) => (
        <SkeletonRows key={index} count={4} />
      ))}
    </Skeleton>
  );
}

export function HistoryList({ season }: { season: string | null }): ReactElement {
  const { t } = useTranslation(['history', 'common']);
  const navigation = useNavigation();
  const cache = useMatchdayCache();
  const query = useHistory(season);
  const currentMatchdays = useCurrentMatchdays();

  // A page is a snapshot, while the current matchdays are kept up to date.
  const matchdays = query.data?.pages
    .flatMap((page) => page.matchdays)
    .map(
      (listed) =>
        currentMatchdays?.find(
          (current) => current.id === listed.id && !isOlder(current, listed),
        ) ?? listed,
    )
    .filter(({ status }) => hasClosed(status));

  if (!matchdays || matchdays.length === 0) {
    return (
      <ScreenContent onRefresh={query.refetch}>
        {query.isError && <LoadFailure query={query} failureTitle={t('loadFailure')} />}
        {query.isPending && <CardSkeleton count={2} />}
        {query.isSuccess && (
          <EmptyState icon="trophy-outline" title={t('empty.title')} message={t('empty.message')} />
        )}
      </ScreenContent>
    );
  }

  function openMatchday(matchday: Matchday): void {
    cache.seedMatchday(matchday, query.dataUpdatedAt);
    navigation.navigate('MatchdayDetail', { matchdayId: matchday.id });
  }

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
  }

  const nextPageFooter = query.isError ? (
    <Button
      variant="secondary"
      icon="refresh"
      label={t('loadMore')}
      isLoading={query.isFetching}
      onPress={loadNextPage}
    />
  ) : (
    <CardSkeleton count={1} />
  );

  return (
    <>
      <StaleDataBanner query={query} failureTitle={t('loadFailure')} className="mx-4 mb-2" />
      <ScreenList
        data={matchdays}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <View className="pb-3">
            <HistoryCard matchday={item} onPress={openMatchday} />
          </View>
        )}
        onRefresh={query.refetch}
        onEndReached={loadNextPage}
        ListFooterComponent={query.hasNextPage ? nextPageFooter : null}
      />
    </>
  );
}
