import { createInstance, type i18n } from 'i18next';

import { en } from './en';
import { es } from './es';
import type { Language } from './languages';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: 'en',
    defaultNS: 'common',
    resources: { en, es },
    initAsync: false,
    // Translations are rendered as text, never as HTML.
    interpolation: { escapeValue: false },
  });
  return instance;
}
