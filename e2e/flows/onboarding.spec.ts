import { expect, test } from '../support/fixtures';
import { publishOpenMatchday } from '../support/matchdays';

const CARD_TITLES = [
  'One sign a match',
  'Not sure? Cover it',
  'The Pleno al 15',
  'Follow it live',
  "Buy on the operator's site",
];

test('goes from the age gate through the five cards to Home by swiping', async ({ app, admin }) => {
  await publishOpenMatchday(admin);
  await app.start();
  await app.getButton('Yes, I am over 18').tap();

  for (const title of CARD_TITLES) {
    await expect(app.getText(title)).toBeVisible();
    await app.swipe(app.getText(title), -150);
  }

  await expect(app.getText('Matchday 23')).toBeVisible();
});

test.describe('on a Spanish phone', () => {
  test.use({ locale: 'es-ES' });

  test('starts in Spanish', async ({ app, admin }) => {
    await publishOpenMatchday(admin);

    await app.startOnboarded();

    await expect(app.getText('Jornada 23')).toBeVisible();
  });
});
