import { DAY_MS } from '@/shared/time/clock';

import { buildPrizes, buildSamplePrizes } from '../../dev/sample-data/results';
import {
  buildCoupon,
  finishMatches,
  MULTIPLE_PICKS,
  publishClosedMatchday,
  publishOpenMatchday,
  publishScrutinisedMatchday,
} from '../support/matchdays';
import { expect, test } from '../support/screenshotTest';

test('without data', async ({ app, page, capture }) => {
  const stopFailing = await app.interceptRequests('fail');
  await app.startOnboarded();
  await app.openTab('history');
  await expect(app.getText(app.t('history:loadFailure'))).toBeVisible();
  await capture('history-error');

  const stopHanging = await app.interceptRequests('hang');
  await app.start();
  await app.openTab('history');
  await expect(page.getByLabel(app.t('loading')).last()).toBeVisible();
  await capture('history-loading');

  await stopFailing();
  await stopHanging();
  await expect(app.getText(app.t('history:empty.title'))).toBeVisible();
  await capture('history-empty');
});

test('with matchdays', async ({ app, admin, capture }) => {
  const publishPast = (number: number, daysAgo: number, season = '2026-27') =>
    publishScrutinisedMatchday(admin, {
      season,
      number,
      closingTime: Date.now() - daysAgo * DAY_MS,
    });
  await publishPast(76, 200, '2025-26');
  const past = await publishPast(24, 7);
  await admin.setResult(past.id, 11, { state: 'void', resultSign: 'X' });
  await admin.setPrizes(past.id, buildSamplePrizes(past.number));
  await publishOpenMatchday(admin, { number: 25 });
  await app.seedCoupons([buildCoupon(past, { picks: MULTIPLE_PICKS, boughtAt: past.closesAt })]);
  await app.startOnboarded();
  await app.openTab('history');
  await expect(app.getText(app.t('history:noPrizePaid'))).toBeVisible();
  await capture('history-list');

  await app.getButton(app.t('matchday', { number: 24 })).tap();
  await expect(app.getText(app.t('history:yourCoupons'))).toBeVisible();
  await capture('history-detail');
  await app.getButton(app.t('back')).tap();

  const latest = await publishClosedMatchday(admin, { number: 25 });
  await finishMatches(admin, latest.id);
  await expect(app.getText(app.t('history:scrutinyPending'))).toBeVisible();
  await capture('history-before-scrutiny');

  const winnersOnly = buildPrizes().map((prize) => ({ ...prize, prizePerWinnerCents: null }));
  await admin.setPrizes(latest.id, winnersOnly);
  await expect(app.getText(app.t('history:notPublished'))).toBeVisible();
  await app.setAirplaneMode(true);
  await capture('history-winners-only-offline');
});
