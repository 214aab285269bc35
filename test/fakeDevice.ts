import { createMemoryStorage } from './memoryStorage';

let idCount = 0;

/** Ascending, so that coupons saved at one instant of the fake clock are always listed in order. */
function createId() {
  idCount += 1;
  return `00000000-0000-4000-8000-${String(idCount).padStart(12, '0')}`;
}

function createSignal(initialValue) {
  const listeners = new Set();
  const signal = {
    value: initialValue,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit(value) {
      signal.value = value;
      listeners.forEach((listener) => listener(value));
    },
  };
  return signal;
}

/** A phone that talks to the in-memory `api`. Its storage outlives a restart of the app. */
export function createFakeDevice(api, overrides = {}) {
  const closeSocketCallbacks = new Set();
  let clipboardText = '';

  const device = {
    /** False makes requests and sockets fail, whatever `services.network` reports. */
    isServerReachable: true,
    /** False leaves polling as the only source of updates. */
    hasSocket: true,
    /** `METHOD /path` of every request that was attempted. */
    requests: [],
    /** Replace it to delay, fail or lose a response. */
    handleRequest: (request) => api.fetch(request),
    getOpenSocketCount: () => closeSocketCallbacks.size,

    setAirplaneMode(isOn) {
      device.isServerReachable = !isOn;
      if (isOn) closeSocketCallbacks.forEach((closeSocket) => closeSocket());
      device.services.network.emit(!isOn);
    },

    services: {
      apiUrl: 'http://api.test',
      async fetch(request) {
        device.requests.push(`${request.method} ${new URL(request.url).pathname}`);
        if (!device.isServerReachable) throw new TypeError('Network request failed');
        return device.handleRequest(request);
      },
      openSocket(_url, handlers) {
        if (!device.isServerReachable || !device.hasSocket) {
          void Promise.resolve().then(handlers.onClose);
          return { close() {} };
        }
        const disconnect = api.connectLiveSocket(handlers.onMessage);
        const close = () => {
          disconnect();
          if (closeSocketCallbacks.delete(close)) handlers.onClose();
        };
        closeSocketCallbacks.add(close);
        void Promise.resolve().then(handlers.onOpen);
        return { close };
      },
      storage: createMemoryStorage(),
      secureStorage: createMemoryStorage(),
      network: createSignal(true),
      foreground: createSignal(true),
      push: null,
      share: jest.fn(async () => 'shared'),
      clipboard: {
        getText: async () => clipboardText,
        async setText(text) {
          clipboardText = text;
        },
      },
      openBrowser: jest.fn(async () => {}),
      createId,
      deviceLocale: 'en-GB',
      appVersion: '1.0.0',
      operatorUrlTemplate: null,
      privacyPolicyUrl: null,
      ...overrides,
    },
  };

  // NetInfo reports the current state to each new listener.
  const { network } = device.services;
  const subscribe = network.subscribe;
  network.subscribe = (listener) => {
    listener(network.value);
    return subscribe(listener);
  };
  return device;
}
