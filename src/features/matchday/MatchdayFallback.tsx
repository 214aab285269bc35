import type { ReactElement } from 'react';

import { LoadFailure } from '@/shared/components/feedback/LoadState';
import { Skeleton, SkeletonBlock, SkeletonRows } from '@/shared/components/feedback/Skeleton';

import { useMatchdayLoadState } from './hooks';

/** The content of a screen whose matchday has not loaded: a skeleton, or the failure. */
export function MatchdayFallback({ matchdayId }: { matchdayId: string }): ReactElement {
  const query = useMatchdayLoadState(matchdayId);
  if (query.isError) return <LoadFailure query={query} />;
  return (
    <Skeleton>
      <SkeletonBlock className="h-40 rounded-hero" />
      <SkeletonRows count={7} />
    </Skeleton>
  );
}
