import { useMemo } from 'react';

import { type ImportedCoupon, type ImportError, parseImportText } from '@/domain/betImport';
import { useCurrentMatchdays } from '@/features/matchday/hooks';
import { sortMatchdayIdsNewestFirst } from '@/features/matchday/matchdayId';
import { getMatchdayStatus } from '@/features/matchday/matchdayStatus';
import type { Matchday } from '@/shared/api/types';
import { useClockValue } from '@/shared/time/context';

export type ImportRefusal = 'closed' | 'not_on_sale';

/** `matchday` is on sale; a coupon of any other has a `refusal`. */
export type ImportEntry = { coupon: ImportedCoupon; matchdayId: string } & (
  { matchday: Matchday; refusal: null } | { matchday: null; refusal: ImportRefusal }
);

interface ImportPreview {
  entries: ImportEntry[];
  error: ImportError | null;
}

/** Bet lines, which name no matchday, go to `defaultMatchdayId`. */
export function useImportPreview(text: string, defaultMatchdayId: string): ImportPreview {
  const result = useMemo(() => parseImportText(text), [text]);
  const matchdays = useCurrentMatchdays() ?? [];
  // A clock value must be a primitive, hence the joined ids.
  const openIds = useClockValue((now) =>
    matchdays
      .filter((matchday) => getMatchdayStatus(matchday, now) === 'open')
      .map(({ id }) => id)
      .join(),
  ).split(',');
  if ('error' in result) return { entries: [], error: result.error };

  const matchdaysOnSale = matchdays.filter(({ id }) => openIds.includes(id));
  const entries = result.coupons.map((coupon): ImportEntry => {
    const matchdayId = coupon.matchdayId ?? defaultMatchdayId;
    const matchday = matchdaysOnSale.find(({ id }) => id === matchdayId);
    return matchday
      ? { coupon, matchdayId, matchday, refusal: null }
      : { coupon, matchdayId, matchday: null, refusal: getRefusal(matchdayId, matchdays) };
  });
  return { entries, error: null };
}

/** Needs no request: a matchday that is not on sale has closed unless it follows every current one. */
function getRefusal(matchdayId: string, currentMatchdays: readonly Matchday[]): ImportRefusal {
  const currentIds = currentMatchdays.map(({ id }) => id);
  const [newestId] = sortMatchdayIdsNewestFirst([matchdayId, ...currentIds]);
  return newestId === matchdayId && !currentIds.includes(matchdayId) ? 'not_on_sale' : 'closed';
}
