import { act, screen } from '@testing-library/react-native';

import { DAY_MS } from '@/shared/time/clock';

import { buildPublication } from '../../../dev/sample-data/publication';
import { buildPicks } from '../../../test/domain/builders';
import {
  launchApp,
  openTab,
  pressControl,
  restartApp,
  seedCoupon,
  setUpApp,
  START_TIME,
} from '../../../test/renderApp';
import { settleMatchday } from '../../../test/settleMatchday';
import { typeText } from '../../../test/toolActions';

const BOUGHT_AT = '2027-01-02T09:00:00Z';

async function openTotals() {
  await openTab('My coupons');
  await pressControl('Season totals');
}

/** Three settled matchdays of home wins: 12 hits bought, 14 not bought, and one last season. */
async function launchWithHistory(extraCoupons = []) {
  const { api, device } = setUpApp();
  for (const [season, number, ageDays] of [
    ['2026-27', 21, 12],
    ['2026-27', 22, 5],
    ['2025-26', 60, 250],
  ]) {
    const closingTime = START_TIME - ageDays * DAY_MS;
    const { id } = api.admin.publishMatchday(buildPublication({ season, number, closingTime }));
    settleMatchday(api, id, '1'.repeat(14), { c12: 2000 });
  }
  for (const coupon of [
    { matchdayId: '2026-27-21', picks: buildPicks('2', '2'), boughtAt: BOUGHT_AT },
    { matchdayId: '2026-27-22' },
    { matchdayId: '2025-26-60', picks: Array(14).fill('X'), boughtAt: '2026-05-08T09:00:00Z' },
    ...extraCoupons,
  ]) {
    await seedCoupon(device, coupon);
  }
  await launchApp(device);
  await openTotals();
  await screen.findByText('Balance');
  return device;
}

it("totals the latest season's bought coupons", async () => {
  await launchWithHistory();
  expect(screen.getByLabelText('Spent: €0.75')).toBeOnTheScreen();
  expect(screen.getByLabelText('Won: €20.00')).toBeOnTheScreen();
  expect(screen.getByText('+€19.25')).toBeOnTheScreen();
});

it('charts the hits of each matchday', async () => {
  await launchWithHistory();
  expect(screen.getByLabelText('Matchday 21, 12 hits, Bought')).toBeOnTheScreen();
  expect(screen.getByLabelText('Matchday 22, 14 hits, Not bought')).toBeOnTheScreen();
});

it('shows the best result', async () => {
  await launchWithHistory();
  expect(screen.getByText('Matchday 22 · Not bought')).toBeOnTheScreen();
});

it('switches to an earlier season', async () => {
  await launchWithHistory();
  await pressControl('2025-26', 'radio');
  expect(await screen.findByText('-€0.75')).toBeOnTheScreen();
});

it('works offline after a restart', async () => {
  const device = await launchWithHistory();
  act(() => device.setAirplaneMode(true));
  await restartApp(device);
  await openTotals();
  expect(await screen.findByText('+€19.25')).toBeOnTheScreen();
});

it('says that a coupon is not counted when its matchday cannot be loaded', async () => {
  await launchWithHistory([{ matchdayId: '2026-27-2', boughtAt: BOUGHT_AT }]);
  expect(screen.getByText("Some coupons couldn't be loaded and aren't counted")).toBeOnTheScreen();
});

describe('the monthly limit', () => {
  async function saveLimit(amountText) {
    await launchWithHistory();
    await pressControl(/^Monthly spending limit/);
    await typeText('Limit in euros', amountText);
    await pressControl('Save limit');
  }

  it('is saved', async () => {
    await saveLimit('12,50');
    expect(screen.getByLabelText('Monthly spending limit, €12.50')).toBeOnTheScreen();
  });

  it('is refused when it is not an amount', async () => {
    await saveLimit('1.000');
    expect(screen.getByText('Enter an amount in euros, such as 12.50.')).toBeOnTheScreen();
  });

  it('can be removed', async () => {
    await saveLimit('20');
    await pressControl(/^Monthly spending limit/);
    await pressControl('Remove limit');
    expect(screen.getByLabelText('Monthly spending limit, Off')).toBeOnTheScreen();
  });
});
