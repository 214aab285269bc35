import { applyReduction, reducePicks } from '@/domain/reductions';
import type { CouponContent } from '@/domain/types';

import type { AppPage } from '../support/AppPage';
import { buildCoupon, publishClosedMatchday, publishOpenMatchday } from '../support/matchdays';
import { expect, test } from '../support/screenshotTest';

const PICKS = '1X2,1,X2,1,1X2,1X,2,1,1X2,X,12,1,1,2'.split(',');

async function openHandoff(
  app: AppPage,
  coupons: CouponContent[],
  monthlyLimitCents: number | null = null,
): Promise<void> {
  await app.seedCoupons(coupons);
  await app.startOnboarded({ monthlyLimitCents });
  await app.openTab('coupons');
  await app.getButton(app.t('coupons:selection.start')).tap();
  for (const index of coupons.keys()) await app.page.getByRole('checkbox').nth(index).tap();
  await app.getButton(app.t('coupons:selection.validate')).tap();
  await expect(app.getText(app.t('handoff:total'))).toBeVisible();
}

test('hand-off of an official reduction', async ({ app, admin, capture }) => {
  const matchday = await publishOpenMatchday(admin);
  const columns = applyReduction(PICKS, { kind: 'official', number: 3 });
  await openHandoff(app, [
    buildCoupon(matchday, { name: 'Peña del barrio', picks: PICKS, columns }),
  ]);
  await capture('handoff-official');

  await app.getButton(app.t('handoff:markBought')).tap();
  await expect(app.getText(app.t('handoff:bought.title'))).toBeVisible();
  await capture('handoff-bought');
});

test('hand-off with a lone bet, over the monthly limit', async ({ app, admin, capture }) => {
  const matchday = await publishOpenMatchday(admin);
  const coupons = [
    buildCoupon(matchday, { picks: PICKS, columns: reducePicks(PICKS, 12) }),
    buildCoupon(matchday, { pleno: { home: 'M', away: '0' } }),
    buildCoupon(matchday, { boughtAt: new Date().toISOString() }),
  ];
  await openHandoff(app, coupons, 500);
  await capture('handoff-warnings');
});

test('hand-off after closing', async ({ app, admin, capture }) => {
  await openHandoff(app, [buildCoupon(await publishOpenMatchday(admin), { picks: PICKS })]);
  await capture('handoff-multiple');

  await publishClosedMatchday(admin);
  await expect(app.getText(app.t('handoff:closed.title'))).toBeVisible();
  await capture('handoff-closed');
});
