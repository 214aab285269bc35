import { useTranslation } from 'react-i18next';

import { formatPleno } from '@/domain/results';
import { PLENO_POSITION } from '@/domain/types';
import type { Match } from '@/shared/api/types';
import { useFormatters } from '@/shared/i18n/formatters';

/** The sign, or the Pleno for match 15; null while the row is undecided. */
export function getResultText(match: Match): string | null {
  if (match.position !== PLENO_POSITION) return match.resultSign;
  return match.resultPleno && formatPleno(match.resultPleno);
}

interface MatchText {
  /** "Match 7, Mallorca v Villarreal" */
  name: string;
  state: string;
  /** The kick-off of a match that has not started, or the draw of one that is not played. */
  detail: string | null;
  /** All of it with the score, for screen readers. */
  summary: string;
}

export function useMatchText(match: Match): MatchText {
  const { t } = useTranslation('matchday');
  const { formatWeekdayTime } = useFormatters();

  function getDetail(): string | null {
    if (match.state === 'scheduled') return match.kickoff && formatWeekdayTime(match.kickoff);
    if (match.state !== 'void' && match.state !== 'postponed') return null;
    return getResultText(match) === null ? t('awaitingDraw') : t('drawn');
  }

  const name = t('match', { position: match.position, home: match.homeTeam, away: match.awayTeam });
  const state = t(`state.${match.state}`);
  const detail = getDetail();
  const score = match.homeGoals === null ? null : `${match.homeGoals}–${match.awayGoals}`;
  return { name, state, detail, summary: [name, score, state, detail].filter(Boolean).join(', ') };
}
