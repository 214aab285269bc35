import { type PropsWithChildren, type ReactElement, useEffect, useState } from 'react';

import { useApi } from '@/shared/api/context';
import { useServices } from '@/shared/services/context';
import { useSessionManager } from '@/state/session';
import { useSetting } from '@/state/settings';

import { type Notifications, NotificationsContext } from './context';
import { IncomingMessages } from './IncomingMessages';
import { createInstallationSync } from './installationSync';
import { InstallationUpdates } from './InstallationUpdates';
import { loadPreferencesStore } from './preferences';

export function NotificationsProvider({ children }: PropsWithChildren): ReactElement {
  const { push, storage, secureStorage, createId } = useServices();
  const api = useApi();
  const sessionManager = useSessionManager();
  // The routes that a message opens exist only after the tutorial.
  const isOnboarded = useSetting('tutorialSeen');
  const [notifications, setNotifications] = useState<Notifications | null>(null);

  useEffect(() => {
    if (!push) return;
    const dependencies = { api, push, sessionManager, secureStorage, createId };
    void loadPreferencesStore(storage).then((preferencesStore) => {
      const installationSync = createInstallationSync(dependencies);
      setNotifications({ push, preferencesStore, installationSync });
    });
  }, [api, push, sessionManager, storage, secureStorage, createId]);

  return (
    <NotificationsContext value={notifications}>
      {children}
      {notifications && <InstallationUpdates {...notifications} />}
      {notifications && isOnboarded && <IncomingMessages push={notifications.push} />}
    </NotificationsContext>
  );
}
