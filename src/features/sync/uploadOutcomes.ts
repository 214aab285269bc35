import {
  type Commit,
  createEntry,
  type Entry,
  type EntryKey,
  isEquivalentContent,
} from '@/state/coupons';

import type { ServerCoupon } from './couponApi';
import { createSyncedEntry, getChangeKeys, getSyncedKeys, type SyncContext } from './syncContext';

function getKeysThrough(context: SyncContext, { id, sequence }: EntryKey): EntryKey[] {
  return getChangeKeys(context, id).filter((key) => key.sequence <= sequence);
}

/** Replaces `change`, and the coupon's earlier changes, with the server's state (null: deleted). */
function buildReplacement(
  context: SyncContext,
  change: Entry,
  current: ServerCoupon | null,
  isConflictCopy = false,
): Required<Commit> {
  const changeKeys = getKeysThrough(context, change.key);
  return current
    ? { write: [createSyncedEntry(context.owner, current, isConflictCopy)], remove: changeKeys }
    : { write: [], remove: [...getSyncedKeys(context, change.key.id), ...changeKeys] };
}

export function storeAcceptance(
  context: SyncContext,
  change: Entry,
  current: ServerCoupon | null,
): Promise<void> {
  const { isConflictCopy } = change.value;
  return context.runExclusive(() =>
    context.repository.commit(buildReplacement(context, change, current, isConflictCopy)),
  );
}

/** The server's version keeps the id. This phone's newest content is queued under a new one. */
export function storeConflict(
  context: SyncContext,
  id: string,
  current: ServerCoupon | null,
): Promise<void> {
  const { repository, owner } = context;
  return context.runExclusive(async () => {
    const newest = (await repository.readValid(getChangeKeys(context, id))).at(-1);
    if (!newest) return;
    const { content, deletedAt } = newest.value;
    const isOnServer = current !== null && isEquivalentContent(current.content, content);
    if (deletedAt === null && !isOnServer) {
      const sequence = repository.allocateSequence();
      const key = { owner, id: context.createId(), sequence, state: 'pending' } as const;
      await repository.commit({ write: [createEntry(key, { content, isConflictCopy: true })] });
    }
    await repository.commit(buildReplacement(context, newest, current));
  });
}

/** Takes `change` out of the queue. Its content stays unless a later change supersedes it. */
export function storeRejection(
  context: SyncContext,
  { key, value }: Entry,
  rejectionCode: string,
): Promise<void> {
  const { repository } = context;
  return context.runExclusive(async () => {
    const laterKeys = getChangeKeys(context, key.id).filter(
      (later) => later.sequence > key.sequence,
    );
    const [next] = await repository.readValid(laterKeys);
    const write: Entry[] = [];
    if (next) {
      write.push({ ...next, value: { ...next.value, base: value.base } });
    } else if (value.deletedAt === null) {
      const sequence = repository.allocateSequence();
      write.push(createEntry({ ...key, sequence, state: 'rejected' }, { ...value, rejectionCode }));
    }
    await repository.commit({ write, remove: getKeysThrough(context, key) });
  });
}
