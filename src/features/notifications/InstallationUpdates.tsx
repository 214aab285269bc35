import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { sortMatchdayIdsNewestFirst } from '@/features/matchday/matchdayId';
import { useServices } from '@/shared/services/context';
import { useCouponIndex } from '@/state/coupons';
import { useSession } from '@/state/session';
import { useIsAdult, useLanguage } from '@/state/settings';

import type { Notifications } from './context';
import { applyAgeAnswer } from './preferences';

/** More than a season. The server sends nothing about a matchday that closed over 14 days ago. */
const MAX_MATCHDAY_ID_COUNT = 100;

/** Keeps the server's installation equal to the preferences, language, coupons and session. */
export function InstallationUpdates({ preferencesStore, installationSync }: Notifications): null {
  const { network, foreground } = useServices();
  const language = useLanguage();
  const isAdult = useIsAdult();
  const session = useSession();
  const couponIndex = useCouponIndex();
  const preferences = useStore(
    preferencesStore,
    useShallow((stored) => applyAgeAnswer(stored, isAdult)),
  );

  const accountId = session.account?.id ?? null;
  const matchdayIds = preferences.onlyMine ? Object.keys(couponIndex.countsByMatchday) : [];
  const joinedIds = sortMatchdayIdsNewestFirst(matchdayIds)
    .slice(0, MAX_MATCHDAY_ID_COUNT)
    .join(' ');
  const isLoading =
    session.status === 'loading' || (preferences.onlyMine && couponIndex.status === 'loading');

  useEffect(() => {
    if (isLoading) return;
    const couponMatchdayIds = joinedIds === '' ? [] : joinedIds.split(' ');
    installationSync.update(
      { language, ageConfirmed: isAdult, couponMatchdayIds, preferences },
      accountId,
    );
  }, [installationSync, isLoading, language, isAdult, joinedIds, preferences, accountId]);

  useEffect(() => {
    const { scheduler } = installationSync;
    scheduler.resume();
    const subscriptions = [
      network.subscribe((isOnline) => isOnline && void scheduler.run()),
      // The run on return also picks up a device token that the system has replaced.
      foreground.subscribe((isActive) => (isActive ? scheduler.resume() : scheduler.pause())),
    ];
    return () => {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      scheduler.pause();
    };
  }, [installationSync, network, foreground]);

  return null;
}
