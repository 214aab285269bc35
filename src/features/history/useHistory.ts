import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import { useCurrentIdsQuery } from '@/features/matchday/hooks';
import { type ApiClient, readResponse } from '@/shared/api/client';
import { useApi } from '@/shared/api/context';
import type { Matchday } from '@/shared/api/types';

const PAGE_SIZE = 20;
const HISTORY_KEY = 'history';

interface HistoryPage {
  matchdays: Matchday[];
  nextCursor: string | null;
  seasons: string[];
}

function fetchHistoryPage(
  api: ApiClient,
  season: string | null,
  cursor: string | null,
): Promise<HistoryPage> {
  const query = { season: season ?? undefined, cursor: cursor ?? undefined, limit: PAGE_SIZE };
  return readResponse(api.GET('/v1/matchdays', { params: { query } }));
}

/** The matchdays of `season`, or of all seasons for null, newest first. */
export function useHistory(
  season: string | null,
): UseInfiniteQueryResult<InfiniteData<HistoryPage>> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: [HISTORY_KEY, season],
    queryFn: ({ pageParam }) => fetchHistoryPage(api, season, pageParam),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    meta: { isPersisted: season === null },
  });
}

/** The pages are out of date whenever a matchday joins or leaves the current ones. */
export function useHistoryInvalidation(): void {
  const queryClient = useQueryClient();
  const currentIds = useCurrentIdsQuery().data;
  useEffect(() => {
    void queryClient.invalidateQueries({ queryKey: [HISTORY_KEY] }, { cancelRefetch: false });
  }, [queryClient, currentIds]);
}
