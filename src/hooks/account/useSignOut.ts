import { revokeSession } from '@/api/generated';
import { useServices } from '@/services/context';
import { clearStorage } from '@/services/storage';
import { endSession, useSessionStore } from '@/stores/session';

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
    unsentChangeCount: 0,
    signOut: async () => {
      const { token } = useSessionStore.getState();
      void revokeSession({ auth: token ?? undefined, throwOnError: false });
      await endSession(services);
      await clearStorage(scope.storage);
    },
  };
}
