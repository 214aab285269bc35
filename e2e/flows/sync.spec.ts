import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { runQuery } from '../../dev/stack/database';
import { runServerCommand } from '../../dev/stack/server';
import type { TestStack } from '../../dev/stack/testStack';
import { EMAIL, listServerCouponNames, signIn } from '../support/account';
import type { AppPage } from '../support/AppPage';
import { expect, test } from '../support/fixtures';
import { buildCoupon, publishOpenMatchday } from '../support/matchdays';

const runCommand = promisify(execFile);

async function saveRandomCoupon(app: AppPage, name: string): Promise<void> {
  await app.getButton('New coupon').tap();
  await app.getButton('Random fill').tap();
  await app.page.getByLabel('Name (optional)').fill(name);
  await app.getButton(/^Save/).tap();
  await app.getText('Mark as bought').waitFor();
  await app.getButton('Back').tap();
}

/** The steps of "Restore" in docs/operations.md. */
async function restoreDatabase(stack: TestStack, dumpPath: string): Promise<void> {
  await stack.server.stop();
  await runQuery(stack.databaseUrl, 'DROP SCHEMA public CASCADE; CREATE SCHEMA public');
  await runCommand('pg_restore', ['--no-owner', `--dbname=${stack.databaseUrl}`, dumpPath]);
  await runServerCommand(stack.databaseUrl, ['rotate-sync-epoch']);
  await stack.startReplica(stack.server.port);
}

test('acceptance check 6: a coupon saved in airplane mode is pending, then synced', async ({
  app,
  admin,
  stack,
}) => {
  await publishOpenMatchday(admin);
  await app.startOnboarded();
  await signIn(app, stack);

  await app.setAirplaneMode(true);
  await saveRandomCoupon(app, 'In the tunnel');
  await app.openTab('coupons');
  await expect(app.getButton(/^In the tunnel/)).toContainText('Pending');
  expect(await listServerCouponNames(stack)).toEqual([]);

  await app.setAirplaneMode(false);
  await expect(app.getButton(/^In the tunnel/)).toContainText('Synced');
  expect(await listServerCouponNames(stack)).toEqual(['In the tunnel']);
});

test('acceptance check 11: a swipe-deleted coupon leaves the list and the server', async ({
  app,
  admin,
  stack,
}) => {
  const matchday = await publishOpenMatchday(admin);
  await app.seedCoupons(['Family', 'Office pool'].map((name) => buildCoupon(matchday, { name })));
  await app.startOnboarded();
  await signIn(app, stack, 2);
  await expect.poll(() => listServerCouponNames(stack)).toEqual(['Family', 'Office pool']);

  await app.openTab('coupons');
  await app.swipe(app.getButton(/^Office pool/), -160);
  await app.getButton('Delete Office pool').tap();
  await app.getButton(/^Delete$/).tap();

  await expect(app.getText('Office pool')).toBeHidden();
  await expect.poll(() => listServerCouponNames(stack)).toEqual(['Family']);
});

test('a coupon saved after an offline launch uploads with no new sign-in', async ({
  app,
  admin,
  stack,
}) => {
  const { id } = await publishOpenMatchday(admin);
  await app.startOnboarded();
  await signIn(app, stack);
  // The editor needs the matchday, which is stored up to a second after it is loaded.
  await expect
    .poll(() => app.page.evaluate(() => localStorage['quince:v1:queries'] ?? ''))
    .toContain(id);

  await app.page.route(`${stack.apiUrl}/**`, (route) => route.abort());
  await app.start();
  await saveRandomCoupon(app, 'Offline launch');
  await app.page.unroute(`${stack.apiUrl}/**`);
  await app.openTab('account');
  await app.getButton(/^(1 coupon pending|Up to date)$/).tap();

  await expect.poll(() => listServerCouponNames(stack)).toEqual(['Offline launch']);
});

test('after a database restore the phone uploads the coupon that the server lost', async ({
  app,
  admin,
  stack,
}, testInfo) => {
  const dumpPath = testInfo.outputPath('quince.dump');
  await app.seedCoupons([buildCoupon(await publishOpenMatchday(admin), { name: 'In the dump' })]);
  await app.startOnboarded();
  await signIn(app, stack, 1);
  await expect.poll(() => listServerCouponNames(stack)).toEqual(['In the dump']);
  await runCommand('pg_dump', ['--format=custom', `--file=${dumpPath}`, stack.databaseUrl]);
  await saveRandomCoupon(app, 'After the dump');
  await app.openTab('coupons');
  await expect(app.getButton(/^After the dump/)).toContainText('Synced');

  await app.setAirplaneMode(true);
  await restoreDatabase(stack, dumpPath);
  expect(await listServerCouponNames(stack)).toEqual(['In the dump']);
  await app.setAirplaneMode(false);

  await expect.poll(() => listServerCouponNames(stack)).toEqual(['After the dump', 'In the dump']);
});

test('deleting the account removes its coupons from the server and the phone', async ({
  app,
  admin,
  stack,
}) => {
  await app.seedCoupons([buildCoupon(await publishOpenMatchday(admin), { name: 'Office pool' })]);
  await app.startOnboarded();
  await signIn(app, stack, 1);

  await app.getButton(/^Delete account$/).tap();
  await app.getButton('Delete account and coupons').tap();
  await expect(app.getText('Account deleted')).toBeVisible();

  expect(await listServerCouponNames(stack)).toEqual([]);
  const storedText = await app.page.evaluate(() => JSON.stringify(localStorage));
  expect(storedText).not.toContain('Office pool');
  expect(storedText).not.toContain(encodeURIComponent(EMAIL));
});
