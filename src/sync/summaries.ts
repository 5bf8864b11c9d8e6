import { isApiError } from '@/api/errors';
import { getLists, type ListSummary } from '@/api/generated';

import { coalesceByKey } from './coalesce';
import type { SyncState, SyncStore } from './state';
import type { SendRequest } from './transport';

/** This many of the most recent lists are downloaded in full, so that they open offline. */
const PREFETCHED_LIST_COUNT = 20;

interface SummaryLoaderOptions {
  store: SyncStore;
  sendRequest: SendRequest;
  refreshList(listId: string): Promise<void>;
}

async function fetchAllSummaries(sendRequest: SendRequest): Promise<ListSummary[]> {
  const summaries: ListSummary[] = [];
  let cursor: string | undefined;
  do {
    const { data } = await sendRequest((client) => getLists({ client, query: { cursor } }));
    summaries.push(...data.lists);
    cursor = data.nextCursor ?? undefined;
  } while (cursor);
  return summaries;
}

function getOutdatedListIds({ snapshots, writes }: SyncState, summaries: ListSummary[]) {
  const listedIds = new Set(summaries.map((summary) => summary.id));
  const changedIds = summaries
    .filter(({ id }, index) => index < PREFETCHED_LIST_COUNT || snapshots[id])
    .filter(({ id, version }) => version > (snapshots[id]?.list.version ?? -1))
    .map(({ id }) => id);
  // The summaries may predate a list, so only the list's own 404 removes its snapshot.
  const unlistedIds = Object.keys(snapshots).filter((id) => !listedIds.has(id));
  const writtenIds = writes.filter((write) => write.isAcknowledged).map((write) => write.listId);
  return new Set([...writtenIds, ...changedIds, ...unlistedIds]);
}

/** Returns a function that fetches the summaries, then each outdated list. It never rejects. */
export function createSummaryLoader(options: SummaryLoaderOptions): () => Promise<void> {
  const { store, sendRequest, refreshList } = options;

  const refreshSummaries = coalesceByKey(async () => {
    if (!store.getState().isRestored) {
      return;
    }
    try {
      const summaries = await fetchAllSummaries(sendRequest);
      store.setState(({ listErrors }) => ({
        // The response may predate a list's deletion.
        summaries: summaries.filter(({ id }) => !isApiError(listErrors[id], 'notFound')),
        summariesError: null,
      }));
      await Promise.all([...getOutdatedListIds(store.getState(), summaries)].map(refreshList));
    } catch (error) {
      store.setState({ summariesError: error });
    }
  });
  return () => refreshSummaries('summaries');
}
