import { randomUUID } from 'node:crypto';
import path from 'node:path';

import type { Locator, Page } from '@playwright/test';
import type { i18n } from 'i18next';

import type { CouponContent } from '@/domain/types';
import { createI18n } from '@/shared/i18n/createI18n';
import type { Language } from '@/shared/i18n/languages';
import { createEntry } from '@/state/coupons/entry';
import { BASE_SEQUENCE, formatEntryKey, GUEST_OWNER } from '@/state/coupons/entryKey';
import { DEFAULT_SETTINGS, SETTINGS_KEY, type Settings } from '@/state/settings';

import type { ServerAddresses } from '../../dev/entry/serverAddresses';
import { WEB_EXPORT_DIRECTORY } from '../../dev/stack/expo';

const SWIPE_STEP_COUNT = 10;
/** A finger that lifts while it moves starts a fling, and Chromium ignores the tap that ends one. */
const SWIPE_REST_MS = 150;

type Tab = 'matchday' | 'coupons' | 'history' | 'account';

/** The app on one phone. */
export class AppPage {
  /** Translates as the app does, in this phone's language. */
  readonly t: i18n['t'];

  private constructor(
    readonly page: Page,
    readonly language: Language,
    private readonly webUrl: string,
    private readonly apiUrl: string,
  ) {
    this.t = createI18n(language).t;
  }

  static async create(
    page: Page,
    language: Language,
    webUrl: string,
    addresses: ServerAddresses,
  ): Promise<AppPage> {
    await page.addInitScript(`globalThis.quinceServerAddresses = ${JSON.stringify(addresses)};`);
    // Any file of the export gives access to the app's storage before the app runs.
    await page.goto(`${webUrl}/metadata.json`);
    return new AppPage(page, language, webUrl, addresses.apiUrl);
  }

  /** Starts the app on whatever its storage holds: a fresh install at first, a restart later. */
  async start(): Promise<void> {
    await this.page.goto(this.webUrl);
  }

  /** Starts the app as an adult who has seen the tutorial, unless `settings` says otherwise. */
  async startOnboarded(settings: Partial<Settings> = {}): Promise<void> {
    const state = { ...DEFAULT_SETTINGS, ageAnswer: 'yes', tutorialSeen: true, ...settings };
    await this.writeStorage([[SETTINGS_KEY, JSON.stringify({ state, version: 0 })]]);
    await this.start();
  }

  /** Stores a guest's coupons for the next start, and returns their ids. */
  async seedCoupons(contents: CouponContent[]): Promise<string[]> {
    const entries = contents.map((content) =>
      createEntry(
        { owner: GUEST_OWNER, id: randomUUID(), sequence: BASE_SEQUENCE, state: 'local' },
        { content },
      ),
    );
    await this.writeStorage(
      entries.map(({ key, value }) => [formatEntryKey(key), JSON.stringify(value)]),
    );
    return entries.map(({ key }) => key.id);
  }

  async writeStorage(items: [key: string, value: string][]): Promise<void> {
    await this.page.evaluate((pairs) => {
      for (const [key, value] of pairs) localStorage.setItem(key, value);
    }, items);
  }

  /** Takes effect at the next start. */
  async setPushState(state: 'granted' | 'denied' | 'unavailable'): Promise<void> {
    await this.page.addInitScript(`globalThis.quincePushState = '${state}';`);
  }

  /** Matches visible text only: the screens below the top one stay in the document. */
  getText(text: string | RegExp): Locator {
    return this.page.getByText(text).filter({ visible: true }).first();
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name }).first();
  }

  async openTab(tab: Tab): Promise<void> {
    await this.page.getByRole('tab', { name: this.t(`tabs.${tab}`) }).tap();
  }

  /** Drags a finger from the centre of `target`; a negative `distanceX` goes left. */
  async swipe(target: Locator, distanceX: number): Promise<void> {
    await target.scrollIntoViewIfNeeded();
    const box = await target.boundingBox();
    if (!box) throw new Error(`${target} is not visible`);
    const start = { x: box.x + box.width / 2, y: box.y + box.height / 2 };

    // While Chromium pans, it delays touch moves and may deliver one during the next swipe.
    const style = await this.page.addStyleTag({ content: '* { touch-action: pan-y; }' });
    const session = await this.page.context().newCDPSession(this.page);
    await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [start] });
    for (let step = 1; step <= SWIPE_STEP_COUNT; step += 1) {
      const point = { ...start, x: start.x + (distanceX * step) / SWIPE_STEP_COUNT };
      await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [point] });
    }
    await this.page.waitForTimeout(SWIPE_REST_MS);
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    await session.detach();
    await style.evaluate((element) => element.parentNode?.removeChild(element));
  }

  /** The app's own files stay available, as those of an installed app do. */
  async setAirplaneMode(isOn: boolean): Promise<void> {
    const pattern = `${this.webUrl}/**`;
    if (isOn) {
      // Chromium treats a page that no server sent as public, and would keep it from loopback.
      await this.page.context().grantPermissions(['local-network-access']);
      await this.page.route(pattern, (route) => {
        const file = new URL(route.request().url()).pathname.slice(1) || 'index.html';
        return route.fulfill({ path: path.join(WEB_EXPORT_DIRECTORY, decodeURIComponent(file)) });
      });
    }
    await this.page.context().setOffline(isOn);
    if (!isOn) await this.page.unroute(pattern);
  }

  /** Makes the API's requests under `pathPrefix` hang or answer 503. Returns the undo function. */
  async interceptRequests(
    outcome: 'hang' | 'fail',
    pathPrefix = '/v1',
  ): Promise<() => Promise<void>> {
    const isIntercepted = (url: URL): boolean => url.href.startsWith(this.apiUrl + pathPrefix);
    await this.page.route(isIntercepted, async (route) => {
      if (outcome === 'fail') await route.fulfill({ status: 503 });
    });
    return () => this.page.unroute(isIntercepted);
  }
}
