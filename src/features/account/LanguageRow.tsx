import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type Settings, useSetting, useUpdateSettings } from '@/state/settings';

import { OptionRow } from './OptionRow';

export function LanguageRow(): ReactElement {
  const { t } = useTranslation('account');
  const updateSettings = useUpdateSettings();
  return (
    <OptionRow<Settings['language']>
      icon="language-outline"
      title={t('language.title')}
      value={useSetting('language')}
      onChange={(language) => updateSettings({ language })}
      options={[
        { value: null, label: t('language.automatic'), description: t('language.automaticHint') },
        // Each language is named in itself, so that it can be found from any other.
        { value: 'es', label: 'Español' },
        { value: 'en', label: 'English' },
      ]}
    />
  );
}
