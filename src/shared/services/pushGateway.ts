export type PushPermission = 'granted' | 'denied';

export interface PushMessage {
  title: string;
  body: string;
  matchdayId: string | null;
  /** True when the user opened the notification; false when it arrived in the foreground. */
  wasOpened: boolean;
}

export interface PushGateway {
  /** Prompts a user who has never been asked, and otherwise reports the current answer. */
  requestPermission(): Promise<PushPermission>;
  /** Never prompts. */
  getDeviceToken(): Promise<string>;
  /** Returns a function that removes the handler. */
  onMessage(handler: (message: PushMessage) => void): () => void;
  openSettings(): Promise<void>;
}
