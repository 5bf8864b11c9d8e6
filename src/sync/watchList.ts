import type { ListSocketHandlers, Unsubscribe } from '@/services/types';

import { getBackoffDelayMs } from './backoff';

const POLL_INTERVAL_MS = 3_000;
const SESSION_ENDED_CLOSE_CODE = 4401;
const ACCESS_LOST_CLOSE_CODE = 4404;

interface WatchOptions {
  refreshList(): void;
  openSocket(handlers: ListSocketHandlers): Unsubscribe;
}

/** Fetches a list now, every 3 seconds, and whenever its socket announces a change. */
export function watchList({ refreshList, openSocket }: WatchOptions): Unsubscribe {
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  const handlers: ListSocketHandlers = {
    onChange: () => {
      failureCount = 0;
      refreshList();
    },
    onClose: (code) => {
      if (code === SESSION_ENDED_CLOSE_CODE || code === ACCESS_LOST_CLOSE_CODE) {
        // The fetch's 401 or 404 signs the user out or closes the list.
        refreshList();
      } else {
        reconnectTimer = setTimeout(reconnect, getBackoffDelayMs(failureCount++));
      }
    },
  };

  function reconnect(): void {
    closeSocket = openSocket(handlers);
  }

  let closeSocket = openSocket(handlers);
  const pollTimer = setInterval(refreshList, POLL_INTERVAL_MS);
  refreshList();

  return () => {
    clearInterval(pollTimer);
    clearTimeout(reconnectTimer);
    closeSocket();
  };
}
