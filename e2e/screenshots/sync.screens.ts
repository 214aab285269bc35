import { runQuery } from '../../dev/stack/database';
import { signIn } from '../support/account';
import { buildCoupon, publishOpenMatchday } from '../support/matchdays';
import { expect, test } from '../support/screenshotTest';

test('sync states of a coupon', async ({ app, admin, stack, page, capture }) => {
  const matchday = await publishOpenMatchday(admin);
  const updatedAt = new Date(Date.parse(matchday.closesAt) + 1).toISOString();
  await app.seedCoupons([
    buildCoupon(matchday, { name: 'Peña' }),
    buildCoupon(matchday, { name: 'Familia', updatedAt }),
  ]);
  await app.startOnboarded();
  await signIn(app, stack, 2);
  await expect(app.getText(app.t('account:sync.rejected', { count: 1 }))).toBeVisible();
  await capture('account-rejected');

  await app.openTab('coupons');
  await capture('sync-list');

  await app.getButton(/^Familia/).tap();
  await capture('sync-rejected');
  await app.getButton(app.t('sync:rejection.options')).tap();
  await capture('sync-rejected-options');
  await app.getButton(app.t('sync:rejection.keep')).tap();
  await app.getButton(app.t('back')).tap();

  await app.setAirplaneMode(true);
  await app.getButton(/^Peña/).tap();
  await page.getByRole('switch').tap();
  const waitingTitle = app.getText(app.t('sync:waiting.title'));
  await waitingTitle.scrollIntoViewIfNeeded();
  await capture('sync-pending');

  // Another phone renames the coupon meanwhile.
  await runQuery(
    stack.databaseUrl,
    `UPDATE accounts SET coupon_revision = 100;
     UPDATE coupons SET revision = 100, content = content || '{"name": "Oficina"}'`,
  );
  await app.getButton(app.t('back')).tap();
  await app.setAirplaneMode(false);
  await expect(app.getText('Oficina')).toBeVisible();
  await app.getButton(/^Peña/).tap();
  await expect(app.getText(app.t('sync:copy.title'))).toBeVisible();
  await capture('sync-conflict-copy');
});
