import { randomUUID } from 'expo-crypto';
import * as v from 'valibot';

import type { PushGateway, PushMessage, PushPermission } from '@/shared/services/pushGateway';

import { DEVICE_PATH_PREFIX, deviceFrameSchema } from './protocol';

const RECONNECT_DELAY_MS = 1000;

/** Returns the function that disconnects. */
function connectToRelay(socketUrl: string, handler: (message: PushMessage) => void): () => void {
  let socket: WebSocket;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

  function openSocket(): void {
    socket = new WebSocket(socketUrl);
    socket.onmessage = (event) => {
      const { title, body, data } = v.parse(deviceFrameSchema, JSON.parse(String(event.data)));
      handler({ title, body, matchdayId: data.matchdayId ?? null, wasOpened: false });
    };
    socket.onclose = () => {
      reconnectTimer = setTimeout(openSocket, RECONNECT_DELAY_MS);
    };
  }

  openSocket();
  return () => {
    clearTimeout(reconnectTimer);
    socket.onclose = null;
    socket.close();
  };
}

/** Receives from the stand-in relay at `relayUrl`. With null, no message ever arrives. */
export function createDevPushGateway(
  relayUrl: string | null,
  initialPermission: PushPermission = 'granted',
): PushGateway {
  const deviceToken = `dev-${randomUUID()}`;
  let permission = initialPermission;
  return {
    requestPermission: async () => permission,
    getDeviceToken: async () => deviceToken,
    onMessage(handler) {
      if (relayUrl === null) return () => {};
      const socketUrl = `${relayUrl.replace(/^http/, 'ws')}${DEVICE_PATH_PREFIX}${deviceToken}`;
      return connectToRelay(socketUrl, handler);
    },
    // Stands for a user who allows notifications in the system's settings.
    async openSettings() {
      permission = 'granted';
    },
  };
}
