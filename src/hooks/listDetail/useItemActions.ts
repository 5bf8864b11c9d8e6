import { useTranslation } from 'react-i18next';

import { useSnackbar } from '@/components/ui';
import { MAX_ITEM_COUNT } from '@/domain/lists/limits';
import type { ItemView, ListView } from '@/domain/lists/views';
import { useListSync } from '@/hooks/lists/useListSync';
import { useListWrites } from '@/hooks/lists/useListWrites';

import { useUndoOffer } from './useUndoOffer';
import { useValidationMessage } from './useValidationMessage';

interface ItemActions {
  /** Returns the new items' ids. */
  addItems: (texts: string[]) => string[];
  buyAgain: (item: ItemView) => void;
  clearPurchased: () => void;
}

/** Returns the item writes that report their result in the snackbar. */
export function useItemActions(list: ListView): ItemActions {
  const { t } = useTranslation();
  const sync = useListSync();
  const writes = useListWrites();
  const { showSnackbar } = useSnackbar();
  const offerUndo = useUndoOffer();
  const getValidationMessage = useValidationMessage();

  // Undo runs after later renders, so it reads the items from the store.
  function removeItems(itemIds: string[]): void {
    const items = sync.selectList(sync.store.getState(), list.id)?.items ?? [];
    items.filter(({ id }) => itemIds.includes(id)).forEach(writes.deleteItem);
  }

  return {
    addItems: (texts) => {
      const itemIds = writes.addItems(
        list.id,
        texts.map((text) => ({ text })),
      );
      if (itemIds.length > 1) {
        offerUndo(t('lists.add.added', { count: itemIds.length }), () => removeItems(itemIds));
      }
      return itemIds;
    },
    buyAgain: (item) => {
      if (list.items.length >= MAX_ITEM_COUNT) {
        showSnackbar({ message: getValidationMessage('listFull') ?? '' });
        return;
      }
      const id = writes.buyAgain(item);
      offerUndo(t('lists.item.boughtAgain', { name: item.name }), () => removeItems([id]));
    },
    clearPurchased: () => {
      const items = writes.clearPurchased(list.id);
      offerUndo(t('lists.detail.cleared', { count: items.length }), () =>
        writes.restoreItems(list.id, items),
      );
    },
  };
}

export function useDeleteItem(): (item: ItemView) => void {
  const { t } = useTranslation();
  const writes = useListWrites();
  const offerUndo = useUndoOffer();
  return (item) => {
    writes.deleteItem(item);
    offerUndo(t('lists.item.deleted', { name: item.name }), () =>
      writes.restoreItems(item.listId, [item]),
    );
  };
}
