import * as v from 'valibot';

import type { Matchday } from '@/shared/api/types';
import type { Services, Socket, Unsubscribe } from '@/shared/services/types';
import { MINUTE_MS, SECOND_MS } from '@/shared/time/clock';

import { matchdaySchema } from './matchdaySchema';

const FIRST_RECONNECT_WINDOW_MS = 5 * SECOND_MS;
const MAX_RECONNECT_WINDOW_MS = MINUTE_MS;

/** A socket that a full server closes at once does not reset the backoff. */
const STABLE_CONNECTION_MS = 10 * SECOND_MS;

const messageSchema = v.pipe(v.string(), v.parseJson(), matchdaySchema);

/** A random point of a doubling window, so that phones do not all return at once after a restart. */
export function getReconnectDelayMs(failureCount: number, random: () => number): number {
  return (
    random() * Math.min(FIRST_RECONNECT_WINDOW_MS * 2 ** failureCount, MAX_RECONNECT_WINDOW_MS)
  );
}

interface LiveHandlers {
  onMatchday(matchday: Matchday): void;
  /** The server sends nothing on connecting, so earlier changes must be fetched. */
  onConnect(): void;
}

/** Keeps a socket to the server open until the returned function is called. */
export function connectLive(
  { apiUrl, openSocket }: Pick<Services, 'apiUrl' | 'openSocket'>,
  { onMatchday, onConnect }: LiveHandlers,
): Unsubscribe {
  let socket: Socket;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isStopped = false;

  function openConnection(): void {
    let openedAt = Infinity;
    socket = openSocket(`${apiUrl.replace(/^http/, 'ws')}/v1/live`, {
      onOpen() {
        openedAt = Date.now();
        onConnect();
      },
      onMessage(text) {
        const result = v.safeParse(messageSchema, text);
        if (result.success) onMatchday(result.output);
      },
      onClose() {
        if (isStopped) return;
        if (Date.now() - openedAt >= STABLE_CONNECTION_MS) failureCount = 0;
        reconnectTimer = setTimeout(openConnection, getReconnectDelayMs(failureCount, Math.random));
        failureCount += 1;
      },
    });
  }

  openConnection();
  return () => {
    isStopped = true;
    clearTimeout(reconnectTimer);
    socket.close();
  };
}
