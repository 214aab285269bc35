import * as v from 'valibot';

import type { CouponContent } from '@/domain/types';

import { couponContentSchema } from './couponContent';
import type { EntryKey } from './entryKey';

/** One stored version of a coupon. */
export interface EntryValue {
  content: CouponContent;
  /** The version that a `pending`, `deleted` or `rejected` change started from; null creates. */
  base: CouponContent | null;
  /** The server's revision of a `synced` entry; otherwise 0. */
  revision: number;
  deletedAt: string | null;
  rejectionCode: string | null;
  /** The coupon was given a new id so that another phone's version could keep the old one. */
  isConflictCopy: boolean;
}

export interface Entry {
  key: EntryKey;
  value: EntryValue;
}

const entryValueSchema = v.object({
  content: couponContentSchema,
  base: v.nullable(couponContentSchema),
  revision: v.pipe(v.number(), v.safeInteger()),
  deletedAt: v.nullable(v.string()),
  rejectionCode: v.nullable(v.string()),
  isConflictCopy: v.boolean(),
});

const storedValueSchema = v.pipe(v.string(), v.parseJson(), entryValueSchema);

/** Returns null when `storedValue` is missing, truncated or invalid. */
export function parseEntry(key: EntryKey, storedValue: string | null | undefined): Entry | null {
  const result = v.safeParse(storedValueSchema, storedValue);
  return result.success ? { key, value: result.output } : null;
}

export function createEntry(
  key: Omit<EntryKey, 'matchdayId'>,
  value: Pick<EntryValue, 'content'> & Partial<EntryValue>,
): Entry {
  const { owner, id, sequence, state } = key;
  return {
    key: { owner, matchdayId: value.content.matchdayId, id, sequence, state },
    value: {
      base: null,
      revision: 0,
      deletedAt: null,
      rejectionCode: null,
      isConflictCopy: false,
      ...value,
    },
  };
}
