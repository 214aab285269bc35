import { applyReduction } from '@/domain/reductions';

import { buildCoupon, publishLiveMatchday, publishOpenMatchday } from '../support/matchdays';
import { expect, test } from '../support/screenshotTest';

test('a coupon that cannot be read', async ({ app, admin, capture }) => {
  const matchday = await publishOpenMatchday(admin);
  await app.seedCoupons([buildCoupon(matchday)]);
  await app.writeStorage([[`quince:v1:coupon:guest:${matchday.id}:truncated:0:local`, '{"cont']]);
  await app.startOnboarded();
  await app.openTab('coupons');
  await expect(app.getText(app.t('coupons:unreadable', { count: 1 }))).toBeVisible();
  await capture('coupons-unreadable');
});

test('a reduced coupon in play', async ({ app, admin, capture }) => {
  const matchday = await publishLiveMatchday(admin);
  const picks = [...Array(4).fill('1X2'), ...Array(10).fill('1')];
  const columns = applyReduction(picks, { kind: 'official', number: 1 });
  await app.seedCoupons([buildCoupon(matchday, { name: 'Oficina', picks, columns })]);
  await app.startOnboarded();
  await app.openTab('coupons');
  await app.getButton('Oficina').tap();
  await expect(app.getText(app.t('coupons:bestColumn', { count: 9 }))).toBeVisible();
  await capture('detail-reduced');
});

test('an imported coupon in the editor', async ({ app, admin, capture }) => {
  const matchday = await publishOpenMatchday(admin);
  const picks = ['1X', '12', 'X2', ...Array(11).fill('1')];
  const columns = ['11X11111111111', 'X2211111111111', '11211111111111'];
  await app.seedCoupons([buildCoupon(matchday, { name: 'Oficina', picks, columns })]);
  await app.startOnboarded();
  await app.openTab('coupons');
  await app.getText('Oficina').tap();
  await app.getButton(app.t('coupons:actions.edit')).tap();
  await expect(app.getText(app.t('editor:imported.title'))).toBeVisible();
  await capture('editor-imported');
});
