import { focusManager, onlineManager, type QueryClient } from '@tanstack/react-query';

import { client } from '@/api/generated/client.gen';
import { createUserStorage } from '@/services/storage';
import type { KeyValueStorage, Services, Unsubscribe } from '@/services/types';
import { createListSync, type ListSync } from '@/sync/listSync';
import { createListWrites, type ListWrites } from '@/sync/listWrites';

import { createQueryClient, removeExpiredQueries } from './queryClient';
import { useSessionStore } from './session';

/** The state that belongs to one user. A new scope is created at every sign-in and sign-out. */
export interface UserScope {
  storage: KeyValueStorage;
  queryClient: QueryClient;
  listSync: ListSync;
  listWrites: ListWrites;
  start(): Unsubscribe;
}

function invalidateListQueries(queryClient: QueryClient, listId: string): void {
  void queryClient.invalidateQueries({ queryKey: ['progress'] });
  void queryClient.invalidateQueries({ queryKey: ['swapOptions', listId] });
}

export function createUserScope(services: Services, userId: string): UserScope {
  const storage = createUserStorage(services.storage, userId);
  const queryClient = createQueryClient(storage);
  const listSync = createListSync({
    client,
    storage,
    createUuid: services.ids.createUuid,
    getTime: Date.now,
    getAuthor: () => ({
      id: userId,
      displayName: useSessionStore.getState().user?.displayName ?? '',
    }),
    onListChanged: (listId) => invalidateListQueries(queryClient, listId),
  });

  function synchroniseIf(condition: boolean): void {
    if (condition) {
      void listSync.synchronise();
    }
  }

  function start(): Unsubscribe {
    void listSync.start();
    removeExpiredQueries(storage).catch(services.crashReporter.reportError);
    const unsubscribeOnline = onlineManager.subscribe(synchroniseIf);
    const unsubscribeFocus = focusManager.subscribe(synchroniseIf);
    return () => {
      unsubscribeOnline();
      unsubscribeFocus();
      listSync.stop();
      void queryClient.cancelQueries();
    };
  }

  return { storage, queryClient, listSync, listWrites: createListWrites(listSync), start };
}
