import { buildListRows } from './rows';

const list = {
  aisleOrder: ['bakery', 'produce', 'other'],
  items: [
    { id: 'leek', aisle: 'produce', purchased: false },
    { id: 'kale', aisle: 'produce', purchased: true, purchasedAt: '2026-03-01T10:00:00Z' },
    { id: 'bread', aisle: 'bakery', purchased: false },
    { id: 'bagel', aisle: 'bakery', purchased: true, purchasedAt: '2026-03-01T10:05:00Z' },
  ],
};

function getRowKeys(options) {
  return buildListRows(list, { heldItemIds: [], isPurchasedCollapsed: false, ...options }).map(
    (row) => row.key,
  );
}

describe('buildListRows', () => {
  it('lists aisles in order, then purchases with the newest first', () => {
    expect(getRowKeys({})).toEqual([
      'summary',
      'bakery',
      'bakery:bread',
      'produce',
      'produce:leek',
      'purchased',
      'purchased:bagel',
      'purchased:kale',
    ]);
  });

  it('keeps a held item in its aisle', () => {
    expect(getRowKeys({ heldItemIds: ['kale'] })).toContain('produce:kale');
  });

  it('ends with the header of a collapsed purchased section', () => {
    expect(getRowKeys({ isPurchasedCollapsed: true }).at(-1)).toBe('purchased');
  });
});
