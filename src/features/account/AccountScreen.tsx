import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSync } from '@/features/sync/useSync';
import { TabHeader } from '@/shared/components/layout/Header';
import { Screen } from '@/shared/components/layout/Screen';
import { ScreenContent } from '@/shared/components/layout/ScreenContent';
import { Section } from '@/shared/components/layout/Section';
import { RowCard } from '@/shared/components/ui/Card';
import { ListRow } from '@/shared/components/ui/ListRow';
import { ResponsiblePlay } from '@/shared/components/ui/ResponsiblePlay';
import { Text } from '@/shared/components/ui/Text';
import { useServices } from '@/shared/services/context';
import { useOpenPage } from '@/shared/services/useOpenPage';
import { useSession } from '@/state/session';
import { useIsAdult } from '@/state/settings';

import { AgeRow } from './AgeRow';
import { DeleteAccountRow } from './DeleteAccountRow';
import { LanguageRow } from './LanguageRow';
import { ProfileCard } from './ProfileCard';
import { SignOutRow } from './SignOutRow';
import { SyncSection } from './SyncSection';

export function AccountScreen(): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const navigation = useNavigation();
  const { appVersion, privacyPolicyUrl } = useServices();
  const openPage = useOpenPage();
  const { account } = useSession();
  const isAdult = useIsAdult();
  const { retry } = useSync();

  return (
    <Screen>
      <TabHeader title={t('common:tabs.account')} />
      {/* The key scrolls back to the profile card when the session changes. */}
      <ScreenContent key={account?.id} onRefresh={retry}>
        <ProfileCard />
        {account && isAdult && <SyncSection />}

        <Section title={t('sections.settings')}>
          <RowCard>
            <ListRow
              icon="notifications-outline"
              title={t('notifications')}
              onPress={() => navigation.navigate('NotificationSettings')}
            />
            <LanguageRow />
            <AgeRow />
          </RowCard>
        </Section>

        <Section title={t('sections.about')}>
          <RowCard>
            <ListRow
              icon="school-outline"
              tone="secondary"
              title={t('tutorial')}
              onPress={() => navigation.navigate('Tutorial')}
            />
            {privacyPolicyUrl !== null && (
              <ListRow
                icon="lock-closed-outline"
                tone="secondary"
                title={t('privacyPolicy')}
                onPress={() => void openPage(privacyPolicyUrl)}
              />
            )}
            <ListRow
              icon="information-circle-outline"
              tone="muted"
              title={t('version')}
              value={appVersion}
            />
          </RowCard>
        </Section>

        {account && (
          <Section title={t('sections.account')}>
            <RowCard>
              <SignOutRow />
              <DeleteAccountRow account={account} />
            </RowCard>
          </Section>
        )}

        <View className="gap-2 px-2 pt-3">
          <Text size="xs" tone="muted" className="text-center">
            {t('common:officialCompanion')}
          </Text>
          <ResponsiblePlay />
        </View>
      </ScreenContent>
    </Screen>
  );
}
