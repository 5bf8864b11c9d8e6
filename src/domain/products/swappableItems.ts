import type { ListItem, ProductSummary } from '@/api/generated';

type ItemFigures = Pick<ListItem, 'purchased' | 'co2Kg' | 'totalCo2Kg'>;

/** Returns the unpurchased items that are heavier per kg than `product`, heaviest in total first. */
export function listSwappableItems<Item extends ItemFigures>(
  items: Item[],
  product: ProductSummary,
): Item[] {
  return items
    .filter((item) => !item.purchased && (item.co2Kg ?? 0) > (product.co2Kg ?? Infinity))
    .sort((first, second) => (second.totalCo2Kg ?? 0) - (first.totalCo2Kg ?? 0));
}
