import { useInfiniteQuery, useMutation, useQueryClient } from '@tanstack/react-query';
import { z } from 'zod';

import { isApiError } from '@/api/errors';
import {
  deletePurchase,
  exportPurchases,
  listPurchasedSwaps,
  listPurchases,
} from '@/api/generated';
import { zProgressSwapPage, zPurchasePage } from '@/api/generated/zod.gen';
import { callApi } from '@/api/request';
import type { ProgressFilter } from '@/domain/progress/filter';
import { useServices } from '@/services/context';

import { useListSync } from '../lists/useListSync';

const BYTE_ORDER_MARK = '\uFEFF';

export function usePurchasedSwaps(filter: ProgressFilter) {
  return useInfiniteQuery({
    queryKey: ['progress', 'swaps', filter],
    queryFn: ({ pageParam, signal }) =>
      callApi(listPurchasedSwaps({ query: { ...filter, cursor: pageParam || undefined }, signal })),
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.swaps),
    meta: { cacheSchema: z.object({ pages: z.array(zProgressSwapPage) }) },
  });
}

export function usePurchases(filter: ProgressFilter) {
  return useInfiniteQuery({
    queryKey: ['progress', 'purchases', filter],
    queryFn: ({ pageParam, signal }) =>
      callApi(listPurchases({ query: { ...filter, cursor: pageParam || undefined }, signal })),
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.purchases),
    meta: { cacheSchema: z.object({ pages: z.array(zPurchasePage) }) },
  });
}

/** Removes a purchase. One that is already gone, as after a lost response, counts as removed. */
export function useDeletePurchase() {
  const queryClient = useQueryClient();
  const listSync = useListSync();
  return useMutation({
    mutationFn: async (purchaseId: string) => {
      try {
        await callApi(deletePurchase({ path: { purchaseId } }));
      } catch (error) {
        if (!isApiError(error, 'notFound')) throw error;
      }
    },
    onSuccess: () => {
      // The server unchecks the purchase's item.
      void listSync.synchronise();
      return queryClient.invalidateQueries({ queryKey: ['progress'] });
    },
  });
}

/** Hands the purchases of a filter to the share sheet as a CSV file. */
export function useExportPurchases() {
  const { shareSheet } = useServices();
  return useMutation({
    mutationFn: async (filter: ProgressFilter) => {
      const csv = await callApi(exportPurchases({ query: filter }));
      await shareSheet.shareFile({
        name: `punnet-${filter.scope}-${filter.days}.csv`,
        mimeType: 'text/csv',
        // Decoding the response may drop the mark, which Excel needs to read UTF-8.
        content: csv.startsWith(BYTE_ORDER_MARK) ? csv : BYTE_ORDER_MARK + csv,
      });
    },
  });
}
