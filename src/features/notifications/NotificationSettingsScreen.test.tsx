import { act, screen } from '@testing-library/react-native';

import {
  launchIntoNotificationSettings,
  openNotificationSettings,
  setToggle,
  setUpPushApp,
} from '../../../test/notifications';
import {
  advanceTime,
  launchApp,
  pressControl,
  restartApp,
  setUpApp,
} from '../../../test/renderApp';

const DENIED_TITLE = 'Notifications are turned off';

const listToggleNames = () =>
  screen.getAllByRole('switch').map(({ props }) => props.accessibilityLabel ?? props['aria-label']);

test('acceptance check 8: denied permission shows the banner with a link to settings', async () => {
  const { device, push } = setUpPushApp({ permission: 'denied' });
  await launchIntoNotificationSettings(device);

  expect(screen.getByText(DENIED_TITLE)).toBeOnTheScreen();
  await pressControl('Open settings');
  expect(push.openSettings).toHaveBeenCalledTimes(1);
});

test('removes the banner on return from the system settings with permission', async () => {
  const { device, push } = setUpPushApp({ permission: 'denied' });
  await launchIntoNotificationSettings(device);

  act(() => device.services.foreground.emit(false));
  push.permission = 'granted';
  act(() => device.services.foreground.emit(true));
  await advanceTime();

  expect(screen.queryByText(DENIED_TITLE)).toBeNull();
});

test('reports a failure to open the system settings', async () => {
  const { device, push } = setUpPushApp({ permission: 'denied' });
  push.openSettings.mockRejectedValue(new Error('no activity'));
  await launchIntoNotificationSettings(device);

  await pressControl('Open settings');

  expect(screen.getByText("Couldn't open your phone's settings")).toBeOnTheScreen();
});

test('asks for permission on opening, and never at launch', async () => {
  const { device, push } = setUpPushApp();
  await launchIntoNotificationSettings(device);
  await setToggle('Each final result', true);
  await restartApp(device);

  expect(push.requestPermission).toHaveBeenCalledTimes(1);
});

test('starts with six toggles, all off', async () => {
  await launchIntoNotificationSettings(setUpPushApp().device);

  expect(screen.getAllByRole('switch', { checked: false })).toHaveLength(6);
});

test('keeps a toggle through a restart', async () => {
  const { device } = setUpPushApp();
  await launchIntoNotificationSettings(device);
  await setToggle('Scrutiny published', true);

  await restartApp(device);
  await openNotificationSettings();

  expect(screen.getByRole('switch', { name: 'Scrutiny published' })).toBeChecked();
});

test('offers only results and prizes with the age answer "No"', async () => {
  await launchIntoNotificationSettings(setUpPushApp().device, { ageAnswer: 'no' });

  expect(listToggleNames()).toEqual([
    'Each final result',
    'Scrutiny published',
    'Prizes published',
  ]);
});

test('says that notifications are unavailable in a build without the push module', async () => {
  await launchApp(setUpApp().device);
  await openNotificationSettings();

  expect(screen.getByText('Notifications are unavailable')).toBeOnTheScreen();
  expect(screen.queryByRole('switch')).toBeNull();
});
