import type { QueryClient } from '@tanstack/react-query';

import { type DraftStore, loadDraftStore } from '@/features/editor/draftStore';
import { loadMatchdayCache, type MatchdayCache } from '@/features/matchday/matchdayCache';
import { type ApiClient, createApiClient } from '@/shared/api/client';
import type { Services } from '@/shared/services/types';
import { type Clock, loadClock } from '@/shared/time/clock';
import { loadSettingsStore, type SettingsStore } from '@/state/settings';

import { loadQueryClient } from './queryClient';

/** The stores and clients that live as long as the app. */
export interface Runtime {
  services: Services;
  clock: Clock;
  api: ApiClient;
  queryClient: QueryClient;
  matchdayCache: MatchdayCache;
  settingsStore: SettingsStore;
  draftStore: DraftStore;
}

/** Reads what the first screen needs from storage. A failed read gives defaults, not a rejection. */
export async function loadRuntime(services: Services): Promise<Runtime> {
  const [clock, queryClient, settingsStore, draftStore] = await Promise.all([
    loadClock(services.storage),
    loadQueryClient(services),
    loadSettingsStore(services.storage),
    loadDraftStore(services.storage),
  ]);
  const api = createApiClient(services, clock);
  const matchdayCache = await loadMatchdayCache(queryClient, api, services.storage);
  return { services, clock, api, queryClient, matchdayCache, settingsStore, draftStore };
}
