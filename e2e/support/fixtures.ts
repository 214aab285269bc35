/* eslint no-empty-pattern: ['error', { allowObjectPatternsAsParameters: true }] -- Playwright reads a fixture's dependencies from this pattern */
import { test as baseTest } from '@playwright/test';

import { getDefaultLanguage } from '@/shared/i18n/languages';

import { startRelay, type Relay } from '../../dev/push/relay';
import type { AdminClient } from '../../dev/stack/adminClient';
import { startTestStack, type TestStack } from '../../dev/stack/testStack';
import { AppPage } from './AppPage';
import { startWebServer } from './webServer';

export { expect } from '@playwright/test';

interface TestFixtures {
  relay: Relay;
  /** The test's own server, empty database and SMTP inbox. */
  stack: TestStack;
  admin: AdminClient;
  app: AppPage;
}

export const test = baseTest.extend<TestFixtures, { webUrl: string }>({
  webUrl: [
    async ({}, provide) => {
      const webServer = await startWebServer();
      await provide(webServer.url);
      await webServer.close();
    },
    { scope: 'worker' },
  ],

  relay: async ({}, provide) => {
    const relay = await startRelay();
    await provide(relay);
    await relay.close();
  },

  stack: async ({ relay }, provide, testInfo) => {
    const stack = await startTestStack({ PUSH_RELAY_URL: relay.url, RUST_LOG: 'warn' });
    await provide(stack);
    const log = stack.server.getLog();
    if (log && testInfo.status !== testInfo.expectedStatus) {
      await testInfo.attach('server log', { body: log });
    }
    await stack.stop();
  },

  admin: ({ stack }, provide) => provide(stack.admin),

  app: async ({ page, locale, webUrl, stack, relay }, provide) => {
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    const addresses = { apiUrl: stack.apiUrl, relayUrl: relay.url };
    await provide(
      await AppPage.create(page, getDefaultLanguage(locale ?? 'en'), webUrl, addresses),
    );
    if (pageErrors[0]) throw pageErrors[0];
  },
});
