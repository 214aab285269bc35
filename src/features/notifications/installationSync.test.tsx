import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { MINUTE_MS } from '@/shared/time/clock';
import { writeStoredSession } from '@/state/session/storedSession';

import { DEVICE_TOKEN } from '../../../test/fakePushGateway';
import {
  launchIntoNotificationSettings,
  setToggle,
  setUpPushApp,
} from '../../../test/notifications';
import {
  advanceTime,
  launchApp,
  MATCHDAY_ID,
  pressControl,
  restartApp,
  seedCoupon,
} from '../../../test/renderApp';
import { DEFAULT_PREFERENCES } from './preferences';

const EMAIL = 'player@example.com';
const FINALS = 'Each final result';
const FAILURE_TITLE = 'Changes not applied yet';

const listInstallationRequests = (device) =>
  device.requests.filter((request) => request.includes('/v1/installations/'));

async function launchWithFinals({ isSignedIn = false } = {}) {
  const app = setUpPushApp();
  if (isSignedIn) {
    const tokens = app.api.accounts.createSession(EMAIL);
    await writeStoredSession(app.device.services.secureStorage, tokens);
  }
  await launchIntoNotificationSettings(app.device);
  await setToggle(FINALS, true);
  return app;
}

async function relaunchApp(device, settings) {
  screen.unmount();
  await launchApp(device, { settings });
}

async function returnToForeground(device) {
  act(() => device.services.foreground.emit(false));
  act(() => device.services.foreground.emit(true));
  await advanceTime();
}

test('sends nothing while every toggle is off', async () => {
  const { device } = setUpPushApp();
  await launchIntoNotificationSettings(device);

  expect(listInstallationRequests(device)).toEqual([]);
});

test("registers a guest's installation when a toggle is turned on", async () => {
  const { api } = await launchWithFinals();

  expect(api.installations.list()).toEqual([
    {
      deviceToken: DEVICE_TOKEN,
      platform: Platform.OS,
      language: 'en',
      ageConfirmed: true,
      couponMatchdayIds: [],
      preferences: { ...DEFAULT_PREFERENCES, finals: true },
      email: null,
    },
  ]);
});

test('deletes the installation when the last toggle is turned off', async () => {
  const { api } = await launchWithFinals();
  await setToggle(FINALS, false);

  expect(api.installations.list()).toEqual([]);
});

test('keeps its id through a restart', async () => {
  const { device } = await launchWithFinals();
  await restartApp(device);

  const [firstRequest, secondRequest] = listInstallationRequests(device);
  expect(secondRequest).toBe(firstRequest);
});

test('sends the matchdays of the coupons with "only matches on my coupons"', async () => {
  const { api, device } = setUpPushApp();
  await seedCoupon(device);
  await launchIntoNotificationSettings(device);
  await setToggle(FINALS, true);
  await setToggle('Only matches on my coupons', true);

  expect(api.installations.list()).toMatchObject([{ couponMatchdayIds: [MATCHDAY_ID] }]);
});

test('sends a changed language', async () => {
  const { api, device } = await launchWithFinals();
  await relaunchApp(device, { language: 'es' });

  expect(api.installations.list()).toMatchObject([{ language: 'es' }]);
});

test('turns the jackpot off on the server when the age answer becomes "No"', async () => {
  const { api, device } = await launchWithFinals();
  await setToggle('Jackpot published', true);
  await relaunchApp(device, { ageAnswer: 'no' });

  expect(api.installations.list()).toMatchObject([
    { ageConfirmed: false, preferences: { jackpot: false, finals: true } },
  ]);
});

test('sends a replaced device token on return to the foreground', async () => {
  const { api, device, push } = await launchWithFinals();
  push.deviceToken = 'new-token';
  await returnToForeground(device);

  expect(api.installations.list()).toMatchObject([{ deviceToken: 'new-token' }]);
});

test('sends no request on return to the foreground when nothing changed', async () => {
  const { device } = await launchWithFinals();
  await returnToForeground(device);

  expect(listInstallationRequests(device)).toHaveLength(1);
});

test('sends a change made offline when the connection returns', async () => {
  const { api, device } = await launchWithFinals();
  act(() => device.setAirplaneMode(true));
  await setToggle('Prizes published', true);
  expect(screen.getByText(/will apply when you reconnect/)).toBeOnTheScreen();

  act(() => device.setAirplaneMode(false));
  await advanceTime();

  expect(api.installations.list()).toMatchObject([{ preferences: { prizes: true } }]);
});

test('sends a toggle turned off offline at the next launch', async () => {
  const { api, device } = await launchWithFinals();
  device.isServerReachable = false;
  await setToggle(FINALS, false);

  device.isServerReachable = true;
  await restartApp(device);

  expect(api.installations.list()).toEqual([]);
});

test('sends a reverted change whose response was lost', async () => {
  const { api, device } = await launchWithFinals();
  device.handleRequest = (request) =>
    api.fetch(request).then(() => Promise.reject(new TypeError()));
  await setToggle('Prizes published', true);

  device.handleRequest = api.fetch;
  await setToggle('Prizes published', false);

  expect(api.installations.list()).toMatchObject([{ preferences: { prizes: false } }]);
});

test('shows a server failure and retries by itself', async () => {
  const { api, device } = await launchWithFinals();
  device.handleRequest = async () => new Response(null, { status: 503 });
  await setToggle('Prizes published', true);
  expect(screen.getByText(FAILURE_TITLE)).toBeOnTheScreen();

  device.handleRequest = api.fetch;
  await advanceTime(MINUTE_MS);

  expect(api.installations.list()).toMatchObject([{ preferences: { prizes: true } }]);
  expect(screen.queryByText(FAILURE_TITLE)).toBeNull();
});

test('registers on Retry after the system gave no device token', async () => {
  const { api, device, push } = setUpPushApp();
  push.getDeviceToken.mockRejectedValueOnce(new Error('timeout'));
  await launchIntoNotificationSettings(device);
  await setToggle(FINALS, true);

  await pressControl('Retry');

  expect(api.installations.list()).toHaveLength(1);
});

test('binds the installation to the session', async () => {
  const { api } = await launchWithFinals({ isSignedIn: true });

  expect(api.installations.list()).toMatchObject([{ email: EMAIL }]);
});

test("keeps the installation as a guest's after signing out", async () => {
  const { api } = await launchWithFinals({ isSignedIn: true });
  await pressControl('Back');
  await pressControl('Sign out');
  await pressControl('Sign out');

  expect(api.installations.list()).toMatchObject([{ email: null, preferences: { finals: true } }]);
});

test("registers again as a guest's after the account is deleted", async () => {
  const { api } = await launchWithFinals({ isSignedIn: true });
  await pressControl('Back');
  await pressControl('Delete account');
  await pressControl('Delete account and coupons');

  expect(api.installations.list()).toMatchObject([{ email: null, preferences: { finals: true } }]);
});
