import type { BrowserContextOptions } from '@playwright/test';

import type { Language } from '@/shared/i18n/languages';

const LOCALES = { en: 'en-GB', es: 'es-ES' };

/** Screen heights less the system bars, which the browser does not draw. */
const HEIGHT_BY_WIDTH: Record<number, number> = { 320: 548, 390: 763, 430: 839 };

export function getPhoneOptions(language: Language = 'en', width = 390): BrowserContextOptions {
  return {
    viewport: { width, height: HEIGHT_BY_WIDTH[width] ?? 2 * width },
    isMobile: true,
    hasTouch: true,
    locale: LOCALES[language],
    timezoneId: 'Europe/Madrid',
    colorScheme: 'dark',
  };
}
