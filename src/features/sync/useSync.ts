import { useStore } from 'zustand';

import type { SyncStatus } from '@/shared/api/SyncScheduler';
import { type SyncCounts, useSyncCounts } from '@/state/coupons';

import { useAccountRuntime } from './context';

export interface Sync extends SyncCounts {
  status: SyncStatus;
  /** Syncs now, whatever the system says of the connection. Never rejects. */
  retry(): Promise<void>;
}

export function useSync(): Sync {
  const { scheduler } = useAccountRuntime();
  const status = useStore(scheduler.store, (state) => state.status);
  return { ...useSyncCounts(), status, retry: () => scheduler.run() };
}
