import { act, screen } from '@testing-library/react-native';

import { SECOND_MS, DAY_MS } from '@/shared/time/clock';

import { buildPublication } from '../../../dev/sample-data/publication';
import { openNotificationSettings, setUpPushApp } from '../../../test/notifications';
import {
  advanceTime,
  CLOSING_TIME,
  launchApp,
  pressControl,
  START_TIME,
} from '../../../test/renderApp';

const RESULT_TITLE = /^Full time: Sevilla 1-0 Betis/;
const PAST_MATCHDAY = { matchdayId: '2026-27-22' };

function setUpWithPastMatchday() {
  const app = setUpPushApp();
  app.api.admin.publishMatchday(buildPublication({ number: 22, closingTime: START_TIME - DAY_MS }));
  return app;
}

async function emitMessage(push, kind, overrides) {
  act(() => push.emitMessage(kind, overrides));
  await advanceTime();
}

function expectMatchdayDetail(title) {
  expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Back' })).toBeOnTheScreen();
}

test('shows a foreground message as a banner for eight seconds', async () => {
  const { device, push } = setUpPushApp();
  await launchApp(device);

  await emitMessage(push, 'finalResult');
  expect(screen.getByRole('button', { name: RESULT_TITLE })).toBeOnTheScreen();

  await advanceTime(8 * SECOND_MS);
  expect(screen.queryByText(RESULT_TITLE)).toBeNull();
});

test('dismisses the banner', async () => {
  const { device, push } = setUpPushApp();
  await launchApp(device);
  await emitMessage(push, 'finalResult');

  await pressControl('Dismiss notification');

  expect(screen.queryByText(RESULT_TITLE)).toBeNull();
});

test('shows markup, quotes and line breaks in a message as text', async () => {
  const { device, push } = setUpPushApp();
  await launchApp(device);
  const title = '<b>"O\'Neil"</b>\n{{count}} $t(appName)';

  await emitMessage(push, 'finalResult', { title });

  expect(screen.getByText(/O'Neil/).props.children).toBe(title);
});

test("refetches on a message, and shows the server's data instead of the message's", async () => {
  const { api, device, push } = setUpPushApp();
  device.hasSocket = false;
  await launchApp(device);
  api.admin.publishMatchday(buildPublication({ closingTime: CLOSING_TIME, jackpotCents: 7e8 }));

  await emitMessage(push, 'jackpot');

  expect(screen.getByText('€7,000,000')).toBeOnTheScreen();
});

test('opens the detail of a closed matchday from the banner', async () => {
  const { device, push } = setUpWithPastMatchday();
  await launchApp(device);
  await emitMessage(push, 'finalResult', PAST_MATCHDAY);

  await pressControl(RESULT_TITLE);

  expectMatchdayDetail('Matchday 22');
  expect(screen.queryByText(RESULT_TITLE)).toBeNull();
});

test('opens the matchday of the notification that launched the app', async () => {
  const { device, push } = setUpWithPastMatchday();
  push.emitMessage('prizes', { ...PAST_MATCHDAY, wasOpened: true });

  await launchApp(device);
  await advanceTime();

  expectMatchdayDetail('Matchday 22');
});

test('opens a matchday on sale on Home, from any screen', async () => {
  const { device, push } = setUpWithPastMatchday();
  await launchApp(device);
  await openNotificationSettings();

  await emitMessage(push, 'jackpot', { wasOpened: true });

  expect(screen.getByRole('tab', { name: 'Matchday' })).toBeSelected();
  expect(screen.getByText(/^Matchday 23$/i)).toBeOnTheScreen();
});

test('opens no way to a coupon with the age answer "No"', async () => {
  const { device, push } = setUpPushApp();
  await launchApp(device, { settings: { ageAnswer: 'no' } });

  await emitMessage(push, 'jackpot', { wasOpened: true });

  expect(screen.getByRole('tab', { name: 'Matchday' })).toBeSelected();
  expect(screen.queryByRole('button', { name: /coupon/i })).toBeNull();
});

test('offers a retry when the matchday of an opened notification cannot be loaded', async () => {
  const { device, push } = setUpPushApp();
  await launchApp(device);
  device.isServerReachable = false;

  await emitMessage(push, 'prizes', { matchdayId: '2026-27-20', wasOpened: true });
  await advanceTime(5 * SECOND_MS);

  expectMatchdayDetail('Matchday 20');
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});
