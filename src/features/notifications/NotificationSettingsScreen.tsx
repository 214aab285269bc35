import { type ReactElement, use } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/shared/components/feedback/EmptyState';
import { StackHeader } from '@/shared/components/layout/Header';
import { Screen } from '@/shared/components/layout/Screen';
import { ScreenContent } from '@/shared/components/layout/ScreenContent';
import { Text } from '@/shared/components/ui/Text';
import { useServices } from '@/shared/services/context';

import { NotificationsContext } from './context';
import { PreferenceSections } from './PreferenceSections';
import { PermissionBanner, SyncBanner } from './StatusBanners';

export function NotificationSettingsScreen(): ReactElement {
  const { t } = useTranslation('notifications');
  const isAvailable = useServices().push !== null;
  const notifications = use(NotificationsContext);

  return (
    <Screen>
      <StackHeader title={t('title')} subtitle={isAvailable ? t('subtitle') : undefined} />
      <ScreenContent>
        {!isAvailable && (
          <EmptyState
            icon="notifications-off-outline"
            tone="muted"
            title={t('unavailable.title')}
            message={t('unavailable.message')}
          />
        )}
        {notifications && (
          <>
            <PermissionBanner push={notifications.push} />
            <SyncBanner scheduler={notifications.installationSync.scheduler} />
            <PreferenceSections store={notifications.preferencesStore} />
            <Text size="xs" tone="muted" className="px-0.5">
              {t('correctionsNote')}
            </Text>
          </>
        )}
      </ScreenContent>
    </Screen>
  );
}
