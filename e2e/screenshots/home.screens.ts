import { publishOpenMatchday } from '../support/matchdays';
import { expect, test } from '../support/screenshotTest';

test('matchday on sale', async ({ app, admin, capture }) => {
  await publishOpenMatchday(admin);
  await app.startOnboarded();
  await expect(app.getButton(app.t('newCoupon'))).toBeVisible();
  await capture('home-open');
});
