import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';

export const LOOPBACK_HOST = '127.0.0.1';

export interface HttpService {
  /** The loopback origin, with no trailing slash. */
  url: string;
  port: number;
  server: Server;
  close(): Promise<void>;
}

/** Port 0 takes a free port. */
export async function startHttpService(
  listener: RequestListener,
  { host = LOOPBACK_HOST, port = 0 } = {},
): Promise<HttpService> {
  const server = createServer(listener).listen(port, host);
  await once(server, 'listening');
  const address = server.address() as AddressInfo;
  return {
    url: `http://${LOOPBACK_HOST}:${address.port}`,
    port: address.port,
    server,
    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}

/** Returns `preferredPort` if it is free on `host`, and otherwise any free port. */
export async function findFreePort(preferredPort = 0, host = LOOPBACK_HOST): Promise<number> {
  const startProbe = (port: number): Promise<HttpService> =>
    startHttpService(() => {}, { host, port });
  const probe = await startProbe(preferredPort).catch(() => startProbe(0));
  await probe.close();
  return probe.port;
}
