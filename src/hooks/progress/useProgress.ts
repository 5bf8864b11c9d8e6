import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { getProgress } from '@/api/generated';
import { zProgress } from '@/api/generated/zod.gen';
import { callApi } from '@/api/request';
import type { ProgressFilter } from '@/domain/progress/filter';

/** Fetches again whenever `isVisible` becomes true, which brings in a partner's purchases. */
export function useProgress(filter: ProgressFilter, { isVisible = true } = {}) {
  return useQuery({
    queryKey: ['progress', 'summary', filter],
    queryFn: ({ signal }) => callApi(getProgress({ query: filter, signal })),
    enabled: isVisible,
    placeholderData: keepPreviousData,
    meta: { cacheSchema: zProgress },
  });
}
