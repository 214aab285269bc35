import { isSyncedKey } from '@/state/coupons';

import { createSyncedEntry, type SyncContext } from './syncContext';

/** Downloads again each `synced` entry that was found unreadable. The cursor is already past it. */
export async function repairUnreadableCoupons(context: SyncContext): Promise<void> {
  const { repository, owner } = context;
  const unreadableKeys = repository
    .listKeys(owner)
    .filter((key) => isSyncedKey(key) && repository.getCachedEntry(key) === null);

  for (const { id } of unreadableKeys) {
    const coupon = await context.api.getCoupon(id);
    if (!coupon) continue;
    await context.runExclusive(() =>
      repository.commit({ write: [createSyncedEntry(owner, coupon)] }),
    );
  }
}
