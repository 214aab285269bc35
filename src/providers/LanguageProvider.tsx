import { type PropsWithChildren, type ReactElement, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';

import { createI18n } from '@/shared/i18n/createI18n';
import { createFormatters, FormattersContext } from '@/shared/i18n/formatters';
import { getFormatLocale } from '@/shared/i18n/languages';
import { useServices } from '@/shared/services/context';
import { useLanguage } from '@/state/settings';

export function LanguageProvider({ children }: PropsWithChildren): ReactElement {
  const language = useLanguage();
  const locale = getFormatLocale(language, useServices().deviceLocale);
  const i18n = useMemo(() => createI18n(language), [language]);
  const formatters = useMemo(() => createFormatters(locale), [locale]);

  return (
    <I18nextProvider i18n={i18n}>
      <FormattersContext value={formatters}>{children}</FormattersContext>
    </I18nextProvider>
  );
}
