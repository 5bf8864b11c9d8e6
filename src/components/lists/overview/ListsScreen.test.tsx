import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildList } from '@dev/fakes/lists';
import { renderWithProviders } from '@dev/testing/render';

import { ListsScreen } from './ListsScreen';

jest.mock('expo-router', () => ({ router: { push: jest.fn() }, useIsFocused: () => true }));

async function renderLists(lists) {
  renderWithProviders(<ListsScreen />, {
    routes: { 'GET /lists': { body: { lists, nextCursor: null } } },
  });
  await act(() => new Promise(setImmediate));
}

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

describe('Lists', () => {
  it('shows the item count and the total of a list', async () => {
    await renderLists([buildList({ itemCount: 9, totalCo2Kg: 30, ecoScore: 'D' })]);

    expect(await screen.findByText('9 items · 30.0 kg CO₂e')).toBeVisible();
  });

  it('says that it needs a connection when nothing is cached', async () => {
    renderWithProviders(<ListsScreen />, { isOnline: false });

    expect(await screen.findByText('Needs connection')).toBeVisible();
  });

  it('refuses a list without a name', async () => {
    await renderLists([buildList()]);
    await pressButton('New list');

    await pressButton('Create list');

    expect(await screen.findByText('Give your list a name.')).toBeVisible();
  });

  it('shows a new name at once', async () => {
    await renderLists([buildList()]);
    await pressButton('Options for Weekly shop');
    await pressButton('Rename');
    fireEvent.changeText(screen.getByLabelText('List name'), 'Big shop');

    await pressButton('Save');

    expect(await screen.findByText('Big shop')).toBeVisible();
  });

  it('offers a partner Leave instead of Delete', async () => {
    await renderLists([buildList({ ownerId: '00000000-0000-4000-8000-0000000000ff' })]);

    await pressButton('Options for Weekly shop');

    expect(screen.getByRole('button', { name: 'Leave list' })).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Delete list' })).toBeNull();
  });
});
