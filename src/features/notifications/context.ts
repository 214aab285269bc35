import { createContext } from 'react';

import type { PushGateway } from '@/shared/services/pushGateway';

import type { InstallationSync } from './installationSync';
import type { PreferencesStore } from './preferences';

export interface Notifications {
  push: PushGateway;
  preferencesStore: PreferencesStore;
  installationSync: InstallationSync;
}

/** Null where the build has no push module, and until the preferences have been read. */
export const NotificationsContext = createContext<Notifications | null>(null);
