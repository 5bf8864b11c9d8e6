import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { listGuideSuggestions } from '@/api/generated';
import { zGuideSuggestionList } from '@/api/generated/zod.gen';
import { callApi } from '@/api/request';

import { useDebouncedValue } from '../useDebouncedValue';

/** Returns subjects from the user's lists, then every other topic. */
export function useGuideTopics() {
  return useQuery({
    queryKey: ['guides', 'topics'],
    queryFn: ({ signal }) => callApi(listGuideSuggestions({ signal })),
    meta: { cacheSchema: zGuideSuggestionList },
  });
}

/** Returns the subjects nearest to `text`, and none while `text` is blank. */
export function useGuideSuggestions(text: string) {
  const q = useDebouncedValue(text.trim());
  const { data } = useQuery({
    queryKey: ['guides', 'suggestions', q],
    queryFn: ({ signal }) => callApi(listGuideSuggestions({ query: { q }, signal })),
    enabled: q !== '',
    placeholderData: keepPreviousData,
  });
  return text.trim() === '' ? [] : (data?.suggestions ?? []);
}
