export { type AuthHeaders, requestCode } from './authApi';
export { SessionContext, useSession, useSessionManager } from './hooks';
export type { Session } from './Session';
export { SessionManager, type SessionState } from './SessionManager';
export type { Account } from './storedSession';
