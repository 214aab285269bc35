import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PLENO_POSITION } from '@/domain/types';
import { useMatchday, useMatchdayLoadState, useRefreshAll } from '@/features/matchday/hooks';
import type { Match } from '@/shared/api/types';
import { EmptyState } from '@/shared/components/feedback/EmptyState';
import { LoadFailure, StaleDataBanner } from '@/shared/components/feedback/LoadState';
import { Skeleton, SkeletonBlock, SkeletonRows } from '@/shared/components/feedback/Skeleton';
import { StackHeader } from '@/shared/components/layout/Header';
import { Screen } from '@/shared/components/layout/Screen';
import { ScreenContent } from '@/shared/components/layout/ScreenContent';
import { useFormatters } from '@/shared/i18n/formatters';

import { InsightSections } from './InsightSections';
import { findInsight } from './likelihood';
import { MatchupCard } from './MatchupCard';
import { useInsights } from './useInsights';

function InsightSkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonBlock className="mt-3 h-4 w-28 rounded-full" />
      <SkeletonBlock className="h-32 rounded-card" />
      <SkeletonBlock className="mt-3 h-4 w-28 rounded-full" />
      <SkeletonRows count={2} />
    </Skeleton>
  );
}

function MatchInfo({ matchdayId, match }: { matchdayId: string; match: Match }): ReactElement {
  const { t } = useTranslation('insights');
  const query = useInsights(matchdayId);
  const insight = findInsight(query.data, match.position);
  return (
    <>
      {query.data && <StaleDataBanner query={query} failureTitle={t('loadFailure')} />}
      <MatchupCard match={match} insight={insight} />
      {insight && <InsightSections match={match} insight={insight} />}
      {query.data && !insight && (
        <EmptyState
          icon="stats-chart-outline"
          tone="muted"
          title={t('empty.title')}
          message={t('empty.message')}
        />
      )}
      {query.isPending && <InsightSkeleton />}
      {query.isLoadingError && <LoadFailure query={query} failureTitle={t('loadFailure')} />}
    </>
  );
}

export function MatchInfoScreen({
  route,
}: StaticScreenProps<{ matchdayId: string; position: number }>): ReactElement {
  const { matchdayId, position } = route.params;
  const { t } = useTranslation(['insights', 'common']);
  const { formatLongDate, formatTime } = useFormatters();
  const match = useMatchday(matchdayId)?.matches[position - 1];
  const matchdayState = useMatchdayLoadState(matchdayId);
  const refreshAll = useRefreshAll();
  const kickoff = match?.kickoff;

  return (
    <Screen>
      <StackHeader
        title={position === PLENO_POSITION ? t('common:pleno') : t('title', { position })}
        subtitle={kickoff ? `${formatLongDate(kickoff)} · ${formatTime(kickoff)}` : undefined}
      />
      <ScreenContent onRefresh={refreshAll}>
        {match && <MatchInfo matchdayId={matchdayId} match={match} />}
        {!match &&
          (matchdayState.isError ? <LoadFailure query={matchdayState} /> : <InsightSkeleton />)}
      </ScreenContent>
    </Screen>
  );
}
