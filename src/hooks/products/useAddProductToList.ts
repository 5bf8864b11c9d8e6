import type { ProductSummary } from '@/api/generated';
import { MAX_ITEM_NAME_LENGTH } from '@/domain/lists/limits';
import { useListWrites } from '@/hooks/lists/useListWrites';

/** Returns a function that adds one package of a product to a list, also offline. */
export function useAddProductToList(): (listId: string, product: ProductSummary) => void {
  const { addItems } = useListWrites();
  return (listId, product) => {
    const text = [...product.name].slice(0, MAX_ITEM_NAME_LENGTH).join('');
    addItems(listId, [{ text, productId: product.id }]);
  };
}
