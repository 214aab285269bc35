import { LANGUAGES, type Language } from '@/shared/i18n/languages';

export interface ScreenshotOptions {
  languages: readonly Language[];
  widths: number[];
  fontScale: number;
  /** Makes the viewport as tall as the content that scrolls. */
  isFullHeight: boolean;
}

export const DEFAULT_SCREENSHOT_OPTIONS: ScreenshotOptions = {
  languages: LANGUAGES,
  widths: [320, 430],
  fontScale: 1,
  isFullHeight: false,
};

/** `npm run screenshots` passes its options to Playwright's workers through the environment. */
export function getScreenshotOptions(): ScreenshotOptions {
  const json = process.env.QUINCE_SCREENSHOT_OPTIONS;
  return json ? JSON.parse(json) : DEFAULT_SCREENSHOT_OPTIONS;
}

export function getScreenshotVariants(): { name: string; language: Language; width: number }[] {
  const { languages, widths } = getScreenshotOptions();
  return languages.flatMap((language) =>
    widths.map((width) => ({ name: `screens-${language}-${width}`, language, width })),
  );
}
