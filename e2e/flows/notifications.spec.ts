import { buildFinalResult, buildPrizes } from '../../dev/sample-data/results';
import { expect, test } from '../support/fixtures';
import { finishMatches, publishClosedMatchday } from '../support/matchdays';
import { enablePreference, openNotificationSettings } from '../support/notifications';

test('acceptance check 9: published prizes send a push, and History shows the winners', async ({
  app,
  admin,
  page,
}) => {
  const { id } = await publishClosedMatchday(admin);
  await finishMatches(admin, id);
  // Without the live socket, only the push can make the app refetch.
  await page.routeWebSocket('**/v1/live', () => {});
  await app.startOnboarded();
  await openNotificationSettings(app);
  await enablePreference(app, 'scrutiny');
  await app.getButton(app.t('back')).tap();
  await app.openTab('history');
  await expect(app.getText(app.t('history:scrutinyPending'))).toBeVisible();

  await admin.setPrizes(id, buildPrizes());

  await expect(app.getButton(/^Matchday 23 prizes\. Pleno al 15: 2 winners/)).toBeVisible();
  for (const { winners } of buildPrizes()) {
    await expect(app.getText(new RegExp(`^${winners.toLocaleString('en-GB')}$`))).toBeVisible();
  }
});

test.describe('on a Spanish phone', () => {
  test.use({ locale: 'es-ES' });

  test('a final result arrives in Spanish and opens its matchday', async ({ app, admin, page }) => {
    const { id } = await publishClosedMatchday(admin);
    await app.startOnboarded();
    await openNotificationSettings(app);
    await enablePreference(app, 'finals');

    await admin.setResult(id, 4, buildFinalResult('X'));
    await app.getButton(/^Final: .+ 1-1 .+ Jornada 23 · Partido 4 · Signo X$/).tap();

    await expect(page.getByRole('heading', { name: 'Jornada 23' })).toBeVisible();
  });
});
