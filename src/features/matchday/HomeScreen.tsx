import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Matchday } from '@/shared/api/types';
import { EmptyState } from '@/shared/components/feedback/EmptyState';
import { LoadFailure, StaleDataBanner } from '@/shared/components/feedback/LoadState';
import { Skeleton, SkeletonBlock, SkeletonRows } from '@/shared/components/feedback/Skeleton';
import { TabHeader } from '@/shared/components/layout/Header';
import { Screen } from '@/shared/components/layout/Screen';
import { ScreenContent } from '@/shared/components/layout/ScreenContent';
import { Card } from '@/shared/components/ui/Card';
import { IconButton } from '@/shared/components/ui/IconButton';
import { ListRow } from '@/shared/components/ui/ListRow';
import { Logo } from '@/shared/components/ui/Logo';
import { useClockValue } from '@/shared/time/context';

import { FixtureList } from './FixtureList';
import { useCurrentIdsQuery, useCurrentMatchdays, useOpenMatchday, useRefreshAll } from './hooks';
import { MatchdayHero } from './MatchdayHero';
import { MatchdaySelector } from './MatchdaySelector';
import { findFeaturedMatchday, hasClosed } from './matchdayStatus';

interface SelectionProps {
  /** The matchday that the user or a notification chose. */
  selectedId: string | undefined;
}

function CurrentMatchday({
  matchdays,
  selectedId,
}: SelectionProps & { matchdays: Matchday[] }): ReactElement {
  const { t } = useTranslation('matchday');
  const navigation = useNavigation();
  const query = useCurrentIdsQuery();
  const openMatchday = useOpenMatchday();
  const featuredId = useClockValue((now) => findFeaturedMatchday(matchdays, now)?.id);
  const matchday =
    matchdays.find(({ id }) => id === selectedId) ?? matchdays.find(({ id }) => id === featuredId);

  const selectMatchday = (matchdayId: string): void =>
    navigation.navigate('Tabs', { screen: 'Home', params: { matchdayId } });

  if (!matchday) {
    return (
      <EmptyState
        icon="football-outline"
        title={t('empty.title')}
        message={t('empty.message')}
        action={{
          label: t('empty.refresh'),
          icon: 'refresh',
          isLoading: query.isFetching,
          onPress: query.refetch,
        }}
      />
    );
  }

  return (
    <>
      <MatchdaySelector matchdays={matchdays} selected={matchday} onSelect={selectMatchday} />
      <MatchdayHero matchday={matchday} />
      {openMatchday && hasClosed(matchday.status) && (
        <Card>
          <ListRow
            icon="calendar-outline"
            title={t('onSale', { number: openMatchday.number })}
            onPress={() => selectMatchday(openMatchday.id)}
          />
        </Card>
      )}
      <FixtureList matchday={matchday} />
    </>
  );
}

function HomeContent({ selectedId }: SelectionProps): ReactElement {
  const query = useCurrentIdsQuery();
  const matchdays = useCurrentMatchdays();

  // An empty list that could not be refreshed says nothing about what is published now.
  if (query.isError && !matchdays?.length) return <LoadFailure query={query} />;
  if (matchdays) {
    return (
      <>
        <StaleDataBanner query={query} />
        <CurrentMatchday matchdays={matchdays} selectedId={selectedId} />
      </>
    );
  }
  return (
    <Skeleton>
      <SkeletonBlock className="h-14 rounded-card" />
      <SkeletonBlock className="h-60 rounded-hero" />
      <SkeletonRows count={5} />
    </Skeleton>
  );
}

export function HomeScreen({
  route,
}: {
  route: { params?: { matchdayId: string } };
}): ReactElement {
  const { t } = useTranslation(['matchday', 'common']);
  const navigation = useNavigation();
  const refreshAll = useRefreshAll();

  return (
    <Screen>
      <TabHeader title={t('common:appName')} leading={<Logo />}>
        <IconButton
          icon="notifications-outline"
          label={t('notifications')}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
      </TabHeader>
      <ScreenContent onRefresh={refreshAll}>
        <HomeContent selectedId={route.params?.matchdayId} />
      </ScreenContent>
    </Screen>
  );
}
