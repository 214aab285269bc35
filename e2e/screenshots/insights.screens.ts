import { buildLeagueCsv } from '../../dev/sample-data/league';
import { unwrapData } from '../../dev/stack/adminClient';
import { publishLiveMatchday, publishOpenMatchday } from '../support/matchdays';
import { expect, test } from '../support/screenshotTest';

async function openMatch(app, { matches }, position) {
  const { homeTeam: home, awayTeam: away } = matches[position - 1];
  await app.getButton(app.t('matchday:match', { position, home, away })).tap();
}

const goBack = (app) => app.getButton(app.t('back')).tap();

test('match info with full, partial and no data', async ({ app, admin, capture }) => {
  const matchday = await publishOpenMatchday(admin);
  await admin.importFile('football-data', buildLeagueCsv([matchday]));
  await unwrapData(
    admin.http.PUT('/v1/admin/matchdays/{id}/matches/{position}/insight', {
      params: { path: { id: matchday.id, position: 14 } },
      body: { pctHome: 41, pctDraw: 27, pctAway: 32 },
    }),
  );
  await app.startOnboarded();

  await openMatch(app, matchday, 1);
  await expect(app.getText(app.t('insights:headToHead.title'))).toBeVisible();
  await capture('match-info');
  await app.page.getByRole('button', { expanded: false }).first().tap();
  await capture('match-info-form');
  await goBack(app);

  for (const [position, textKey, name] of [
    [15, 'pleno.title', 'match-info-pleno'],
    [14, 'headToHead.missing', 'match-info-partial'],
    [13, 'empty.title', 'match-info-empty'],
  ]) {
    await openMatch(app, matchday, position);
    await expect(app.getText(app.t(`insights:${textKey}`))).toBeVisible();
    await capture(name);
    await goBack(app);
  }

  await openMatch(app, matchday, 12);
  await app.setAirplaneMode(true);
  await expect(app.page.getByRole('alert')).toBeVisible();
  await capture('match-info-offline');
});

test('match info in play', async ({ app, admin, capture }) => {
  const matchday = await publishLiveMatchday(admin);
  await admin.importFile('football-data', buildLeagueCsv([matchday]));
  await app.startOnboarded();
  await openMatch(app, matchday, 9);
  await expect(app.getText(app.t('insights:headToHead.title'))).toBeVisible();
  await capture('match-info-live');
});

test('match info loading and failing', async ({ app, admin, capture }) => {
  const matchday = await publishOpenMatchday(admin);
  const insightsPath = `/v1/matchdays/${matchday.id}/insights`;

  await app.interceptRequests('fail', insightsPath);
  await app.startOnboarded();
  await openMatch(app, matchday, 1);
  await expect(app.getText(app.t('insights:loadFailure'))).toBeVisible();
  await capture('match-info-error');

  await app.interceptRequests('hang', insightsPath);
  await app.start();
  await openMatch(app, matchday, 1);
  await expect(app.page.getByRole('progressbar')).toBeVisible();
  await capture('match-info-loading');
});
