import { act } from '@testing-library/react-native';

import { ListDetailScreen } from '@/components/lists/detail/ListDetailScreen';

import { buildList, LIST_ID } from '../fakes/lists';
import { renderWithProviders } from './render';

// Jest lays nothing out. FlashList's published Jest set-up mocks this module too, but also replaces
// FlashList with an export that version 2.0.2 lacks.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 700 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 700 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 58 }),
}));

/** Renders List detail for a list with `listOverrides`. Writes stay queued unless `routes` answers them. */
export async function renderListDetail(listOverrides, { routes, ...options } = {}) {
  const result = renderWithProviders(<ListDetailScreen listId={LIST_ID} />, {
    routes: { [`GET /lists/${LIST_ID}`]: { body: buildList(listOverrides) }, ...routes },
    ...options,
  });
  // The storage and the API are in memory, so the list has loaded by the next turn of the event loop.
  await act(() => new Promise(setImmediate));
  return result;
}
