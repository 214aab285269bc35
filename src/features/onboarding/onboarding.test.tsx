import { screen } from '@testing-library/react-native';

import {
  launchApp,
  openTab,
  pressControl,
  restartApp,
  seedCoupon,
  setUpApp,
} from '../../../test/renderApp';

async function launchFreshInstall() {
  const { device } = setUpApp();
  await launchApp(device, { settings: null });
  return device;
}

it('leads from the age gate through five cards to Home', async () => {
  await launchFreshInstall();
  await pressControl('Yes, I am over 18');

  for (let number = 1; number < 5; number += 1) {
    expect(screen.getByText(`${number} of 5`)).toBeOnTheScreen();
    await pressControl('Next');
  }
  await pressControl("Let's go");

  expect(screen.getByRole('tab', { name: 'Matchday' })).toBeSelected();
});

it('does not ask again after a restart', async () => {
  const device = await launchFreshInstall();
  await pressControl('Yes, I am over 18');
  await pressControl('Skip');

  await restartApp(device);

  expect(screen.getByRole('tab', { name: 'Matchday' })).toBeSelected();
});

it('acceptance check 7: the answer "No" hides New coupon and keeps History', async () => {
  await launchFreshInstall();

  await pressControl('No');
  await pressControl('Skip');

  expect(screen.getByText('€2,400,000')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'New coupon' })).toBeNull();
  await openTab('History');
  expect(screen.getByRole('heading', { name: 'History' })).toBeOnTheScreen();
});

it('shows the coupons again when the age answer returns to "Yes"', async () => {
  const { device } = setUpApp();
  await seedCoupon(device);
  await launchApp(device, { settings: { ageAnswer: 'no' } });
  expect(screen.queryByRole('tab', { name: 'My coupons' })).toBeNull();

  screen.unmount();
  await launchApp(device, { settings: { ageAnswer: 'yes' } });
  await openTab('My coupons');

  expect(screen.getByText('Office pool')).toBeOnTheScreen();
});

it('asks again when the stored settings are truncated', async () => {
  const { device } = setUpApp();
  await device.services.storage.setItem('quince:v1:settings', '{"state":{"ageAnsw');

  await launchApp(device, { settings: null });

  expect(screen.getByText('Are you over 18?')).toBeOnTheScreen();
});
