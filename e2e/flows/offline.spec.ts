import { expect, test } from '../support/fixtures';
import { publishOpenMatchday } from '../support/matchdays';

test.beforeEach(({ admin }) => publishOpenMatchday(admin));

test('ends a first launch in airplane mode with a retry, and loads on reconnecting', async ({
  app,
}) => {
  await app.setAirplaneMode(true);
  await app.startOnboarded();
  await expect(app.getText("You're offline")).toBeVisible();
  await app.getButton('Retry').tap();
  await expect(app.getText("You're offline")).toBeVisible();

  await app.setAirplaneMode(false);

  await expect(app.getText('Matchday 23')).toBeVisible();
});

test('loads the matchday on Retry after a server error', async ({ app }) => {
  const stopFailing = await app.interceptRequests('fail');
  await app.startOnboarded();
  await expect(app.getText("Couldn't load matchday — retry")).toBeVisible();

  await stopFailing();
  await app.getButton('Retry').tap();

  await expect(app.getText('Matchday 23')).toBeVisible();
});

test('shows the cached matchday after a restart in airplane mode', async ({ app, page }) => {
  await app.startOnboarded();
  await page.waitForFunction(() =>
    localStorage.getItem('quince:v1:queries')?.includes('2026-27-23'),
  );

  await app.setAirplaneMode(true);
  await app.start();

  await expect(app.getText('Offline · last updated')).toBeVisible();
  await expect(app.getText('Matchday 23')).toBeVisible();
});
