import type { IncomingMessage, ServerResponse } from 'node:http';
import { json } from 'node:stream/consumers';

import * as v from 'valibot';
import { WebSocketServer, type WebSocket } from 'ws';

import { startHttpService } from '../stack/http';
import { DEVICE_PATH_PREFIX, pushRequestSchema, type DeviceFrame } from './protocol';

export interface RelayOptions {
  host?: string;
  port?: number;
  /** Called for each device token of each accepted notification. */
  onPush?: (deviceToken: string, frame: DeviceFrame) => void;
}

export interface Relay {
  /** The value of the server's `PUSH_RELAY_URL`. */
  url: string;
  close(): Promise<void>;
}

function sendJson(response: ServerResponse, status: number, body: object): void {
  response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
}

/** A stand-in for gorush that delivers to `createDevPushGateway` over a WebSocket. */
export async function startRelay({ onPush, ...address }: RelayOptions = {}): Promise<Relay> {
  const socketsByToken = new Map<string, WebSocket>();
  // Like APNs, the relay keeps only the last message for a device that is offline.
  const undeliveredFrames = new Map<string, DeviceFrame>();

  function deliverFrame(deviceToken: string, frame: DeviceFrame): void {
    const socket = socketsByToken.get(deviceToken);
    if (socket) socket.send(JSON.stringify(frame));
    else undeliveredFrames.set(deviceToken, frame);
  }

  async function handleRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
    if (request.method !== 'POST' || request.url !== '/api/push') {
      return sendJson(response, 404, { code: 404, message: 'only POST /api/push is supported' });
    }
    const result = v.safeParse(pushRequestSchema, await json(request).catch(() => null));
    if (!result.success) {
      return sendJson(response, 400, { code: 400, message: v.summarize(result.issues) });
    }
    let tokenCount = 0;
    for (const { tokens, title, message, data } of result.output.notifications) {
      const frame = { title, body: message, data };
      for (const token of tokens) {
        deliverFrame(token, frame);
        onPush?.(token, frame);
      }
      tokenCount += tokens.length;
    }
    sendJson(response, 200, { success: 'ok', counts: tokenCount, logs: [] });
  }

  function connectDevice(socket: WebSocket, request: IncomingMessage): void {
    const deviceToken = (request.url ?? '').slice(DEVICE_PATH_PREFIX.length);
    socketsByToken.set(deviceToken, socket);
    socket.on('error', () => socket.terminate());
    socket.on('close', () => {
      if (socketsByToken.get(deviceToken) === socket) socketsByToken.delete(deviceToken);
    });
    const frame = undeliveredFrames.get(deviceToken);
    undeliveredFrames.delete(deviceToken);
    if (frame) deliverFrame(deviceToken, frame);
  }

  const { url, server, close } = await startHttpService(handleRequest, address);
  const socketServer = new WebSocketServer({ server }).on('connection', connectDevice);

  return {
    url,
    async close() {
      for (const socket of socketServer.clients) socket.terminate();
      await close();
    },
  };
}
