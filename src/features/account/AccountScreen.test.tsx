import { act, screen } from '@testing-library/react-native';

import { MINUTE_MS } from '@/shared/time/clock';

import {
  advanceTime,
  launchApp,
  openTab,
  pressControl,
  restartApp,
  seedCoupon,
  setUpApp,
} from '../../../test/renderApp';
import { EMAIL, signIn } from '../../../test/sync/signIn';

let api;
let device;

beforeEach(() => {
  ({ api, device } = setUpApp());
});

describe('settings', () => {
  beforeEach(async () => {
    await launchApp(device);
    await openTab('Account');
  });

  test('shows the version and the official-companion and responsible-play lines', () => {
    expect(screen.getByText('1.0.0')).toBeVisible();
    expect(screen.getByText(/^Official companion/)).toBeVisible();
    expect(screen.getByText('Play responsibly')).toBeVisible();
  });

  test('choosing Español translates the screen', async () => {
    await pressControl('Language, Automatic');
    await pressControl('Español');

    expect(screen.getByRole('button', { name: 'Idioma, Español' })).toBeVisible();
  });

  test('changing the age answer to under 18 hides New coupon and Sign in', async () => {
    await pressControl('Age, 18 or over');
    await pressControl('Under 18');

    expect(screen.queryByRole('button', { name: 'New coupon' })).toBeNull();
    expect(screen.queryByRole('button', { name: 'Sign in' })).toBeNull();
  });
});

describe('signed in', () => {
  beforeEach(async () => {
    await launchApp(device);
    await signIn(api);
  });

  test('a restart keeps the user signed in', async () => {
    await restartApp(device);
    await openTab('Account');

    expect(screen.getByText(EMAIL)).toBeVisible();
  });

  test('signing out returns to guest mode', async () => {
    await pressControl('Sign out');
    await pressControl('Sign out');

    expect(screen.getByText('Guest')).toBeVisible();
  });

  test('a session that the server ended is explained, and its address is filled in', async () => {
    api.accounts.revokeSessions(EMAIL);
    await pressControl('Up to date');
    expect(screen.getByText("You've been signed out")).toBeVisible();

    await pressControl('Sign in');
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(EMAIL);
  });

  test('My coupons says why the coupons are hidden after the server ended the session', async () => {
    api.accounts.revokeSessions(EMAIL);
    await pressControl('Up to date');
    await openTab('My coupons');

    expect(screen.getByText("You've been signed out")).toBeVisible();
  });

  test('deleting the account asks first', async () => {
    await pressControl('Delete account');
    expect(device.requests).not.toContain('DELETE /v1/account');

    await pressControl('Delete account and coupons');
    expect(screen.getByText('Account deleted')).toBeVisible();
    expect(screen.getByText('Guest')).toBeVisible();
  });

  test('deleting the account removes its drafts', async () => {
    const readDrafts = () =>
      JSON.parse(device.services.storage.values.get('quince:v1:drafts')).state.drafts;
    await pressControl('New coupon');
    await pressControl('Random fill');
    await restartApp(device);
    expect(readDrafts()).toHaveLength(1);

    await openTab('Account');
    await pressControl('Delete account');
    await pressControl('Delete account and coupons');
    expect(readDrafts()).toEqual([]);
  });

  test('a failed deletion is reported and keeps the account', async () => {
    device.isServerReachable = false;
    await pressControl('Delete account');
    await pressControl('Delete account and coupons');

    expect(screen.getByText(/Couldn't delete your account/)).toBeVisible();
    expect(screen.getByText(EMAIL)).toBeVisible();
  });
});

describe('with a pending coupon in airplane mode', () => {
  beforeEach(async () => {
    await seedCoupon(device);
    await launchApp(device);
    await signIn(api);
    act(() => device.setAirplaneMode(true));
    await pressControl('Upload 1 coupon');
  });

  async function emit(signal, value) {
    act(() => device.services[signal].emit(value));
    await advanceTime();
  }

  test('signing out says so first', async () => {
    await pressControl('Sign out');
    expect(screen.getByText("1 coupon hasn't synced")).toBeVisible();

    await pressControl('Sign out anyway');
    expect(screen.getByText('Guest')).toBeVisible();
  });

  test('NetInfo says offline while the API works, and a retry uploads', async () => {
    device.isServerReachable = true;
    await pressControl('1 coupon pending');

    expect(api.coupons.list(EMAIL)).toHaveLength(1);
  });

  test('a reported connection starts the upload', async () => {
    device.isServerReachable = true;
    await emit('network', true);

    expect(api.coupons.list(EMAIL)).toHaveLength(1);
  });

  test('the upload waits in the background and starts on return', async () => {
    await emit('foreground', false);
    device.isServerReachable = true;
    await advanceTime(MINUTE_MS);
    expect(api.coupons.list(EMAIL)).toHaveLength(0);

    await emit('foreground', true);
    expect(api.coupons.list(EMAIL)).toHaveLength(1);
  });

  test('the upload is retried without any event', async () => {
    device.isServerReachable = true;
    await advanceTime(10_000);

    expect(api.coupons.list(EMAIL)).toHaveLength(1);
  });
});

it('opens the privacy policy that the build names', async () => {
  const { device } = setUpApp({ services: { privacyPolicyUrl: 'https://example.com/privacy' } });
  await launchApp(device);
  await openTab('Account');

  await pressControl('Privacy policy');

  expect(device.services.openBrowser).toHaveBeenCalledWith('https://example.com/privacy');
});
