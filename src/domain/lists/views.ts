import type { ListItem, ListSummary, ShoppingList } from '@/api/generated';

export interface ItemView extends ListItem {
  /** A change to the item is waiting because the server cannot be reached. */
  isPending: boolean;
  /** The server has yet to parse the item's latest name or amount, so its figures are absent or old. */
  isEstimating: boolean;
}

export interface ListOverview extends ListSummary {
  /** A change to the list is waiting because the server cannot be reached. */
  isPending: boolean;
}

/** The last snapshot of a list with the pending writes applied over it. */
export interface ListView extends ListOverview, Omit<ShoppingList, 'items'> {
  items: ItemView[];
}
