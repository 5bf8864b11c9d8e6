import { keepPreviousData, useQuery } from '@tanstack/react-query';

import {
  getItemSuggestions,
  searchFoods,
  type ItemSuggestion,
  type ItemSuggestions,
} from '@/api/generated';
import { zItemSuggestions } from '@/api/generated/zod.gen';
import { callApi } from '@/api/request';
import { findSuggestions, indexSuggestions } from '@/domain/lists/suggestions';

const MAX_QUERY_LENGTH = 100;
const SUGGESTIONS_STALE_TIME_MS = 10 * 60 * 1000;

/** Searches the catalog for the food picker. `data` is the foods, best match first. */
export function useFoodSearch(text: string) {
  const q = text.trim().slice(0, MAX_QUERY_LENGTH);
  return useQuery({
    queryKey: ['foods', q],
    queryFn: async ({ signal }) => (await callApi(searchFoods({ query: { q }, signal }))).foods,
    enabled: q !== '',
    placeholderData: keepPreviousData,
  });
}

function selectIndex({ suggestions }: ItemSuggestions) {
  return indexSuggestions(suggestions);
}

/** Returns names to suggest for `text`, from a copy on the device, so it works offline. */
export function useItemSuggestions(text: string, limit = 6): ItemSuggestion[] {
  const { data: index = [] } = useQuery({
    queryKey: ['itemSuggestions'],
    queryFn: ({ signal }) => callApi(getItemSuggestions({ signal })),
    select: selectIndex,
    staleTime: SUGGESTIONS_STALE_TIME_MS,
    meta: { cacheSchema: zItemSuggestions },
  });
  return findSuggestions(index, text, limit);
}
