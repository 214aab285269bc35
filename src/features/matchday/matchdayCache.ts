import type { QueryClient, QueryKey } from '@tanstack/react-query';

import type { ApiClient } from '@/shared/api/client';
import type { Matchday } from '@/shared/api/types';
import { createRequiredContext } from '@/shared/createRequiredContext';
import type { KeyValueStorage } from '@/shared/services/types';

import { fetchCurrentMatchdays, fetchMatchday } from './api';
import { createMatchdayArchive } from './matchdayArchive';

export const CURRENT_IDS_KEY = ['currentMatchdayIds'];
export const getMatchdayKey = (id: string): QueryKey => ['matchday', id];

/** The one way into the cache for a matchday, whether it was polled, pushed or stored. */
export interface MatchdayCache {
  /** Returns the newer of `matchday` and the cached one. */
  receiveMatchday(matchday: Matchday): Matchday;
  /** Caches a copy that was received earlier, unless the matchday is already cached. */
  seedMatchday(matchday: Matchday, receivedAt: number): void;
  loadCurrentIds(): Promise<string[]>;
  loadMatchday(id: string): Promise<Matchday>;
  /** Stores those of `ids` that the phone lacks, one request at a time. */
  archiveMatchdays(ids: readonly string[], signal: AbortSignal): Promise<void>;
}

/** An equal revision is accepted because the status changes with time alone. */
export function isOlder(received: Matchday, cached: Matchday): boolean {
  return received.syncEpoch === cached.syncEpoch && received.revision < cached.revision;
}

/** Resolves once the matchdays that were current at the last launch are in `queryClient`. */
export async function loadMatchdayCache(
  queryClient: QueryClient,
  api: ApiClient,
  storage: KeyValueStorage,
): Promise<MatchdayCache> {
  const archive = createMatchdayArchive(storage);
  const getCached = (id: string): Matchday | undefined =>
    queryClient.getQueryData(getMatchdayKey(id));

  function seedMatchday(matchday: Matchday, receivedAt: number): void {
    if (getCached(matchday.id)) return;
    queryClient.setQueryData(getMatchdayKey(matchday.id), matchday, { updatedAt: receivedAt });
  }

  async function restoreMatchday(id: string): Promise<void> {
    const archived = getCached(id) ? null : await archive.read(id);
    if (archived) seedMatchday(archived.matchday, archived.receivedAt);
  }

  function receiveMatchday(matchday: Matchday): Matchday {
    const cached = getCached(matchday.id);
    if (cached && isOlder(matchday, cached)) return cached;
    queryClient.setQueryData(getMatchdayKey(matchday.id), matchday);
    void archive.write(matchday);
    return matchday;
  }

  await Promise.all(
    queryClient.getQueryData<string[]>(CURRENT_IDS_KEY)?.map(restoreMatchday) ?? [],
  );

  return {
    receiveMatchday,
    seedMatchday,
    async loadCurrentIds() {
      return (await fetchCurrentMatchdays(api)).map((matchday) => receiveMatchday(matchday).id);
    },
    async loadMatchday(id) {
      await restoreMatchday(id);
      return receiveMatchday(await fetchMatchday(api, id));
    },
    async archiveMatchdays(ids, signal) {
      for (const id of await archive.listMissingIds(ids)) {
        if (signal.aborted) return;
        await archive.write(getCached(id) ?? (await fetchMatchday(api, id)));
      }
    },
  };
}

export const [MatchdayCacheContext, useMatchdayCache] =
  createRequiredContext<MatchdayCache>('MatchdayCacheContext');
