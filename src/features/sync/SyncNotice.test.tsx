import { screen } from '@testing-library/react-native';

import {
  CLOSING_TIME,
  launchApp,
  openTab,
  press,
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
  await press('Upload 1 coupon');
  await openTab('My coupons');
  await press(/^Office pool/);
}

const LATE_EDIT = { updatedAt: new Date(CLOSING_TIME + 1).toISOString() };

test('a pending coupon offers a retry, which uploads it', async () => {
  await uploadAndOpenCoupon({ isServerReachable: false });
  expect(screen.getByText('Saved on this phone')).toBeVisible();

  device.isServerReachable = true;
  await press('Retry');
  expect(api.coupons.list(EMAIL)).toHaveLength(1);
});

test('a rejected coupon gives its reason', async () => {
  await uploadAndOpenCoupon({ overrides: LATE_EDIT });

  expect(screen.getByText(/made after the matchday closed/)).toBeVisible();
});

test('a rejected coupon can be discarded', async () => {
  await uploadAndOpenCoupon({ overrides: LATE_EDIT });
  await press('Options');
  await press('Discard this version');

  expect(screen.queryByText('Office pool')).toBeNull();
});
