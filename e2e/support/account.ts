import { expect } from '@playwright/test';

import { runQuery } from '../../dev/stack/database';
import type { TestStack } from '../../dev/stack/testStack';
import type { AppPage } from './AppPage';

export const EMAIL = 'player@example.com';

export async function openSignIn(app: AppPage): Promise<void> {
  await app.openTab('account');
  await app.getButton(app.t('account:signIn.title')).tap();
}

export async function requestCode(app: AppPage, email = EMAIL): Promise<void> {
  await app.page.getByLabel(app.t('account:signIn.emailLabel'), { exact: true }).fill(email);
  await app.getButton(app.t('account:signIn.sendCode')).tap();
}

export async function enterCode(app: AppPage, code: string): Promise<void> {
  await app.page.getByLabel(app.t('account:signIn.codeLabel')).fill(code);
}

/** Signs in with the code that the server sent over SMTP, and uploads the guest's coupons. */
export async function signIn(app: AppPage, stack: TestStack, guestCouponCount = 0): Promise<void> {
  await openSignIn(app);
  await requestCode(app);
  await enterCode(app, await stack.inbox.takeSignInCode(EMAIL));
  if (guestCouponCount > 0) {
    await app.getButton(app.t('account:guestUpload.accept', { count: guestCouponCount })).tap();
  }
  await expect(app.getText(app.t('account:sync.title.idle'))).toBeVisible();
}

/** The names of the coupons in the server's database, sorted. */
export async function listServerCouponNames(stack: TestStack): Promise<(string | null)[]> {
  const rows = await runQuery<{ name: string | null }>(
    stack.databaseUrl,
    "SELECT content ->> 'name' AS name FROM coupons WHERE deleted_at IS NULL ORDER BY 1",
  );
  return rows.map(({ name }) => name);
}
