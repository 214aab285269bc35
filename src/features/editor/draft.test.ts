import { reducePicks } from '@/domain/reductions';

import { createDraftFromCoupon, createEmptyDraft, toCouponContent } from './draft';

const IDENTITY = { id: 'draft', accountId: null, matchdayId: '2026-27-23' };
const SAVED_AT = '2027-01-15T09:00:00.000Z';
const PLENO = { home: '1', away: 'M' };

const saveCopy = (bets) =>
  toCouponContent(
    createDraftFromCoupon(IDENTITY, { name: null, mode: 'multiple', pleno: PLENO, ...bets }),
    SAVED_AT,
  );

it('saves a multiple without a double or a triple as a single', () => {
  const draft = {
    ...createEmptyDraft(IDENTITY),
    mode: 'multiple',
    picks: Array(14).fill('1'),
    pleno: PLENO,
  };

  expect(toCouponContent(draft, SAVED_AT).mode).toBe('single');
});

it('keeps the columns of a reduced coupon in its copy', () => {
  const picks = [...Array(5).fill('1X2'), ...Array(9).fill('1')];
  const columns = reducePicks(picks, 12);

  expect([...saveCopy({ picks, columns }).columns].sort()).toEqual([...columns].sort());
});

it('keeps the columns of an imported coupon in its copy', () => {
  const columns = ['11111111111111', 'X2222222222222', '11111111111111'];

  expect(saveCopy({ picks: ['1X', ...Array(13).fill('12')], columns }).columns).toEqual(columns);
});
