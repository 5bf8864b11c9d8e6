import type { ShoppingList } from '@/api/generated';

import { createPlaceholderItem, createPlaceholderList, type Author } from './placeholders';
import type { ItemView, ListView } from './views';
import type { Write, WriteOfType } from './writes';

const SUMMARY_ILLUSTRATION_COUNT = 5;

// A snapshot may already include a write whose response was lost or is still on its way,
// so every function here gives the same result when it is applied twice.

function updateItem(list: ListView, itemId: string, getChanges: (item: ItemView) => object) {
  const items = list.items.map((item) =>
    item.id === itemId ? { ...item, ...getChanges(item) } : item,
  );
  return { ...list, items };
}

function addItems(list: ListView, newItems: ItemView[]): ListView {
  const existingIds = new Set(list.items.map((item) => item.id));
  const missingItems = newItems.filter((item) => !existingIds.has(item.id));
  return missingItems.length === 0
    ? list
    : { ...list, items: [...list.items, ...missingItems], analysedAt: null };
}

function removeItems(list: ListView, shouldRemove: (item: ItemView) => boolean): ListView {
  const items = list.items.filter((item) => !shouldRemove(item));
  return items.length === list.items.length ? list : { ...list, items, analysedAt: null };
}

function editItem(list: ListView, { itemId, edit }: WriteOfType<'editItem'>): ListView {
  const changes = Object.fromEntries(
    Object.entries(edit).filter(([, value]) => value !== undefined),
  );
  const editedList = updateItem(list, itemId, () => ({ ...changes, isEstimating: true }));
  return { ...editedList, analysedAt: null };
}

function setPurchased(list: ListView, write: WriteOfType<'setPurchased'>, author: Author) {
  return updateItem(list, write.itemId, (item) =>
    write.purchased
      ? {
          purchased: true,
          purchasedBy: item.purchasedBy ?? author.id,
          purchasedAt: item.purchasedAt ?? write.changedAt,
        }
      : { purchased: false, purchasedBy: null, purchasedAt: null },
  );
}

function mergeItem(list: ListView, { itemId, sourceItemId }: WriteOfType<'mergeItem'>): ListView {
  const mergedList = updateItem(list, itemId, () => ({ isEstimating: true }));
  return removeItems(mergedList, (item) => item.id === sourceItemId);
}

function buyAgain(list: ListView, write: WriteOfType<'buyAgain'>, author: Author): ListView {
  const copies = list.items
    .filter((item) => item.id === write.sourceItemId)
    .map((item) => ({
      ...item,
      id: write.itemId,
      swap: null,
      purchased: false,
      purchasedBy: null,
      purchasedAt: null,
      addedBy: author.id,
      createdAt: write.changedAt,
    }));
  return addItems(list, copies);
}

function restoreItems(list: ListView, write: WriteOfType<'restoreItems'>): ListView {
  const restoredList = addItems(
    list,
    write.items.map((item) => ({ ...item, isPending: false, isEstimating: true })),
  );
  const items = [...restoredList.items].sort(
    (first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt),
  );
  return { ...restoredList, items };
}

function applyWrite(list: ListView, write: Write, author: Author): ListView {
  switch (write.type) {
    case 'createList':
    case 'deleteList':
      return list;
    case 'renameList':
      return { ...list, name: write.name };
    case 'reorderAisles':
      return { ...list, aisleOrder: [...new Set([...write.aisleOrder, ...list.aisleOrder])] };
    case 'addItem':
      return addItems(list, [createPlaceholderItem(write, author)]);
    case 'editItem':
      return editItem(list, write);
    case 'setPurchased':
      return setPurchased(list, write, author);
    case 'deleteItem':
      return removeItems(list, (item) => item.id === write.itemId);
    case 'mergeItem':
      return mergeItem(list, write);
    case 'buyAgain':
      return buyAgain(list, write, author);
    case 'clearPurchased':
      return removeItems(list, (item) => item.purchased && write.itemIds.includes(item.id));
    case 'restoreItems':
      return restoreItems(list, write);
  }
}

function countPurchased(items: { purchased: boolean }[]): number {
  return items.filter((item) => item.purchased).length;
}

/** Brings the fields that describe the items into line with the items of `list`. */
function updateSummary(list: ListView, snapshot: ShoppingList): ListView {
  const unpurchasedItems = list.items.filter((item) => !item.purchased);
  const unpurchasedIds = new Set(unpurchasedItems.map((item) => item.id));
  const hasAllItems = snapshot.items.length === snapshot.itemCount;
  const illustrations = [...unpurchasedItems, ...list.items.filter((item) => item.purchased)]
    .slice(0, SUMMARY_ILLUSTRATION_COUNT)
    .map((item) => item.illustration);
  return {
    ...list,
    itemCount: snapshot.itemCount + list.items.length - snapshot.items.length,
    purchasedItemCount:
      snapshot.purchasedItemCount + countPurchased(list.items) - countPurchased(snapshot.items),
    illustrations: hasAllItems ? illustrations : snapshot.illustrations,
    duplicates: list.duplicates.filter(
      (duplicate) =>
        unpurchasedIds.has(duplicate.itemId) && unpurchasedIds.has(duplicate.duplicateOfItemId),
    ),
  };
}

function markPending(list: ListView, writes: Write[]): ListView {
  const unsentWrites = writes.filter((write) => !write.isAcknowledged);
  const pendingIds = new Set(
    unsentWrites.flatMap((write) => {
      return 'itemId' in write ? [write.itemId] : 'itemIds' in write ? write.itemIds : [];
    }),
  );
  return {
    ...list,
    isPending: unsentWrites.length > 0,
    items: list.items.map((item) => ({ ...item, isPending: pendingIds.has(item.id) })),
  };
}

interface ApplyOptions {
  author: Author;
  /** The last attempt to send a write failed. */
  isStalled: boolean;
}

/** Applies one list's `writes` over its `snapshot`. Returns undefined if the list does not exist. */
export function applyWrites(
  snapshot: ShoppingList | undefined,
  writes: Write[],
  { author, isStalled }: ApplyOptions,
): ListView | undefined {
  const creation = writes.find((write) => write.type === 'createList');
  const base = snapshot ?? (creation && createPlaceholderList(creation, author));
  if (!base || writes.some((write) => write.type === 'deleteList')) {
    return undefined;
  }

  let list: ListView = {
    ...base,
    isPending: false,
    items: base.items.map((item) => ({ ...item, isPending: false, isEstimating: false })),
  };
  if (writes.length === 0) {
    return list;
  }
  for (const write of writes) {
    list = { ...applyWrite(list, write, author), updatedAt: write.changedAt };
  }
  list = updateSummary(list, base);
  return isStalled ? markPending(list, writes) : list;
}
