import type { MatchdayStore } from './matchdayStore';

/** What the subjects of the in-memory API share. */
export interface ApiContext {
  /** The server's clock, in milliseconds since the Unix epoch. */
  getTime(): number;
  getSyncEpoch(): string;
  /** Simulates the step that follows a database restore. */
  changeSyncEpoch(): void;
  matchdays: MatchdayStore;
  /** Takes the place of the sign-in e-mail. */
  sendSignInCode(email: string, code: string): void;
}
