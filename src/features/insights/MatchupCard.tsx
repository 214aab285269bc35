import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useMatchText } from '@/features/matchday/useMatchText';
import type { Match } from '@/shared/api/types';
import { HeroCard } from '@/shared/components/ui/Card';
import { TeamBadge } from '@/shared/components/ui/TeamBadge';
import { CELL_FONT_SCALE, Text } from '@/shared/components/ui/Text';
import { useIsCompact } from '@/shared/styles/useIsCompact';

import type { MatchInsight } from './likelihood';

const BADGE_SIZE = 56;

/** Hermes has no `Intl.PluralRules`, so i18next cannot choose an ordinal form. */
function getOrdinalForm(position: number): 'first' | 'second' | 'third' | 'other' {
  const isTeen = Math.floor(position / 10) % 10 === 1;
  const forms = ['other', 'first', 'second', 'third'] as const;
  return isTeen ? 'other' : (forms[position % 10] ?? 'other');
}

interface TeamColumnProps {
  side: 'home' | 'away';
  match: Match;
  insight: MatchInsight | undefined;
}

function TeamColumn({ side, match, insight }: TeamColumnProps): ReactElement {
  const { t } = useTranslation('insights');
  const isCompact = useIsCompact();
  const team = match[`${side}Team`];
  const position = insight?.[`${side}Position`] ?? null;
  const points = insight?.[`${side}Points`] ?? 0;
  const division = insight?.[`${side}Division`];
  return (
    <View accessible className="flex-1 items-center">
      <TeamBadge team={team} size={BADGE_SIZE} />
      <Text
        size={isCompact ? 'sm' : 'base'}
        weight="bold"
        className="mt-2 max-w-full text-center"
        maxFontSizeMultiplier={1.3}
      >
        {team}
      </Text>
      {position !== null && (
        <Text size="xs" tone="muted" className="text-center">
          {t(`ordinals.${getOrdinalForm(position)}`, { position })} ·{' '}
          {t('points', { count: points })}
        </Text>
      )}
      {(division === 'SP1' || division === 'SP2') && (
        <Text size="xs" tone="muted" className="text-center">
          {t(`divisions.${division}`)}
        </Text>
      )}
    </View>
  );
}

/** Lies between the badges, outside the columns' layout, so that each name gets half the card. */
function MatchScore({ match }: { match: Match }): ReactElement {
  const { t } = useTranslation('insights');
  const { state } = useMatchText(match);
  const hasScore = match.homeGoals !== null;
  const isInPlay = match.state === 'live' || match.state === 'halftime';
  return (
    <View
      className="absolute inset-x-0 top-4 items-center justify-center"
      style={{ height: BADGE_SIZE }}
    >
      <Text
        size={hasScore ? '2xl' : 'lg'}
        weight="heavy"
        tone={hasScore ? 'default' : 'muted'}
        isTabular
        maxFontSizeMultiplier={CELL_FONT_SCALE}
      >
        {hasScore ? `${match.homeGoals}–${match.awayGoals}` : t('versus')}
      </Text>
      {match.state !== 'scheduled' && (
        <Text
          size="xs"
          tone={isInPlay ? 'primary' : 'muted'}
          maxFontSizeMultiplier={CELL_FONT_SCALE}
        >
          {state}
        </Text>
      )}
    </View>
  );
}

export function MatchupCard({ match, insight }: Omit<TeamColumnProps, 'side'>): ReactElement {
  return (
    <HeroCard className="flex-row gap-2 px-2">
      <TeamColumn side="home" match={match} insight={insight} />
      <MatchScore match={match} />
      <TeamColumn side="away" match={match} insight={insight} />
    </HeroCard>
  );
}
