import type { ServerEvent } from '../api/generated/types.gen';
import { zServerEvent } from '../api/generated/zod.gen';
import { parseJson } from '../parseJson';

/** Events may have been missed between a `disconnected` message and the next `ready`. */
export type NotifierMessage = ServerEvent | { type: 'disconnected' };

type NotifierCredentials = {
  getAccessToken: () => string | undefined;
  refreshAccessToken: () => Promise<void>;
};

export type Notifier = {
  /** Connects, and reconnects after every failure, until the returned function is called. */
  register: (credentials: NotifierCredentials) => () => void;
  /** Returns the unsubscribe function. */
  onMessage: (listener: (message: NotifierMessage) => void) => () => void;
};

const UNAUTHORIZED_CLOSE_CODE = 4401;
const CONNECT_TIMEOUT_MS = 15_000;
// The server sends a heartbeat every 25 s. A half-open socket fires no close event.
const HEARTBEAT_TIMEOUT_MS = 35_000;
const MIN_BACKOFF_MS = 1_000;
const MAX_BACKOFF_MS = 30_000;

/** The jitter keeps all phones from reconnecting at once after a server restart. */
function getBackoffMs(failureCount: number): number {
  return Math.min(MIN_BACKOFF_MS * 2 ** failureCount, MAX_BACKOFF_MS) * (0.5 + Math.random() / 2);
}

function maintainConnection(
  url: string,
  credentials: NotifierCredentials,
  emit: (message: NotifierMessage) => void,
): () => void {
  let socket: WebSocket;
  let timer: ReturnType<typeof setTimeout>;
  let failureCount = 0;
  let isStopped = false;

  function replaceTimer(callback: () => void, delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function closeSocket(): void {
    clearTimeout(timer);
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  }

  async function reconnect(closeCode?: number): Promise<void> {
    closeSocket();
    emit({ type: 'disconnected' });
    if (closeCode === UNAUTHORIZED_CLOSE_CODE) {
      // A refused refresh ends the session, which stops this loop. Other failures recur on the next attempt.
      await credentials.refreshAccessToken().catch(() => undefined);
    }
    if (!isStopped) {
      replaceTimer(connect, getBackoffMs(failureCount));
      failureCount += 1;
    }
  }

  function handleFrame(frame: MessageEvent<string>): void {
    replaceTimer(() => void reconnect(), HEARTBEAT_TIMEOUT_MS);
    // A newer server may send event types that this version does not support.
    const event = parseJson(frame.data, zServerEvent);
    if (event?.type === 'ready') {
      failureCount = 0;
    }
    if (event) {
      emit(event);
    }
  }

  function connect(): void {
    socket = new WebSocket(url);
    socket.onopen = () => socket.send(JSON.stringify({ accessToken: credentials.getAccessToken() }));
    socket.onmessage = handleFrame;
    socket.onclose = (event) => void reconnect(event.code);
    replaceTimer(() => void reconnect(), CONNECT_TIMEOUT_MS);
  }

  connect();
  return () => {
    isStopped = true;
    closeSocket();
  };
}

export function createWebSocketNotifier(apiUrl: string): Notifier {
  const url = `${apiUrl.replace(/^http/, 'ws')}/events`;
  const listeners = new Set<(message: NotifierMessage) => void>();
  return {
    register: (credentials) =>
      maintainConnection(url, credentials, (message) => listeners.forEach((listener) => listener(message))),
    onMessage(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
