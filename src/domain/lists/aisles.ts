import type { Aisle } from '@/api/generated';

import type { ItemView } from './views';

export interface AisleGroup {
  aisle: Aisle;
  items: ItemView[];
}

/** Returns the aisles that have items, in `aisleOrder`. Items keep their order. */
export function groupByAisle(items: ItemView[], aisleOrder: Aisle[]): AisleGroup[] {
  return aisleOrder
    .map((aisle) => ({ aisle, items: items.filter((item) => item.aisle === aisle) }))
    .filter((group) => group.items.length > 0);
}

/** Exchanges the positions of two aisles, and leaves every other aisle where it is. */
export function exchangeAisles(aisleOrder: Aisle[], first: Aisle, second: Aisle): Aisle[] {
  return aisleOrder.map((aisle) => {
    if (aisle === first) return second;
    return aisle === second ? first : aisle;
  });
}
