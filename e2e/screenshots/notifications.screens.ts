import { buildPrizes } from '../../dev/sample-data/results';
import { finishMatches, publishClosedMatchday } from '../support/matchdays';
import {
  enablePreference,
  openNotificationSettings,
  tapPreference,
} from '../support/notifications';
import { expect, test } from '../support/screenshotTest';

test('notification settings and a message', async ({ app, admin, capture }) => {
  const { id } = await publishClosedMatchday(admin);
  await finishMatches(admin, id);
  await app.startOnboarded();
  await openNotificationSettings(app);
  await enablePreference(app, 'jackpot');
  await enablePreference(app, 'prizes');
  await capture('notifications-settings');

  await app.getButton(app.t('back')).tap();
  await app.openTab('matchday');
  await admin.setPrizes(id, buildPrizes());
  await expect(app.getButton(app.t('notifications:banner.dismiss'))).toBeVisible();
  await capture('notifications-message');
});

test('notification settings that cannot be sent', async ({ app, capture }) => {
  await app.startOnboarded();
  await openNotificationSettings(app);
  const stopIntercepting = await app.interceptRequests('fail', '/v1/installations');
  await tapPreference(app, 'jackpot');
  await expect(app.getText(app.t('notifications:failure.title'))).toBeVisible();
  await capture('notifications-error');

  await stopIntercepting();
  await app.setAirplaneMode(true);
  await expect(app.getText(app.t('notifications:offline.message'))).toBeVisible();
  await capture('notifications-offline');
});

test('notification permission denied', async ({ app, capture }) => {
  await app.setPushState('denied');
  await app.startOnboarded();
  await openNotificationSettings(app);
  await expect(app.getText(app.t('notifications:denied.title'))).toBeVisible();
  await capture('notifications-denied');
});

test('notifications unavailable', async ({ app, capture }) => {
  await app.setPushState('unavailable');
  await app.startOnboarded();
  await openNotificationSettings(app);
  await expect(app.getText(app.t('notifications:unavailable.title'))).toBeVisible();
  await capture('notifications-unavailable');
});

test('notification settings under 18', async ({ app, capture }) => {
  await app.startOnboarded({ ageAnswer: 'no' });
  await openNotificationSettings(app);
  await expect(app.getText(app.t('notifications:sections.results'))).toBeVisible();
  await capture('notifications-under-18');
});
