import { buildProduct, buildScan } from '@dev/fakes/products';

import { buildHistoryItems, filterScans, NO_FILTERS } from './history';

const cream = buildProduct({ id: 'cream', name: 'Crème fraîche', foodName: 'Cream', grade: 'B' });

function formatLocalTime(day, hour) {
  return new Date(2026, 2, day, hour).toISOString();
}

function describeItems(items) {
  return items.map((item) => (item.kind === 'day' ? item.key : item.scans.map(({ id }) => id)));
}

describe('buildHistoryItems', () => {
  it('starts a new group at local midnight', () => {
    const scans = [
      buildScan({ id: 'a', scannedAt: formatLocalTime(2, 0) }),
      buildScan({ id: 'b', scannedAt: formatLocalTime(1, 23) }),
    ];

    expect(describeItems(buildHistoryItems(scans))).toEqual([
      'Mon Mar 02 2026',
      ['a'],
      'Sun Mar 01 2026',
      ['b'],
    ]);
  });

  it('merges one day’s scans of a product at the position of the newest', () => {
    const scans = [
      buildScan({ id: 'a', scannedAt: formatLocalTime(1, 12) }),
      buildScan({ id: 'b', scannedAt: formatLocalTime(1, 11), product: cream }),
      buildScan({ id: 'c', scannedAt: formatLocalTime(1, 10) }),
    ];

    expect(describeItems(buildHistoryItems(scans))).toEqual(['Sun Mar 01 2026', ['a', 'c'], ['b']]);
  });
});

describe('filterScans', () => {
  const scans = [buildScan({ id: 'a' }), buildScan({ id: 'b', product: cream, source: 'search' })];

  it.each([
    [{}, ['a', 'b']],
    [{ text: ' FRAICHE madeup' }, ['b']],
    [{ grades: ['A', 'D'] }, ['a']],
    [{ source: 'search' }, ['b']],
    [{ source: 'search', grades: ['D'] }, []],
  ])('applies %j', (filters, expected) => {
    expect(filterScans(scans, { ...NO_FILTERS, ...filters }).map(({ id }) => id)).toEqual(expected);
  });
});
