import type { Client } from '@/api/generated/client';
import type { Author } from '@/domain/lists/placeholders';
import type { KeyValueStorage, Unsubscribe } from '@/services/types';

import { readState, selectSnapshotsToKeep, writeStateChanges } from './persistence';
import { createSelectors } from './selectors';
import { createSnapshotLoader } from './snapshots';
import { addNotice, createSyncStore } from './state';
import { createSummaryLoader } from './summaries';
import { createTransport } from './transport';
import { createWriteQueue } from './writeQueue';

interface ListSyncOptions {
  client: Client;
  /** Storage for one user. */
  storage: KeyValueStorage;
  getAuthor(): Author;
  createUuid(): string;
  /** Returns the device's time in milliseconds since the epoch. */
  getTime(): number;
  /** Called when the server's copy of a list is seen to have changed. */
  onListChanged(listId: string): void;
}

export type ListSync = ReturnType<typeof createListSync>;

/** Creates one user's list snapshots and write queue. See docs/synchronisation.md. */
export function createListSync(options: ListSyncOptions) {
  const { client, storage, getAuthor, createUuid, getTime, onListChanged } = options;
  const store = createSyncStore();
  let isRunning = false;
  let restoration: Promise<boolean> | undefined;
  let stopPersisting: Unsubscribe | undefined;

  const sendRequest = createTransport({ store, client, getTime, isRunning: () => isRunning });
  const { refreshList, storeListFrom } = createSnapshotLoader({
    store,
    sendRequest,
    onListChanged,
  });
  const refreshLists = createSummaryLoader({ store, sendRequest, refreshList });
  const queue = createWriteQueue({
    store,
    sendRequest,
    createUuid,
    getTime,
    onWritesSent: (listIds) => listIds.forEach((listId) => void refreshList(listId)),
  });

  /** Loads the stored state, and returns whether storage can be read. */
  async function restoreState(): Promise<boolean> {
    try {
      const stored = await readState(storage);
      const earlyWrites = store.getState().writes;
      const writes = earlyWrites.length > 0 ? [...stored.writes, ...earlyWrites] : stored.writes;
      const snapshots = selectSnapshotsToKeep(stored);
      store.setState({ ...stored, snapshots, writes, isRestored: true });
      writeStateChanges(storage, store.getState(), stored).catch(reportStorageFailure);
      return true;
    } catch {
      store.setState({ isRestored: true });
      reportStorageFailure();
      return false;
    }
  }

  function reportStorageFailure(): void {
    addNotice(store, { type: 'storageFailed' });
  }

  /** Sends the queue, then fetches whatever has changed. Never rejects. */
  async function synchronise(): Promise<void> {
    await Promise.allSettled([queue.flush(), refreshLists()]);
  }

  /** Fetches every list on the device, for changes that leave a list's version as it is. */
  async function refreshCachedLists(): Promise<void> {
    await Promise.all(Object.keys(store.getState().snapshots).map(refreshList));
  }

  /** Resolves once the stored state is loaded, without waiting for the network. */
  async function start(): Promise<void> {
    isRunning = true;
    restoration ??= restoreState();
    // After a failed read, storing anything would overwrite the unsent writes on disk.
    if ((await restoration) && isRunning) {
      stopPersisting ??= store.subscribe((state, previous) => {
        writeStateChanges(storage, state, previous).catch(reportStorageFailure);
      });
    }
    void synchronise();
  }

  /** Ends all requests and storage operations. Unsent writes stay in storage. */
  function stop(): void {
    isRunning = false;
    queue.cancelRetry();
    stopPersisting?.();
    stopPersisting = undefined;
  }

  return {
    store,
    start,
    stop,
    synchronise,
    createUuid,
    enqueue: queue.enqueue,
    flush: queue.flush,
    refreshList,
    refreshLists,
    refreshCachedLists,
    storeListFrom,
    ...createSelectors(getAuthor),
  };
}
