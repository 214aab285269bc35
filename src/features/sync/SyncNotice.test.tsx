import { screen } from '@testing-library/react-native';

import {
  CLOSING_TIME,
  launchApp,
  openTab,
  pressControl,
  seedCoupon,
  setUpApp,
} from '../../../test/renderApp';
import { EMAIL, signIn } from '../../../test/sync/signIn';

let api;
let device;

beforeEach(() => {
  ({ api, device } = setUpApp());
});

async function uploadAndOpenCoupon({ overrides, isServerReachable = true }) {
  await seedCoupon(device, overrides);
  await launchApp(device);
  await signIn(api);
  device.isServerReachable = isServerReachable;
  await pressControl('Upload 1 coupon');
  await openTab('My coupons');
  await pressControl(/^Office pool/);
}

const LATE_EDIT = { updatedAt: new Date(CLOSING_TIME + 1).toISOString() };

test('a pending coupon offers a retry, which uploads it', async () => {
  await uploadAndOpenCoupon({ isServerReachable: false });
  expect(screen.getByText('Saved on this phone')).toBeVisible();

  device.isServerReachable = true;
  await pressControl('Retry');
  expect(api.coupons.list(EMAIL)).toHaveLength(1);
});

test('a rejected coupon gives its reason', async () => {
  await uploadAndOpenCoupon({ overrides: LATE_EDIT });

  expect(screen.getByText(/made after the matchday closed/)).toBeVisible();
});

test('a rejected coupon can be discarded', async () => {
  await uploadAndOpenCoupon({ overrides: LATE_EDIT });
  await pressControl('Options');
  await pressControl('Discard this version');

  expect(screen.queryByText('Office pool')).toBeNull();
});
