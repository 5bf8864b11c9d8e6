import { LIST_ID } from '@dev/fakes/lists';
import { buildListRoutes } from '@dev/testing/listSync';
import { renderHookWithProviders } from '@dev/testing/render';
import { act, waitFor } from '@testing-library/react-native';

import { useList } from '../lists/useList';
import { useListWrites } from '../lists/useListWrites';
import { useSignOut } from './useSignOut';

async function renderWithUnsentChange() {
  const rendered = renderHookWithProviders(
    () => ({ ...useSignOut(), writes: useListWrites(), list: useList(LIST_ID).list }),
    { routes: buildListRoutes() },
  );
  await waitFor(() => expect(rendered.result.current.list).toBeDefined());
  await act(async () => rendered.result.current.writes.renameList(LIST_ID, 'Picnic'));
  return rendered;
}

describe('useSignOut', () => {
  it('counts the changes that signing out would discard', async () => {
    const { result } = await renderWithUnsentChange();

    expect(result.current.unsentChangeCount).toBe(1);
  });

  it('revokes the session with its token', async () => {
    const { result, api } = await renderWithUnsentChange();

    await act(() => result.current.signOut());

    const request = api.requests.find(({ route }) => route === 'DELETE /auth/session');
    expect(request.headers.Authorization).toBe('Bearer test-token');
  });

  it('leaves nothing of the user on the device', async () => {
    const { result, services } = await renderWithUnsentChange();

    await act(() => result.current.signOut());

    expect(await services.storage.getAllKeys()).toEqual([]);
  });
});
