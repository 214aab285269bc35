import { fireEvent, screen } from '@testing-library/react-native';

import { createFakePushGateway } from './fakePushGateway';
import { advanceTime, launchApp, openTab, pressControl, setUpApp } from './renderApp';

export function setUpPushApp(gatewayOptions = {}) {
  const push = createFakePushGateway(gatewayOptions);
  return { push, ...setUpApp({ services: { push } }) };
}

export async function openNotificationSettings() {
  await openTab('Account');
  await pressControl('Notifications');
}

export async function launchIntoNotificationSettings(device, settings = {}) {
  await launchApp(device, { settings });
  await openNotificationSettings();
}

export async function setToggle(name, isOn) {
  fireEvent.press(screen.getByRole('switch', { name, checked: !isOn }));
  await advanceTime();
}
