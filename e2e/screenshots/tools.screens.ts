import { derivePicks } from '@/domain/picks';
import { SIGNS, type CouponContent } from '@/domain/types';
import { DAY_MS } from '@/shared/time/clock';

import { createRandom } from '../../dev/sample-data/random';
import type { AppPage } from '../support/AppPage';
import {
  buildCoupon,
  importSampleLeague,
  publishLiveMatchday,
  publishOpenMatchday,
  publishScrutinisedMatchday,
  RESULT_SIGNS,
} from '../support/matchdays';
import { expect, test } from '../support/screenshotTest';

const BET_LINES = '21X1122111X21211\n1XX1122111X21211\n11X1X22111121211\n21X1122111X212M0';

async function closeSheet(app: AppPage): Promise<void> {
  await app.getButton(app.t('close')).tap();
  await expect(app.page.getByRole('dialog')).toBeHidden();
}

async function openSeasonTotals(app: AppPage): Promise<void> {
  await app.openTab('coupons');
  await app.getButton(app.t('coupons:seasonTotals')).tap();
}

test('smart fill, reduce and prize chance sheets', async ({ app, admin, page, capture }) => {
  await publishOpenMatchday(admin);
  await importSampleLeague(admin);
  await app.startOnboarded();
  await app.getButton(app.t('newCoupon')).tap();
  await page.getByRole('radio', { name: app.t('editor:mode.multiple') }).tap();
  await app.getButton(app.t('editor:reduce')).tap();
  await capture('tools-reduce-no-multiple');
  await closeSheet(app);

  await app.getButton(app.t('tools:smartFill.title')).tap();
  await page.getByLabel(app.t('tools:smartFill.budget')).fill('0,5');
  await capture('tools-smart-fill-error');
  await page.getByLabel(app.t('tools:smartFill.budget')).fill('96');
  await capture('tools-smart-fill');
  await app.getButton(app.t('tools:smartFill.apply')).tap();

  await app.getButton(app.t('tools:smartFill.title')).tap();
  await capture('tools-smart-fill-complete');
  await closeSheet(app);
  await app.getButton(app.t('editor:reduce')).tap();
  await capture('tools-reduce');
  await closeSheet(app);
  await app.getButton(app.t('tools:chance.title')).tap();
  await capture('tools-prize-chance');
});

test('reduce sheet past the bet limit', async ({ app, admin, page, capture }) => {
  await publishOpenMatchday(admin);
  await app.startOnboarded();
  await app.getButton(app.t('newCoupon')).tap();
  await page.getByRole('radio', { name: app.t('editor:mode.multiple') }).tap();
  for (let index = 0; index < 8 * SIGNS.length; index += 1) {
    await page.getByRole('checkbox').nth(index).tap();
  }
  await page.getByRole('alert').getByRole('button').tap();
  await capture('tools-reduce-over-limit');
});

test('estimated prize chance', async ({ app, admin, capture }) => {
  const matchday = await publishOpenMatchday(admin);
  const columns = [
    RESULT_SIGNS.slice(0, 14),
    RESULT_SIGNS.slice(1),
    '1'.repeat(14),
    '2'.repeat(14),
  ];
  await app.seedCoupons([
    buildCoupon(matchday, { name: 'Peña', picks: derivePicks(columns), columns }),
  ]);
  await app.startOnboarded();
  await app.openTab('coupons');
  await app.getButton(/^Peña/).tap();
  await app.getButton(app.t('tools:chance.title')).tap();
  await capture('tools-prize-chance-estimate');
});

test('import bets', async ({ app, admin, page, capture }) => {
  await publishOpenMatchday(admin);
  await app.startOnboarded();
  await app.getButton(app.t('newCoupon')).tap();
  await app.getButton(app.t('tools:import.title')).tap();
  await capture('import-empty');

  const field = page.getByLabel(app.t('tools:import.field'));
  for (const [state, text] of Object.entries({
    preview: BET_LINES,
    'invalid-line': `${BET_LINES}\n21X11`,
    'closed-matchday': '#Quince 2026-27-9 1X,2,1,1,X,1,1X2,1,2,1,1,X,1,1 1-0',
    pleno: '21X1122111X212\n1XX1122111X212',
  })) {
    await field.fill(text);
    await capture(`import-${state}`);
  }
  await app.getButton(app.t('back')).tap();
  await capture('import-leave');
});

test('season totals', async ({ app, admin, capture }) => {
  const random = createRandom('season');
  const coupons: CouponContent[] = [];
  for (let number = 8; number <= 21; number += 1) {
    const closingTime = Date.now() - (23 - number) * 4 * DAY_MS;
    const matchday = await publishScrutinisedMatchday(admin, { number, closingTime });
    const missCount = 2 + Math.floor(random() * 7);
    const picks = [...RESULT_SIGNS.slice(0, 14)]
      .map((sign, index) => (index < missCount ? SIGNS.join('').replace(sign, '') : sign))
      .map((pick, index) => (index < 3 ? pick : pick.charAt(0)));
    const coupon = buildCoupon(matchday, { picks });
    coupons.push({ ...coupon, boughtAt: number % 4 === 0 ? null : coupon.createdAt });
  }
  const live = buildCoupon(await publishLiveMatchday(admin, { number: 22 }));
  const lastSeason = { season: '2025-26', number: 60, closingTime: Date.now() - 250 * DAY_MS };
  const old = buildCoupon(await publishScrutinisedMatchday(admin, lastSeason), {
    picks: Array(14).fill('X'),
  });
  await app.seedCoupons([
    ...coupons,
    { ...live, boughtAt: live.createdAt },
    { ...old, boughtAt: old.createdAt },
    { ...old, matchdayId: '2025-26-59' },
  ]);
  await app.startOnboarded({ monthlyLimitCents: 5000 });
  await openSeasonTotals(app);
  await expect(app.getText(app.t('tools:season.bestResult'))).toBeVisible();
  await capture('season-totals');

  await app.page.getByRole('radio', { name: '2025-26', exact: true }).tap();
  await expect(app.getText(app.t('tools:season.incomplete'))).toBeVisible();
  await capture('season-totals-incomplete');
  await app.getButton(app.t('tools:limit.title')).tap();
  await capture('spending-limit');
});

test('season totals while loading', async ({ app, admin, capture }) => {
  await app.seedCoupons([buildCoupon(await publishOpenMatchday(admin))]);
  await app.interceptRequests('hang');
  await app.startOnboarded();
  await openSeasonTotals(app);
  await capture('season-totals-loading');
});
