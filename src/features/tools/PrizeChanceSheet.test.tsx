import { screen } from '@testing-library/react-native';

import { buildFinalResult } from '../../../dev/sample-data/results';
import { buildPicks } from '../../../test/domain/builders';
import {
  advanceTime,
  CLOSING_TIME,
  jumpToTime,
  launchApp,
  MATCHDAY_ID,
  pressControl,
  seedCoupon,
  setUpApp,
} from '../../../test/renderApp';
import { openCoupon } from '../../../test/toolActions';

async function openChances(coupon) {
  const { api, device } = setUpApp();
  api.insights.setInsights(MATCHDAY_ID, []);
  await seedCoupon(device, coupon);
  await launchApp(device);
  await openCoupon();
  await pressControl(/Chance of a prize/);
  return api;
}

it('shows a small chance as one in a number', async () => {
  await openChances({});
  expect(screen.getByLabelText('14 hits: 1 in 4,782,969')).toBeOnTheScreen();
});

it('follows the rows as they are decided', async () => {
  const api = await openChances({ picks: buildPicks('2') });

  await jumpToTime(CLOSING_TIME + 1000);
  for (let position = 1; position <= 13; position += 1) {
    api.admin.setResult(MATCHDAY_ID, position, buildFinalResult('1'));
  }
  await advanceTime();

  for (const label of ['14 hits: 0%', '13 hits or more: 33%', '12 hits or more: 100%']) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
});

it('marks sampled chances as an estimate', async () => {
  await openChances({ picks: Array(14).fill('12'), columns: ['1'.repeat(14), '2'.repeat(14)] });
  expect(screen.getByText('Estimate')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^10 hits or more: ≈/)).toBeOnTheScreen();
});
