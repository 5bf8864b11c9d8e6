import { createFakeStorage } from '@dev/fakes/storage';
import { renderHookWithProviders } from '@dev/testing/render';
import { useQuery } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { z } from 'zod';

import { ApiError } from '@/api/errors';

async function createStorageWithCachedName() {
  const storage = createFakeStorage();
  const { unmount } = renderNameQuery({ storage, queryFn: async () => 'Oat drink' });
  await waitFor(async () => expect(String(await storage.getAllKeys())).toContain('["name"]'));
  unmount();
  return storage;
}

function renderNameQuery({ storage, queryFn = failOffline, cacheSchema = z.string(), user = {} }) {
  return renderHookWithProviders(
    () => ({ ...useQuery({ queryKey: ['name'], queryFn, meta: { cacheSchema } }) }),
    { services: { storage }, user },
  );
}

async function failOffline() {
  throw new ApiError('offline');
}

describe('persisted query cache', () => {
  it('returns cached data after a restart without a connection', async () => {
    const storage = await createStorageWithCachedName();

    const { result } = renderNameQuery({ storage });

    await waitFor(() => expect(result.current.isError).toBe(true));
    expect(result.current.data).toBe('Oat drink');
  });

  it('discards cached data that fails its schema', async () => {
    const storage = await createStorageWithCachedName();

    const { result } = renderNameQuery({ storage, cacheSchema: z.number() });

    await waitFor(() => expect(result.current.isError).toBe(true));
    expect(result.current.data).toBeUndefined();
  });

  it('hides cached data from another user', async () => {
    const storage = await createStorageWithCachedName();

    const { result } = renderNameQuery({ storage, user: { id: 'another-user' } });

    await waitFor(() => expect(result.current.isError).toBe(true));
    expect(result.current.data).toBeUndefined();
  });
});
