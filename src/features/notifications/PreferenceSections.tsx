import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Section } from '@/shared/components/layout/Section';
import { RowCard } from '@/shared/components/ui/Card';
import type { IconName } from '@/shared/components/ui/Icon';
import { SwitchRow } from '@/shared/components/ui/ListRow';
import { playSelectionHaptic } from '@/shared/haptics';
import { useIsAdult } from '@/state/settings';

import type { Preferences, PreferencesStore } from './preferences';

const ICONS: Record<keyof Preferences, IconName> = {
  jackpot: 'sparkles-outline',
  closingReminder: 'alarm-outline',
  finals: 'football-outline',
  scrutiny: 'people-outline',
  prizes: 'trophy-outline',
  onlyMine: 'ticket-outline',
};

interface PreferenceRowProps {
  store: PreferencesStore;
  name: keyof Preferences;
}

function PreferenceRow({ store, name }: PreferenceRowProps): ReactElement {
  const { t } = useTranslation('notifications');
  const isOn = useStore(store, (preferences) => preferences[name]);
  return (
    <SwitchRow
      icon={ICONS[name]}
      tone={name === 'onlyMine' ? 'secondary' : 'primary'}
      title={t(`preferences.${name}.title`)}
      description={t(`preferences.${name}.description`)}
      isOn={isOn}
      onChange={(value) => {
        playSelectionHaptic();
        store.setState({ [name]: value });
      }}
    />
  );
}

export function PreferenceSections({ store }: { store: PreferencesStore }): ReactElement {
  const { t } = useTranslation('notifications');
  const isAdult = useIsAdult();
  return (
    <>
      {isAdult && (
        <Section title={t('sections.beforeClosing')}>
          <RowCard>
            <PreferenceRow store={store} name="jackpot" />
            <PreferenceRow store={store} name="closingReminder" />
          </RowCard>
        </Section>
      )}
      <Section title={t('sections.results')}>
        <RowCard>
          <PreferenceRow store={store} name="finals" />
          <PreferenceRow store={store} name="scrutiny" />
          <PreferenceRow store={store} name="prizes" />
        </RowCard>
      </Section>
      {isAdult && (
        <Section title={t('sections.filter')}>
          <RowCard>
            <PreferenceRow store={store} name="onlyMine" />
          </RowCard>
        </Section>
      )}
    </>
  );
}
