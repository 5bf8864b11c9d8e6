import type { Aisle } from '@/api/generated';
import type { ItemView } from '@/domain/lists/views';
import type { ItemEdit, ListChange, NewItem } from '@/domain/lists/writes';

import type { ListSync } from './listSync';

export type ListWrites = ReturnType<typeof createListWrites>;

/** Returns the writes on lists and items. Each shows at once and reaches the server later. */
export function createListWrites(sync: ListSync) {
  const enqueue = (listId: string, change: ListChange) => sync.enqueue(listId, [change]);

  return {
    /** Returns the new list's id. */
    createList(name: string): string {
      const listId = sync.createUuid();
      enqueue(listId, { type: 'createList', name });
      return listId;
    },

    renameList(listId: string, name: string): void {
      enqueue(listId, { type: 'renameList', name });
    },

    reorderAisles(listId: string, aisleOrder: Aisle[]): void {
      enqueue(listId, { type: 'reorderAisles', aisleOrder });
    },

    deleteList(listId: string): void {
      enqueue(listId, { type: 'deleteList' });
    },

    /** Returns the new items' ids. */
    addItems(listId: string, items: NewItem[]): string[] {
      const changes = items.map((item) => ({
        type: 'addItem' as const,
        itemId: sync.createUuid(),
        item,
      }));
      sync.enqueue(listId, changes);
      return changes.map((change) => change.itemId);
    },

    /** Pass only the fields that the user changed, so that a partner's other edits survive. */
    editItem(item: ItemView, edit: ItemEdit): void {
      // The server treats quantity and unit as one field.
      const { quantity = item.quantity, unit = item.unit } = edit;
      const hasAmount = edit.quantity !== undefined || edit.unit !== undefined;
      const amount = hasAmount ? { quantity, unit } : {};
      enqueue(item.listId, { type: 'editItem', itemId: item.id, edit: { ...edit, ...amount } });
    },

    setPurchased(item: ItemView, purchased: boolean): void {
      const { name, quantity, unit, foodId, productId } = item;
      // Until the server has parsed the item, its fields do not describe a purchase.
      const hasSeenItem = purchased && !item.isEstimating;
      const seen = hasSeenItem ? { name, quantity, unit, foodId, productId } : undefined;
      enqueue(item.listId, { type: 'setPurchased', itemId: item.id, purchased, seen });
    },

    deleteItem(item: ItemView): void {
      enqueue(item.listId, { type: 'deleteItem', itemId: item.id });
    },

    /** Removes the purchased items, and returns them for `restoreItems`. */
    clearPurchased(listId: string): ItemView[] {
      const list = sync.selectList(sync.store.getState(), listId);
      const items = list?.items.filter((item) => item.purchased) ?? [];
      enqueue(listId, { type: 'clearPurchased', itemIds: items.map((item) => item.id) });
      return items;
    },

    /** Undoes `deleteItem` or `clearPurchased`. */
    restoreItems(listId: string, deletedItems: ItemView[]): void {
      const items = deletedItems.map(sync.getLastSeenItem);
      enqueue(listId, { type: 'restoreItems', itemIds: items.map((item) => item.id), items });
    },

    /** Adds the amount of `source` to the item `targetItemId`, and removes `source`. */
    mergeItem(source: ItemView, targetItemId: string): void {
      enqueue(source.listId, { type: 'mergeItem', itemId: targetItemId, sourceItemId: source.id });
    },

    /** Returns the id of the unpurchased copy. */
    buyAgain(item: ItemView): string {
      const itemId = sync.createUuid();
      enqueue(item.listId, { type: 'buyAgain', itemId, sourceItemId: item.id });
      return itemId;
    },
  };
}
