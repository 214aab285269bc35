import { once } from 'node:events';

import { WebSocket } from 'ws';

import { createMemoryApi } from '../../dev/api/memoryApi';
import type { MatchdayAdmin } from '../../dev/api/types';
import { runServerCommand } from '../../dev/stack/server';
import { startTestStack } from '../../dev/stack/testStack';

/** One implementation of the API, with no data. */
export interface Backend {
  admin: MatchdayAdmin;
  fetch(path: string, init: RequestInit): Promise<Response>;
  takeSignInCode(email: string): Promise<string>;
  /** The connection lasts until `stop`. */
  connectLiveSocket(onMessage: (text: string) => void): Promise<void>;
  changeSyncEpoch(): Promise<void>;
  stop(): Promise<void>;
}

async function startMemoryBackend(): Promise<Backend> {
  const api = createMemoryApi();
  return {
    admin: api.admin,
    fetch: (path, init) => api.fetch(new Request(`http://api.example.com${path}`, init)),
    takeSignInCode: async (email) => api.accounts.getLastCode(email),
    async connectLiveSocket(onMessage) {
      api.connectLiveSocket(onMessage);
    },
    changeSyncEpoch: async () => api.changeSyncEpoch(),
    stop: async () => {},
  };
}

async function startServerBackend(): Promise<Backend> {
  const stack = await startTestStack({ SIGN_IN_CODES_PER_IP_PER_HOUR: '1000' });
  return {
    admin: stack.admin,
    fetch: (path, init) => fetch(stack.apiUrl + path, init),
    takeSignInCode: stack.inbox.takeSignInCode,
    async connectLiveSocket(onMessage) {
      const socket = new WebSocket(`${stack.apiUrl}/v1/live`);
      socket.on('message', (data) => onMessage(String(data)));
      await once(socket, 'open');
    },
    async changeSyncEpoch() {
      await runServerCommand(stack.databaseUrl, ['rotate-sync-epoch']);
    },
    stop: stack.stop,
  };
}

/** The table for `describe.each`. */
export const BACKENDS = [
  ['in-memory API', startMemoryBackend],
  ['server', startServerBackend],
] as const;
