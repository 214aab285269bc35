import { DAY_MS } from '@/shared/time/clock';

import { saveNewCoupon } from '../support/editor';
import { expect, test } from '../support/fixtures';
import { readSelaeFile, STAGE_FILES } from './selaeFiles';

const PICKS = ['1X2', 'X2', '1X', '1', '1', '1', '2', 'X', '2', '1', '2', '2', '1', '2'];
const FIRST_KICKOFF_DAY = Date.parse('2026-11-21');

/** Each stage's results include match 15, which is not a row. */
const HITS_BY_STAGE = [0, 5, 7, 10, 13, 14];

/** Moves every date of a SELAE file by whole days, so that sales close in about two days. */
function moveDates(content: string): string {
  const shiftMs = (Math.floor((Date.now() - FIRST_KICKOFF_DAY) / DAY_MS) + 2) * DAY_MS;
  return content.replace(/(\d{4})(-|\\*\/)(\d\d)\2(\d\d)(?= )/g, (_, year, separator, month, day) =>
    new Date(Date.UTC(year, month - 1, day) + shiftMs)
      .toISOString()
      .slice(0, 10)
      .replaceAll('-', separator),
  );
}

test('follows a coupon through the six stages of matchday 23 to €3,420.25', async ({
  app,
  admin,
  page,
}) => {
  const stages = STAGE_FILES.map((name) => moveDates(readSelaeFile(name)));
  await admin.importFile('selae', stages[0]);
  await app.startOnboarded();
  await saveNewCoupon(app, PICKS, { home: '0', away: '0' });

  for (const [index, hits] of HITS_BY_STAGE.entries()) {
    await admin.importFile('selae', stages[index]);
    const name = `${hits} hits, 0 misses, ${14 - hits} pending`;
    await expect(page.getByRole('img', { name })).toBeVisible();
  }

  await expect(app.getText('€3,420.25')).toBeVisible();
});
