import type { Locator } from '@playwright/test';

import type { Pleno } from '@/domain/types';

import type { AppPage } from './AppPage';

export function getSignToggle(app: AppPage, position: number, sign: string): Locator {
  const matchName = app.t('matchday:match', { position, home: '.*', away: '.*' });
  const name = new RegExp(`^${matchName}, ${app.t(`signs.${sign}`)}$`);
  return app.page.getByRole('checkbox', { name });
}

/** Waits for the matchday on sale, because the tab bar's button is there before it has loaded. */
export async function openEditor(app: AppPage, mode: 'single' | 'multiple'): Promise<void> {
  await app.getText(app.t('matchday:status.open')).waitFor();
  await app.getButton(app.t('newCoupon')).tap();
  await app.page.getByRole('radio', { name: app.t(`editor:mode.${mode}`) }).tap();
}

/** Taps the signs of `picks`, starting at row 1. */
export async function togglePicks(app: AppPage, picks: Iterable<string>): Promise<void> {
  for (const [index, pick] of [...picks].entries()) {
    for (const sign of pick) await getSignToggle(app, index + 1, sign).tap();
  }
}

export async function pickPleno(app: AppPage, pleno: Pleno): Promise<void> {
  for (const [index, goals] of [pleno.home, pleno.away].entries()) {
    const label = app.t('editor:plenoOption', {
      team: '.*',
      goals: app.t(`editor:goals.${goals}`),
    });
    await app.page
      .getByRole('checkbox', { name: new RegExp(`^${label}$`) })
      .nth(index)
      .tap();
  }
}

/** Goes from Home through the editor to Coupon detail. */
export async function saveNewCoupon(app: AppPage, picks: string[], pleno: Pleno): Promise<void> {
  await openEditor(app, picks.some((pick) => pick.length > 1) ? 'multiple' : 'single');
  await togglePicks(app, picks);
  await pickPleno(app, pleno);
  await app.getButton(app.t('editor:save')).tap();
  await app.getButton(app.t('coupons:actions.validate')).waitFor();
}
