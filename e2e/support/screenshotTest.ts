import path from 'node:path';

import type { Page } from '@playwright/test';

import { PROJECT_DIRECTORY } from '../../dev/stack/directories';
import { test as baseTest } from './fixtures';
import { getScreenshotOptions } from './screenshotOptions';

export { expect } from './fixtures';

/** Longer than a sheet's or a screen's transition, which JavaScript drives. */
const TRANSITION_MS = 500;

/** Approximates the system's font scale, which a browser lacks. Icons keep their size. */
function scaleFonts(page: Page, fontScale: number): Promise<void> {
  return page.evaluate((scale) => {
    const texts = [...document.querySelectorAll<HTMLElement>('[dir=auto], span, input, textarea')]
      .filter((element) => !element.dataset.isScaled && !element.closest('[role=tablist]'))
      .map((element) => {
        const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
        const isInherited = element.parentElement?.dataset.isScaled && element.tagName === 'SPAN';
        return { element, fontSize, lineHeight, isFixed: isInherited || /icons/i.test(fontFamily) };
      });
    for (const { element, fontSize, lineHeight, isFixed } of texts) {
      if (isFixed) continue;
      element.dataset.isScaled = 'true';
      element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
      if (lineHeight !== 'normal') element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    }
  }, fontScale);
}

function measureScrollOverflow(page: Page): Promise<number> {
  return page.evaluate(() =>
    Math.max(
      0,
      ...[...document.querySelectorAll('div')]
        .filter((element) => getComputedStyle(element).overflowY === 'auto')
        .filter((element) => !element.closest('[aria-hidden=true]'))
        .map((element) => element.scrollHeight - element.clientHeight),
    ),
  );
}

export const test = baseTest.extend<{ capture: (name: string) => Promise<void> }>({
  /** Saves screenshots/NAME.LANGUAGE-WIDTH.png. */
  capture: async ({ app, page, viewport }, provide) => {
    if (!viewport) throw new Error('the project sets no viewport');
    const { fontScale, isFullHeight } = getScreenshotOptions();
    const suffix = `${fontScale === 1 ? '' : `-x${fontScale}`}${isFullHeight ? '-full' : ''}`;

    await provide(async (name) => {
      await page.waitForTimeout(TRANSITION_MS);
      await page.evaluate(() => document.fonts.ready);
      if (fontScale !== 1) await scaleFonts(page, fontScale);
      if (isFullHeight) {
        const height = viewport.height + (await measureScrollOverflow(page));
        await page.setViewportSize({ ...viewport, height });
      }
      if (fontScale !== 1 || isFullHeight) await page.waitForTimeout(TRANSITION_MS);

      const file = `${name}.${app.language}-${viewport.width}${suffix}.png`;
      await page.screenshot({ path: path.join(PROJECT_DIRECTORY, 'screenshots', file) });
      await page.setViewportSize(viewport);
    });
  },
});
