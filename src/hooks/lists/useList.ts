import { useEffect } from 'react';

import { isApiError } from '@/api/errors';
import type { ListView } from '@/domain/lists/views';
import { useServices } from '@/services/context';
import { useSessionStore } from '@/stores/session';
import { watchList } from '@/sync/watchList';

import { useIsForeground } from '../useIsForeground';
import { useIsOnline } from '../useIsOnline';
import { useListSync, useSyncState } from './useListSync';

interface ListResult {
  /** Defined when `status` is `ready`. An unchanged item keeps its identity between renders. */
  list: ListView | undefined;
  /** `unavailable`: the list was deleted, or the user is no longer a member. */
  status: 'loading' | 'error' | 'unavailable' | 'ready';
  error: unknown;
  /** The device is offline or the server does not answer. */
  isOffline: boolean;
  /** Never rejects. */
  refresh(): Promise<void>;
}

function getMissingStatus(error: unknown): ListResult['status'] {
  if (isApiError(error, 'notFound')) {
    return 'unavailable';
  }
  return error ? 'error' : 'loading';
}

/** Returns a list from the device with its pending writes applied, and fetches it once. */
export function useList(listId: string): ListResult {
  const sync = useListSync();
  const list = useSyncState((state) => sync.selectList(state, listId));
  const isRestored = useSyncState((state) => state.isRestored);
  const error = useSyncState((state) => (list ? undefined : state.listErrors[listId]));
  const isUnreachable = useSyncState((state) =>
    isApiError(state.listErrors[listId], 'offline', 'timeout'),
  );
  const isOnline = useIsOnline();

  useEffect(() => {
    if (isRestored) {
      void sync.refreshList(listId);
    }
  }, [sync, listId, isRestored]);

  return {
    list,
    status: list ? 'ready' : getMissingStatus(error),
    error,
    isOffline: !isOnline || isUnreachable,
    refresh: () => sync.refreshList(listId),
  };
}

/** Like useList, and follows the list by socket and polling while the app is in the foreground. */
export function useLiveList(listId: string): ListResult {
  const result = useList(listId);
  const sync = useListSync();
  const { api, listSocket } = useServices();
  const token = useSessionStore((session) => session.token);
  const isOnServer = useSyncState((state) => state.snapshots[listId] !== undefined);
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const isWatching = isOnline && isForeground && result.status !== 'unavailable';

  useEffect(() => {
    if (isWatching && token) {
      return watchList({
        refreshList: () => void sync.refreshList(listId),
        openSocket: (handlers) =>
          isOnServer
            ? listSocket.open({ baseUrl: api.baseUrl, listId, token }, handlers)
            : () => {},
      });
    }
  }, [sync, api, listSocket, listId, token, isWatching, isOnServer]);

  return result;
}
