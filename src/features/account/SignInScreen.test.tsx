import { fireEvent, screen } from '@testing-library/react-native';

import { MINUTE_MS } from '@/shared/time/clock';

import {
  advanceTime,
  jumpToTime,
  launchApp,
  openTab,
  pressControl,
  seedCoupon,
  setUpApp,
} from '../../../test/renderApp';
import { EMAIL, enterCode, requestCodeFor, signIn } from '../../../test/sync/signIn';

let api;
let device;

beforeEach(() => {
  ({ api, device } = setUpApp());
});

async function openSignIn() {
  await launchApp(device);
  await openTab('Account');
  await pressControl('Sign in');
}

async function openCodeStep() {
  await openSignIn();
  await requestCodeFor(EMAIL);
  return api.accounts.getLastCode(EMAIL);
}

const getWrongCode = (code) => (code === '000000' ? '111111' : '000000');
const countRequests = (request) => device.requests.filter((sent) => sent === request).length;

describe('e-mail step', () => {
  test('a malformed address gets an inline error and no request', async () => {
    await openSignIn();
    await requestCodeFor('player@example');

    expect(screen.getByText('Enter an e-mail address like you@example.com.')).toBeVisible();
    expect(countRequests('POST /v1/auth/codes')).toBe(0);
  });

  test('a mail failure gets an inline error', async () => {
    await openSignIn();
    device.handleRequest = async () => Response.json({ code: 'mail_failed' }, { status: 502 });
    await requestCodeFor(EMAIL);

    expect(screen.getByText(/We couldn't send the e-mail/)).toBeVisible();
  });

  test('a second request within a minute offers to enter the first code', async () => {
    const code = await openCodeStep();
    await pressControl('Use another e-mail');
    await pressControl('Send code');
    expect(screen.getByText('Too many tries. Try again in a minute.')).toBeVisible();

    await pressControl('I already have a code');
    await enterCode(code);
    expect(screen.getByText('Signed in')).toBeVisible();
  });

  test('an unreachable server disables sign-in until a retry succeeds', async () => {
    device.isServerReachable = false;
    await openSignIn();
    expect(screen.getByRole('button', { name: 'Send code' })).toBeDisabled();

    device.isServerReachable = true;
    await pressControl('Retry');
    expect(screen.getByRole('button', { name: 'Send code' })).toBeEnabled();
  });
});

describe('code step', () => {
  test('the sixth digit signs in and returns to Account', async () => {
    await enterCode(await openCodeStep());

    expect(screen.getByText(EMAIL)).toBeVisible();
    expect(screen.queryByLabelText('6-digit code')).toBeNull();
  });

  test('the field asks the system for one-time-code autofill', async () => {
    await openCodeStep();

    expect(screen.getByLabelText('6-digit code')).toHaveProp('autoComplete', 'one-time-code');
  });

  test('Paste finds the code in a copied sentence', async () => {
    const code = await openCodeStep();
    await device.services.clipboard.setText(`Your code is ${code}. It lasts 10 minutes.`);
    await pressControl('Paste code');

    expect(screen.getByText('Signed in')).toBeVisible();
  });

  test('Paste says so when the clipboard holds no code', async () => {
    await openCodeStep();
    await device.services.clipboard.setText('600123456');
    await pressControl('Paste code');

    expect(screen.getByText(/There's no code to paste/)).toBeVisible();
  });

  test('a wrong code gets an inline error', async () => {
    await enterCode(getWrongCode(await openCodeStep()));

    expect(screen.getByText(/That code isn't right/)).toBeVisible();
  });

  test('a seventh digit does not use up an attempt', async () => {
    const wrongCode = getWrongCode(await openCodeStep());
    await enterCode(wrongCode);
    fireEvent.changeText(screen.getByLabelText('6-digit code'), `${wrongCode}7`);
    await advanceTime();

    expect(countRequests('POST /v1/auth/sessions')).toBe(1);
  });

  test('an expired code gets an inline error', async () => {
    const code = await openCodeStep();
    await jumpToTime(Date.now() + 11 * MINUTE_MS);
    await enterCode(code);

    expect(screen.getByText('That code has expired. Ask for a new one.')).toBeVisible();
  });

  test('a new code can be requested once the countdown ends', async () => {
    await openCodeStep();
    await jumpToTime(Date.now() + 30_000);
    expect(screen.getByText(/You can ask for a new code in 0:[23]\d/)).toBeVisible();

    await jumpToTime(Date.now() + 30_000);
    await pressControl('Send a new code');
    expect(screen.getByText('New code sent')).toBeVisible();
  });
});

describe('guest coupons', () => {
  beforeEach(async () => {
    await seedCoupon(device);
    await launchApp(device);
    await signIn(api);
  });

  test('accepting the offer uploads them', async () => {
    await pressControl('Upload 1 coupon');

    expect(api.coupons.list(EMAIL)).toMatchObject([{ name: 'Office pool' }]);
    expect(screen.getByText('Up to date')).toBeVisible();
  });

  test('declining the offer keeps them in My coupons', async () => {
    await pressControl('Keep on this phone only');
    await openTab('My coupons');

    expect(await screen.findByText('Office pool')).toBeVisible();
    expect(api.coupons.list(EMAIL)).toEqual([]);
  });

  test('Account offers the upload again', async () => {
    await pressControl('Keep on this phone only');
    await pressControl('1 coupon only on this phone');
    await pressControl('Upload 1 coupon');

    expect(api.coupons.list(EMAIL)).toHaveLength(1);
  });
});
