import { buildPrizes } from '../../dev/sample-data/results';
import { getSignToggle, openEditor, saveNewCoupon, togglePicks } from '../support/editor';
import { expect, test } from '../support/fixtures';
import {
  finishMatches,
  MULTIPLE_PICKS,
  publishClosedMatchday,
  publishOpenMatchday,
} from '../support/matchdays';

test('follows a new coupon over the WebSocket through to its prize', async ({
  app,
  admin,
  page,
}) => {
  const { id } = await publishOpenMatchday(admin);
  await app.startOnboarded();
  await saveNewCoupon(app, MULTIPLE_PICKS, { home: '2', away: '1' });
  // With HTTP held back, every update below has come over the WebSocket.
  await app.interceptRequests('hang');

  await publishClosedMatchday(admin);
  await finishMatches(admin, id, 3);
  await expect(page.getByRole('img', { name: '2 hits, 1 miss, 11 pending' })).toBeVisible();

  await finishMatches(admin, id);
  await expect(page.getByRole('img', { name: '13 hits, 1 miss, 0 pending' })).toBeVisible();

  await admin.setPrizes(id, buildPrizes());
  // One bet with 13 hits, four with 12, five with 11 and two with 10.
  await expect(app.getText('€853.34')).toBeVisible();
});

test('keeps a draft through a restart', async ({ app, admin }) => {
  await publishOpenMatchday(admin);
  await app.startOnboarded();
  await openEditor(app, 'single');
  await togglePicks(app, '1X2');

  await app.start();
  await openEditor(app, 'single');

  await expect(getSignToggle(app, 3, '2')).toBeChecked();
  await expect(app.getText('3 of 15 filled')).toBeVisible();
});
