import { randomUUID } from 'node:crypto';

import { createFakeStorage } from '@dev/fakes/storage';

import { configureApiClient } from '@/api/client';
import { createClient } from '@/api/generated/client';
import { createListSync } from '@/sync/listSync';
import { createListWrites } from '@/sync/listWrites';

import { getApiUrl } from '../support/api';

/** Runs the app's own queue and snapshot code for `account`, on storage that survives `restart`. */
export function createDevice(account, { adapter, getTime }) {
  const storage = createFakeStorage();
  const client = createClient({ throwOnError: true });
  configureApiClient(client, {
    baseUrl: getApiUrl(),
    adapter,
    getToken: () => account.token,
    getLanguage: () => 'en',
    onUnauthorized: () => {},
  });

  const device = {
    sync: undefined,
    writes: undefined,
    getList: (listId) => device.sync.selectList(device.sync.store.getState(), listId),
    async restart() {
      device.sync?.stop();
      device.sync = createListSync({
        client,
        storage,
        getTime,
        createUuid: randomUUID,
        getAuthor: () => account.user,
        onListChanged: () => {},
      });
      device.writes = createListWrites(device.sync);
      await device.sync.start();
    },
  };
  return device;
}
