import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Matchday, MatchdayStatus } from '@/shared/api/types';
import { Chip, type ChipProps } from '@/shared/components/ui/Chip';

import { useMatchdayStatus } from './hooks';

const CHIP_STYLES: Record<MatchdayStatus, Omit<ChipProps, 'label'>> = {
  upcoming: { tone: 'muted' },
  open: { tone: 'primary', dot: 'steady' },
  closed: { tone: 'warning' },
  live: { tone: 'primary', dot: 'pulsing' },
  finished: { tone: 'muted' },
  scrutinised: { tone: 'secondary' },
};

export function MatchdayStatusChip({ matchday }: { matchday: Matchday }): ReactElement {
  const { t } = useTranslation('matchday');
  const status = useMatchdayStatus(matchday);
  return <Chip label={t(`status.${status}`)} {...CHIP_STYLES[status]} />;
}
