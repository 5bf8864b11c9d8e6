import { router } from 'expo-router';
import { useEffect } from 'react';

import { useServices } from '@/services/context';
import { savePreferences, usePreferenceStore } from '@/stores/preferences';

export function usePendingInviteCode(): string | null {
  return usePreferenceStore((preferences) => preferences.pendingInviteCode);
}

/** Stores `code` until the user has signed in, even if the app restarts meanwhile. */
export function useSavePendingInvite(code: string): void {
  const { storage } = useServices();
  useEffect(() => {
    void savePreferences(storage, { pendingInviteCode: code });
  }, [storage, code]);
}

/** Opens the invite that was stored before sign-in. */
export function useResumePendingInvite(): void {
  const { storage } = useServices();
  const code = usePendingInviteCode();
  useEffect(() => {
    if (code) {
      void savePreferences(storage, { pendingInviteCode: null });
      router.push({ pathname: '/join/[code]', params: { code } });
    }
  }, [storage, code]);
}
