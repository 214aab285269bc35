import type { PushGateway } from './pushGateway';

export type Unsubscribe = () => void;

/** The part of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(entries: [string, string][]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

export type SecureStorage = Pick<KeyValueStorage, 'getItem' | 'setItem' | 'removeItem'>;

export interface SocketHandlers {
  onOpen(): void;
  onMessage(text: string): void;
  /** Also called when the connection could not be opened. */
  onClose(): void;
}

export interface Socket {
  close(): void;
}

export interface BooleanSignal {
  subscribe(listener: (value: boolean) => void): Unsubscribe;
}

export type ShareOutcome = 'shared' | 'dismissed';

/** Everything that the app takes from the platform. An entry point builds it. */
export interface Services {
  /** The server's origin, without a trailing slash. */
  apiUrl: string;
  fetch(request: Request): Promise<Response>;
  openSocket(url: string, handlers: SocketHandlers): Socket;
  storage: KeyValueStorage;
  secureStorage: SecureStorage;
  /** True when the system reports a connection. It may report none while the server answers. */
  network: BooleanSignal;
  /** True when the app comes to the foreground, false when it leaves it. */
  foreground: BooleanSignal;
  /** Null where the build has no push module. */
  push: PushGateway | null;
  share(message: string): Promise<ShareOutcome>;
  clipboard: { getText(): Promise<string>; setText(text: string): Promise<void> };
  openBrowser(url: string): Promise<void>;
  /** Returns a random UUID. */
  createId(): string;
  /** A BCP 47 tag such as `es-ES`. */
  deviceLocale: string;
  appVersion: string;
  operatorUrlTemplate: string | null;
  privacyPolicyUrl: string | null;
}
