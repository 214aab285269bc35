import { Platform } from 'react-native';

import { createDeviceServices } from '@/providers/deviceServices';
import type { PushPermission } from '@/shared/services/pushGateway';
import type { Services } from '@/shared/services/types';

import { createDevPushGateway } from '../push/devPushGateway';
import { createBrowserServices } from './browserServices';
import { createDemoServices } from './demoServices';
import type { Notice } from './DevNotice';
import { getServerAddresses } from './serverAddresses';

declare global {
  /** Set by the browser tests. `unavailable` stands for a build with no push module. */
  var quincePushState: PushPermission | 'unavailable' | undefined;
}

/** Never contacted: the in-memory API answers every request of the demo. */
const DEMO_API_URL = 'http://localhost';

export function createDevServices(showNotice: (notice: Notice) => void): Services {
  const addresses = getServerAddresses();
  const pushState = globalThis.quincePushState;
  return {
    ...createDeviceServices(addresses?.apiUrl ?? DEMO_API_URL),
    ...(Platform.OS === 'web' && createBrowserServices(showNotice)),
    ...(addresses === null && createDemoServices(showNotice)),
    push:
      pushState === 'unavailable'
        ? null
        : createDevPushGateway(addresses?.relayUrl ?? null, pushState),
  };
}
