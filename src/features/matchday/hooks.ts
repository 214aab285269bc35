import {
  useQueries,
  useQuery,
  useQueryClient,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Matchday, MatchdayStatus } from '@/shared/api/types';
import type { LoadState } from '@/shared/components/feedback/LoadState';
import { MINUTE_MS } from '@/shared/time/clock';
import { useClock, useClockValue } from '@/shared/time/context';

import { CURRENT_IDS_KEY, getMatchdayKey, useMatchdayCache } from './matchdayCache';
import { getMatchdayStatus, needsPolling } from './matchdayStatus';

export const POLL_INTERVAL_MS = MINUTE_MS;

/** `MatchdayUpdates` passes the options that refresh the query; screens only observe it. */
export function useCurrentIdsQuery(
  options?: Partial<UseQueryOptions<string[]>>,
): UseQueryResult<string[]> {
  return useQuery({
    queryKey: CURRENT_IDS_KEY,
    queryFn: useMatchdayCache().loadCurrentIds,
    staleTime: Infinity,
    retryOnMount: false,
    meta: { isPersisted: true },
    ...options,
  });
}

function useMatchdayQueryOptions(): (id: string) => UseQueryOptions<Matchday> {
  const { loadMatchday } = useMatchdayCache();
  const { getNow } = useClock();
  const currentIds = useCurrentIdsQuery().data;
  return (id) => ({
    queryKey: getMatchdayKey(id),
    queryFn: () => loadMatchday(id),
    // One request refreshes all the current matchdays, so only the others load themselves.
    enabled: ({ state }) => state.data === undefined || !currentIds?.includes(id),
    refetchInterval: ({ state }) =>
      state.data !== undefined && needsPolling(state.data, getNow()) && POLL_INTERVAL_MS,
  });
}

function collectMatchdays(results: UseQueryResult<Matchday>[]): Matchday[] {
  return results.flatMap((result) => result.data ?? []);
}

/** Those of `ids` that have loaded, in the same order. */
export function useMatchdays(ids: readonly string[]): Matchday[] {
  const getOptions = useMatchdayQueryOptions();
  return useQueries({ queries: ids.map(getOptions), combine: collectMatchdays });
}

export function useMatchday(id: string): Matchday | undefined {
  return useQuery(useMatchdayQueryOptions()(id)).data;
}

/** The state of the request that refreshes matchday `id`. */
export function useMatchdayLoadState(id: string): LoadState {
  const current = useCurrentIdsQuery();
  const own = useQuery(useMatchdayQueryOptions()(id));
  const { isError, error, isFetching, refetch } =
    own.data && current.data?.includes(id) ? current : own;
  return { isError, error, isFetching, refetch, dataUpdatedAt: own.dataUpdatedAt };
}

/** On sale, in play and last finished, by closing time. Undefined before the first load. */
export function useCurrentMatchdays(): Matchday[] | undefined {
  const ids = useCurrentIdsQuery().data;
  const matchdays = useMatchdays(ids ?? []);
  // The ids can arrive one render before their matchdays.
  return ids?.length === 0 || matchdays.length > 0 ? matchdays : undefined;
}

/** The matchday on sale that closes first. */
export function useOpenMatchday(): Matchday | undefined {
  const matchdays = useCurrentMatchdays();
  const id = useClockValue(
    (now) => matchdays?.find((matchday) => getMatchdayStatus(matchday, now) === 'open')?.id,
  );
  return matchdays?.find((matchday) => matchday.id === id);
}

export function useMatchdayStatus(matchday: Matchday): MatchdayStatus {
  return useClockValue((now) => getMatchdayStatus(matchday, now));
}

/** False also while the matchday has not loaded. */
export function useIsMatchdayOpen(id: string): boolean {
  const matchday = useMatchday(id);
  return useClockValue(
    (now) => matchday !== undefined && getMatchdayStatus(matchday, now) === 'open',
  );
}

/** Refetches everything on screen, and marks the rest for a refetch when it is next shown. */
export function useRefreshAll(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries();
}
