import { runQuery } from '../../dev/stack/database';
import { enterCode, openSignIn, requestCode, signIn } from '../support/account';
import type { AppPage } from '../support/AppPage';
import { buildCoupon, publishOpenMatchday } from '../support/matchdays';
import { expect, test } from '../support/screenshotTest';

const LONG_EMAIL = 'saturday.afternoon.office.pool@accounting.example.com';

const closeSheet = (app: AppPage): Promise<void> =>
  app.page.getByRole('button', { name: app.t('close'), exact: true }).tap();

test('account of a guest', async ({ app, capture }) => {
  await app.startOnboarded();
  await app.openTab('account');
  await capture('account-guest');

  await app.getButton(app.t('account:language.title')).tap();
  await capture('account-language');
  await closeSheet(app);

  await app.getButton(new RegExp(`^${app.t('account:age.title')},`)).tap();
  await capture('account-age');
  await app.getButton(app.t('account:age.no')).tap();
  await expect(app.getText(app.t('account:profile.minor'))).toBeVisible();
  await capture('account-under-18');
});

test('sign-in', async ({ app, admin, stack, capture }) => {
  const matchday = await publishOpenMatchday(admin);
  await app.seedCoupons([buildCoupon(matchday), buildCoupon(matchday)]);
  await app.startOnboarded();
  const stopFailing = await app.interceptRequests('fail', '/readyz');
  await openSignIn(app);
  await expect(app.getText(app.t('account:signIn.unreachableTitle'))).toBeVisible();
  await capture('sign-in-unreachable');

  await stopFailing();
  await app.getButton(app.t('account:signIn.retry')).tap();
  await expect(app.getButton(app.t('account:signIn.sendCode'))).toBeEnabled();
  await capture('sign-in-email');

  await requestCode(app, 'player@example');
  await capture('sign-in-email-error');

  await requestCode(app, LONG_EMAIL);
  const code = await stack.inbox.takeSignInCode(LONG_EMAIL);
  await expect(app.getText(app.t('account:signIn.codeTitle'))).toBeVisible();
  await capture('sign-in-code');

  await enterCode(app, code === '204817' ? '204818' : '204817');
  await expect(app.getText(app.t('account:signIn.errors.invalid_code'))).toBeVisible();
  await capture('sign-in-code-error');

  await enterCode(app, code);
  await expect(app.getText(app.t('account:guestUpload.title', { count: 2 }))).toBeVisible();
  await capture('sign-in-guest-upload');

  await app.getButton(app.t('account:guestUpload.decline')).tap();
  await expect(app.getText(app.t('account:sync.title.idle'))).toBeVisible();
  await capture('account-guest-coupons');

  await app.setAirplaneMode(true);
  await app.getButton(app.t('account:sync.local', { count: 2 })).tap();
  await app.getButton(app.t('account:guestUpload.accept', { count: 2 })).tap();
  await expect(app.getText(app.t('account:sync.description.offline'))).toBeVisible();
  await capture('account-offline');

  await app.getButton(app.t('account:signOut.label')).tap();
  await capture('account-sign-out-pending');
});

test('account when signed in', async ({ app, stack, capture }) => {
  await app.startOnboarded();
  await signIn(app, stack);
  await capture('account-signed-in');

  await app.getButton(app.t('account:deletion.label')).tap();
  await capture('account-delete');
  await closeSheet(app);

  await runQuery(stack.databaseUrl, 'DELETE FROM sessions');
  await app.getButton(app.t('account:sync.title.idle')).tap();
  await expect(app.getText(app.t('account:profile.expiredTitle'))).toBeVisible();
  await capture('account-session-expired');
});
