import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useIsOffline } from '@/shared/api/useIsOffline';
import { Banner } from '@/shared/components/feedback/Banner';
import { useToast } from '@/shared/components/feedback/Toast';
import { useServices } from '@/shared/services/context';
import type { PushGateway, PushPermission } from '@/shared/services/pushGateway';

import type { InstallationSync } from './installationSync';

/** Asks on mount and on each return to the app. Null until the system has answered. */
function usePermission(push: PushGateway): PushPermission | null {
  const { foreground } = useServices();
  const [permission, setPermission] = useState<PushPermission | null>(null);
  useEffect(() => {
    // After a failed request, the system's settings are also where the user can resolve it.
    const checkPermission = (): void =>
      void push.requestPermission().then(setPermission, () => setPermission('denied'));
    checkPermission();
    return foreground.subscribe((isActive) => isActive && checkPermission());
  }, [push, foreground]);
  return permission;
}

export function PermissionBanner({ push }: { push: PushGateway }): ReactElement | null {
  const { t } = useTranslation('notifications');
  const showToast = useToast();
  if (usePermission(push) !== 'denied') return null;

  const openSettings = (): void =>
    void push
      .openSettings()
      .catch(() => showToast({ message: t('denied.openFailure'), tone: 'error' }));
  return (
    <Banner
      tone="warning"
      icon="notifications-off-outline"
      title={t('denied.title')}
      message={t('denied.message')}
      action={{ label: t('denied.action'), onPress: openSettings }}
    />
  );
}

export function SyncBanner({
  scheduler,
}: Pick<InstallationSync, 'scheduler'>): ReactElement | null {
  const { t } = useTranslation('notifications');
  const status = useStore(scheduler.store, (state) => state.status);
  const isOffline = useIsOffline();

  if (isOffline) {
    return (
      <Banner
        tone="warning"
        icon="cloud-offline-outline"
        title={t('offline.title')}
        message={t('offline.message')}
      />
    );
  }
  if (status === 'idle' || status === 'syncing') return null;
  return (
    <Banner
      tone="error"
      icon="alert-circle-outline"
      title={t('failure.title')}
      message={t('failure.message')}
      action={{ label: t('failure.action'), onPress: () => void scheduler.run() }}
    />
  );
}
