import { focusManager, useQueryClient } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';

import { useIsOffline } from '@/shared/api/useIsOffline';
import { useServices } from '@/shared/services/context';
import { useClockValue } from '@/shared/time/context';
import { useCouponIndex } from '@/state/coupons';

import { POLL_INTERVAL_MS, useCurrentIdsQuery, useCurrentMatchdays } from './hooks';
import { connectLive } from './liveConnection';
import { CURRENT_IDS_KEY, getMatchdayKey, useMatchdayCache } from './matchdayCache';
import { hasClosed, needsPolling } from './matchdayStatus';

const subscribeToFocus = (listener: () => void): (() => void) => focusManager.subscribe(listener);

function usePolling(): void {
  const matchdays = useCurrentMatchdays();
  const isPolling = useClockValue((now) =>
    matchdays?.some((matchday) => needsPolling(matchday, now)),
  );
  useCurrentIdsQuery({
    refetchInterval: isPolling ? POLL_INTERVAL_MS : false,
    refetchOnMount: 'always',
    refetchOnWindowFocus: 'always',
    refetchOnReconnect: 'always',
  });
}

function useLiveConnection(): void {
  const services = useServices();
  const queryClient = useQueryClient();
  const cache = useMatchdayCache();
  const isInForeground = useSyncExternalStore(subscribeToFocus, () => focusManager.isFocused());
  // A socket can outlive its network without closing, so a change of connection replaces it.
  const isOffline = useIsOffline();

  useEffect(() => {
    if (!isInForeground || isOffline) return;
    const refetchCurrent = (): void =>
      void queryClient.invalidateQueries({ queryKey: CURRENT_IDS_KEY });

    return connectLive(services, {
      onConnect: refetchCurrent,
      onMatchday(matchday) {
        const isCurrent = queryClient
          .getQueryData<string[]>(CURRENT_IDS_KEY)
          ?.includes(matchday.id);
        const isCached = queryClient.getQueryData(getMatchdayKey(matchday.id)) !== undefined;
        if (isCurrent || isCached) cache.receiveMatchday(matchday);
        // An import of past seasons sends hundreds of matchdays that no screen needs.
        if (!isCurrent && (!hasClosed(matchday.status) || matchday.status === 'live')) {
          refetchCurrent();
        }
      },
    });
  }, [services, queryClient, cache, isInForeground, isOffline]);
}

/** A coupon downloaded from an account can be scored offline only once its matchday is stored. */
function useCouponMatchdayArchive(): void {
  const cache = useMatchdayCache();
  const isOffline = useIsOffline();
  const joinedIds = Object.keys(useCouponIndex().countsByMatchday).join(' ');

  useEffect(() => {
    if (isOffline || joinedIds === '') return;
    const controller = new AbortController();
    // After a failure, the next launch or reconnection continues with what is still missing.
    cache.archiveMatchdays(joinedIds.split(' '), controller.signal).catch(() => undefined);
    return () => controller.abort();
  }, [cache, isOffline, joinedIds]);
}

/** Mounted once, so that there is one poll and one socket however many screens are open. */
export function MatchdayUpdates(): null {
  usePolling();
  useLiveConnection();
  useCouponMatchdayArchive();
  return null;
}
