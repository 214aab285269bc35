import { screen } from '@testing-library/react-native';

import { launchApp, openTab, seedCoupon, setUpApp } from '../../../test/renderApp';

const ADULT_TEXT =
  /New coupon|Office pool|bought|Import bets|Season totals|spending limit|Chance of a prize|Validate/i;

it('offers no tool, hand-off or bought status on any tab with the age answer "No"', async () => {
  const { device } = setUpApp();
  await seedCoupon(device, { boughtAt: new Date().toISOString() });
  await launchApp(device, { settings: { ageAnswer: 'no', monthlyLimitCents: 1000 } });

  const tabNames = screen.getAllByRole('tab').map((tab) => tab.props.accessibilityLabel);
  expect(tabNames).toEqual(['Matchday', 'History', 'Account']);
  for (const tabName of tabNames) {
    await openTab(tabName);
    expect(screen.queryAllByText(ADULT_TEXT)).toEqual([]);
    expect(screen.queryAllByLabelText(ADULT_TEXT)).toEqual([]);
  }
});
