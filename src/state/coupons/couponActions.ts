import type { CouponContent } from '@/domain/types';

import { isSameContent, parseCouponContent } from './couponContent';
import type { CouponRepository } from './CouponRepository';
import { createEntry, type Entry, type EntryValue } from './entry';
import { BASE_SEQUENCE, GUEST_OWNER, type EntryKey } from './entryKey';

/** Each action resolves once its write has finished, and rejects when the write fails. */
export interface CouponActions {
  /**
   * `baseUpdatedAt` is the `updatedAt` of the coupon that the edit started from, or null for a new
   * coupon. If that coupon has since been changed, bought or deleted, `content` is saved under a
   * new id. Returns the id that it was saved under.
   */
  saveCoupon(id: string, content: CouponContent, baseUpdatedAt: string | null): Promise<string>;
  deleteCoupon(coupon: { id: string }): Promise<void>;
  setBought(coupon: { id: string }, isBought: boolean): Promise<void>;
  /** Queues a rejected change again. */
  retryRejected(coupon: { id: string }): Promise<void>;
  /** Drops a rejected change. The server's version of the coupon, if it has one, shows again. */
  discardRejected(coupon: { id: string }): Promise<void>;
}

export interface CouponActionOptions {
  repository: CouponRepository;
  /** The owner of new coupons. Resolves once the stored session has been read. */
  getOwner(): Promise<string>;
  createId(): string;
  /** Milliseconds since the epoch, on the server-corrected clock. */
  getNow(): number;
  /** Called after a change has joined an account's upload queue. */
  onChangeQueued?(): void;
}

type Change = Pick<EntryValue, 'content'> & Partial<EntryValue>;

export function createCouponActions(options: CouponActionOptions): CouponActions {
  const { repository, getOwner, createId, getNow, onChangeQueued } = options;

  /** Passes `task` the current owner, and the newest key and entry of coupon `id`. */
  async function runOnCoupon<Result>(
    id: string,
    task: (owner: string, key: EntryKey | undefined, entry: Entry | null) => Promise<Result>,
  ): Promise<Result> {
    const owner = await getOwner();
    return repository.runExclusive(async () => {
      const key = repository.getKeys(owner, id).at(-1) ?? repository.getKeys(GUEST_OWNER, id)[0];
      const [entry = null] = key && key.state !== 'deleted' ? await repository.read([key]) : [];
      return task(owner, key, entry);
    });
  }

  async function writeChange(
    owner: string,
    id: string,
    change: Change,
    previous?: Entry,
  ): Promise<void> {
    if (owner === GUEST_OWNER) {
      const key = { owner, id, sequence: BASE_SEQUENCE, state: 'local' } as const;
      return repository.commit({ write: [createEntry(key, change)] });
    }
    // The server never stored a rejected change, so the next one starts from the same base.
    const isRejected = previous?.key.state === 'rejected';
    const base = (isRejected ? previous.value.base : previous?.value.content) ?? null;
    const state = change.deletedAt ? 'deleted' : 'pending';
    const sequence = repository.allocateSequence();
    await repository.commit({
      write: [createEntry({ owner, id, sequence, state }, { ...change, base })],
      remove: isRejected ? [previous.key] : [],
    });
    onChangeQueued?.();
  }

  return {
    async saveCoupon(id, input, baseUpdatedAt) {
      const content = parseCouponContent(input);
      return runOnCoupon(id, async (owner, key, entry) => {
        if (entry && isSameContent(entry.value.content, content)) return id;
        if (entry && isEditOf(entry.value.content, baseUpdatedAt)) {
          await writeChange(entry.key.owner, id, { content }, entry);
          return id;
        }
        const savedId = !key && baseUpdatedAt === null ? id : createId();
        const isConflictCopy = entry !== null && baseUpdatedAt !== null;
        await writeChange(owner, savedId, { content, isConflictCopy });
        return savedId;
      });
    },

    deleteCoupon: ({ id }) =>
      runOnCoupon(id, async (_owner, _key, entry) => {
        if (!entry) return;
        if (entry.key.state === 'local') return repository.commit({ remove: [entry.key] });
        const deletedAt = new Date(getNow()).toISOString();
        await writeChange(entry.key.owner, id, { content: entry.value.content, deletedAt }, entry);
      }),

    setBought: ({ id }, isBought) =>
      runOnCoupon(id, async (_owner, _key, entry) => {
        if (!entry) throw new Error(`Coupon ${id} is deleted or unreadable`);
        const { content, isConflictCopy } = entry.value;
        if ((content.boughtAt !== null) === isBought) return;
        const boughtAt = isBought ? new Date(getNow()).toISOString() : null;
        const change = { content: { ...content, boughtAt }, isConflictCopy };
        await writeChange(entry.key.owner, id, change, entry);
      }),

    retryRejected: ({ id }) =>
      runOnCoupon(id, async (owner, _key, entry) => {
        if (entry?.key.state !== 'rejected') return;
        const { content, isConflictCopy } = entry.value;
        await writeChange(owner, id, { content, isConflictCopy }, entry);
      }),

    discardRejected: ({ id }) =>
      runOnCoupon(id, async (_owner, key) => {
        if (key?.state === 'rejected') await repository.commit({ remove: [key] });
      }),
  };
}

function isEditOf(stored: CouponContent, baseUpdatedAt: string | null): boolean {
  return (
    baseUpdatedAt !== null &&
    stored.boughtAt === null &&
    Date.parse(stored.updatedAt) === Date.parse(baseUpdatedAt)
  );
}
