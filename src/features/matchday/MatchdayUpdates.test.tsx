import { act, screen } from '@testing-library/react-native';

import { MINUTE_MS } from '@/shared/time/clock';

import { buildFinalResult, buildPrizes } from '../../../dev/sample-data/results';
import {
  advanceTime,
  CLOSING_TIME,
  launchApp,
  MATCHDAY_ID,
  openTab,
  pressControl,
  seedCoupon,
  setUpApp,
} from '../../../test/renderApp';

const ONE_HIT = '1 hit, 0 misses, 13 pending';

/** Opens a coupon at `time`, with Home and My coupons mounted below it. */
async function openCouponAt(time, { hasSocket = false } = {}) {
  const { api, device } = setUpApp();
  await seedCoupon(device);
  device.hasSocket = hasSocket;
  jest.setSystemTime(time);
  await launchApp(device);
  await openTab('My coupons');
  await pressControl(/^Office pool/);
  device.requests.length = 0;

  return {
    api,
    device,
    finishMatch: (position) => api.admin.setResult(MATCHDAY_ID, position, buildFinalResult('1')),
    listMatchdayRequests: () =>
      device.requests.filter((request) => /\/v1\/matchdays\/[^/]+$/.test(request)),
    async setForeground(isActive) {
      act(() => device.services.foreground.emit(isActive));
      await advanceTime();
    },
  };
}

it('does not poll before the first kick-off', async () => {
  const { listMatchdayRequests } = await openCouponAt(CLOSING_TIME - 10 * MINUTE_MS);

  await advanceTime(2 * MINUTE_MS);

  expect(listMatchdayRequests()).toEqual([]);
});

it('starts updating a detail screen that was opened before kick-off', async () => {
  const { finishMatch } = await openCouponAt(CLOSING_TIME - 5000);

  await advanceTime(6000);
  finishMatch(1);
  await advanceTime(MINUTE_MS + 1000);

  expect(screen.getByLabelText(ONE_HIT)).toBeOnTheScreen();
});

it('polls once a minute however many screens are mounted', async () => {
  const { listMatchdayRequests } = await openCouponAt(CLOSING_TIME);

  await advanceTime(2 * MINUTE_MS + 1000);

  expect(listMatchdayRequests()).toEqual(Array(2).fill('GET /v1/matchdays/current'));
});

it('stops polling once the prizes are published', async () => {
  const { api, device, finishMatch, listMatchdayRequests } = await openCouponAt(CLOSING_TIME);
  for (let position = 1; position <= 15; position += 1) finishMatch(position);
  api.admin.setPrizes(MATCHDAY_ID, buildPrizes());
  await advanceTime(MINUTE_MS + 1000);
  device.requests.length = 0;

  await advanceTime(2 * MINUTE_MS);

  expect(listMatchdayRequests()).toEqual([]);
});

it('has no request and no socket in the background', async () => {
  const { device, setForeground } = await openCouponAt(CLOSING_TIME, { hasSocket: true });

  await setForeground(false);
  await advanceTime(2 * MINUTE_MS);

  expect(device.requests).toEqual([]);
  expect(device.getOpenSocketCount()).toBe(0);
});

it('refetches at once on returning to the foreground', async () => {
  const { finishMatch, setForeground } = await openCouponAt(CLOSING_TIME);
  await setForeground(false);
  finishMatch(1);

  await setForeground(true);

  expect(screen.getByLabelText(ONE_HIT)).toBeOnTheScreen();
});

/** Refetches with a response that was built before `change`, and arrives after it. */
async function refetchSlowly({ api, device, setForeground }, change) {
  const releaseCallbacks = [];
  device.handleRequest = async (request) => {
    const response = await api.fetch(request);
    if (request.url.endsWith('/current'))
      await new Promise((resolve) => releaseCallbacks.push(resolve));
    return response;
  };
  await setForeground(false);
  await setForeground(true);
  act(() => void change());
  releaseCallbacks.forEach((releaseResponse) => releaseResponse());
  await advanceTime();
}

it('keeps a socket message when an older response arrives after it', async () => {
  const context = await openCouponAt(CLOSING_TIME, { hasSocket: true });

  await refetchSlowly(context, () => context.finishMatch(1));

  expect(screen.getByLabelText(ONE_HIT)).toBeOnTheScreen();
});

it('accepts a lower revision after the server was restored', async () => {
  const { api, device, finishMatch } = await openCouponAt(CLOSING_TIME);
  const restoredMatchday = { ...api.admin.getMatchday(MATCHDAY_ID), syncEpoch: 'restored' };
  finishMatch(1);
  await advanceTime(MINUTE_MS + 1000);
  expect(screen.getByLabelText(ONE_HIT)).toBeOnTheScreen();

  device.handleRequest = async () => Response.json({ matchdays: [restoredMatchday] });
  await advanceTime(MINUTE_MS + 1000);

  expect(screen.getByLabelText('0 hits, 0 misses, 14 pending')).toBeOnTheScreen();
});
