import { z } from 'zod';

import { zAisle, zListItem } from '@/api/generated/zod.gen';

// These schemas check the shape of stored writes only. The server judges their values,
// so a write that it refuses is reported to the user instead of vanishing on read.

const newItemSchema = z.object({
  text: z.string(),
  foodId: z.string().optional(),
  productId: z.string().optional(),
  quantity: z.number().optional(),
  unit: z.string().optional(),
});

const itemEditSchema = z.object({
  name: z.string().optional(),
  foodId: z.string().nullish(),
  productId: z.string().optional(),
  quantity: z.number().nullish(),
  unit: z.string().nullish(),
});

const seenItemSchema = z.object({
  name: z.string(),
  quantity: z.number().nullable(),
  unit: z.string().nullable(),
  foodId: z.string().nullable(),
  productId: z.string().nullable(),
});

const itemId = z.string();

const listChangeSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('createList'), name: z.string() }),
  z.object({ type: z.literal('renameList'), name: z.string() }),
  z.object({ type: z.literal('reorderAisles'), aisleOrder: z.array(zAisle) }),
  z.object({ type: z.literal('deleteList') }),
  z.object({ type: z.literal('addItem'), itemId, item: newItemSchema }),
  z.object({ type: z.literal('editItem'), itemId, edit: itemEditSchema }),
  z.object({
    type: z.literal('setPurchased'),
    itemId,
    purchased: z.boolean(),
    seen: seenItemSchema.optional(),
  }),
  z.object({ type: z.literal('deleteItem'), itemId }),
  z.object({ type: z.literal('mergeItem'), itemId, sourceItemId: itemId }),
  z.object({ type: z.literal('buyAgain'), itemId, sourceItemId: itemId }),
  z.object({ type: z.literal('clearPurchased'), itemIds: z.array(itemId) }),
  z.object({
    type: z.literal('restoreItems'),
    itemIds: z.array(itemId),
    /** Shown until a snapshot holds the items again. */
    items: z.array(zListItem).catch([]),
  }),
]);

export const writeSchema = z.intersection(
  listChangeSchema,
  z.object({
    mutationId: z.string(),
    listId: z.string(),
    changedAt: z.string(),
    /** The server has applied the write, but no snapshot is known to include it yet. */
    isAcknowledged: z.boolean(),
  }),
);

export type NewItem = z.infer<typeof newItemSchema>;
export type ItemEdit = z.infer<typeof itemEditSchema>;
export type ListChange = z.infer<typeof listChangeSchema>;
export type Write = z.infer<typeof writeSchema>;
export type WriteOfType<Type extends Write['type']> = Extract<Write, { type: Type }>;
