import { getSignToggle, openEditor, pickPleno, togglePicks } from '../support/editor';
import {
  importSampleLeague,
  publishClosedMatchday,
  publishOpenMatchday,
} from '../support/matchdays';
import { expect, test } from '../support/screenshotTest';

test.beforeEach(async ({ app, admin }) => {
  await publishOpenMatchday(admin);
  await importSampleLeague(admin);
  await app.startOnboarded();
});

test('single', async ({ app, admin, capture }) => {
  await openEditor(app, 'single');
  await capture('editor-empty');

  await togglePicks(app, ['1', 'X', '2', '1', '1', 'X', '', '2', '1', '1', 'X', '1', '2', '1']);
  await pickPleno(app, { home: 'M', away: '1' });
  await capture('editor-pleno');

  await app.getButton(app.t('editor:save')).tap();
  await expect(app.getText(app.t('editor:pickSign', { position: 7 }))).toBeInViewport();
  await capture('editor-incomplete');

  await app.getButton(app.t('back')).tap();
  await expect(app.getText(app.t('editor:leave.title'))).toBeVisible();
  await capture('editor-leave');
  await app.getButton(app.t('editor:leave.stay')).tap();

  await publishOpenMatchday(admin, { number: 24 });
  await publishClosedMatchday(admin);
  await app.getText(app.t('editor:closed.title')).scrollIntoViewIfNeeded();
  await capture('editor-closed');
});

test('multiple', async ({ app, page, capture }) => {
  await openEditor(app, 'multiple');
  await togglePicks(app, ['1X', '1X2', '1', 'X2']);
  await app.getButton(app.t('editor:randomFill')).tap();
  await capture('editor-multiple');

  await page.getByRole('radio', { name: app.t('editor:mode.single') }).tap();
  await expect(app.getText(app.t('editor:toSingle.title'))).toBeVisible();
  await capture('editor-switch-to-single');
  await app.getButton(app.t('cancel')).tap();

  await app.getButton(app.t('editor:clear')).tap();
  await togglePicks(app, [...Array(7).fill('1X2'), '1X']);
  await getSignToggle(app, 8, '2').tap();
  await expect(app.getText(app.t('editor:limit.title', { limit: 5000 }))).toBeVisible();
  await expect(app.getText(app.t('editor:cleared'))).toBeHidden();
  await capture('editor-bet-limit');
});
