import { screen } from '@testing-library/react-native';

import { DAY_MS } from '@/shared/time/clock';

import { buildPublication } from '../../../dev/sample-data/publication';
import { buildFinalResult } from '../../../dev/sample-data/results';
import {
  advanceTime,
  CLOSING_TIME,
  jumpToTime,
  launchApp,
  MATCHDAY_ID,
  openTab,
  pressControl,
  restartApp,
  seedCoupon,
  setUpApp,
  START_TIME,
} from '../../../test/renderApp';

async function launchWithTwoMatchdays() {
  const { api, device } = setUpApp();
  api.admin.publishMatchday(
    buildPublication({ number: 24, closingTime: CLOSING_TIME + 7 * DAY_MS }),
  );
  await seedCoupon(device);
  await seedCoupon(device, { matchdayId: '2026-27-24', name: 'Next week' });
  await launchApp(device);
  await openTab('My coupons');
  return { device };
}

it('offers a new coupon when there are none', async () => {
  const { device } = setUpApp();
  await launchApp(device);

  await openTab('My coupons');

  expect(screen.getByText('You have no coupons yet')).toBeOnTheScreen();
});

it('groups coupons by matchday, newest first', async () => {
  await launchWithTwoMatchdays();

  const titles = screen
    .getAllByText(/^(Office pool|Next week)$/)
    .map((text) => text.props.children);

  expect(titles).toEqual(['Next week', 'Office pool']);
});

it('filters by matchday', async () => {
  await launchWithTwoMatchdays();

  await pressControl('Matchday 23', 'radio');

  expect(screen.getByText('Office pool')).toBeOnTheScreen();
  expect(screen.queryByText('Next week')).toBeNull();
});

it('deletes a coupon for good once confirmed', async () => {
  const { device } = await launchWithTwoMatchdays();

  await pressControl('Delete Office pool');
  await pressControl('Delete');
  await restartApp(device);
  await openTab('My coupons');

  expect(screen.getByText('Next week')).toBeOnTheScreen();
  expect(screen.queryByText('Office pool')).toBeNull();
});

it('offers no deletion once the matchday has closed', async () => {
  await launchWithTwoMatchdays();

  await jumpToTime(CLOSING_TIME);

  expect(screen.queryByRole('button', { name: 'Delete Office pool' })).toBeNull();
  expect(screen.getByRole('button', { name: 'Delete Next week' })).toBeOnTheScreen();
});

it('does not validate coupons of two matchdays together', async () => {
  await launchWithTwoMatchdays();

  await pressControl('Select coupons');
  await pressControl(/^Office pool/, 'checkbox');
  expect(screen.getByRole('button', { name: 'Validate' })).toBeEnabled();
  await pressControl(/^Next week/, 'checkbox');

  expect(screen.getByRole('button', { name: 'Validate' })).toBeDisabled();
});

it('scores a coupon offline a year after its matchday', async () => {
  const { api, device } = setUpApp();
  await seedCoupon(device);
  jest.setSystemTime(CLOSING_TIME);
  api.admin.setResult(MATCHDAY_ID, 1, buildFinalResult('1'));
  await launchApp(device);
  await advanceTime(2000);

  screen.unmount();
  device.setAirplaneMode(true);
  jest.setSystemTime(START_TIME + 365 * DAY_MS);
  await launchApp(device);
  await openTab('My coupons');

  expect(await screen.findByLabelText('1 of 14 hits')).toBeOnTheScreen();
});

it('reports a failed storage read instead of an empty list, and recovers on retry', async () => {
  const { device } = setUpApp();
  await seedCoupon(device);
  const { storage } = device.services;
  const { multiGet } = storage;
  storage.multiGet = () => Promise.reject(new Error('read failed'));
  await launchApp(device);
  await openTab('My coupons');
  expect(screen.queryByText('You have no coupons yet')).toBeNull();

  storage.multiGet = multiGet;
  await pressControl('Retry');

  expect(screen.getByText('Office pool')).toBeOnTheScreen();
});
