import { buildPrizes } from '../../dev/sample-data/results';
import {
  buildCoupon,
  finishMatches,
  importSampleLeague,
  MULTIPLE_PICKS,
  publishLiveMatchday,
  publishOpenMatchday,
  publishScrutinisedMatchday,
} from '../support/matchdays';
import { expect, test } from '../support/screenshotTest';

test('from saving to the prize', async ({ app, admin, page, capture }) => {
  const matchday = await publishOpenMatchday(admin);
  await importSampleLeague(admin);
  await app.seedCoupons([buildCoupon(matchday, { name: 'Oficina', picks: MULTIPLE_PICKS })]);
  await app.startOnboarded();
  await app.openTab('coupons');
  await app.getButton(/Oficina.*€/).tap();
  await expect(app.getButton(app.t('coupons:actions.validate'))).toBeVisible();
  await capture('detail-open');

  await app.getButton(app.t('moreActions')).tap();
  await capture('detail-actions');
  await page
    .getByRole('button', { name: app.t('close') })
    .last()
    .tap();

  await publishLiveMatchday(admin);
  await admin.setResult(matchday.id, 10, { state: 'postponed' });
  await expect(app.getText(app.t('matchday:state.postponed'))).toBeVisible();
  await capture('detail-live');

  await app.setAirplaneMode(true);
  await expect(app.getText(app.t('offline.banner', { time: '' }))).toBeVisible();
  await capture('detail-offline');
  await app.setAirplaneMode(false);

  await finishMatches(admin, matchday.id);
  await expect(app.getText(app.t('coupons:prize.awaiting'))).toBeVisible();
  await capture('detail-awaiting-prizes');

  await admin.setPrizes(matchday.id, buildPrizes());
  await expect(app.getText(app.t('coupons:prize.notBought'))).toBeVisible();
  await capture('detail-would-have-won');

  await page.getByRole('switch').first().tap();
  await app.getText(app.t('coupons:bestReached')).scrollIntoViewIfNeeded();
  await expect(app.getText(app.t('coupons:prize.beforeTax'))).toBeVisible();
  await capture('detail-won');
});

test('without a prize', async ({ app, admin, capture }) => {
  const matchday = await publishScrutinisedMatchday(admin);
  await app.seedCoupons([buildCoupon(matchday, { name: 'Oficina', picks: [...'11111111111111'] })]);
  await app.startOnboarded();
  await app.openTab('coupons');
  await app.getButton(/Oficina.*€/).tap();
  await expect(app.getText(app.t('coupons:prize.none'))).toBeVisible();
  await capture('detail-no-prize');
});

test('with a replaced match', async ({ app, admin, capture }) => {
  const matchday = await publishOpenMatchday(admin);
  await app.seedCoupons([buildCoupon(matchday, { name: 'Oficina' })]);
  const matches = matchday.matches.map(({ position, homeTeam, awayTeam, kickoff }) => ({
    position,
    homeTeam: position === 2 ? 'Burgos' : homeTeam,
    awayTeam,
    kickoff,
  }));
  await publishOpenMatchday(admin, { matches });
  await app.startOnboarded();
  await app.openTab('coupons');
  await app.getButton(/Oficina.*€/).tap();
  await app.getText(app.t('coupons:replaced.message')).scrollIntoViewIfNeeded();
  await capture('detail-replaced-match');
});
