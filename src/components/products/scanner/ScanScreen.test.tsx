import { createFakeScanner, buildProduct } from '@dev/fakes/products';
import { renderWithProviders } from '@dev/testing/render';
import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { router } from 'expo-router';

import { ScanScreen } from './ScanScreen';

jest.mock('expo-router', () => ({ router: { replace: jest.fn(), push: jest.fn() } }));

const product = buildProduct();
const reading = { barcode: '04578923', symbology: 'upc_e' };
const foundResponse = ({ body }) => ({
  status: 201,
  body: { id: body.id, scannedAt: '2026-03-01T10:00:00Z', product },
});

function renderScanner({ permission = 'granted', response = foundResponse } = {}) {
  const scanner = createFakeScanner(permission);
  const result = renderWithProviders(<ScanScreen isFocused />, {
    routes: { 'POST /scans': response },
    services: { products: { scanner } },
  });
  return { ...result, scanner };
}

async function emitBarcode(scanner, count = 1) {
  await waitFor(() => expect(screen.getByTestId('fake-camera')).toBeOnTheScreen());
  await act(async () => {
    for (let index = 0; index < count; index++) scanner.emitBarcode(reading);
  });
}

function listScanBodies(api) {
  return api.requests.filter(({ route }) => route === 'POST /scans').map(({ body }) => body);
}

afterEach(() => {
  jest.clearAllMocks();
  focusManager.setFocused(undefined);
});

it('makes one lookup, with the symbology, when the camera reports a barcode five times', async () => {
  const { scanner, api } = renderScanner();

  await emitBarcode(scanner, 5);

  await waitFor(() => expect(router.replace).toHaveBeenCalledTimes(1));
  expect(listScanBodies(api)).toEqual([{ id: expect.any(String), source: 'barcode', ...reading }]);
});

it.each(['undetermined', 'denied', 'blocked'])(
  'offers Settings and search while the permission is %s',
  async (permission) => {
    renderScanner({ permission });

    expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
    expect(screen.getByPlaceholderText('Search by name')).toBeOnTheScreen();
  },
);

it('starts the camera on return from Settings', async () => {
  const { scanner } = renderScanner({ permission: 'blocked' });
  await screen.findByText('Camera is switched off');
  act(() => focusManager.setFocused(false));

  scanner.permission = 'granted';
  act(() => focusManager.setFocused(true));

  expect(await screen.findByTestId('fake-camera')).toBeOnTheScreen();
});

it('shows "Product not found" for an unknown barcode', async () => {
  const { scanner } = renderScanner({
    response: { status: 404, body: { code: 'product_not_found', message: 'Product not found' } },
  });

  await emitBarcode(scanner);

  expect(await screen.findByText('Product not found')).toBeOnTheScreen();
});

it.each([
  ['a 503', { status: 503 }],
  ['a timeout', () => Promise.reject(new AxiosError('timeout', AxiosError.ECONNABORTED))],
])('retries the same scan after %s, without "Product not found"', async (_name, response) => {
  const { scanner, api } = renderScanner({ response });
  await emitBarcode(scanner);
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  expect(screen.queryByText('Product not found')).toBeNull();

  api.routes['POST /scans'] = foundResponse;
  fireEvent.press(retryButton);

  await waitFor(() => expect(router.replace).toHaveBeenCalledTimes(1));
  const [first, second] = listScanBodies(api);
  expect(second.id).toBe(first.id);
});
