import { isApiError } from '@/api/errors';
import { getList, type ShoppingList } from '@/api/generated';
import type { Write } from '@/domain/lists/writes';

import { coalesceByKey } from './coalesce';
import type { Snapshot, SyncStore } from './state';
import type { SendRequest } from './transport';

const NOT_MODIFIED_STATUS = 304;

export interface SnapshotLoader {
  /** Fetches the list. Never rejects: a failure is recorded in `listErrors`. */
  refreshList(listId: string): Promise<void>;
  /** Stores the list that `request`, such as an analysis or a join, returns. */
  storeListFrom(request: () => Promise<ShoppingList>): Promise<ShoppingList>;
}

interface SnapshotLoaderOptions {
  store: SyncStore;
  sendRequest: SendRequest;
  onListChanged(listId: string): void;
}

export function createSnapshotLoader(options: SnapshotLoaderOptions): SnapshotLoader {
  const { store, sendRequest, onListChanged } = options;

  // Only a request sent after a write was acknowledged is certain to reflect that write.
  function getAcknowledgedWrites(): Set<Write> {
    return new Set(store.getState().writes.filter((write) => write.isAcknowledged));
  }

  function removeWrites(listId: string, includedWrites: Set<Write>): Write[] {
    const { writes } = store.getState();
    const rest = writes.filter((write) => write.listId !== listId || !includedWrites.has(write));
    return rest.length === writes.length ? writes : rest;
  }

  /** `received` is undefined if the list has not been modified. */
  function storeSnapshot(listId: string, received: Snapshot | undefined, included: Set<Write>) {
    const { snapshots, listErrors } = store.getState();
    const storedVersion = snapshots[listId]?.list.version;
    const isCurrent = received !== undefined && received.list.version >= (storedVersion ?? 0);
    store.setState({
      snapshots: isCurrent ? { ...snapshots, [listId]: received } : snapshots,
      listErrors: listErrors[listId] ? { ...listErrors, [listId]: undefined } : listErrors,
      writes: removeWrites(listId, included),
    });
    if (isCurrent && received.list.version !== storedVersion) {
      onListChanged(listId);
    }
  }

  function removeList(listId: string, includedWrites: Set<Write>): void {
    const { snapshots, summaries } = store.getState();
    const { [listId]: removedSnapshot, ...otherSnapshots } = snapshots;
    store.setState({
      snapshots: otherSnapshots,
      summaries: summaries && summaries.filter((summary) => summary.id !== listId),
      writes: removeWrites(listId, includedWrites),
    });
    if (removedSnapshot) {
      onListChanged(listId);
    }
  }

  async function fetchList(listId: string): Promise<void> {
    const { isRestored, writes, snapshots } = store.getState();
    const isAwaitingCreation = writes.some(
      (write) => write.listId === listId && write.type === 'createList' && !write.isAcknowledged,
    );
    if (!isRestored || isAwaitingCreation) {
      return;
    }
    const includedWrites = getAcknowledgedWrites();
    const etag = snapshots[listId]?.etag;
    try {
      const { data, headers } = await sendRequest((client) =>
        getList({ client, path: { listId }, headers: etag ? { 'If-None-Match': etag } : {} }),
      );
      storeSnapshot(listId, { list: data, etag: headers.etag ?? null }, includedWrites);
    } catch (error) {
      if (isApiError(error) && error.status === NOT_MODIFIED_STATUS) {
        storeSnapshot(listId, undefined, includedWrites);
        return;
      }
      store.setState(({ listErrors }) => ({ listErrors: { ...listErrors, [listId]: error } }));
      if (isApiError(error, 'notFound')) {
        removeList(listId, includedWrites);
      }
    }
  }

  async function storeListFrom(request: () => Promise<ShoppingList>): Promise<ShoppingList> {
    const includedWrites = getAcknowledgedWrites();
    const list = await request();
    storeSnapshot(list.id, { list, etag: null }, includedWrites);
    return list;
  }

  return { refreshList: coalesceByKey(fetchList), storeListFrom };
}
