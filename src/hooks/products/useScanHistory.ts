import {
  infiniteQueryOptions,
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
} from '@tanstack/react-query';
import { z } from 'zod';

import { getScanSummary, listScans, type ScanRecord } from '@/api/generated';
import { zScanPage, zScanSummary } from '@/api/generated/zod.gen';
import { callApi } from '@/api/request';
import {
  filterScans,
  hasActiveFilters,
  NO_FILTERS,
  type HistoryFilters,
} from '@/domain/products/history';

import { productKeys } from './queryKeys';

const historyCacheSchema = z.object({ pages: z.array(zScanPage) });

export interface ScanHistory {
  /** Undefined until there is something to show. */
  scans: ScanRecord[] | undefined;
  error: Error | null;
  isLoadingMore: boolean;
  retry(): void;
  loadMore(): void;
}

function buildHistoryOptions(filters: HistoryFilters) {
  const { text, grades, source } = filters;
  const query = { q: text.trim() || undefined, grade: grades, source: source ?? undefined };
  return infiniteQueryOptions({
    queryKey: productKeys.getHistoryKey(filters),
    queryFn: ({ pageParam, signal }) =>
      callApi(listScans({ query: { ...query, cursor: pageParam }, signal })),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepPreviousData,
    meta: { cacheSchema: hasActiveFilters(filters) ? undefined : historyCacheSchema },
  });
}

/** Only the unfiltered history is persisted. If a filtered request fails, that copy is filtered. */
export function useScanHistory(filters: HistoryFilters = NO_FILTERS): ScanHistory {
  const unfiltered = useInfiniteQuery(buildHistoryOptions(NO_FILTERS));
  const query = useInfiniteQuery(buildHistoryOptions(filters));
  const cachedScans = unfiltered.data?.pages.flatMap((page) => page.scans);
  const fallbackScans = query.error && cachedScans ? filterScans(cachedScans, filters) : undefined;
  return {
    scans: query.data?.pages.flatMap((page) => page.scans) ?? fallbackScans,
    error: query.error,
    isLoadingMore: query.isFetchingNextPage,
    retry: () => void (query.isFetchNextPageError ? query.fetchNextPage() : query.refetch()),
    loadMore: () => {
      if (query.hasNextPage && !query.isError) void query.fetchNextPage({ cancelRefetch: false });
    },
  };
}

export function useScanSummary() {
  return useQuery({
    queryKey: productKeys.scanSummary,
    queryFn: ({ signal }) => callApi(getScanSummary({ signal })),
    meta: { cacheSchema: zScanSummary },
  }).data;
}
