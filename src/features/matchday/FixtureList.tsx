import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { findInsight, getPercentages, type SignPercentages } from '@/features/insights/likelihood';
import { LikelihoodBar } from '@/features/insights/LikelihoodBar';
import { SourceCaption } from '@/features/insights/SourceCaption';
import { useInsights } from '@/features/insights/useInsights';
import type { Match, Matchday } from '@/shared/api/types';
import { Section } from '@/shared/components/layout/Section';
import { RowCard } from '@/shared/components/ui/Card';
import { CELL_FONT_SCALE, Text } from '@/shared/components/ui/Text';
import { useFormatters } from '@/shared/i18n/formatters';
import { useIsCompact } from '@/shared/styles/useIsCompact';

import { groupMatchesByDay } from './groupMatches';
import { MatchRow } from './MatchRow';
import { ResultRow } from './ResultRow';

interface ScheduledRowProps {
  matchdayId: string;
  match: Match;
  percentages: SignPercentages | null;
}

function ScheduledRow({ matchdayId, match, percentages }: ScheduledRowProps): ReactElement {
  const { t } = useTranslation('insights');
  const { formatTime } = useFormatters();
  const isCompact = useIsCompact();
  const description =
    percentages &&
    t('likelihood.label', { home: percentages['1'], draw: percentages.X, away: percentages['2'] });

  return (
    <MatchRow matchdayId={matchdayId} match={match} hasBadges description={description}>
      <View
        className={isCompact ? 'flex-col-reverse items-end gap-1' : 'flex-row items-center gap-4'}
      >
        {percentages && (
          <View className="w-[72px] pt-1">
            <LikelihoodBar percentages={percentages} hasFigures />
          </View>
        )}
        {match.kickoff !== null && (
          <Text
            size="sm"
            weight="bold"
            tone="primary"
            isTabular
            maxFontSizeMultiplier={CELL_FONT_SCALE}
          >
            {formatTime(match.kickoff)}
          </Text>
        )}
      </View>
    </MatchRow>
  );
}

/** Home's 15 matches by day: kick-off and percentages before a match, then its score. */
export function FixtureList({ matchday }: { matchday: Matchday }): ReactElement {
  const { t } = useTranslation('matchday');
  const { formatLongDate } = useFormatters();
  const insights = useInsights(matchday.id).data;

  return (
    <>
      {groupMatchesByDay(matchday.matches).map(({ dayStart, matches }) => {
        const title = dayStart === null ? t('matches') : formatLongDate(dayStart);
        return (
          <Section key={title} title={title}>
            <RowCard>
              {matches.map((match) =>
                match.state === 'scheduled' ? (
                  <ScheduledRow
                    key={match.id}
                    matchdayId={matchday.id}
                    match={match}
                    percentages={getPercentages(findInsight(insights, match.position))}
                  />
                ) : (
                  <ResultRow key={match.id} matchdayId={matchday.id} match={match} />
                ),
              )}
            </RowCard>
          </Section>
        );
      })}
      {matchday.matches.some(({ state }) => state === 'scheduled') && (
        <SourceCaption insights={insights} className="text-center" />
      )}
    </>
  );
}
