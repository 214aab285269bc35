import { screen } from '@testing-library/react-native';

import { derivePicks } from '@/domain/picks';
import { applyReduction, reducePicks } from '@/domain/reductions';
import { formatShareCode } from '@/domain/shareCode';

import { buildShapePicks } from '../../../test/domain/builders';
import {
  advanceTime,
  CLOSING_TIME,
  jumpToTime,
  launchApp,
  MATCHDAY_ID,
  openTab,
  pressControl,
  seedCoupon,
  setUpApp,
} from '../../../test/renderApp';
import { settleMatchday } from '../../../test/settleMatchday';
import { EMAIL, signIn } from '../../../test/sync/signIn';
import { enterBets, getSharedText, openCoupon } from '../../../test/toolActions';

const EIGHT_TRIPLES = buildShapePicks(8, 0);
const IMPORTED_COLUMNS = ['1'.repeat(14), 'X'.repeat(14), '2'.repeat(14), 'X'.repeat(14)];

describe.each([
  ['a reduced coupon', EIGHT_TRIPLES, reducePicks(EIGHT_TRIPLES, 11)],
  [
    'an official reduction',
    EIGHT_TRIPLES,
    applyReduction(EIGHT_TRIPLES, { kind: 'official', number: 5 }),
  ],
  ['an imported coupon', derivePicks(IMPORTED_COLUMNS), IMPORTED_COLUMNS],
])('%s', (_, picks, columns) => {
  const bets = { picks, columns, pleno: { home: '2', away: '1' } };

  async function openSavedCoupon() {
    const app = setUpApp();
    await seedCoupon(app.device, bets);
    await launchApp(app.device);
    await openCoupon();
    return app;
  }

  async function exportOpenCoupon(device) {
    await pressControl('More actions');
    await pressControl('Export bets');
    return getSharedText(device)
      .split('\n')
      .map((line) => line.slice(0, 14));
  }

  it('syncs with its columns', async () => {
    const { api, device } = setUpApp();
    await launchApp(device);
    await signIn(api);
    await openTab('My coupons');

    await enterBets(formatShareCode({ ...bets, matchdayId: MATCHDAY_ID }));
    await pressControl('Save coupon');
    await advanceTime(1000);

    expect(api.coupons.list(EMAIL)).toMatchObject([{ ...bets, betCount: columns.length }]);
  });

  it('gives a friend who pastes its message the same columns', async () => {
    const { device } = await openSavedCoupon();
    await pressControl('Share');
    screen.unmount();
    const friend = setUpApp().device;
    await launchApp(friend);

    await enterBets(getSharedText(device));
    await pressControl('Save coupon');
    await pressControl(/^Coupon 1/);

    expect(await exportOpenCoupon(friend)).toEqual(columns);
  });

  it('keeps its columns in a duplicate', async () => {
    const { device } = await openSavedCoupon();

    await pressControl('More actions');
    await pressControl('Duplicate');
    await pressControl('Save');

    expect(await exportOpenCoupon(device)).toEqual(columns);
    expect(
      [...device.services.storage.values.values()].filter((value) => value.includes('"columns":[')),
    ).toHaveLength(2);
  });

  it('is scored on its columns', async () => {
    const { api } = await openSavedCoupon();
    const amountsCents = { c14: 123_456, c13: 0, c12: 0, c11: 0, c10: 0 };

    await jumpToTime(CLOSING_TIME + 1000);
    settleMatchday(api, MATCHDAY_ID, columns[0], amountsCents);
    await pressControl('Back');

    expect(await screen.findByText('Would have won €1,234.56')).toBeOnTheScreen();
  });
});
