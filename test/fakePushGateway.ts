export const DEVICE_TOKEN = 'fake-device-token';

const TEXTS = {
  jackpot: { title: 'Matchday 23 jackpot', body: 'The jackpot is €2,400,000.' },
  finalResult: { title: 'Full time: Sevilla 1-0 Betis', body: 'Matchday 23 · Match 1 · Sign 1' },
  scrutiny: { title: 'Matchday 23 scrutiny', body: '14 hits: 4 winners' },
  prizes: { title: 'Matchday 23 prizes', body: '14 hits: 4 winners of €108,412.50' },
};

/** A `PushGateway` whose permission and token a test can change, and whose messages it emits. */
export function createFakePushGateway({ permission = 'granted' } = {}) {
  const handlers = new Set();
  // Like the native module, it keeps an opened message until there is a handler.
  let launchMessage = null;

  const gateway = {
    permission,
    deviceToken: DEVICE_TOKEN,
    requestPermission: jest.fn(async () => gateway.permission),
    getDeviceToken: jest.fn(async () => gateway.deviceToken),
    openSettings: jest.fn(async () => {}),
    onMessage(handler) {
      handlers.add(handler);
      if (launchMessage) handler(launchMessage);
      launchMessage = null;
      return () => handlers.delete(handler);
    },

    /** `kind` is `jackpot`, `finalResult`, `scrutiny` or `prizes`. */
    emitMessage(kind, overrides = {}) {
      const message = { ...TEXTS[kind], matchdayId: '2026-27-23', wasOpened: false, ...overrides };
      if (handlers.size === 0 && message.wasOpened) launchMessage = message;
      handlers.forEach((handler) => handler(message));
    },
  };
  return gateway;
}
