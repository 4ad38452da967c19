/** Listens on `WS /sync/events`, whose messages say only that there is something to pull. */
import type { Unsubscribe } from '@/lib/services/device';
import type { Transport } from '@/lib/services/transport';

import { getBackoffDelayMs } from './backoff';

/** The server's close codes are 4000 plus an HTTP status. */
const MIN_APPLICATION_CLOSE_CODE = 4000;

interface LiveUpdateOptions {
  transport: Transport;
  getAccessToken(): string | null;
  onSyncNeeded(): void;
}

export function subscribeToLiveUpdates({
  transport,
  getAccessToken,
  onSyncNeeded,
}: LiveUpdateOptions): Unsubscribe {
  let closeSocket: (() => void) | undefined;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function openSocket(): void {
    if (getAccessToken() === null) return;
    const socket = transport.openWebSocket(`${transport.baseUrl.replace(/^http/, 'ws')}/sync/events`);
    socket.onopen = () => socket.send(JSON.stringify({ accessToken: getAccessToken() }));
    socket.onmessage = () => {
      failureCount = 0;
      onSyncNeeded();
    };
    socket.onclose = ({ code }) => {
      // A sync refreshes a refused token, or learns that the account was deleted.
      if (code >= MIN_APPLICATION_CLOSE_CODE) onSyncNeeded();
      failureCount += 1;
      reconnectTimer = setTimeout(openSocket, getBackoffDelayMs(failureCount));
    };
    closeSocket = () => {
      socket.onopen = null;
      socket.onmessage = null;
      socket.onclose = null;
      socket.close();
    };
  }

  openSocket();
  return () => {
    clearTimeout(reconnectTimer);
    closeSocket?.();
  };
}
