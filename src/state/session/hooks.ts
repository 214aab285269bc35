import { useStore } from 'zustand';

import { createRequiredContext } from '@/shared/createRequiredContext';

import type { SessionManager, SessionState } from './SessionManager';

export const [SessionContext, useSessionManager] =
  createRequiredContext<SessionManager>('SessionContext');

export function useSession(): SessionState {
  return useStore(useSessionManager().store);
}
