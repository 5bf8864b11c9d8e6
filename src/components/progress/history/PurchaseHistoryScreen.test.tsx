import { buildPurchase, PARTNER_ID } from '@dev/fakes/progress';
import { renderWithProviders } from '@dev/testing/render';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { PurchaseHistoryScreen } from './PurchaseHistoryScreen';

jest.mock('expo-router', () => ({ router: {} }));

const DELETE_ROUTE = `DELETE /progress/purchases/${buildPurchase().id}`;

function renderHistory(purchase, { routes = {}, services = {} } = {}) {
  return renderWithProviders(
    <PurchaseHistoryScreen initialFilter={{ scope: 'household', days: '90' }} />,
    {
      routes: {
        'GET /progress/purchases': { body: { purchases: [purchase], nextCursor: null } },
        ...routes,
      },
      services,
    },
  );
}

async function removeRice() {
  fireEvent.press(await screen.findByText('Rice'));
  fireEvent.press(screen.getByRole('button', { name: 'Remove purchase' }));
}

it('shows a purchase without figures as not estimated', async () => {
  renderHistory(buildPurchase({ grade: null, totalCo2Kg: null }));

  expect(await screen.findByText('Not estimated')).toBeOnTheScreen();
});

it('does not offer to remove a partner’s purchase', async () => {
  renderHistory(buildPurchase({ buyerId: PARTNER_ID, buyerName: 'Sam' }));

  fireEvent.press(await screen.findByText('Rice'));

  expect(screen.getByText('Only the person who bought this can remove it.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Remove purchase' })).not.toBeOnTheScreen();
});

it('says that removing a purchase needs a connection', async () => {
  renderHistory(buildPurchase());

  await removeRice();

  expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
});

it('treats a purchase that is already gone as removed', async () => {
  const notFound = { status: 404, body: { code: 'purchase_not_found', message: 'Not found.' } };
  renderHistory(buildPurchase(), { routes: { [DELETE_ROUTE]: notFound } });

  await removeRice();

  expect(await screen.findByText('Purchase removed')).toBeOnTheScreen();
});

it('shares the export with a byte order mark', async () => {
  const shareFile = jest.fn();
  renderHistory(buildPurchase(), {
    routes: { 'GET /progress/export': { body: 'Date,Item' } },
    services: { shareSheet: { shareFile } },
  });
  await screen.findByText('Rice');

  fireEvent.press(screen.getByRole('button', { name: 'Export as CSV' }));

  await waitFor(() =>
    expect(shareFile).toHaveBeenCalledWith({
      name: 'punnet-household-90.csv',
      mimeType: 'text/csv',
      content: '\uFEFFDate,Item',
    }),
  );
});
