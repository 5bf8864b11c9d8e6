import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';

import { findProducts } from '@/api/generated';
import { zProductPage } from '@/api/generated/zod.gen';
import { callApi } from '@/api/request';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';

import { productKeys } from './queryKeys';

/** Searches as the user types. The previous results stay until the next ones arrive. */
export function useProductSearch(typedText: string) {
  const text = useDebouncedValue(typedText.trim());
  const query = useInfiniteQuery({
    queryKey: productKeys.getSearchKey(text),
    queryFn: async ({ pageParam, signal }) =>
      zProductPage.parse(
        await callApi(findProducts({ query: { q: text, cursor: pageParam }, signal })),
      ),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    enabled: text !== '',
    placeholderData: text === '' ? undefined : keepPreviousData,
    staleTime: 60_000,
  });
  const products = query.data?.pages.flatMap((page) => page.products) ?? [];
  return {
    products,
    isLoading:
      products.length === 0 &&
      (query.isPending || query.isPlaceholderData || text !== typedText.trim()),
    isLoadingMore: query.isFetchingNextPage,
    error: query.error,
    retry: () => void (query.isFetchNextPageError ? query.fetchNextPage() : query.refetch()),
    loadMore: () => {
      if (query.hasNextPage && !query.isFetching && !query.isError) void query.fetchNextPage();
    },
  };
}
