import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type Settings, useSetting, useUpdateSettings } from '@/state/settings';

import { OptionRow } from './OptionRow';

export function AgeRow(): ReactElement {
  const { t } = useTranslation('account');
  const updateSettings = useUpdateSettings();
  return (
    <OptionRow<Settings['ageAnswer']>
      icon="shield-checkmark-outline"
      title={t('age.title')}
      value={useSetting('ageAnswer')}
      onChange={(ageAnswer) => updateSettings({ ageAnswer })}
      options={[
        { value: 'yes', label: t('age.yes'), description: t('age.yesHint') },
        { value: 'no', label: t('age.no'), description: t('age.noHint') },
      ]}
    />
  );
}
