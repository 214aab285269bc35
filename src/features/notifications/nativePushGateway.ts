import type { PushGateway } from '@/shared/services/pushGateway';

export function createNativePushGateway(): PushGateway | null {
  return null;
}
