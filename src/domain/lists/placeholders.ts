import type { ListSummary, ShoppingList, User } from '@/api/generated';
import { zAisle } from '@/api/generated/zod.gen';

import type { ItemView } from './views';
import type { WriteOfType } from './writes';

export type Author = Pick<User, 'id' | 'displayName'>;

/** Returns `summary` as a list whose items are not loaded. */
export function expandSummary(summary: ListSummary): ShoppingList {
  return {
    ...summary,
    items: [],
    aisleOrder: zAisle.options,
    report: null,
    highestImpactItemIds: [],
    formerMembers: [],
    duplicates: [],
  };
}

/** Returns the list to show until the server has created it. */
export function createPlaceholderList(write: WriteOfType<'createList'>, author: Author) {
  return expandSummary({
    id: write.listId,
    ownerId: author.id,
    name: write.name,
    version: 0,
    memberIds: [author.id],
    members: [
      { id: author.id, displayName: author.displayName, role: 'owner', joinedAt: write.changedAt },
    ],
    itemCount: 0,
    purchasedItemCount: 0,
    illustrations: [],
    ecoScore: null,
    totalCo2Kg: null,
    analysedAt: null,
    swapPlan: { swapCount: 0, savedCo2Kg: 0, itemIds: [] },
    updatedAt: write.changedAt,
  });
}

/** Returns the item to show, with its text as typed, until the server has parsed it. */
export function createPlaceholderItem(write: WriteOfType<'addItem'>, author: Author): ItemView {
  return {
    id: write.itemId,
    listId: write.listId,
    name: write.item.text,
    quantity: write.item.quantity ?? null,
    unit: write.item.unit ?? null,
    isAmountAssumed: false,
    packageSize: null,
    foodId: write.item.foodId ?? null,
    foodName: null,
    productId: write.item.productId ?? null,
    group: null,
    aisle: 'other',
    illustration: 'basket',
    agribalyseCode: null,
    proxyName: null,
    grade: null,
    co2Kg: null,
    massKg: null,
    totalCo2Kg: null,
    impacts: [],
    actions: [],
    swap: null,
    purchased: false,
    purchasedBy: null,
    purchasedAt: null,
    addedBy: author.id,
    createdAt: write.changedAt,
    isDeleted: false,
    isPending: false,
    isEstimating: true,
  };
}
