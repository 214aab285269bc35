import { ApiError } from '@/shared/api/errors';
import { type Entry, type EntryKey, isQueuedKey, isSameContent } from '@/state/coupons';

import type { Precondition } from './couponApi';
import { getChangeKeys, getSyncedKeys, type SyncContext } from './syncContext';
import { storeAcceptance, storeConflict, storeRejection } from './uploadOutcomes';

/** Matches no stored revision: the server creates an unknown coupon and keeps a known one. */
const NO_REVISION = 0;
const CONFLICT_CODES = ['revision_conflict', 'coupon_deleted'];

export function isEpochChange(error: unknown): boolean {
  return error instanceof ApiError && error.code === 'sync_epoch_changed';
}

/** True when the server refused this change itself. A proxy's 4xx has no problem code. */
function isRefusal(error: unknown): error is ApiError {
  return (
    error instanceof ApiError &&
    !error.isTransient &&
    error.status !== 401 &&
    error.code !== 'unknown' &&
    !isEpochChange(error)
  );
}

/** Sends the queued changes in order. Rejects at the first failure that a retry may get past. */
export async function uploadChanges(context: SyncContext, syncEpoch: string): Promise<void> {
  const { repository, owner } = context;
  let lastSequence = 0;
  for (;;) {
    const keys = await context.runExclusive(() =>
      repository.listKeys(owner).filter((key) => isQueuedKey(key) && key.sequence > lastSequence),
    );
    if (keys.length === 0) return;
    for (const key of keys.sort((first, second) => first.sequence - second.sequence)) {
      const { change, baseRevision } = await context.runExclusive(() => readChange(context, key));
      if (change) await uploadChange(context, change, { baseRevision, syncEpoch });
      lastSequence = key.sequence;
    }
  }
}

async function uploadChange(
  context: SyncContext,
  change: Entry,
  precondition: Precondition,
): Promise<void> {
  try {
    await sendChange(context, change, precondition);
  } catch (error) {
    if (!isRefusal(error)) throw error;
    if (!CONFLICT_CODES.includes(error.code)) return storeRejection(context, change, error.code);

    const current = await context.api.getCoupon(change.key.id);
    const hasOtherRevision = current !== null && current.revision !== precondition.baseRevision;
    if (hasOtherRevision && isSameContent(current.content, change.value.base)) {
      // Only the revision differs: the other phone has undone its change.
      return uploadChange(context, change, { ...precondition, baseRevision: current.revision });
    }
    await storeConflict(context, change.key.id, current);
  }
}

/** `change` is undefined when its entry is unreadable, or when a conflict has removed it. */
async function readChange(
  context: SyncContext,
  { id, sequence }: EntryKey,
): Promise<{ change: Entry | undefined; baseRevision: number }> {
  const { repository } = context;
  const keys = getChangeKeys(context, id).filter((key) => key.sequence === sequence);
  const [change] = await repository.readValid(keys);
  const [synced] = await repository.readValid(getSyncedKeys(context, id));
  // Revisions are reused after a restore, so a change names its base by content.
  const isBaseSynced = change && synced && isSameContent(synced.value.content, change.value.base);
  return { change, baseRevision: isBaseSynced ? synced.value.revision : NO_REVISION };
}

async function sendChange(
  context: SyncContext,
  change: Entry,
  precondition: Precondition,
): Promise<void> {
  const { id } = change.key;
  const { content, deletedAt } = change.value;
  if (deletedAt === null) {
    await storeAcceptance(context, change, await context.api.putCoupon(id, content, precondition));
  } else {
    await context.api.deleteCoupon(id, deletedAt, precondition);
    await storeAcceptance(context, change, null);
  }
}
