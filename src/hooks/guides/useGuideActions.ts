import { useMutation, useQueryClient } from '@tanstack/react-query';

import { deleteGuide, type Guide, type GuideRequest } from '@/api/generated';
import { callApi, retryMalformedOnce } from '@/api/request';
import { useServices } from '@/services/context';

import { buildGuideQuery, savedGuidesQuery } from './useGuides';

function useGuideStorage(): (guide: Guide) => void {
  const queryClient = useQueryClient();
  return (guide) => {
    queryClient.setQueryData(buildGuideQuery(guide.id).queryKey, guide);
    void queryClient.invalidateQueries({ queryKey: savedGuidesQuery.queryKey });
  };
}

export function useGenerateGuide() {
  const { guides } = useServices();
  return useMutation({
    mutationFn: (request: GuideRequest) => retryMalformedOnce(() => guides.generateGuide(request)),
    onSuccess: useGuideStorage(),
  });
}

/** On failure the stored guide stays as it is. */
export function useRegenerateGuide(guideId: string) {
  const { guides } = useServices();
  return useMutation({
    mutationFn: () => retryMalformedOnce(() => guides.regenerateGuide(guideId)),
    onSuccess: useGuideStorage(),
  });
}

export function useDeleteGuide(guideId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => callApi(deleteGuide({ path: { guideId } })),
    onSuccess: () =>
      queryClient.setQueryData(
        savedGuidesQuery.queryKey,
        (saved) => saved && { guides: saved.guides.filter(({ id }) => id !== guideId) },
      ),
  });
}
