import { useMutation } from '@tanstack/react-query';

import { deleteCurrentUser, exportUserData } from '@/api/generated';
import { callApi } from '@/api/request';
import { useServices } from '@/services/context';

import { useSignOut } from './useSignOut';

/** Hands everything that the server stores about the user to the share sheet, as JSON. */
export function useExportUserData() {
  const { shareSheet } = useServices();
  return useMutation({
    mutationFn: async () =>
      shareSheet.shareFile({
        name: 'punnet-data.json',
        mimeType: 'application/json',
        content: JSON.stringify(await callApi(exportUserData()), null, 2),
      }),
  });
}

export function useDeleteAccount() {
  const { signOut } = useSignOut();
  return useMutation({ mutationFn: () => callApi(deleteCurrentUser()), onSuccess: signOut });
}
