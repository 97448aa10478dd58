import { daySchema } from '@skingrade/core';
import * as v from 'valibot';
import { defineTable, newId, Q, transact, useStored } from '../database';
import { grades } from '../grades';
import { products } from '../products';
import { idSchema } from '../schemas';

const shelfItemSchema = v.object({
  id: idSchema,
  productId: idSchema,
  slots: v.array(v.picklist(['AM', 'PM'])),
  openedAt: v.nullable(daySchema),
});

export const shelfItems = defineTable('shelf_items', shelfItemSchema, { indexes: ['productId'] });

export const addToShelf = (productId: string) =>
  transact(async (transaction) => {
    if ((await shelfItems.count(Q.where('productId', productId))) > 0) return;
    transaction.put(shelfItems, { id: newId(), productId, slots: [], openedAt: null });
  });

export const useIsOnShelf = (productId: string): boolean | undefined =>
  useStored(
    ['on-shelf', productId],
    [shelfItems],
    async () => (await shelfItems.count(Q.where('productId', productId))) > 0,
  );

/** Removes a product and all that points at it. */
export const deleteProduct = (productId: string) =>
  transact(async (transaction) => {
    transaction.remove(products, productId);
    for (const table of [grades, shelfItems]) {
      for (const { id } of await table.where(Q.where('productId', productId))) transaction.remove(table, id);
    }
  });
