import { fixedMatches } from '@dev/fakes/instacart';
import { renderWithProviders } from '@dev/testing/render';
import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { createInstacartServices } from '@/services/instacart/device';

import { InstacartScreen } from './InstacartScreen';

const LIST_ID = '5d0c8a34-1f6b-4c57-8f0e-2b7a9d3e6c99';
const LINK = 'https://instacart.example/list/1?aff_id=7&utm_source=a%20b';

async function renderMatches(linkResponse = { body: { url: LINK } }) {
  const browser = { openUrl: jest.fn(async () => {}) };
  const { api } = renderWithProviders(<InstacartScreen listId={LIST_ID} />, {
    user: { region: 'US', locale: 'en-US' },
    services: { browser },
    routes: {
      'POST /instacart/link': linkResponse,
      'GET /instacart/offers': { body: { offers: [fixedMatches[0].offer] } },
    },
  });
  await screen.findByText('Canned black beans');
  return { api, browser };
}

function pressButton(name) {
  return userEvent.press(screen.getByRole('button', { name }));
}

it('totals the priced lines and counts the others', async () => {
  await renderMatches();

  expect(screen.getAllByText('$3.58')).toHaveLength(2);
  expect(screen.getByText('Without 2 priced on Instacart')).toBeOnTheScreen();
});

it('shows an item without a product as No match', async () => {
  await renderMatches();

  expect(screen.getByText('No match')).toBeOnTheScreen();
});

it('sends the edited lines and opens the link unchanged', async () => {
  const { api, browser } = await renderMatches();
  await pressButton('Skip Tortillas');
  await pressButton('Change Black beans');
  await pressButton('Increase Packs');
  await pressButton('Done');

  await pressButton('Open in Instacart');

  await waitFor(() => expect(browser.openUrl).toHaveBeenCalledWith(LINK));
  expect(api.requests.find(({ body }) => body?.lines).body.lines).toEqual([
    { itemId: fixedMatches[0].itemId, productId: fixedMatches[0].offer.productId, packageCount: 3 },
    { itemId: fixedMatches[2].itemId },
  ]);
});

it('keeps the edits when Instacart refuses', async () => {
  await renderMatches({ status: 502, body: { code: 'instacart_unreachable', message: 'Refused' } });
  await pressButton('Skip Tortillas');

  await pressButton('Open in Instacart');

  expect(await screen.findByText("Couldn't reach Instacart")).toBeOnTheScreen();
  expect(screen.getByText('Skipped')).toBeOnTheScreen();
});

it('retries malformed matches once, then says so', async () => {
  const { api } = renderWithProviders(<InstacartScreen listId={LIST_ID} />, {
    services: { instacart: createInstacartServices() },
    routes: { 'POST /instacart/match': { body: { matches: 'none' } } },
  });

  expect(await screen.findByText(/Couldn.t generate, try again/)).toBeOnTheScreen();
  expect(api.requests.filter(({ route }) => route.startsWith('POST'))).toHaveLength(2);
});
