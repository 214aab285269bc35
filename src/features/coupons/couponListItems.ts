import type { Draft } from '@/features/editor/draft';
import type { StoredCoupon } from '@/state/coupons';

export type CouponListItem =
  | { type: 'draft'; key: string; draft: Draft }
  | { type: 'header'; key: string; matchdayId: string }
  | { type: 'coupon'; key: string; coupon: StoredCoupon };

/** The first of `matchdayIds` that together hold `couponCount` coupons, so that a long archive is read as it is scrolled. */
export function takeMatchdayIds(
  matchdayIds: readonly string[],
  countsByMatchday: Record<string, number>,
  couponCount: number,
): string[] {
  const takenIds: string[] = [];
  let takenCouponCount = 0;
  for (const id of matchdayIds) {
    if (takenCouponCount >= couponCount) break;
    takenIds.push(id);
    takenCouponCount += countsByMatchday[id] ?? 0;
  }
  return takenIds;
}

/** Drafts first, then a header before each matchday. `coupons` is already ordered by matchday. */
export function buildListItems(
  drafts: readonly Draft[],
  coupons: readonly StoredCoupon[],
): CouponListItem[] {
  const items = drafts.map((draft): CouponListItem => ({
    type: 'draft',
    key: `draft:${draft.id}`,
    draft,
  }));
  coupons.forEach((coupon, index) => {
    const { matchdayId } = coupon;
    if (matchdayId !== coupons[index - 1]?.matchdayId) {
      items.push({ type: 'header', key: matchdayId, matchdayId });
    }
    items.push({ type: 'coupon', key: coupon.id, coupon });
  });
  return items;
}
