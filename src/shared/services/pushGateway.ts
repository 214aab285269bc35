export interface PushMessage {
  title: string;
  body: string;
  matchdayId: string | null;
  /** True when the user opened the notification; false when it arrived in the foreground. */
  wasOpened: boolean;
}

export interface PushGateway {
  requestPermission(): Promise<'granted' | 'denied'>;
  getDeviceToken(): Promise<string>;
  /** Returns a function that removes the handler. */
  onMessage(handler: (message: PushMessage) => void): () => void;
  openSettings(): Promise<void>;
}
