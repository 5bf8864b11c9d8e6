import { buildItem, buildList, LIST_ID } from '@dev/fakes/lists';
import {
  buildErrorResponse,
  buildListRoutes,
  eggs,
  GET_LIST,
  list,
  rice,
  startListSync,
  UPDATE_RICE,
} from '@dev/testing/listSync';

function createDeferredResponse() {
  let respond;
  const response = new Promise((resolve) => (respond = resolve));
  return { handler: () => response, respond };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('list snapshots', () => {
  it('keeps a checked item checked in every state after a stale poll', async () => {
    const { api, sync, writes, getList } = await startListSync();
    const stalePoll = createDeferredResponse();
    api.routes[GET_LIST] = stalePoll.handler;
    void sync.refreshList(LIST_ID);
    await jest.advanceTimersByTimeAsync(0);
    const checkedRice = { ...rice, purchased: true };
    api.routes[UPDATE_RICE] = { body: checkedRice };
    api.routes[GET_LIST] = { body: buildList({ version: 2, items: [checkedRice, eggs] }) };
    const purchasedStates = new Set();
    sync.store.subscribe(() => purchasedStates.add(getList().items[0].purchased));

    writes.setPurchased(rice, true);
    await jest.advanceTimersByTimeAsync(2_000);
    stalePoll.respond({ body: list });
    await jest.advanceTimersByTimeAsync(0);

    expect([...purchasedStates]).toEqual([true]);
    expect(sync.store.getState().writes).toEqual([]);
  });

  it('ignores a snapshot that is older than the stored one', async () => {
    const { sync, getList } = await startListSync();
    await sync.storeListFrom(async () => buildList({ version: 5, name: 'Newer' }));

    await sync.refreshList(LIST_ID);

    expect(getList().name).toBe('Newer');
  });

  it('polls with the ETag and keeps the same list on a 304', async () => {
    const { api, sync, getList } = await startListSync();
    const listBeforePoll = getList();
    api.routes[GET_LIST] = { status: 304 };

    await sync.refreshList(LIST_ID);

    expect(api.requests.at(-1).headers['If-None-Match']).toBe('"1"');
    expect(getList()).toBe(listBeforePoll);
    expect(sync.store.getState().listErrors[LIST_ID]).toBeUndefined();
  });

  it('has the cached list after a cold start while the server never answers', async () => {
    const { storage } = await startListSync();
    const { handler } = createDeferredResponse();

    const { getList } = await startListSync({
      storage,
      routes: { 'GET /lists': handler, [GET_LIST]: handler },
    });

    expect(getList().items.map((item) => item.name)).toEqual(['Rice', 'Eggs']);
  });

  it('removes a list from the device when access is lost', async () => {
    const { api, sync, storage } = await startListSync();
    api.routes[GET_LIST] = buildErrorResponse(404);

    await sync.refreshList(LIST_ID);

    expect(sync.selectOverviews(sync.store.getState())).toEqual([]);
    expect(await storage.getItem(`sync.v1.list.${LIST_ID}`)).toBeNull();
  });

  it('keeps a list that a stale page of summaries leaves out', async () => {
    const { api, sync } = await startListSync();
    api.routes['GET /lists'] = { body: { lists: [], nextCursor: null } };

    await sync.refreshLists();

    expect(sync.selectOverviews(sync.store.getState())).toMatchObject([{ name: 'Weekly shop' }]);
  });

  it('restores an item as it was last shown, not as it was first deleted', async () => {
    const { sync, writes, getList } = await startListSync();
    await sync.storeListFrom(async () =>
      buildList({ version: 2, items: [{ ...rice, quantity: 2 }] }),
    );
    expect(getList().items).toHaveLength(1);
    await sync.storeListFrom(async () => buildList({ version: 3, items: [] }));

    writes.restoreItems(LIST_ID, [rice]);

    expect(getList().items).toMatchObject([{ name: 'Rice', quantity: 2 }]);
  });

  it('keeps the 40 most recent snapshots at start-up', async () => {
    const { sync, storage } = await startListSync();
    for (let index = 10; index < 50; index++) {
      const id = `00000000-0000-4000-8000-0000000001${index}`;
      await sync.storeListFrom(async () => buildList({ id, updatedAt: '2026-02-01T00:00:00Z' }));
    }

    const restarted = await startListSync({ storage, routes: {} });

    expect(Object.keys(restarted.sync.store.getState().snapshots)).toHaveLength(40);
    expect(await storage.getItem(`sync.v1.list.${LIST_ID}`)).toBeNull();
  });

  it('fetches every page of summaries', async () => {
    const secondList = buildList({ id: '00000000-0000-4000-8000-0000000000a2', name: 'Picnic' });
    const getPage = ({ query }) => ({
      body: query.cursor
        ? { lists: [secondList], nextCursor: null }
        : { lists: [list], nextCursor: 'next' },
    });

    const { sync } = await startListSync({ routes: { 'GET /lists': getPage } });

    expect(sync.selectOverviews(sync.store.getState()).map(({ name }) => name)).toEqual([
      'Weekly shop',
      'Picnic',
    ]);
  });

  it('changes the identity of one item in 300 through a check-off and its snapshot', async () => {
    const otherItems = Array.from({ length: 299 }, () => buildItem());
    const routes = buildListRoutes(buildList({ items: [rice, ...otherItems] }));
    const { api, sync, writes, getList } = await startListSync({ routes });
    const checkedRice = { ...rice, purchased: true };
    api.routes[UPDATE_RICE] = { body: checkedRice };
    api.routes[GET_LIST] = {
      body: JSON.parse(
        JSON.stringify(buildList({ version: 2, items: [checkedRice, ...otherItems] })),
      ),
    };
    const initialItems = new Set(getList().items);
    const changedIds = new Set();
    sync.store.subscribe(() => {
      getList()
        .items.filter((item) => !initialItems.has(item))
        .forEach((item) => changedIds.add(item.id));
    });

    writes.setPurchased(rice, true);
    await jest.advanceTimersByTimeAsync(0);

    expect(getList().version).toBe(2);
    expect([...changedIds]).toEqual([rice.id]);
  });

  it('keeps the identity of the other items when the first is deleted', async () => {
    const { writes, getList } = await startListSync();
    const secondItem = getList().items[1];

    writes.deleteItem(rice);

    expect(getList().items[0]).toBe(secondItem);
  });
});
