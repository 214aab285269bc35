import { expect, test } from '../support/screenshotTest';

const TOPICS = ['signs', 'multiples', 'pleno', 'live', 'buying'] as const;

test('age gate and tutorial', async ({ app, capture }) => {
  await app.start();
  await expect(app.getText(app.t('onboarding:ageQuestion'))).toBeVisible();
  await capture('age-gate');

  await app.getButton(app.t('onboarding:yes')).tap();
  for (const [index, topic] of TOPICS.entries()) {
    if (index > 0) await app.getButton(app.t('onboarding:next')).tap();
    await expect(app.getText(app.t(`onboarding:cards.${topic}.title`))).toBeVisible();
    await capture(`tutorial-${index + 1}-${topic}`);
  }
});
