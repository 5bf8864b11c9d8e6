import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { getGuide, listGuides } from '@/api/generated';
import { zGuide, zGuideList } from '@/api/generated/zod.gen';
import { callApi } from '@/api/request';

/** How many of the newest guides are stored on the device without being opened. */
const PREFETCHED_GUIDE_COUNT = 40;

export const savedGuidesQuery = queryOptions({
  queryKey: ['guides', 'saved'],
  queryFn: ({ signal }) => callApi(listGuides({ signal })),
  meta: { cacheSchema: zGuideList },
});

export function buildGuideQuery(guideId: string) {
  return queryOptions({
    queryKey: ['guides', 'detail', guideId],
    queryFn: ({ signal }) => callApi(getGuide({ path: { guideId }, signal })),
    meta: { cacheSchema: zGuide },
  });
}

/** Returns the saved guides, and stores their content so that they open offline. */
export function useSavedGuides() {
  const queryClient = useQueryClient();
  const result = useQuery(savedGuidesQuery);
  const guides = result.data?.guides;
  useEffect(() => {
    for (const { id } of guides?.slice(0, PREFETCHED_GUIDE_COUNT) ?? []) {
      void queryClient.prefetchQuery({ ...buildGuideQuery(id), staleTime: Infinity });
    }
  }, [queryClient, guides]);
  return result;
}

export function useGuide(guideId: string) {
  return useQuery(buildGuideQuery(guideId));
}
