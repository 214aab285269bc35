export const LANGUAGES = ['en', 'es'] as const;
export type Language = (typeof LANGUAGES)[number];

const DEFAULT_LOCALES: Record<Language, string> = { en: 'en-GB', es: 'es-ES' };

/** Spain's other official languages, whose speakers read Spanish more readily than English. */
const SPANISH_FALLBACK_CODES = ['ca', 'eu', 'gl'];

const getLanguageCode = (locale: string): string => locale.split('-')[0] ?? locale;

export function getDefaultLanguage(deviceLocale: string): Language {
  const code = getLanguageCode(deviceLocale);
  return code === 'es' || SPANISH_FALLBACK_CODES.includes(code) ? 'es' : 'en';
}

/** The device's regional formats where they are in `language`; otherwise that language's default. */
export function getFormatLocale(language: Language, deviceLocale: string): string {
  return getLanguageCode(deviceLocale) === language ? deviceLocale : DEFAULT_LOCALES[language];
}
