import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';

import { createInstacartLink, listInstacartOffers, type InstacartLine } from '@/api/generated';
import { callApi, retryMalformedOnce } from '@/api/request';
import { useServices } from '@/services/context';

import { useListRequest } from '../lists/useListRequest';
import { useDebouncedValue } from '../useDebouncedValue';

/** Matches once per visit, so that the lines do not change while the user edits them. */
export function useInstacartMatches(listId: string) {
  const { instacart } = useServices();
  const runListRequest = useListRequest();
  return useQuery({
    queryKey: ['instacart', 'matches', listId],
    queryFn: () =>
      runListRequest(listId, () => retryMalformedOnce(() => instacart.matchList(listId))),
    staleTime: Infinity,
    gcTime: 0,
  });
}

export function useInstacartOffers(listId: string, itemId: string, searchText: string) {
  const q = useDebouncedValue(searchText.trim());
  return useQuery({
    queryKey: ['instacart', 'offers', listId, itemId, q],
    queryFn: ({ signal }) => callApi(listInstacartOffers({ query: { listId, itemId, q }, signal })),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}

/** Creates the link for the lines passed to `mutate`, and opens it unchanged. */
export function useOpenInstacart(listId: string) {
  const { browser } = useServices();
  return useMutation({
    mutationFn: async (lines: InstacartLine[]) => {
      const { url } = await callApi(createInstacartLink({ body: { listId, lines } }));
      await browser.openUrl(url);
    },
  });
}
