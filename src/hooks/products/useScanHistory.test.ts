import { buildProduct, buildScan } from '@dev/fakes/products';
import { renderHookWithProviders } from '@dev/testing/render';
import { act, waitFor } from '@testing-library/react-native';

import { NO_FILTERS } from '@/domain/products/history';

import { useScanHistory } from './useScanHistory';
import { useScanRemoval } from './useScanRemoval';

const butterScan = buildScan();
const tofuScan = buildScan({
  id: '00000000-0000-4000-8000-0000000000b2',
  product: buildProduct({ id: '00000000-0000-4000-8000-0000000000a2', name: 'Tofu', grade: 'A' }),
});
const singlePage = { body: { scans: [butterScan, tofuScan], nextCursor: null } };

function renderHistory(response) {
  const rendered = renderHookWithProviders(
    (filters) => ({ ...useScanHistory(filters), ...useScanRemoval() }),
    { routes: { 'GET /scans': response } },
  );
  const expectNames = (expected) =>
    waitFor(() =>
      expect(rendered.result.current.scans?.map(({ product }) => product.name)).toEqual(expected),
    );
  return { ...rendered, expectNames };
}

it('appends the next page', async () => {
  const { result, expectNames } = renderHistory(({ query }) => ({
    body: query.cursor
      ? { scans: [tofuScan], nextCursor: null }
      : { scans: [butterScan], nextCursor: 'c' },
  }));
  await expectNames(['Salted butter']);

  act(() => result.current.loadMore());

  await expectNames(['Salted butter', 'Tofu']);
});

it('filters the cached history when the server is unreachable', async () => {
  const { api, rerender, expectNames } = renderHistory(singlePage);
  await expectNames(['Salted butter', 'Tofu']);
  delete api.routes['GET /scans'];

  rerender({ ...NO_FILTERS, grades: ['A'] });

  await expectNames(['Tofu']);
});

it('restores a row whose deletion failed', async () => {
  const { api, result, expectNames } = renderHistory(singlePage);
  await expectNames(['Salted butter', 'Tofu']);
  delete api.routes['GET /scans'];

  await act(() => expect(result.current.deleteScans([tofuScan])).rejects.toThrow('offline'));

  await expectNames(['Salted butter', 'Tofu']);
});
