import type { QueryClient } from '@tanstack/react-query';

import { createUserStorage } from '@/services/storage';
import type { KeyValueStorage, Services, Unsubscribe } from '@/services/types';

import { createQueryClient, removeExpiredQueries } from './queryClient';

/** The state that belongs to one user. A new scope is created at every sign-in and sign-out. */
export interface UserScope {
  storage: KeyValueStorage;
  queryClient: QueryClient;
  start(): Unsubscribe;
}

export function createUserScope(services: Services, userId: string | null): UserScope {
  const storage = createUserStorage(services.storage, userId ?? 'anonymous');
  const queryClient = createQueryClient(storage);
  return {
    storage,
    queryClient,
    start: () => {
      removeExpiredQueries(storage).catch(services.crashReporter.reportError);
      return () => void queryClient.cancelQueries();
    },
  };
}
