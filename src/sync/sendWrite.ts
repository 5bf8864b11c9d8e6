import type { AxiosResponse } from 'axios';

import * as api from '@/api/generated';
import type { Client } from '@/api/generated/client';
import type { Write } from '@/domain/lists/writes';

/** Sends `write` to its endpoint. Every request is safe to repeat. */
export function sendWrite(client: Client, write: Write): Promise<AxiosResponse> {
  const { listId, mutationId, changedAt } = write;
  const metadata = { mutationId, changedAt };
  const listRequest = { client, path: { listId } };
  const getItemRequest = (itemId: string) => ({ client, path: { listId, itemId } });

  switch (write.type) {
    case 'createList':
      return api.createList({ client, body: { id: listId, name: write.name, changedAt } });
    case 'renameList':
      return api.updateList({ ...listRequest, body: { name: write.name, ...metadata } });
    case 'reorderAisles':
      return api.updateList({
        ...listRequest,
        body: { aisleOrder: write.aisleOrder, ...metadata },
      });
    case 'deleteList':
      return api.deleteList(listRequest);
    case 'addItem':
      return api.addListItem({
        ...listRequest,
        body: { id: write.itemId, ...write.item, changedAt },
      });
    case 'editItem':
      return api.updateListItem({
        ...getItemRequest(write.itemId),
        body: { ...write.edit, ...metadata },
      });
    case 'setPurchased':
      return api.updateListItem({
        ...getItemRequest(write.itemId),
        body: { purchased: write.purchased, seen: write.seen, ...metadata },
      });
    case 'deleteItem':
      return api.deleteListItem({ ...getItemRequest(write.itemId), body: metadata });
    case 'mergeItem':
      return api.mergeListItem({
        ...getItemRequest(write.itemId),
        body: { sourceItemId: write.sourceItemId, ...metadata },
      });
    case 'buyAgain':
      return api.buyListItemAgain({
        ...getItemRequest(write.sourceItemId),
        body: { id: write.itemId, changedAt },
      });
    case 'clearPurchased':
      return api.clearPurchasedItems({
        ...listRequest,
        body: { itemIds: write.itemIds, ...metadata },
      });
    case 'restoreItems':
      return api.restoreListItems({
        ...listRequest,
        body: { itemIds: write.itemIds, ...metadata },
      });
  }
}
