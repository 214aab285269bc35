import { Platform } from 'react-native';

import type { ApiClient } from '@/shared/api/client';
import { SyncScheduler } from '@/shared/api/SyncScheduler';
import type { PushGateway } from '@/shared/services/pushGateway';
import type { Services } from '@/shared/services/types';
import type { SessionManager } from '@/state/session';

import { deleteInstallation, type InstallationInput, putInstallation } from './api';
import { countEnabledTopics } from './preferences';

/** The id is the installation's secret. It is stored for as long as the server may hold it. */
const INSTALLATION_ID_KEY = 'quince.v1.installation';

export type InstallationSettings = Omit<InstallationInput, 'deviceToken' | 'platform'>;

export interface InstallationSync {
  scheduler: SyncScheduler;
  /** `accountId` is null for a guest. */
  update(settings: InstallationSettings, accountId: string | null): void;
}

interface Dependencies extends Pick<Services, 'secureStorage' | 'createId'> {
  api: ApiClient;
  push: PushGateway;
  sessionManager: SessionManager;
}

/**
 * Brings the server's installation up to the latest settings. The first run of each launch always
 * sends them, which covers a change made offline before a restart, and a restored server.
 */
export function createInstallationSync(dependencies: Dependencies): InstallationSync {
  const { api, push, sessionManager, secureStorage, createId } = dependencies;
  let target: { settings: InstallationSettings; accountId: string | null } | null = null;
  /** Null while the server's copy is unknown, as it is after a request without a response. */
  let acknowledgedJson: string | null = null;

  async function getOrCreateId(): Promise<string> {
    const storedId = await secureStorage.getItem(INSTALLATION_ID_KEY);
    if (storedId !== null) return storedId;
    const id = createId();
    await secureStorage.setItem(INSTALLATION_ID_KEY, id);
    return id;
  }

  async function registerInstallation(
    settings: InstallationSettings,
    accountId: string | null,
  ): Promise<void> {
    const body: InstallationInput = {
      ...settings,
      deviceToken: await push.getDeviceToken(),
      platform: Platform.OS === 'ios' ? 'ios' : 'android',
    };
    const json = JSON.stringify([accountId, body]);
    if (json === acknowledgedJson) return;

    acknowledgedJson = null;
    const id = await getOrCreateId();
    await sessionManager.authorize((headers) => putInstallation(api, id, body, headers));
    acknowledgedJson = json;
  }

  async function unregisterInstallation(): Promise<void> {
    acknowledgedJson = null;
    const id = await secureStorage.getItem(INSTALLATION_ID_KEY);
    if (id === null) return;
    await deleteInstallation(api, id);
    await secureStorage.removeItem(INSTALLATION_ID_KEY);
  }

  const scheduler = new SyncScheduler(async () => {
    if (!target) return;
    // With every toggle off, the server keeps nothing about this phone.
    if (countEnabledTopics(target.settings.preferences) === 0) return unregisterInstallation();
    return registerInstallation(target.settings, target.accountId);
  });

  return {
    scheduler,
    update(settings, accountId) {
      target = { settings, accountId };
      void scheduler.run();
    },
  };
}
