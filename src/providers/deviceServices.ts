import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import * as Clipboard from 'expo-clipboard';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import * as SecureStore from 'expo-secure-store';
import { openBrowserAsync } from 'expo-web-browser';
import { AppState, Share } from 'react-native';

import { createNativePushGateway } from '@/features/notifications/nativePushGateway';
import type { BooleanSignal, Services, Socket, SocketHandlers } from '@/shared/services/types';

function readConfigValue(name: string): string | null {
  const value: unknown = Constants.expoConfig?.extra?.[name];
  return typeof value === 'string' && value !== '' ? value : null;
}

export function readApiUrl(): string {
  const apiUrl = readConfigValue('apiUrl');
  if (apiUrl === null) throw new Error('QUINCE_API_URL was not set when the app was built');
  return apiUrl.replace(/\/+$/, '');
}

function openSocket(url: string, handlers: SocketHandlers): Socket {
  const socket = new WebSocket(url);
  socket.onopen = () => handlers.onOpen();
  socket.onmessage = (event) => handlers.onMessage(String(event.data));
  socket.onclose = () => handlers.onClose();
  return socket;
}

function createNetworkSignal(apiUrl: string): BooleanSignal {
  // NetInfo's default probe goes to a third party.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/healthz`,
    reachabilityTest: async (response) => response.ok,
  });
  return {
    subscribe: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  };
}

const foreground: BooleanSignal = {
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      // iOS reports 'inactive' during a system prompt or the app switcher, with the app in view.
      if (state !== 'inactive') listener(state === 'active');
    });
    return () => subscription.remove();
  },
};

export function createDeviceServices(apiUrl: string): Services {
  return {
    apiUrl,
    fetch: (request) => fetch(request),
    openSocket,
    storage: AsyncStorage,
    secureStorage: {
      getItem: (key) => SecureStore.getItemAsync(key),
      setItem: (key, value) => SecureStore.setItemAsync(key, value),
      removeItem: (key) => SecureStore.deleteItemAsync(key),
    },
    network: createNetworkSignal(apiUrl),
    foreground,
    push: createNativePushGateway(),
    async share(message) {
      const { action } = await Share.share({ message });
      return action === Share.sharedAction ? 'shared' : 'dismissed';
    },
    clipboard: {
      getText: () => Clipboard.getStringAsync(),
      async setText(text) {
        await Clipboard.setStringAsync(text);
      },
    },
    async openBrowser(url) {
      await openBrowserAsync(url);
    },
    createId: randomUUID,
    deviceLocale: getLocales()[0].languageTag,
    appVersion: Constants.expoConfig?.version ?? '',
    operatorUrlTemplate: readConfigValue('operatorUrlTemplate'),
    privacyPolicyUrl: readConfigValue('privacyPolicyUrl'),
  };
}
