import { useMutation, useQueryClient, type InfiniteData } from '@tanstack/react-query';

import {
  clearScans,
  createScan,
  deleteScan,
  type ScanPage,
  type ScanRecord,
} from '@/api/generated';
import { callApi } from '@/api/request';

import { productKeys } from './queryKeys';
import { usePendingScanQueue } from './usePendingScans';

/** Deletes, restores and clears scans. A deletion shows at once and is rolled back if it fails. */
export function useScanRemoval() {
  const queryClient = useQueryClient();
  const queue = usePendingScanQueue();
  const histories = { queryKey: productKeys.allHistories };
  const refetchScans = (): void =>
    void queryClient.invalidateQueries({ queryKey: productKeys.allScans });

  function removeCachedScans(isRemoved: (scan: ScanRecord) => boolean): void {
    queryClient.setQueriesData<InfiniteData<ScanPage>>(
      histories,
      (data) =>
        data && {
          ...data,
          pages: data.pages.map((page) => ({
            ...page,
            scans: page.scans.filter((scan) => !isRemoved(scan)),
          })),
        },
    );
  }

  const deletion = useMutation({
    mutationFn: (scans: ScanRecord[]) =>
      Promise.all(scans.map(({ id }) => callApi(deleteScan({ path: { scanId: id } })))),
    onMutate: async (scans) => {
      await queryClient.cancelQueries(histories);
      const previousHistories = queryClient.getQueriesData(histories);
      removeCachedScans((cached) => scans.some(({ id }) => id === cached.id));
      return previousHistories;
    },
    onError: (_error, _scans, previousHistories) =>
      previousHistories?.forEach(([key, data]) => queryClient.setQueryData(key, data)),
    onSettled: refetchScans,
  });

  const restoration = useMutation({
    mutationFn: (scans: ScanRecord[]) =>
      Promise.all(
        scans.map(({ id, productId, source, scannedAt }) =>
          callApi(createScan({ body: { id, productId, source, scannedAt } })),
        ),
      ),
    onSettled: refetchScans,
  });

  const clearing = useMutation({
    mutationFn: async () => {
      await callApi(clearScans());
      await queue.clear();
    },
    onSuccess: () => removeCachedScans(() => true),
    onSettled: refetchScans,
  });

  return {
    deleteScans: deletion.mutateAsync,
    restoreScans: restoration.mutateAsync,
    clearHistory: clearing.mutateAsync,
    isClearing: clearing.isPending,
  };
}
