import { useTranslation } from 'react-i18next';

import { useCurrentIdsQuery } from '@/features/matchday/hooks';
import { parseMatchdayId } from '@/features/matchday/matchdayId';

/** "Matchday 23", with its season when that is not the current one. */
export function useMatchdayName(): (matchdayId: string) => string {
  const { t } = useTranslation();
  const currentId = useCurrentIdsQuery().data?.at(-1);
  return (matchdayId) => {
    const { season, number } = parseMatchdayId(matchdayId);
    const name = t('matchday', { number });
    return currentId?.startsWith(season) ? name : `${name} · ${season}`;
  };
}
