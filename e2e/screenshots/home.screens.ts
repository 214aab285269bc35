import { DAY_MS } from '@/shared/time/clock';

import {
  buildCoupon,
  importSampleLeague,
  publishClosedMatchday,
  publishLiveMatchday,
  publishOpenMatchday,
  publishScrutinisedMatchday,
} from '../support/matchdays';
import { expect, test } from '../support/screenshotTest';

test('without data', async ({ app, page, capture }) => {
  await app.setAirplaneMode(true);
  await app.startOnboarded();
  await expect(app.getText(app.t('offline.title'))).toBeVisible();
  await capture('home-offline-first-launch');

  const stopFailing = await app.interceptRequests('fail');
  await app.setAirplaneMode(false);
  await app.start();
  await expect(app.getText(app.t('loadFailure.message'))).toBeVisible();
  await capture('home-error');

  const stopHanging = await app.interceptRequests('hang');
  await app.start();
  await expect(page.getByLabel(app.t('loading'))).toBeVisible();
  await capture('home-loading');

  await stopFailing();
  await stopHanging();
  await expect(app.getText(app.t('matchday:empty.title'))).toBeVisible();
  await capture('home-empty');
});

test('on sale', async ({ app, admin, capture }) => {
  const matchday = await publishOpenMatchday(admin);
  await importSampleLeague(admin);
  await app.seedCoupons([buildCoupon(matchday), buildCoupon(matchday)]);
  await app.startOnboarded();
  await expect(app.getText(app.t('matchday:status.open'))).toBeVisible();
  await capture('home-open');

  await app.setAirplaneMode(true);
  await expect(app.getText(app.t('offline.banner', { time: '' }))).toBeVisible();
  await capture('home-offline');

  const stopFailing = await app.interceptRequests('fail');
  await app.setAirplaneMode(false);
  await expect(app.getText(app.t('loadFailure.title'))).toBeVisible();
  await capture('home-error-cached');
  await stopFailing();

  await app.startOnboarded({ ageAnswer: 'no' });
  await expect(app.getText(app.t('matchday:status.open'))).toBeVisible();
  await capture('home-under-18');
});

test('after closing', async ({ app, admin, capture }) => {
  await publishScrutinisedMatchday(admin, { number: 22, closingTime: Date.now() - 7 * DAY_MS });
  await publishClosedMatchday(admin, { jackpotCents: 0 });
  await publishOpenMatchday(admin, { number: 24 });
  await app.startOnboarded();
  await expect(app.getText(app.t('matchday:noJackpot'))).toBeVisible();
  await capture('home-closed');

  const { id } = await publishLiveMatchday(admin);
  await admin.setResult(id, 10, { state: 'postponed' });
  await admin.setResult(id, 11, { state: 'void', resultSign: 'X' });
  await expect(app.getText(app.t('matchday:drawn'))).toBeVisible();
  await capture('home-live');

  await app.getButton(app.t('matchday:previous')).tap();
  await expect(app.getText(app.t('matchday:status.scrutinised'))).toBeVisible();
  await capture('home-scrutinised');
});
