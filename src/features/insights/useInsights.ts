import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { MatchdayProbabilities } from '@/domain/probabilities';
import { useMatchday } from '@/features/matchday/hooks';
import { readResponse } from '@/shared/api/client';
import { useApi } from '@/shared/api/context';

import { getProbabilities, type MatchInsight } from './likelihood';

/** The insights of a matchday, ordered by position. A match without data has no entry. */
export function useInsights(matchdayId: string): UseQueryResult<MatchInsight[]> {
  const api = useApi();
  // A replaced fixture changes the key, so that it never shows the former teams' figures.
  const replacementTimes = useMatchday(matchdayId)?.matches.flatMap(
    ({ replacedAt }) => replacedAt ?? [],
  );
  return useQuery({
    queryKey: ['insights', matchdayId, ...(replacementTimes ?? [])],
    async queryFn() {
      const params = { path: { id: matchdayId } };
      return (await readResponse(api.GET('/v1/matchdays/{id}/insights', { params }))).insights;
    },
    meta: { isPersisted: true },
  });
}

/** Every entry is null until the insights have loaded. */
export function useProbabilities(matchdayId: string): MatchdayProbabilities {
  const { data } = useInsights(matchdayId);
  return useMemo(() => getProbabilities(data), [data]);
}
