import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useMatchday, useMatchdayLoadState, useRefreshAll } from '@/features/matchday/hooks';
import { MatchdayFallback } from '@/features/matchday/MatchdayFallback';
import { parseMatchdayId } from '@/features/matchday/matchdayId';
import { MatchdayStatusChip } from '@/features/matchday/MatchdayStatusChip';
import { ResultRow } from '@/features/matchday/ResultRow';
import { ResultsLine } from '@/features/matchday/ResultsLine';
import type { Matchday } from '@/shared/api/types';
import { StaleDataBanner } from '@/shared/components/feedback/LoadState';
import { StackHeader } from '@/shared/components/layout/Header';
import { Screen } from '@/shared/components/layout/Screen';
import { ScreenContent } from '@/shared/components/layout/ScreenContent';
import { Section } from '@/shared/components/layout/Section';
import { Card, HeroCard, RowCard } from '@/shared/components/ui/Card';
import { useFormatters } from '@/shared/i18n/formatters';
import { useIsAdult } from '@/state/settings';

import { OwnCoupons } from './OwnCoupons';
import { PrizeTable } from './PrizeTable';

function MatchdayResults({ matchday }: { matchday: Matchday }): ReactElement {
  const { t } = useTranslation(['history', 'matchday']);
  const query = useMatchdayLoadState(matchday.id);
  const isAdult = useIsAdult();
  return (
    <>
      <StaleDataBanner query={query} />
      <HeroCard>
        <ResultsLine matchday={matchday} />
      </HeroCard>
      <Section title={t('prizes')}>
        <Card>
          <PrizeTable prizes={matchday.prizes} />
        </Card>
      </Section>
      {isAdult && <OwnCoupons matchdayId={matchday.id} />}
      <Section title={t('matchday:matches')}>
        <RowCard>
          {matchday.matches.map((match) => (
            <ResultRow key={match.id} matchdayId={matchday.id} match={match} />
          ))}
        </RowCard>
      </Section>
    </>
  );
}

export function MatchdayDetailScreen({
  route,
}: StaticScreenProps<{ matchdayId: string }>): ReactElement {
  const { matchdayId } = route.params;
  const { t } = useTranslation();
  const { formatShortDate } = useFormatters();
  const refreshAll = useRefreshAll();
  const matchday = useMatchday(matchdayId);
  const { season, number } = parseMatchdayId(matchdayId);

  return (
    <Screen>
      <StackHeader
        title={t('matchday', { number })}
        subtitle={matchday ? `${formatShortDate(matchday.closesAt)} · ${season}` : season}
      >
        {matchday && <MatchdayStatusChip matchday={matchday} />}
      </StackHeader>
      <ScreenContent onRefresh={refreshAll}>
        {matchday ? (
          <MatchdayResults matchday={matchday} />
        ) : (
          <MatchdayFallback matchdayId={matchdayId} />
        )}
      </ScreenContent>
    </Screen>
  );
}
