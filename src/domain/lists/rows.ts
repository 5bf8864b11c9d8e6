import type { Aisle } from '@/api/generated';

import { groupByAisle } from './aisles';
import type { ItemView, ListView } from './views';

interface ItemRowData {
  type: 'item';
  key: string;
  item: ItemView;
  isInAisle: boolean;
  isFirst: boolean;
  isLast: boolean;
}

export type ListRowData =
  | ItemRowData
  | { type: 'summary'; key: string }
  | { type: 'aisleHeader'; key: string; aisle: Aisle; isFirst: boolean }
  | { type: 'purchasedHeader'; key: string; itemCount: number };

interface RowOptions {
  /** Purchased items that stay in their aisle while the check-off animates. */
  heldItemIds: readonly string[];
  isPurchasedCollapsed: boolean;
}

// The list keeps its scroll position by following the key of the first visible row. A key includes
// the section, so that the list does not follow an item that moves to another one.
function buildItemRows(section: Aisle | 'purchased', items: ItemView[]): ItemRowData[] {
  return items.map((item, index) => ({
    type: 'item',
    key: `${section}:${item.id}`,
    item,
    isInAisle: section !== 'purchased',
    isFirst: index === 0,
    isLast: index === items.length - 1,
  }));
}

function getPurchaseTime(item: ItemView): number {
  return item.purchasedAt ? Date.parse(item.purchasedAt) : 0;
}

/** Flattens a list into rows: the summary, the items by aisle, then purchases, newest first. */
export function buildListRows(
  list: Pick<ListView, 'items' | 'aisleOrder'>,
  { heldItemIds, isPurchasedCollapsed }: RowOptions,
): ListRowData[] {
  const isInAisle = (item: ItemView): boolean => !item.purchased || heldItemIds.includes(item.id);
  const rows: ListRowData[] = [{ type: 'summary', key: 'summary' }];

  groupByAisle(list.items.filter(isInAisle), list.aisleOrder).forEach(({ aisle, items }, index) => {
    rows.push(
      { type: 'aisleHeader', key: aisle, aisle, isFirst: index === 0 },
      ...buildItemRows(aisle, items),
    );
  });

  const purchasedItems = list.items
    .filter((item) => !isInAisle(item))
    .sort((first, second) => getPurchaseTime(second) - getPurchaseTime(first));
  if (purchasedItems.length > 0) {
    rows.push({ type: 'purchasedHeader', key: 'purchased', itemCount: purchasedItems.length });
    if (!isPurchasedCollapsed) rows.push(...buildItemRows('purchased', purchasedItems));
  }
  return rows;
}
