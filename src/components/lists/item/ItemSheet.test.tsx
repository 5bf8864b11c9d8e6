import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildItem, LIST_ID } from '@dev/fakes/lists';
import { renderListDetail } from '@dev/testing/listDetail';

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

async function openItemSheet(item, listOverrides = {}, options = {}) {
  const result = await renderListDetail({ items: [item], ...listOverrides }, options);
  pressButton(new RegExp(item.name));
  return result;
}

describe('the Item sheet', () => {
  it('shows the calculation', async () => {
    await openItemSheet(buildItem());

    expect(screen.getByText('0.5 kg × 34 kg CO₂e/kg')).toBeVisible();
  });

  it('names a proxy', async () => {
    await openItemSheet(buildItem({ proxyName: 'Minced veal' }));

    expect(screen.getByText(/figures for a similar food: Minced veal/)).toBeVisible();
  });

  it('says which amount was assumed', async () => {
    await openItemSheet(buildItem({ quantity: null, unit: null, isAmountAssumed: true }));

    expect(screen.getByText('We assumed a typical 500 g.')).toBeVisible();
  });

  it('offers the food picker for an item that is not estimated', async () => {
    await openItemSheet(
      buildItem({ foodId: null, grade: null, co2Kg: null, massKg: null, totalCo2Kg: null }),
    );

    expect(screen.getByRole('button', { name: 'Choose a food' })).toBeVisible();
  });

  it('says that swaps need a connection when they cannot be fetched', async () => {
    const item = buildItem();

    await openItemSheet(item, { swapPlan: { swapCount: 1, savedCo2Kg: 14, itemIds: [item.id] } });

    expect(await screen.findByText('Needs connection')).toBeVisible();
  });

  it('restores a deleted item on Undo', async () => {
    await openItemSheet(buildItem());
    pressButton('Delete');

    pressButton('Undo');

    expect(await screen.findByRole('checkbox', { name: 'Beef mince' })).toBeVisible();
  });

  it('adds an unpurchased copy on Buy again', async () => {
    await openItemSheet(buildItem({ purchased: true }));

    pressButton('Buy again');

    expect(
      await screen.findByRole('checkbox', { name: 'Beef mince', checked: false }),
    ).toBeVisible();
  });
});

describe('editing an item', () => {
  it('sends the changed amount and not the name', async () => {
    const item = buildItem();
    const route = `PATCH /lists/${LIST_ID}/items/${item.id}`;
    const { api } = await openItemSheet(item, {}, { routes: { [route]: { body: item } } });
    pressButton('Edit item');
    fireEvent.changeText(screen.getByLabelText('Quantity'), '1,5');

    pressButton('Save');

    await waitFor(() =>
      expect(api.requests.find((request) => request.route === route)?.body).toEqual({
        quantity: 1.5,
        unit: 'kilogram',
        changedAt: expect.any(String),
        mutationId: expect.any(String),
      }),
    );
  });

  it('rejects a quantity of zero', async () => {
    await openItemSheet(buildItem());
    pressButton('Edit item');
    fireEvent.changeText(screen.getByLabelText('Quantity'), '0');

    pressButton('Save');

    expect(await screen.findByText('Enter a number above zero, like 2 or 0.5.')).toBeVisible();
  });

  it('keeps the typed text when the user declines to discard it', async () => {
    await openItemSheet(buildItem());
    pressButton('Edit item');
    fireEvent.changeText(screen.getByLabelText('Name'), 'Lean mince');
    pressButton('Close');

    fireEvent.press(await screen.findByRole('button', { name: 'Keep editing' }));

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Lean mince');
  });
});
