import { requireOptionalNativeModule } from 'expo';
import { Linking } from 'react-native';
import * as v from 'valibot';

import type { PushGateway, PushPermission } from '@/shared/services/pushGateway';

/** docs/release.md holds the contract for whoever writes the module. */
interface NativePushModule {
  requestPermission(): Promise<PushPermission>;
  getDeviceToken(): Promise<string>;
  addListener(eventName: 'onMessage', listener: (event: unknown) => void): { remove(): void };
}

const messageSchema = v.object({
  title: v.string(),
  body: v.string(),
  matchdayId: v.fallback(v.nullable(v.pipe(v.string(), v.regex(/^\d{4}-\d{2}-\d{1,2}$/))), null),
  wasOpened: v.boolean(),
});

/** Returns null where the build has no `QuincePush` module. */
export function createNativePushGateway(): PushGateway | null {
  const nativeModule = requireOptionalNativeModule<NativePushModule>('QuincePush');
  if (!nativeModule) return null;

  return {
    requestPermission: () => nativeModule.requestPermission(),
    getDeviceToken: () => nativeModule.getDeviceToken(),
    onMessage(handler) {
      const subscription = nativeModule.addListener('onMessage', (event) => {
        const result = v.safeParse(messageSchema, event);
        if (result.success) handler(result.output);
      });
      return () => subscription.remove();
    },
    openSettings: () => Linking.openSettings(),
  };
}
