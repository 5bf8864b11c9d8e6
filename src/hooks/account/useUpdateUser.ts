import { useMutation } from '@tanstack/react-query';

import { updateCurrentUser, type UserUpdate } from '@/api/generated';
import { callApi } from '@/api/request';
import { useServices } from '@/services/context';
import { saveSessionUser } from '@/stores/session';

import { useUserScope } from './userScope';

export function useUpdateUser() {
  const services = useServices();
  const { queryClient, listSync } = useUserScope();
  return useMutation({
    // Mutations in one scope run in order.
    scope: { id: 'updateUser' },
    mutationFn: (body: UserUpdate) => callApi(updateCurrentUser({ body })),
    onSuccess: async (user) => {
      await saveSessionUser(services, user);
      // Responses depend on the user's language, region, units and exclusions.
      void queryClient.invalidateQueries();
      void listSync.refreshCachedLists();
    },
  });
}
