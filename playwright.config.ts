import { defineConfig } from '@playwright/test';

import { CHROMIUM_ARGS, findChromium } from './e2e/support/chromium';
import { getPhoneOptions } from './e2e/support/phone';
import { getScreenshotVariants } from './e2e/support/screenshotOptions';

export default defineConfig({
  globalSetup: './e2e/support/globalSetup.ts',
  forbidOnly: true,
  fullyParallel: true,
  reporter: 'list',
  // Generous, because each test starts a server and a slow machine must not fail it.
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    ...getPhoneOptions(),
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: CHROMIUM_ARGS },
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    { name: 'real-data', testDir: 'e2e/real-data', timeout: 1_200_000 },
    ...getScreenshotVariants().map(({ name, language, width }) => ({
      name,
      testDir: 'e2e/screenshots',
      testMatch: '*.screens.ts',
      use: { ...getPhoneOptions(language, width), deviceScaleFactor: 2 },
    })),
  ],
});
