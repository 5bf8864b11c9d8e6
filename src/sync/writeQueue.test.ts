import { LIST_ID } from '@dev/fakes/lists';
import { createFakeStorage } from '@dev/fakes/storage';
import {
  ADD_ITEM,
  buildErrorResponse,
  buildListRoutes,
  eggs,
  GET_LIST,
  list,
  rice,
  startListSync,
  UPDATE_EGGS,
  UPDATE_RICE,
} from '@dev/testing/listSync';

import { countUnsentWrites } from './selectors';

beforeEach(() => jest.useFakeTimers({ now: new Date('2026-03-01T08:00:00Z') }));
afterEach(() => jest.useRealTimers());

describe('write queue', () => {
  it.each([429, 500, 503])('sends the same write again after a %i', async (status) => {
    const { api, writes, getBodies } = await startListSync();
    api.routes[UPDATE_RICE] = buildErrorResponse(status);
    writes.setPurchased(rice, true);
    await jest.advanceTimersByTimeAsync(0);

    api.routes[UPDATE_RICE] = { body: rice };
    await jest.advanceTimersByTimeAsync(60_000);

    const [firstBody] = getBodies(UPDATE_RICE);
    expect(getBodies(UPDATE_RICE)).toEqual([firstBody, firstBody]);
  });

  it('holds later writes back while an earlier one is retried', async () => {
    const { api, writes, getBodies } = await startListSync();
    api.routes[UPDATE_RICE] = buildErrorResponse(503);

    writes.setPurchased(rice, true);
    writes.setPurchased(eggs, true);
    await jest.advanceTimersByTimeAsync(60_000);

    expect(getBodies(UPDATE_EGGS)).toEqual([]);
  });

  it('drops a rejected write, reports it and sends the next', async () => {
    const { api, sync, writes, getList, getBodies } = await startListSync();
    api.routes[ADD_ITEM] = buildErrorResponse(409, 'This list is full.');
    api.routes[UPDATE_EGGS] = { body: eggs };

    writes.addItems(LIST_ID, [{ text: 'leeks' }]);
    writes.setPurchased(eggs, true);
    await sync.flush();

    expect(getList().items.map((item) => item.name)).toEqual(['Rice', 'Eggs']);
    expect(sync.store.getState().notices).toMatchObject([
      { error: { serverMessage: 'This list is full.' } },
    ]);
    expect(getBodies(UPDATE_EGGS)).toHaveLength(1);
  });

  it.each([
    ['a 401', buildErrorResponse(401)],
    ['a captive portal page', { body: '<html>Welcome</html>' }],
    ['a 403 from a proxy', { status: 403, body: '<html>Forbidden</html>' }],
  ])('keeps a write after %s', async (_, response) => {
    const { api, sync, writes } = await startListSync();
    api.routes[UPDATE_RICE] = response;

    writes.setPurchased(rice, true);
    await jest.advanceTimersByTimeAsync(0);

    expect(countUnsentWrites(sync.store.getState())).toBe(1);
  });

  it('sends the time of the tap when it syncs two days later', async () => {
    const first = await startListSync();
    first.writes.setPurchased(rice, true);
    first.sync.stop();
    jest.setSystemTime(new Date('2026-03-03T08:00:00Z'));

    const { getBodies } = await startListSync({ storage: first.storage });

    expect(getBodies(UPDATE_RICE)).toMatchObject([{ changedAt: '2026-03-01T08:00:00.000Z' }]);
  });

  it.each(['2026-03-01T07:50:00.000Z', '2026-03-01T08:10:00.000Z'])(
    'dates a write by the server clock, at %s, after an offline restart',
    async (serverTime) => {
      const routes = {
        ...buildListRoutes(),
        [GET_LIST]: { body: list, headers: { 'x-server-time': serverTime } },
      };
      const { storage } = await startListSync({ routes });
      const { sync, writes } = await startListSync({ storage, routes: {} });

      writes.setPurchased(rice, true);

      expect(sync.store.getState().writes[0].changedAt).toBe(serverTime);
    },
  );

  it('dates a later tap later although the device clock went back', async () => {
    const { sync, writes } = await startListSync();
    writes.setPurchased(rice, true);
    jest.setSystemTime(new Date('2026-03-01T07:00:00Z'));

    writes.setPurchased(rice, false);

    expect(sync.store.getState().writes[1].changedAt).toBe('2026-03-01T08:00:00.001Z');
  });

  it('sends the unit together with a changed quantity, and no other field', async () => {
    const { sync, writes } = await startListSync();

    writes.editItem(rice, { quantity: 2 });

    expect(sync.store.getState().writes[0].edit).toEqual({ quantity: 2, unit: 'kilogram' });
  });

  it('keeps the valid stored writes when one is corrupt', async () => {
    const { storage, writes } = await startListSync();
    writes.setPurchased(rice, true);
    const storedWrites = JSON.parse(await storage.getItem('sync.v1.writes'));
    await storage.setItem('sync.v1.writes', JSON.stringify([{ type: 'unknown' }, ...storedWrites]));

    const { getList } = await startListSync({ storage });

    expect(getList().items[0].purchased).toBe(true);
  });

  it('reports that storage refused a write', async () => {
    const { sync, storage, writes } = await startListSync();
    storage.setItem = () => Promise.reject(new Error('disk full'));

    writes.setPurchased(rice, true);
    await jest.advanceTimersByTimeAsync(0);

    expect(sync.store.getState().notices).toEqual([{ type: 'storageFailed' }]);
  });

  it('does not overwrite storage that it failed to read', async () => {
    const values = new Map([['sync.v1.writes', 'unsent writes']]);
    const storage = {
      ...createFakeStorage(values),
      getItem: () => Promise.reject(new Error('busy')),
    };
    const { writes } = await startListSync({ storage });

    writes.setPurchased(rice, true);

    expect(values.get('sync.v1.writes')).toBe('unsent writes');
  });

  it('sends nothing after it has stopped', async () => {
    const { sync, writes, getBodies } = await startListSync();
    writes.setPurchased(rice, true);
    await jest.advanceTimersByTimeAsync(0);

    sync.stop();
    await jest.advanceTimersByTimeAsync(60_000);

    expect(getBodies(UPDATE_RICE)).toHaveLength(1);
  });
});
