import { useEffect } from 'react';

import type { ListOverview } from '@/domain/lists/views';

import { useIsForeground } from '../useIsForeground';
import { useIsOnline } from '../useIsOnline';
import { useListSync, useSyncState } from './useListSync';

const POLL_INTERVAL_MS = 10_000;

interface ListsResult {
  /** Most recently changed first. */
  lists: ListOverview[];
  /** `loading` and `error` apply only while there is nothing to show. */
  status: 'loading' | 'error' | 'ready';
  error: unknown;
  /** Sends the queue and fetches the lists. Never rejects. */
  refresh(): Promise<void>;
}

/** Returns the user's lists from the device. Pass `isPolling` while the Lists tab is in view. */
export function useLists({ isPolling = false } = {}): ListsResult {
  const sync = useListSync();
  const lists = useSyncState(sync.selectOverviews);
  const hasSummaries = useSyncState((state) => state.summaries !== null);
  const error = useSyncState((state) => state.summariesError);
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (isPolling && isOnline && isForeground) {
      void sync.refreshLists();
      const timer = setInterval(sync.refreshLists, POLL_INTERVAL_MS);
      return () => clearInterval(timer);
    }
  }, [sync, isPolling, isOnline, isForeground]);

  const emptyStatus = error ? 'error' : 'loading';
  const status = hasSummaries || lists.length > 0 ? 'ready' : emptyStatus;
  return { lists, status, error, refresh: sync.synchronise };
}
