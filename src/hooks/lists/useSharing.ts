import { useMutation, useQuery } from '@tanstack/react-query';

import { createInvite, joinList, leaveList, removeListMember } from '@/api/generated';
import { callApi } from '@/api/request';

import { useUpdateUser } from '../account/useUpdateUser';
import { useListRequest } from './useListRequest';
import { useListSync } from './useListSync';

/**
 * Creates an invite when the calling component mounts, and another when `memberCount` changes,
 * since a code works once.
 */
export function useInvite(listId: string, memberCount: number) {
  const sync = useListSync();
  return useQuery({
    queryKey: ['invite', listId, memberCount],
    queryFn: async () => {
      await sync.flush();
      return callApi(createInvite({ path: { listId } }));
    },
    staleTime: 'static',
    gcTime: 0,
  });
}

/** Saves `displayName` if it is given, redeems `code`, and returns the joined list. */
export function useJoinList() {
  const updateUser = useUpdateUser();
  const sync = useListSync();
  return useMutation({
    mutationFn: async ({ code, displayName }: { code: string; displayName?: string }) => {
      if (displayName) {
        await updateUser.mutateAsync({ displayName });
      }
      return sync.storeListFrom(() => callApi(joinList({ path: { code } })));
    },
    // The server may have committed the join although its response was lost.
    onError: () => void sync.refreshLists(),
  });
}

/** Leaves the list whose id is passed to `mutate`. */
export function useLeaveList() {
  const runListRequest = useListRequest();
  return useMutation({
    mutationFn: (listId: string) =>
      runListRequest(listId, () => callApi(leaveList({ path: { listId } }))),
  });
}

export function useRemoveMember(listId: string) {
  const runListRequest = useListRequest();
  return useMutation({
    mutationFn: (userId: string) =>
      runListRequest(listId, () => callApi(removeListMember({ path: { listId, userId } }))),
  });
}
