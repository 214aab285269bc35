import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import type { Match } from '@/shared/api/types';
import { TeamBadge } from '@/shared/components/ui/TeamBadge';
import { CELL_FONT_SCALE, Text } from '@/shared/components/ui/Text';

import { GoalCount } from './GoalCount';
import { isMatchInPlay } from './matchdayStatus';

export function MatchPosition({ position }: { position: number }): ReactElement {
  return (
    <Text
      size="xs"
      weight="semibold"
      tone="muted"
      isTabular
      maxFontSizeMultiplier={CELL_FONT_SCALE}
      className="w-5"
    >
      {position}
    </Text>
  );
}

interface MatchTeamsProps extends PropsWithChildren {
  match: Match;
  hasBadges?: boolean;
  hasGoals?: boolean;
}

/** The position, then the home team above the away team, then the children. */
export function MatchTeams({
  match,
  hasBadges,
  hasGoals,
  children,
}: MatchTeamsProps): ReactElement {
  const sides = [
    { team: match.homeTeam, goalCount: match.homeGoals },
    { team: match.awayTeam, goalCount: match.awayGoals },
  ];
  return (
    <View className="flex-1 flex-row items-center gap-1.5">
      <MatchPosition position={match.position} />
      <View className={`flex-1 ${hasBadges ? 'gap-1' : ''}`}>
        {sides.map(({ team, goalCount }, index) => (
          <View key={index} className="flex-row items-center gap-2">
            {hasBadges && <TeamBadge team={team} />}
            <Text
              size="sm"
              weight={index === 0 || hasBadges ? 'semibold' : 'regular'}
              numberOfLines={2}
              className="flex-1"
            >
              {team}
            </Text>
            {hasGoals && goalCount !== null && (
              <GoalCount count={goalCount} isInPlay={isMatchInPlay(match)} />
            )}
          </View>
        ))}
        {children}
      </View>
    </View>
  );
}
