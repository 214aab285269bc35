import * as v from 'valibot';

import { PLENO_GOALS, ROW_COUNT, type CouponContent } from '@/domain/types';

/** Normalised to UTC with milliseconds, so that equal instants are equal strings. */
const timeSchema = v.pipe(
  v.string(),
  v.check((time) => !Number.isNaN(Date.parse(time)), 'Expected an RFC 3339 time'),
  v.transform((time) => new Date(time).toISOString()),
);

export const couponContentSchema = v.object({
  matchdayId: v.pipe(v.string(), v.regex(/^[\w-]+$/)),
  name: v.nullable(v.string()),
  mode: v.picklist(['single', 'multiple']),
  picks: v.pipe(v.array(v.picklist(['1', 'X', '2', '1X', '12', 'X2', '1X2'])), v.length(ROW_COUNT)),
  pleno: v.object({ home: v.picklist(PLENO_GOALS), away: v.picklist(PLENO_GOALS) }),
  columns: v.nullable(v.array(v.pipe(v.string(), v.regex(/^[1X2]+$/), v.length(ROW_COUNT)))),
  boughtAt: v.nullable(timeSchema),
  createdAt: timeSchema,
  updatedAt: timeSchema,
});

/** Validates and normalises `input`, and drops every field that is not coupon content. */
export function parseCouponContent(input: unknown): CouponContent {
  return v.parse(couponContentSchema, input);
}

function serializeBets({ name, picks, pleno, columns }: CouponContent): string {
  return JSON.stringify([name, picks, pleno.home, pleno.away, columns]);
}

/** Whether the user would see no difference between the two; times are ignored. */
export function isEquivalentContent(first: CouponContent, second: CouponContent): boolean {
  return (
    (first.boughtAt === null) === (second.boughtAt === null) &&
    serializeBets(first) === serializeBets(second)
  );
}

/** Whether the two are the same version of a coupon. Both must be normalised. */
export function isSameContent(first: CouponContent | null, second: CouponContent | null): boolean {
  if (first === null || second === null) return first === second;
  return (
    first.updatedAt === second.updatedAt &&
    first.boughtAt === second.boughtAt &&
    isEquivalentContent(first, second)
  );
}
