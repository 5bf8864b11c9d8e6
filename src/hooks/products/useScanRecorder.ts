import { useQueryClient } from '@tanstack/react-query';

import { isApiError } from '@/api/errors';
import { createScan, type Product } from '@/api/generated';
import { callApi } from '@/api/request';
import { useServices } from '@/services/context';

import { productKeys } from './queryKeys';
import { useAddProductToList } from './useAddProductToList';
import { usePendingScanQueue, type PendingScan } from './usePendingScans';

export type ScanOutcome =
  | { status: 'found'; product: Product }
  | { status: 'notFound'; barcode: string }
  /** The server did not answer. The scan is queued. */
  | { status: 'queued'; scan: PendingScan; error: unknown };

export interface ScanRecorder {
  /** Looks the product up, adds it to the history and, if `scan.listId` is set, to that list. */
  recordScan(scan: PendingScan): Promise<ScanOutcome>;
  retryScan(scan: PendingScan): Promise<ScanOutcome>;
  /** Sends the queued scans in order, and stops at the first that gets no answer. */
  flushScans(): Promise<void>;
}

export function useScanRecorder(): ScanRecorder {
  const queryClient = useQueryClient();
  const queue = usePendingScanQueue();
  const addProductToList = useAddProductToList();

  async function sendScan(scan: PendingScan): Promise<ScanOutcome> {
    try {
      const { product } = await callApi(createScan({ body: scan.input }));
      queryClient.setQueryData(productKeys.getDetailKey(product.id), product);
      void queryClient.invalidateQueries({ queryKey: productKeys.allScans });
      return { status: 'found', product };
    } catch (error) {
      return isApiError(error, 'notFound', 'rejected')
        ? { status: 'notFound', barcode: scan.input.barcode ?? '' }
        : { status: 'queued', scan, error };
    }
  }

  async function recordScan(scan: PendingScan): Promise<ScanOutcome> {
    // The server's clock dates a scan that it receives at once; a queued one needs the device's.
    const scannedAt = scan.input.scannedAt ?? new Date().toISOString();
    const outcome = await sendScan(scan);
    if (outcome.status === 'queued') {
      const queuedScan = { ...scan, input: { ...scan.input, scannedAt } };
      await queue.add(queuedScan);
      return { ...outcome, scan: queuedScan };
    }
    if (outcome.status === 'found' && scan.listId) addProductToList(scan.listId, outcome.product);
    return outcome;
  }

  // Whichever of retryScan and flushScans removes a scan from the queue adds it to its list.
  async function retryScan(scan: PendingScan): Promise<ScanOutcome> {
    const wasQueued = await queue.remove(scan.input.id);
    return recordScan(wasQueued ? scan : { input: scan.input });
  }

  async function flushScans(): Promise<void> {
    for (const scan of (await queue.list()).filter(({ isNotFound }) => !isNotFound)) {
      const outcome = await sendScan(scan);
      if (outcome.status === 'queued') return;
      if (outcome.status === 'notFound') {
        await (outcome.barcode ? queue.markNotFound(scan.input.id) : queue.remove(scan.input.id));
      } else if ((await queue.remove(scan.input.id)) && scan.listId) {
        addProductToList(scan.listId, outcome.product);
      }
    }
  }

  return { recordScan, retryScan, flushScans };
}

/** Returns a function that adds an opened search result to the history, in the background. */
export function useRecordSearchResult(): (productId: string) => void {
  const { ids, crashReporter } = useServices();
  const { recordScan } = useScanRecorder();
  return (productId) => {
    const input = { id: ids.createUuid(), source: 'search' as const, productId };
    recordScan({ input }).catch(crashReporter.reportError);
  };
}
