import { createEntry, type Entry, type EntryKey, isSameContent } from '@/state/coupons';

import type { CouponPage, ServerCoupon } from './couponApi';
import { getChangeKeys, type SyncContext } from './syncContext';

/**
 * After a database restore, queues again each `synced` entry that the server lost. `wholeList` is
 * all that the server now holds. Repeating this after an interruption loses nothing.
 */
export async function requeueLostCoupons(
  context: SyncContext,
  syncedKeys: readonly EntryKey[],
  wholeList: CouponPage,
): Promise<void> {
  const { repository } = context;
  const { restoredRevision } = wholeList;
  const serverCoupons = new Map(wholeList.coupons.map((coupon) => [coupon.id, coupon]));
  const deletedIds = new Set(wholeList.deletedIds);

  function isLost({ key, value }: Entry): boolean {
    const serverCoupon = serverCoupons.get(key.id);
    if (!serverCoupon) return !deletedIds.has(key.id) || value.revision > restoredRevision;
    if (isSameContent(serverCoupon.content, value.content)) return false;
    // The second bound covers a phone that was offline through two restores.
    return value.revision > Math.min(restoredRevision, serverCoupon.revision);
  }

  const lostEntries = (await repository.readValid(syncedKeys)).filter(isLost);
  const write: Entry[] = [];
  for (const lostEntry of lostEntries) {
    const serverCoupon = serverCoupons.get(lostEntry.key.id);
    // A version from the dump precedes ours and may be replaced. A later one is another phone's.
    const isFromDump = serverCoupon !== undefined && serverCoupon.revision <= restoredRevision;
    write.push(...(await requeueEntry(context, lostEntry, isFromDump ? serverCoupon : null)));
  }
  const remove = lostEntries.map(({ key }) => key).filter(({ id }) => !serverCoupons.has(id));
  await repository.commit({ write, remove });
}

/** Returns the entries to write so that the next upload replaces `replaceable`, and nothing else. */
async function requeueEntry(
  context: SyncContext,
  { key, value }: Entry,
  replaceable: ServerCoupon | null,
): Promise<Entry[]> {
  const { repository } = context;
  const base = replaceable?.content ?? null;
  const [firstChange] = await repository.readValid(getChangeKeys(context, key.id));
  if (!firstChange) {
    const sequence = repository.allocateSequence();
    return [createEntry({ ...key, sequence, state: 'pending' }, { ...value, revision: 0, base })];
  }
  // The user's own change supersedes the lost version, and takes its place in the queue.
  const isBasedOnLostVersion = isSameContent(firstChange.value.base, value.content);
  return isBasedOnLostVersion ? [{ ...firstChange, value: { ...firstChange.value, base } }] : [];
}
