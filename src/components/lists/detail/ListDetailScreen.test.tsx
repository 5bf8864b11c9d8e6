import { act, fireEvent, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { ApiError } from '@/api/errors';
import { buildItem, LIST_ID } from '@dev/fakes/lists';
import { renderListDetail } from '@dev/testing/listDetail';
import { renderWithProviders } from '@dev/testing/render';

import { ListDetailScreen } from './ListDetailScreen';

const beef = buildItem();
const report = {
  ecoScore: 'F',
  totalCo2Kg: 19.3,
  toBuyCo2Kg: 17,
  boughtCo2Kg: 2.3,
  drivingKm: 100,
  itemCount: 3,
  estimatedItemCount: 2,
  highestImpactItems: [
    { itemId: beef.id, name: beef.name, illustration: 'cut-of-meat', totalCo2Kg: 17 },
  ],
};
const analysedList = { items: [beef], report, analysedAt: '2026-01-02T00:00:00Z' };

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

function submitText(text) {
  fireEvent.changeText(screen.getByLabelText('Add an item'), text);
  fireEvent(screen.getByLabelText('Add an item'), 'submitEditing');
}

describe('the report', () => {
  it('states its coverage, its split and the driving equivalent', async () => {
    await renderListDetail(analysedList);

    expect(screen.getByText('2 of 3 items estimated')).toBeVisible();
    expect(screen.getByText('To buy 17.0 kg · Bought 2.3 kg')).toBeVisible();
    expect(screen.getByText('Like driving 100 km')).toBeVisible();
  });

  it('turns stale when an item is added', async () => {
    await renderListDetail(analysedList);

    submitText('6 eggs');

    expect(await screen.findByText('List changed since this report')).toBeVisible();
  });

  it('says that Analyse needs a connection while offline', async () => {
    const { network } = await renderListDetail({ items: [beef] });

    act(() => network.setOnline(false));

    expect(screen.getByRole('button', { name: /Needs connection/ })).toBeDisabled();
  });

  it('shows an error after a second malformed analysis', async () => {
    const analysis = { analyseList: jest.fn().mockRejectedValue(new ApiError('malformed')) };
    await renderListDetail({ items: [beef] }, { services: { analysis } });

    pressButton('Analyse');

    expect(await screen.findByText("Couldn't generate, try again")).toBeVisible();
  });
});

describe('the Instacart button', () => {
  it.each(
    [
      ['US', ['instacart'], [beef], 1],
      ['CA', ['instacart'], [beef], 1],
      ['FR', ['instacart'], [beef], 0],
      ['US', [], [beef], 0],
      ['US', ['instacart'], [], 0],
    ].map(([region, features, items, count]) => ({ region, features, items, count })),
  )(
    'appears $count times in $region with features $features and $items.length items',
    async ({ region, features, items, count }) => {
      await renderListDetail({ items }, { user: { region, features } });

      expect(screen.queryAllByRole('button', { name: 'Shop with Instacart' })).toHaveLength(count);
    },
  );
});

describe('the add bar', () => {
  it('adds one item for each pasted line', async () => {
    await renderListDetail({});

    fireEvent.changeText(screen.getByLabelText('Add an item'), '6 eggs\n3 leeks');

    expect(await screen.findByRole('checkbox', { name: '6 eggs' })).toBeVisible();
    expect(screen.getByRole('checkbox', { name: '3 leeks' })).toBeVisible();
  });

  it('keeps an over-long name on screen and names the limit', async () => {
    await renderListDetail({});

    submitText('a'.repeat(81));

    expect(screen.getByText('An item name can have up to 80 characters.')).toBeVisible();
    expect(screen.getByLabelText('Add an item')).toHaveDisplayValue('a'.repeat(81));
  });

  it('keeps the typed amount when a suggestion is chosen', async () => {
    const suggestion = {
      name: 'Leeks',
      foodId: 'leek',
      aisle: 'produce',
      illustration: 'leafy-green',
      grade: 'A',
      isEarlierItem: false,
    };
    await renderListDetail(
      {},
      { routes: { 'GET /item-suggestions': { body: { suggestions: [suggestion] } } } },
    );
    fireEvent.changeText(screen.getByLabelText('Add an item'), '3 le');

    fireEvent.press(await screen.findByRole('button', { name: 'Add Leeks' }));

    expect(await screen.findByRole('checkbox', { name: '3 Leeks' })).toBeVisible();
  });

  it('dismisses the keyboard when the list is dragged', async () => {
    await renderListDetail({ items: [beef] });
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

    fireEvent(screen.getByTestId('item-list'), 'scrollBeginDrag');

    expect(dismissKeyboard).toHaveBeenCalledTimes(1);
  });
});

describe('the items', () => {
  it('marks a row whose change cannot be sent', async () => {
    await renderListDetail({ items: [beef] });

    fireEvent.press(screen.getByRole('checkbox', { name: 'Beef mince' }));

    expect(await screen.findByText('Waiting to sync')).toBeVisible();
  });

  it('restores cleared items on Undo', async () => {
    await renderListDetail({ items: [buildItem({ purchased: true })] });
    pressButton('Clear purchased');

    pressButton('Undo');

    expect(await screen.findByRole('checkbox', { name: 'Beef mince' })).toBeChecked();
  });

  it('follows a new aisle order', async () => {
    await renderListDetail({ items: [beef, buildItem({ name: 'Leeks', aisle: 'produce' })] });
    pressButton('Options for Weekly shop');
    pressButton(/Aisle order/);

    pressButton('Move Meat & fish up');

    expect(
      await screen.findByRole('button', { name: 'Move Meat & fish up', disabled: true }),
    ).toBeVisible();
  });

  it('shares the unpurchased items as text', async () => {
    const shareSheet = { shareText: jest.fn() };
    await renderListDetail(
      { items: [beef, buildItem({ name: 'Leeks', purchased: true })] },
      { services: { shareSheet } },
    );

    pressButton('Send as text');

    expect(shareSheet.shareText).toHaveBeenCalledWith(
      'Weekly shop:\n\nMeat & fish:\n- 0.5 kg Beef mince',
    );
  });
});

it('says so when the user has lost access to the list', async () => {
  const notFound = { status: 404, body: { code: 'list_not_found', message: 'List not found' } };

  renderWithProviders(<ListDetailScreen listId={LIST_ID} />, {
    routes: { [`GET /lists/${LIST_ID}`]: notFound },
  });

  expect(await screen.findByText('This list is no longer here')).toBeVisible();
});
