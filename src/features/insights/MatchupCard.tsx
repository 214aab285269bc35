import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Match } from '@/shared/api/types';
import { HeroCard } from '@/shared/components/ui/Card';
import { TeamBadge } from '@/shared/components/ui/TeamBadge';
import { Text } from '@/shared/components/ui/Text';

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
  const team = match[`${side}Team`];
  const position = insight?.[`${side}Position`] ?? null;
  const points = insight?.[`${side}Points`] ?? 0;
  const division = insight?.[`${side}Division`];
  return (
    <View accessible className="flex-1 items-center">
      <TeamBadge team={team} size={BADGE_SIZE} />
      <Text weight="bold" className="mt-2 max-w-full text-center" maxFontSizeMultiplier={1.3}>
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

export function MatchupCard({ match, insight }: Omit<TeamColumnProps, 'side'>): ReactElement {
  const { t } = useTranslation('insights');
  return (
    <HeroCard className="flex-row">
      <TeamColumn side="home" match={match} insight={insight} />
      <View aria-hidden className="justify-center" style={{ height: BADGE_SIZE }}>
        <Text size="lg" weight="bold" tone="muted">
          {t('versus')}
        </Text>
      </View>
      <TeamColumn side="away" match={match} insight={insight} />
    </HeroCard>
  );
}
