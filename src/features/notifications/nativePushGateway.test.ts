import { requireOptionalNativeModule } from 'expo';
import { Linking } from 'react-native';

import { createNativePushGateway } from './nativePushGateway';

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  requireOptionalNativeModule: jest.fn(),
}));

const MESSAGE = { title: 'Title', body: 'Body', matchdayId: '2026-27-23', wasOpened: true };

function setUpGateway() {
  const listeners = new Set();
  requireOptionalNativeModule.mockReturnValue({
    requestPermission: async () => 'denied',
    getDeviceToken: async () => 'native-token',
    addListener(_eventName, listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  });
  const gateway = createNativePushGateway();
  const handler = jest.fn();
  const unsubscribe = gateway.onMessage(handler);
  const emitEvent = (event) => listeners.forEach((listener) => listener(event));
  return { gateway, handler, unsubscribe, emitEvent };
}

test('returns null in a build without the module', () => {
  requireOptionalNativeModule.mockReturnValue(null);
  expect(createNativePushGateway()).toBeNull();
  expect(requireOptionalNativeModule).toHaveBeenCalledWith('QuincePush');
});

test("reports the module's permission and token", async () => {
  const { gateway } = setUpGateway();
  expect(await gateway.requestPermission()).toBe('denied');
  expect(await gateway.getDeviceToken()).toBe('native-token');
});

test('delivers messages until the handler is removed', () => {
  const { handler, unsubscribe, emitEvent } = setUpGateway();
  emitEvent(MESSAGE);
  unsubscribe();
  emitEvent(MESSAGE);
  expect(handler.mock.calls).toEqual([[MESSAGE]]);
});

test.each([undefined, 23, '../account'])('reads the matchday id %p as none', (matchdayId) => {
  const { handler, emitEvent } = setUpGateway();
  emitEvent({ ...MESSAGE, matchdayId });
  expect(handler).toHaveBeenCalledWith({ ...MESSAGE, matchdayId: null });
});

test('ignores an event that is not a message', () => {
  const { handler, emitEvent } = setUpGateway();
  emitEvent({ title: null });
  expect(handler).not.toHaveBeenCalled();
});

test("opens the system's settings", async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await setUpGateway().gateway.openSettings();
  expect(openSettings).toHaveBeenCalled();
});
