import type { ReactElement } from 'react';

import type { Match } from '@/shared/api/types';
import { useIsCompact } from '@/shared/styles/useIsCompact';

import { isMatchInPlay } from './matchdayStatus';
import { MatchRow, SignBox } from './MatchRow';
import { getResultText } from './useMatchText';

/** A match of a closed matchday: its score, its state and its sign. */
export function ResultRow({
  matchdayId,
  match,
}: {
  matchdayId: string;
  match: Match;
}): ReactElement {
  const isCompact = useIsCompact();
  const resultText = getResultText(match);
  return (
    <MatchRow
      matchdayId={matchdayId}
      match={match}
      hasBadges={!isCompact}
      hasState
      description={resultText}
    >
      <SignBox text={resultText} state={isMatchInPlay(match) ? 'live' : 'idle'} />
    </MatchRow>
  );
}
