import { AxeBuilder } from '@axe-core/playwright';

import { DAY_MS } from '@/shared/time/clock';

import { openEditor } from '../support/editor';
import { expect, test } from '../support/fixtures';
import {
  buildCoupon,
  importSampleLeague,
  MULTIPLE_PICKS,
  publishLiveMatchday,
  publishOpenMatchday,
  publishScrutinisedMatchday,
} from '../support/matchdays';

// A fading sheet or a pulsing dot would be measured at a contrast that it only passes through.
test.use({ reducedMotion: 'reduce' });

/** Checks the screen against WCAG 2.2 AA once `readyText` is on it. */
async function expectAccessible(app, readyText: string) {
  await expect(app.getText(readyText)).toBeVisible();
  const { passes, violations } = await new AxeBuilder({ page: app.page })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
    // These two concern a hardware keyboard and pinch zoom in a web page, not a phone app.
    .disableRules(['scrollable-region-focusable', 'meta-viewport'])
    .analyze();

  const findings = violations.map(({ id, nodes }) => `${id} (${nodes.length}): ${nodes[0].html}`);
  expect.soft(findings, `screen with "${readyText}"`).toEqual([]);
  expect(passes.map(({ id }) => id)).toContain('aria-allowed-attr');
}

test('onboarding is accessible', async ({ app }) => {
  await app.start();
  await expectAccessible(app, 'Are you over 18?');
  await app.getButton('Yes, I am over 18').tap();
  await expectAccessible(app, 'One sign a match');
  await app.getButton('Skip').tap();
  await expectAccessible(app, 'No matchday published yet');
});

test('filling and validating a coupon is accessible', async ({ app, admin }) => {
  await publishOpenMatchday(admin);
  await importSampleLeague(admin);
  await app.startOnboarded();
  await expectAccessible(app, 'Jackpot');

  await openEditor(app, 'multiple');
  await app.getButton('Save').tap();
  await expectAccessible(app, '15 rows are still empty');
  await app.getButton(/^Match 1,/).tap();
  await expectAccessible(app, 'Recent form');
  await app.getButton('Back').tap();

  await app.getButton('Random fill').tap();
  await app.getButton('Save').tap();
  await expectAccessible(app, 'Best category reachable');
  await app.getButton('Validate with operator').tap();
  await expectAccessible(app, 'Play responsibly');
});

test('the player tools are accessible', async ({ app, admin }) => {
  const matchday = await publishOpenMatchday(admin);
  await importSampleLeague(admin);
  await app.seedCoupons([buildCoupon(matchday, { boughtAt: matchday.publishedAt })]);
  await app.startOnboarded();
  await openEditor(app, 'multiple');
  await app.getButton('Smart fill').tap();
  // The sheet becomes a dialog when its fade ends.
  await expect(app.page.getByRole('dialog')).toBeVisible();
  await expectAccessible(app, 'Budget in euros');

  await app.start();
  await openEditor(app, 'multiple');
  await app.getButton('Import bets').tap();
  await expectAccessible(app, 'One bet a line');

  await app.start();
  await app.openTab('coupons');
  await app.getButton('Season totals').tap();
  await expectAccessible(app, 'Balance');
});

test('following coupons and history is accessible', async ({ app, admin }) => {
  const closingTime = Date.now() - 7 * DAY_MS;
  const past = await publishScrutinisedMatchday(admin, { number: 22, closingTime });
  const live = await publishLiveMatchday(admin);
  await app.seedCoupons([
    buildCoupon(live, { name: 'Office', picks: MULTIPLE_PICKS }),
    buildCoupon(past, { boughtAt: past.closesAt }),
  ]);
  await app.startOnboarded();
  await expectAccessible(app, 'Half-time');

  await app.openTab('coupons');
  await expectAccessible(app, 'Office');
  await app.getButton(/Office/).tap();
  await expectAccessible(app, 'If it ended now');
  await app.getButton('Back').tap();

  await app.openTab('history');
  await expectAccessible(app, 'All seasons');
  await app.getButton('Matchday 22').tap();
  await expectAccessible(app, 'Your coupons');
});

test('the account and notification settings are accessible', async ({ app }) => {
  await app.startOnboarded();
  await app.getButton('Notifications').tap();
  await expectAccessible(app, 'Jackpot');
  await app.getButton('Back').tap();

  await app.openTab('account');
  await expectAccessible(app, 'Play responsibly');
  await app.getButton('Sign in').tap();
  await expectAccessible(app, 'Send code');
});
