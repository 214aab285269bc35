import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { Match } from '@/shared/api/types';
import { SIGN_CELL_STYLES, type SignCellState } from '@/shared/components/ui/SignStrip';
import { CELL_FONT_SCALE, Text } from '@/shared/components/ui/Text';
import { useIsCompact } from '@/shared/styles/useIsCompact';

import { isMatchInPlay } from './matchdayStatus';
import { MatchTeams } from './MatchTeams';
import { useMatchText } from './useMatchText';

interface MatchRowProps extends PropsWithChildren {
  matchdayId: string;
  match: Match;
  hasBadges?: boolean;
  hasState?: boolean;
  /** What the children show, added to the row's label for screen readers. */
  description?: string | null;
  className?: string;
}

/** A match with its score, which opens Match info. Its children are shown at the right. */
export function MatchRow({
  matchdayId,
  match,
  hasBadges,
  hasState = false,
  description,
  className = '',
  children,
}: MatchRowProps): ReactElement {
  const { t } = useTranslation('matchday');
  const navigation = useNavigation();
  const { summary } = useMatchText(match);
  const isCompact = useIsCompact();
  return (
    <Pressable
      role="button"
      aria-label={description ? `${summary}, ${description}` : summary}
      accessibilityHint={t('matchInfoHint')}
      onPress={() => navigation.navigate('MatchInfo', { matchdayId, position: match.position })}
      className={`min-h-14 flex-row items-center gap-2 px-3 py-2.5 active:opacity-60 ${className}`}
    >
      <MatchTeams match={match} hasBadges={hasBadges} hasGoals>
        {hasState && isCompact && (
          <MatchState match={match} className="flex-row flex-wrap gap-x-2" />
        )}
      </MatchTeams>
      {hasState && !isCompact && <MatchState match={match} className="w-[72px]" />}
      {children}
    </Pressable>
  );
}

function MatchState({ match, className }: { match: Match; className: string }): ReactElement {
  const { state, detail } = useMatchText(match);
  const isUnplayed = match.state === 'void' || match.state === 'postponed';
  const idleTone = isUnplayed ? 'warning' : 'muted';
  return (
    <View className={className}>
      <Text
        size="xs"
        tone={isMatchInPlay(match) ? 'primary' : idleTone}
        maxFontSizeMultiplier={CELL_FONT_SCALE}
      >
        {state}
      </Text>
      {detail !== null && (
        <Text size="xs" tone="muted" maxFontSizeMultiplier={CELL_FONT_SCALE}>
          {detail}
        </Text>
      )}
    </View>
  );
}

interface SignBoxProps {
  /** A pick, a result or a Pleno; null while undecided. */
  text: string | null;
  state?: SignCellState;
}

export function SignBox({ text, state = 'idle' }: SignBoxProps): ReactElement {
  const { className, tone } = SIGN_CELL_STYLES[state];
  return (
    <View className={`h-8 w-11 items-center justify-center rounded-lg border ${className}`}>
      <Text size="sm" weight="heavy" tone={text === null ? 'muted' : tone} allowFontScaling={false}>
        {text ?? '·'}
      </Text>
    </View>
  );
}
