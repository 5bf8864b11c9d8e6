import { buildItem, buildList, LIST_ID } from '@dev/fakes/lists';

import { applyWrites } from './applyWrites';

const ANALYSED_AT = '2026-01-02T00:00:00Z';
const CHANGED_AT = '2026-01-03T00:00:00Z';
const rice = buildItem({ id: 'rice', name: 'Rice', createdAt: '2026-01-01T00:00:01Z' });
const eggs = buildItem({
  id: 'eggs',
  name: 'Eggs',
  createdAt: '2026-01-01T00:00:02Z',
  purchased: true,
  purchasedBy: 'sam',
});
const snapshot = buildList({ items: [rice, eggs], analysedAt: ANALYSED_AT });

function applyChanges(changes, { base, isStalled } = { base: snapshot, isStalled: false }) {
  const writes = changes.map((change) => ({
    listId: LIST_ID,
    changedAt: CHANGED_AT,
    isAcknowledged: false,
    ...change,
  }));
  return applyWrites(base, writes, { author: { id: 'maya', displayName: 'Maya' }, isStalled });
}

const getItemIds = (list) => list.items.map((item) => item.id);
const addLeeks = { type: 'addItem', itemId: 'leeks', item: { text: '3 leeks' } };

describe('applyWrites', () => {
  it('shows an added item with its text as typed', () => {
    const list = applyChanges([addLeeks]);

    expect(list.items[2]).toMatchObject({ name: '3 leeks', grade: null, isEstimating: true });
  });

  it('does not duplicate an added item that the snapshot already holds', () => {
    const list = applyChanges([{ ...addLeeks, itemId: 'rice' }]);

    expect(list.items.map((item) => item.name)).toEqual(['Rice', 'Eggs']);
  });

  it('shows a list that the server has not created yet', () => {
    const list = applyChanges([{ type: 'createList', name: 'Picnic' }, addLeeks], {
      base: undefined,
    });

    expect(list).toMatchObject({ name: 'Picnic', ownerId: 'maya', itemCount: 1 });
  });

  it('hides a deleted list', () => {
    expect(applyChanges([{ type: 'deleteList' }])).toBeUndefined();
  });

  it.each([
    addLeeks,
    { type: 'editItem', itemId: 'rice', edit: { quantity: 2, unit: null } },
    { type: 'deleteItem', itemId: 'rice' },
    { type: 'buyAgain', itemId: 'copy', sourceItemId: 'eggs' },
    { type: 'clearPurchased', itemIds: ['eggs'] },
  ])('makes the report stale on $type', (change) => {
    expect(applyChanges([change]).analysedAt).toBeNull();
  });

  it('keeps the report current on a check-off', () => {
    const list = applyChanges([{ type: 'setPurchased', itemId: 'rice', purchased: true }]);

    expect(list).toMatchObject({ analysedAt: ANALYSED_AT, purchasedItemCount: 2 });
  });

  it('keeps the partner as the buyer of an item that both checked', () => {
    const list = applyChanges([{ type: 'setPurchased', itemId: 'eggs', purchased: true }]);

    expect(list.items[1].purchasedBy).toBe('sam');
  });

  it('does not bring back an item that the partner deleted', () => {
    const list = applyChanges([{ type: 'editItem', itemId: 'milk', edit: { name: 'Oat milk' } }]);

    expect(getItemIds(list)).toEqual(['rice', 'eggs']);
  });

  it('restores a deleted item at its original index', () => {
    const list = applyChanges([
      { type: 'deleteItem', itemId: 'rice' },
      { type: 'restoreItems', itemIds: ['rice'], items: [rice] },
    ]);

    expect(getItemIds(list)).toEqual(['rice', 'eggs']);
  });

  it('clears only the items that are still purchased', () => {
    const list = applyChanges([{ type: 'clearPurchased', itemIds: ['rice', 'eggs'] }]);

    expect(getItemIds(list)).toEqual(['rice']);
  });

  it('removes the source of a merge', () => {
    const list = applyChanges([
      addLeeks,
      { type: 'mergeItem', itemId: 'rice', sourceItemId: 'leeks' },
    ]);

    expect(getItemIds(list)).toEqual(['rice', 'eggs']);
  });

  it.each([
    [true, [false, false, true]],
    [false, [false, false, false]],
  ])('marks a changed item as pending only if the queue is stalled: %s', (isStalled, expected) => {
    const list = applyChanges([addLeeks], { base: snapshot, isStalled });

    expect(list.items.map((item) => item.isPending)).toEqual(expected);
  });
});
