import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, openTab, pressControl } from './renderApp';

export async function openCoupon(name = /Office pool/) {
  await openTab('My coupons');
  await pressControl(name);
}

export async function selectCoupons(names) {
  await openTab('My coupons');
  await pressControl('Select coupons');
  for (const name of names) await pressControl(name, 'checkbox');
}

export async function typeText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime();
}

/** Opens Import bets, and enters `text`. */
export async function enterBets(text) {
  await pressControl('New coupon');
  await pressControl('Import bets');
  await typeText('Bets or a shared coupon', text);
}

export const getSharedText = (device) => device.services.share.mock.lastCall[0];
