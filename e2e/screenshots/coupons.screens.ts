import { DAY_MS } from '@/shared/time/clock';

import { openEditor, togglePicks } from '../support/editor';
import {
  buildCoupon,
  MULTIPLE_PICKS,
  publishLiveMatchday,
  publishOpenMatchday,
  publishScrutinisedMatchday,
} from '../support/matchdays';
import { expect, test } from '../support/screenshotTest';

const LONG_NAME = 'Peña de los domingos del bar de la plaza, temporada de otoño';

test('without coupons', async ({ app, admin, capture }) => {
  await publishOpenMatchday(admin);
  await app.startOnboarded();
  await app.openTab('coupons');
  await expect(app.getText(app.t('coupons:empty.title'))).toBeVisible();
  await capture('coupons-empty');

  await app.openTab('matchday');
  await openEditor(app, 'single');
  await togglePicks(app, '1X2');
  await app.start();
  await app.openTab('coupons');
  await expect(app.getButton(app.t('editor:draft.discard'))).toBeVisible();
  await capture('coupons-draft');
});

test('with coupons', async ({ app, admin, page, capture }) => {
  const closingTime = Date.now() - 7 * DAY_MS;
  const past = await publishScrutinisedMatchday(admin, { number: 22, closingTime });
  const live = await publishLiveMatchday(admin);
  const open = await publishOpenMatchday(admin, { number: 24 });
  await app.seedCoupons([
    buildCoupon(open, { name: 'Oficina', picks: MULTIPLE_PICKS }),
    buildCoupon(live, { name: LONG_NAME, picks: MULTIPLE_PICKS, boughtAt: live.closesAt }),
    buildCoupon(past, { picks: MULTIPLE_PICKS, boughtAt: past.closesAt }),
    buildCoupon(past),
    buildCoupon(past, { picks: [...'11111111111111'] }),
  ]);
  await app.startOnboarded();
  await app.openTab('coupons');
  await expect(app.getButton(/Oficina.*€/)).toBeVisible();
  await capture('coupons-list');

  await app.swipe(app.getButton(/Oficina.*€/), -130);
  await capture('coupons-swiped');
  await app.getButton(app.t('coupons:actions.deleteNamed', { name: 'Oficina' })).tap();
  await expect(app.getText(app.t('coupons:deletion.title'))).toBeVisible();
  await capture('coupons-delete');
  await app.getButton(app.t('cancel')).tap();

  await app.getButton(app.t('coupons:selection.start')).tap();
  await page.getByRole('checkbox', { name: 'Oficina' }).tap();
  await capture('coupons-selection');
  await app.getButton(app.t('coupons:selection.cancel')).tap();

  await app.getText(app.t('matchday', { number: 22 })).tap();
  await app.setAirplaneMode(true);
  await expect(app.getText(app.t('offline.banner', { time: '' }))).toBeVisible();
  await capture('coupons-filtered-offline');
});
