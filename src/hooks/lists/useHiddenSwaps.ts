import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { getHiddenSwaps, hideSwap, restoreHiddenSwap } from '@/api/generated';
import { zHiddenSwaps } from '@/api/generated/zod.gen';
import { callApi } from '@/api/request';

import { useListSync } from './useListSync';

interface FoodPair {
  fromFoodId: string;
  toFoodId: string;
}

export function useHiddenSwaps() {
  return useQuery({
    queryKey: ['hiddenSwaps'],
    queryFn: ({ signal }) => callApi(getHiddenSwaps({ signal })),
    meta: { cacheSchema: zHiddenSwaps },
  });
}

function useSuggestionRefresh(): () => Promise<unknown> {
  const queryClient = useQueryClient();
  const sync = useListSync();
  return () => {
    void sync.refreshCachedLists();
    return Promise.all([
      queryClient.invalidateQueries({ queryKey: ['swapOptions'] }),
      queryClient.invalidateQueries({ queryKey: ['hiddenSwaps'] }),
    ]);
  };
}

export function useHideSwap() {
  return useMutation({
    mutationFn: (path: FoodPair) => callApi(hideSwap({ path })),
    onSuccess: useSuggestionRefresh(),
  });
}

export function useRestoreHiddenSwap() {
  return useMutation({
    mutationFn: (path: FoodPair) => callApi(restoreHiddenSwap({ path })),
    onSuccess: useSuggestionRefresh(),
  });
}
