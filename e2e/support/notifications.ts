import type { Preferences } from '@/features/notifications/preferences';

import type { AppPage } from './AppPage';

export async function openNotificationSettings(app: AppPage): Promise<void> {
  await app.openTab('account');
  await app.page
    .getByRole('button', { name: app.t('account:notifications') })
    .last()
    .tap();
}

export async function tapPreference(app: AppPage, name: keyof Preferences): Promise<void> {
  const title = app.t(`notifications:preferences.${name}.title`);
  await app.page.getByRole('switch', { name: title }).tap();
}

/** Resolves once the server has stored the preference. */
export async function enablePreference(app: AppPage, name: keyof Preferences): Promise<void> {
  const response = app.page.waitForResponse(
    (candidate) => candidate.request().method() === 'PUT' && candidate.ok(),
  );
  await tapPreference(app, name);
  await response;
}
