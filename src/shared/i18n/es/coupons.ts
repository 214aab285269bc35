import type { coupons as english } from '../en/coupons';

export const coupons: typeof english = {};
