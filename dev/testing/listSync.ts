import { randomUUID } from 'node:crypto';

import { configureApiClient } from '@/api/client';
import { createClient } from '@/api/generated/client';
import { createListSync } from '@/sync/listSync';
import { createListWrites } from '@/sync/listWrites';

import { createFakeApi } from '../fakes/api';
import { buildItem, buildList, LIST_ID } from '../fakes/lists';
import { createFakeStorage } from '../fakes/storage';
import { buildUser } from '../fakes/user';

export const rice = buildItem({ name: 'Rice' });
export const eggs = buildItem({ name: 'Eggs' });
export const list = buildList({ items: [rice, eggs] });

export const GET_LIST = `GET /lists/${LIST_ID}`;
export const ADD_ITEM = `POST /lists/${LIST_ID}/items`;
export const UPDATE_RICE = `PATCH /lists/${LIST_ID}/items/${rice.id}`;
export const UPDATE_EGGS = `PATCH /lists/${LIST_ID}/items/${eggs.id}`;

export function buildListRoutes(servedList = list) {
  return {
    'GET /lists': { body: { lists: [servedList], nextCursor: null } },
    [GET_LIST]: { body: servedList, headers: { etag: '"1"' } },
  };
}

export function buildErrorResponse(status, message = 'Refused.') {
  return { status, body: { code: 'refused', message } };
}

/** Starts a list sync on a fake API, and lets it fetch. Requires Jest's fake timers. */
export async function startListSync({
  routes = buildListRoutes(),
  storage = createFakeStorage(),
} = {}) {
  const api = createFakeApi(routes);
  const client = createClient({ throwOnError: true });
  configureApiClient(client, {
    ...api,
    getToken: () => 'token',
    getLanguage: () => 'en',
    onUnauthorized: () => {},
  });
  const sync = createListSync({
    client,
    storage,
    getAuthor: buildUser,
    createUuid: randomUUID,
    getTime: () => Date.now(),
    onListChanged: () => {},
  });
  await sync.start();
  await jest.advanceTimersByTimeAsync(0);
  return {
    api,
    sync,
    storage,
    writes: createListWrites(sync),
    getList: () => sync.selectList(sync.store.getState(), LIST_ID),
    getBodies: (route) =>
      api.requests.filter((request) => request.route === route).map(({ body }) => body),
  };
}
