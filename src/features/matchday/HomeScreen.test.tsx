import { act, screen } from '@testing-library/react-native';

import { DAY_MS, HOUR_MS } from '@/shared/time/clock';

import { buildPublication } from '../../../dev/sample-data/publication';
import {
  advanceTime,
  CLOSING_TIME,
  jumpToTime,
  launchApp,
  MATCHDAY_ID,
  pressControl,
  restartApp,
  seedCoupon,
  setUpApp,
} from '../../../test/renderApp';

const answerWithServerError = () => new Response('', { status: 500 });
const neverAnswer = () => new Promise(() => {});

it('shows the jackpot, the closing time and the 15 matches', async () => {
  const { device } = setUpApp();
  await launchApp(device);

  expect(screen.getByText('€2,400,000')).toBeOnTheScreen();
  expect(screen.getByText('Closes Sat 14:00 · in 1 d 4 h')).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: /^Match \d+,/ })).toHaveLength(15);
});

it('uses Spanish and its formats on a Spanish phone', async () => {
  const { device } = setUpApp({ services: { deviceLocale: 'es-ES' } });
  await launchApp(device);

  expect(screen.getByText(/^2\.400\.000\s€$/)).toBeOnTheScreen();
  expect(screen.getByText('Sábado, 16 de enero')).toBeOnTheScreen();
});

it("counts the matchday's coupons", async () => {
  const { device } = setUpApp();
  await seedCoupon(device);
  await seedCoupon(device);
  await launchApp(device);

  expect(screen.getByRole('button', { name: 'My coupons for this matchday, 2' })).toBeOnTheScreen();
});

it('says that no matchday is published yet', async () => {
  const { device } = setUpApp({ hasMatchday: false });
  await launchApp(device);

  expect(screen.getByText('No matchday published yet')).toBeOnTheScreen();
});

it('opens on the matchday in play, and starts a coupon on the one on sale', async () => {
  const { api, device } = setUpApp();
  api.admin.publishMatchday(
    buildPublication({ number: 24, closingTime: CLOSING_TIME + 7 * DAY_MS }),
  );
  jest.setSystemTime(CLOSING_TIME);
  api.admin.setResult(MATCHDAY_ID, 1, { state: 'live', homeGoals: 0, awayGoals: 0 });
  await launchApp(device);
  expect(screen.getByRole('heading', { name: 'Matchday 23' })).toBeOnTheScreen();

  await pressControl('New coupon');

  expect(screen.getByText(/^Matchday 24 · closes/)).toBeOnTheScreen();
});

it.each([
  ['slow', 2 * HOUR_MS],
  ['fast', -2 * HOUR_MS],
])(
  "closes at the server's time on a phone clock that is two hours %s",
  async (_name, serverLeadMs) => {
    const { device } = setUpApp({ apiOptions: { getTime: () => Date.now() + serverLeadMs } });
    await launchApp(device);
    act(() => device.setAirplaneMode(true));

    await jumpToTime(CLOSING_TIME - serverLeadMs - 5000);
    expect(screen.getByText('Open')).toBeOnTheScreen();
    await advanceTime(6000);

    expect(screen.getByText('Closed')).toBeOnTheScreen();
  },
);

describe('without the server', () => {
  it('ends a first launch in airplane mode in an offline state whose retry works', async () => {
    const { device } = setUpApp();
    device.setAirplaneMode(true);
    await launchApp(device);
    expect(screen.getByText("You're offline")).toBeOnTheScreen();

    device.isServerReachable = true;
    await pressControl('Retry');

    expect(screen.getByText('€2,400,000')).toBeOnTheScreen();
  });

  it('shows the stored matchday and its time after an offline restart', async () => {
    const { device } = setUpApp();
    await launchApp(device);

    act(() => device.setAirplaneMode(true));
    await restartApp(device);

    expect(screen.getByText('€2,400,000')).toBeOnTheScreen();
    expect(screen.getByText('Offline · last updated 10:00')).toBeOnTheScreen();
  });

  it('shows no error between a reconnection and its response', async () => {
    const { device } = setUpApp();
    await launchApp(device);
    act(() => device.setAirplaneMode(true));
    await restartApp(device);

    device.handleRequest = neverAnswer;
    act(() => device.setAirplaneMode(false));
    await advanceTime();

    expect(screen.getByText(/^Offline/)).toBeOnTheScreen();
  });

  it("does not show the last launch's error while loading", async () => {
    const { device } = setUpApp();
    await launchApp(device);
    device.handleRequest = answerWithServerError;
    await restartApp(device);
    await screen.findByText("Couldn't load matchday — retry");

    device.handleRequest = neverAnswer;
    await restartApp(device);

    expect(screen.getByText('€2,400,000')).toBeOnTheScreen();
    expect(screen.queryByText("Couldn't load matchday — retry")).toBeNull();
  });

  it('keeps the cached matchday beside a server error', async () => {
    const { device } = setUpApp();
    await launchApp(device);

    device.handleRequest = answerWithServerError;
    await restartApp(device);

    expect(await screen.findByText("Couldn't load matchday — retry")).toBeOnTheScreen();
    expect(screen.getByText('€2,400,000')).toBeOnTheScreen();
  });

  it('ends a request that never answers in the error state', async () => {
    const { device } = setUpApp();
    device.handleRequest = neverAnswer;
    await launchApp(device);

    await advanceTime(32_000);

    expect(screen.getByText("Couldn't load matchday — retry")).toBeOnTheScreen();
  });
});
