import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ReadFailure } from '@/features/coupons/ReadFailure';
import { useRefreshAll } from '@/features/matchday/hooks';
import { parseMatchdayId, sortMatchdayIdsNewestFirst } from '@/features/matchday/matchdayId';
import { EmptyState } from '@/shared/components/feedback/EmptyState';
import { StackHeader } from '@/shared/components/layout/Header';
import { Screen } from '@/shared/components/layout/Screen';
import { ScreenContent } from '@/shared/components/layout/ScreenContent';
import { Section } from '@/shared/components/layout/Section';
import { Card } from '@/shared/components/ui/Card';
import { Pill, PillRow } from '@/shared/components/ui/Pill';
import { ResponsiblePlay } from '@/shared/components/ui/ResponsiblePlay';
import { useCouponIndex } from '@/state/coupons';

import { SeasonSkeleton, SeasonSummary } from './SeasonSummary';
import { SpendingLimitRow } from './SpendingLimitRow';

export function SeasonTotalsScreen(): ReactElement {
  const { t } = useTranslation(['tools', 'common']);
  const refreshAll = useRefreshAll();
  const { status, countsByMatchday, retry } = useCouponIndex();
  const [chosenSeason, setChosenSeason] = useState<string>();

  const matchdayIds = sortMatchdayIdsNewestFirst(Object.keys(countsByMatchday));
  const seasons = [...new Set(matchdayIds.map((id) => parseMatchdayId(id).season))];
  const season = seasons.find((candidate) => candidate === chosenSeason) ?? seasons[0];

  return (
    <Screen>
      <StackHeader title={t('season.title')} subtitle={season && t('common:season', { season })} />
      <ScreenContent onRefresh={refreshAll}>
        {seasons.length > 1 && (
          <PillRow>
            {seasons.map((option) => (
              <Pill
                key={option}
                label={option}
                isSelected={option === season}
                onPress={() => setChosenSeason(option)}
              />
            ))}
          </PillRow>
        )}
        {status === 'loading' && <SeasonSkeleton />}
        {status === 'error' && <ReadFailure onRetry={retry} />}
        {status === 'ready' && !season && (
          <EmptyState
            icon="stats-chart-outline"
            title={t('season.emptyTitle')}
            message={t('season.emptyMessage')}
          />
        )}
        {status === 'ready' && season && (
          <SeasonSummary
            matchdayIds={matchdayIds.filter((id) => parseMatchdayId(id).season === season)}
          />
        )}
        <Section title={t('limit.section')}>
          <Card>
            <SpendingLimitRow />
          </Card>
        </Section>
        <ResponsiblePlay />
      </ScreenContent>
    </Screen>
  );
}
