import { buildProduct } from '@dev/fakes/products';
import { createFakeStorage } from '@dev/fakes/storage';
import { renderHookWithProviders } from '@dev/testing/render';
import { act, waitFor } from '@testing-library/react-native';

import { usePendingScans } from './usePendingScans';
import { useProductBackgroundTasks } from './useProductBackgroundTasks';
import { useScanRecorder } from './useScanRecorder';

const input = { id: '00000000-0000-4000-8000-0000000000b1', source: 'barcode', barcode: '12345' };
const foundResponse = {
  status: 201,
  body: { id: input.id, scannedAt: '2026-03-01T10:00:00Z', product: buildProduct() },
};

function renderRecorder(options) {
  return renderHookWithProviders(() => {
    useProductBackgroundTasks();
    return { ...useScanRecorder(), pendingScans: usePendingScans() };
  }, options);
}

async function recordOffline(storage = createFakeStorage()) {
  const rendered = renderRecorder({ isOnline: false, services: { storage } });
  await act(() => rendered.result.current.recordScan({ input }));
  await waitFor(() => expect(rendered.result.current.pendingScans).toHaveLength(1));
  return rendered;
}

it('sends an offline scan, with its time, after a restart', async () => {
  const storage = createFakeStorage();
  const offline = await recordOffline(storage);
  const [{ input: queuedInput }] = offline.result.current.pendingScans;
  offline.unmount();

  const { api } = renderRecorder({
    services: { storage },
    routes: { 'POST /scans': foundResponse },
  });

  await waitFor(() =>
    expect(api.requests.find(({ route }) => route === 'POST /scans')?.body).toEqual({
      ...input,
      scannedAt: queuedInput.scannedAt,
    }),
  );
});

it('empties the queue on reconnect', async () => {
  const { api, network, result } = await recordOffline();

  api.routes['POST /scans'] = foundResponse;
  act(() => network.setOnline(true));

  await waitFor(() => expect(result.current.pendingScans).toEqual([]));
});

it('keeps an offline scan of an unknown barcode, marked as not found', async () => {
  const { api, network, result } = await recordOffline();

  api.routes['POST /scans'] = { status: 404, body: { code: 'product_not_found', message: '' } };
  act(() => network.setOnline(true));

  await waitFor(() => expect(result.current.pendingScans).toMatchObject([{ isNotFound: true }]));
});
