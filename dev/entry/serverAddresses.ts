import Constants from 'expo-constants';

export interface ServerAddresses {
  apiUrl: string;
  relayUrl: string;
}

declare global {
  /** Set by the browser tests, each of which has a server of its own. */
  var quinceServerAddresses: ServerAddresses | undefined;
}

/** Returns null when no server runs, as in `npm run dev:demo`. */
export function getServerAddresses(): ServerAddresses | null {
  if (globalThis.quinceServerAddresses) return globalThis.quinceServerAddresses;
  const apiPort = process.env.EXPO_PUBLIC_API_PORT;
  if (!apiPort) return null;

  // The server runs on the machine that served the bundle, which a phone knows by another name.
  const host = Constants.expoConfig?.hostUri?.split(':')[0] ?? location.hostname;
  return {
    apiUrl: `http://${host}:${apiPort}`,
    relayUrl: `http://${host}:${process.env.EXPO_PUBLIC_RELAY_PORT}`,
  };
}
