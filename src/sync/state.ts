import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ListSummary, ShoppingList } from '@/api/generated';
import type { Write } from '@/domain/lists/writes';

export interface Snapshot {
  list: ShoppingList;
  etag: string | null;
}

export type SyncNotice =
  { type: 'writeRejected'; write: Write; error: unknown } | { type: 'storageFailed' };

export interface SyncState {
  isRestored: boolean;
  /** The last result of GET /lists; null before the first. */
  summaries: ListSummary[] | null;
  summariesError: unknown;
  snapshots: Partial<Record<string, Snapshot>>;
  /** The error of each list's last fetch, by list id. */
  listErrors: Partial<Record<string, unknown>>;
  writes: Write[];
  /** The last attempt to send a write failed. */
  isStalled: boolean;
  /** The server's clock minus the device's clock. */
  clockOffsetMs: number;
  /** Events that the user has not been told about yet. */
  notices: SyncNotice[];
}

export type SyncStore = StoreApi<SyncState>;

export function createSyncStore(): SyncStore {
  return createStore<SyncState>(() => ({
    isRestored: false,
    summaries: null,
    summariesError: null,
    snapshots: {},
    listErrors: {},
    writes: [],
    isStalled: false,
    clockOffsetMs: 0,
    notices: [],
  }));
}

export function addNotice(store: SyncStore, notice: SyncNotice): void {
  store.setState(({ notices }) => ({ notices: [...notices, notice] }));
}
