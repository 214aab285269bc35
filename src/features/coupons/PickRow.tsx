import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MatchRow, SignBox } from '@/features/matchday/MatchRow';
import { getResultText } from '@/features/matchday/useMatchText';
import type { Match } from '@/shared/api/types';
import { Icon } from '@/shared/components/ui/Icon';
import type { SignCellState } from '@/shared/components/ui/SignStrip';

const ROW_STYLES = {
  hit: { outcome: 'hit', className: 'bg-success/5', icon: 'checkmark-circle', tone: 'success' },
  miss: { outcome: 'miss', className: 'bg-error/5', icon: 'close-circle', tone: 'error' },
  live: { outcome: 'pending', className: '', icon: 'radio-button-on', tone: 'primary' },
  idle: { outcome: 'pending', className: '', icon: 'ellipse-outline', tone: 'disabled' },
} as const;

interface PickRowProps {
  matchdayId: string;
  match: Match;
  /** The row's signs, or the Pleno. */
  pick: string;
  state: SignCellState;
}

export function PickRow({ matchdayId, match, pick, state }: PickRowProps): ReactElement {
  const { t } = useTranslation('coupons');
  const { outcome, className, icon, tone } = ROW_STYLES[state];
  const description = [getResultText(match), t('yourPick', { pick }), t(`outcome.${outcome}`)];
  return (
    <MatchRow
      matchdayId={matchdayId}
      match={match}
      hasState
      description={description.filter(Boolean).join(', ')}
      className={className}
    >
      <SignBox text={pick} state={state === 'live' ? 'idle' : state} />
      <Icon name={icon} tone={tone} />
    </MatchRow>
  );
}
