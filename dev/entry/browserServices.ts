import type { Services } from '@/shared/services/types';

import type { Notice } from './DevNotice';

const SECURE_KEY_PREFIX = 'dev:secure:';

function createUuid(): ReturnType<Crypto['randomUUID']> {
  const createHex = (length: number): string =>
    Array.from(crypto.getRandomValues(new Uint8Array(length)), (byte) =>
      (byte % 16).toString(16),
    ).join('');
  return `${createHex(8)}-${createHex(4)}-4${createHex(3)}-8${createHex(3)}-${createHex(12)}`;
}

/** Stand-ins for the services that a browser lacks. */
export function createBrowserServices(
  showNotice: (notice: Notice) => void,
): Pick<Services, 'secureStorage' | 'share'> {
  // Browsers omit it on plain HTTP unless the host is localhost.
  crypto.randomUUID ??= createUuid;

  return {
    secureStorage: {
      getItem: async (key) => localStorage.getItem(SECURE_KEY_PREFIX + key),
      setItem: async (key, value) => localStorage.setItem(SECURE_KEY_PREFIX + key, value),
      removeItem: async (key) => localStorage.removeItem(SECURE_KEY_PREFIX + key),
    },
    async share(message) {
      showNotice({ title: 'Share sheet', text: message });
      return 'shared';
    },
  };
}
