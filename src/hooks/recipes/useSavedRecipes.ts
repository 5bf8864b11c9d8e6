import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { z } from 'zod';

import { getRecipes } from '@/api/generated';
import { zRecipeSummaryPage } from '@/api/generated/zod.gen';
import { callApi } from '@/api/request';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';

import { recipeKeys } from './queries';

const pagesSchema = z.object({ pages: z.array(zRecipeSummaryPage) });

function useRecipePages(searchText: string) {
  return useInfiniteQuery({
    queryKey: [...recipeKeys.allPages, searchText],
    queryFn: ({ pageParam, signal }) =>
      callApi(getRecipes({ query: { q: searchText || undefined, cursor: pageParam }, signal })),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepPreviousData,
    meta: searchText === '' ? { cacheSchema: pagesSchema } : undefined,
  });
}

/** Searches on the server, and among the cached titles if the server is unreachable. */
export function useSavedRecipes(typedText: string) {
  const searchText = useDebouncedValue(typedText.trim());
  const all = useRecipePages('');
  const matches = useRecipePages(searchText);
  const recipes = matches.data
    ? matches.data.pages.flatMap((page) => page.recipes)
    : all.data?.pages
        .flatMap((page) => page.recipes)
        .filter(({ title }) => title.toLowerCase().includes(searchText.toLowerCase()));
  return {
    /** Undefined until the first page has loaded. */
    recipes,
    savedCount: all.data?.pages[0]?.totalCount ?? 0,
    error: matches.error,
    isLoadingMore: matches.isFetchingNextPage,
    refresh: () => void matches.refetch(),
    loadMore: () => {
      if (matches.hasNextPage && !matches.isFetching) void matches.fetchNextPage();
    },
  };
}
