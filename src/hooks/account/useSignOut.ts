import { revokeSession } from '@/api/generated';
import { useServices } from '@/services/context';
import { clearStorage } from '@/services/storage';
import { endSession, useSessionStore } from '@/stores/session';
import { countUnsentWrites } from '@/sync/selectors';

import { useSyncState } from '../lists/useListSync';
import { useUserScope } from './userScope';

interface SignOut {
  /** Writes that signing out would discard. Ask for confirmation first when it is not 0. */
  unsentChangeCount: number;
  /** Revokes the session if the server is reachable, and clears the user's data from the device. */
  signOut(): Promise<void>;
}

export function useSignOut(): SignOut {
  const services = useServices();
  const scope = useUserScope();
  return {
    unsentChangeCount: useSyncState(countUnsentWrites),
    signOut: async () => {
      const { token } = useSessionStore.getState();
      void revokeSession({ auth: token ?? undefined, throwOnError: false });
      scope.listSync.stop();
      await endSession(services);
      await clearStorage(scope.storage);
    },
  };
}
