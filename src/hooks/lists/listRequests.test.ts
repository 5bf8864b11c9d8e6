import { buildList, LIST_ID } from '@dev/fakes/lists';
import { ADD_ITEM, buildListRoutes, rice } from '@dev/testing/listSync';
import { renderHookWithProviders } from '@dev/testing/render';
import { act, waitFor } from '@testing-library/react-native';
import { AxiosError } from 'axios';

import { httpAnalysis } from '@/services/core/analysis';

import { useErrorMessage } from '../useErrorMessage';
import { useAnalyseList } from './useAnalyseList';
import { useList } from './useList';
import { useListWrites } from './useListWrites';
import { useSwapItem } from './useSwaps';

const ANALYSE = `POST /lists/${LIST_ID}/analyse`;
const CREATE_SWAP = `POST /lists/${LIST_ID}/swaps`;

async function renderListHooks(routes, services = { analysis: httpAnalysis }) {
  const rendered = renderHookWithProviders(
    () => ({
      list: useList(LIST_ID).list,
      writes: useListWrites(),
      analysis: useAnalyseList(LIST_ID),
      swap: useSwapItem(LIST_ID),
      getErrorMessage: useErrorMessage(),
    }),
    { routes: { ...buildListRoutes(), ...routes }, services },
  );
  await waitFor(() => expect(rendered.result.current.list).toBeDefined());
  const getPosts = () => rendered.api.requests.filter(({ route }) => route.startsWith('POST'));
  return { ...rendered, getPosts };
}

describe('useAnalyseList', () => {
  it('sends queued writes before the analysis', async () => {
    const { result, getPosts } = await renderListHooks({
      [ADD_ITEM]: { body: rice },
      [ANALYSE]: { body: buildList({ version: 2 }) },
    });

    act(() => {
      result.current.writes.addItems(LIST_ID, [{ text: 'rice' }, { text: 'eggs' }]);
      result.current.analysis.mutate();
    });

    await waitFor(() => expect(result.current.analysis.isSuccess).toBe(true));
    expect(getPosts().map(({ route }) => route)).toEqual([ADD_ITEM, ADD_ITEM, ANALYSE]);
  });

  it('gives up after a second malformed analysis', async () => {
    const { result, getPosts } = await renderListHooks({ [ANALYSE]: { body: { id: LIST_ID } } });

    act(() => result.current.analysis.mutate());

    await waitFor(() => expect(result.current.analysis.isError).toBe(true));
    expect(getPosts()).toHaveLength(2);
    expect(result.current.getErrorMessage(result.current.analysis.error)).toBe(
      "Couldn't generate, try again",
    );
  });

  it('needs a connection and keeps the list', async () => {
    const { result } = await renderListHooks({});

    act(() => result.current.analysis.mutate());

    await waitFor(() => expect(result.current.analysis.isError).toBe(true));
    expect(result.current.getErrorMessage(result.current.analysis.error)).toBe('Needs connection');
    expect(result.current.list.items).toHaveLength(2);
  });
});

describe('useSwapItem', () => {
  it('repeats a swap with the same id when its response is lost', async () => {
    const loseResponse = () => Promise.reject(new AxiosError('reset', AxiosError.ERR_NETWORK));
    const { result, getPosts } = await renderListHooks({ [CREATE_SWAP]: loseResponse });

    act(() => result.current.swap.mutate({ itemId: rice.id, foodId: 'potatoes' }));

    await waitFor(() => expect(result.current.swap.isError).toBe(true));
    const [{ body }] = getPosts();
    expect(getPosts().map((request) => request.body)).toEqual([body, body]);
  });
});
