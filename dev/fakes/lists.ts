import { randomUUID } from 'node:crypto';

import type { ListItem, ShoppingList } from '@/api/generated';
import { zAisle } from '@/api/generated/zod.gen';

import { buildUser } from './user';

export const LIST_ID = '00000000-0000-4000-8000-0000000000a1';

const CREATED_AT = '2026-01-01T00:00:00Z';
const owner = buildUser();

export function buildItem(overrides: Partial<ListItem> = {}): ListItem {
  return {
    id: randomUUID(),
    listId: LIST_ID,
    name: 'Beef mince',
    quantity: 0.5,
    unit: 'kilogram',
    isAmountAssumed: false,
    packageSize: null,
    foodId: 'beef-mince',
    foodName: 'Beef mince',
    productId: null,
    group: 'beef',
    aisle: 'meat_fish',
    illustration: 'cut-of-meat',
    agribalyseCode: null,
    proxyName: null,
    grade: 'F',
    co2Kg: 34,
    massKg: 0.5,
    totalCo2Kg: 17,
    impacts: [],
    actions: [],
    swap: null,
    purchased: false,
    purchasedBy: null,
    purchasedAt: null,
    addedBy: owner.id,
    createdAt: CREATED_AT,
    isDeleted: false,
    ...overrides,
  };
}

export function buildList(overrides: Partial<ShoppingList> = {}): ShoppingList {
  const items = overrides.items ?? [];
  return {
    id: LIST_ID,
    ownerId: owner.id,
    name: 'Weekly shop',
    version: 1,
    memberIds: [owner.id],
    members: [
      { id: owner.id, displayName: owner.displayName, role: 'owner', joinedAt: CREATED_AT },
    ],
    formerMembers: [],
    items,
    itemCount: items.length,
    purchasedItemCount: items.filter((item) => item.purchased).length,
    illustrations: [],
    aisleOrder: zAisle.options,
    duplicates: [],
    ecoScore: null,
    totalCo2Kg: null,
    analysedAt: null,
    report: null,
    highestImpactItemIds: [],
    swapPlan: { swapCount: 0, savedCo2Kg: 0, itemIds: [] },
    updatedAt: CREATED_AT,
    ...overrides,
  };
}
