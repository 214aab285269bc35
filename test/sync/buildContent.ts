export const MATCHDAY_ID = '2026-27-23';

export function buildContent(overrides = {}) {
  const savedAt = overrides.updatedAt ?? '2027-01-15T09:00:00.000Z';
  return {
    matchdayId: MATCHDAY_ID,
    name: 'Office pool',
    mode: 'single',
    picks: Array(14).fill('1'),
    pleno: { home: '2', away: '1' },
    columns: null,
    boughtAt: null,
    createdAt: savedAt,
    updatedAt: savedAt,
    ...overrides,
  };
}

/** Reads every coupon that `store` shows, as the screens would. */
export async function readCoupons({ view }) {
  await view.loadIndex();
  await view.loadMatchdays(Object.keys(view.store.getState().countsByMatchday));
  return Object.values(view.store.getState().matchdays).flatMap((matchday) => matchday.coupons);
}

export const getNames = (coupons) => coupons.map((coupon) => coupon.name).sort();
