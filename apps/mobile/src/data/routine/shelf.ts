import {
  forgetProduct,
  jarUseBy,
  setRepeatDays,
  SLOTS,
  withProduct,
  type Day,
  type Slot,
} from '@skingrade/core';
import { useToday } from '../clock';
import { newId, Q, transact, useStored } from '../database';
import { grades, putProduct } from '../grades';
import { products, type NewProduct } from '../products';
import { readReference, useReference } from '../reference';
import { now } from '../schemas';
import { fromRows, putChanges, toRows } from './rows';
import { readShelf, shelfProductOf, type ShelfEntry, type ShelfProduct } from './shelf-products';
import { putRoutine, unlessBlocked } from './store';
import * as tables from './tables';

const { shelfItems } = tables;

export const newShelfItem = (id: string): tables.ShelfItem => ({
  id,
  addedAt: now(),
  openedAt: null,
  monthsAfterOpening: null,
  ticks: [],
  sunscreen: null,
});

export const addToShelf = (productId: string) =>
  transact(async (transaction) => {
    if (!(await shelfItems.find(productId))) transaction.put(shelfItems, newShelfItem(productId));
  });

/** Stores a product that has no record yet, such as a dupe, and shelves it. Resolves to its id. */
export const shelveNewProduct = (fields: NewProduct): Promise<string> =>
  transact((transaction) => {
    const id = newId();
    transaction.put(products, { ...fields, id, createdAt: now() });
    transaction.put(shelfItems, newShelfItem(id));
    return id;
  });

export const useIsOnShelf = (productId: string): boolean | undefined =>
  useStored(['on-shelf', productId], [shelfItems], async () => (await shelfItems.find(productId)) !== null);

export const useShelfSize = (): number | undefined =>
  useStored(['shelf-size'], [shelfItems], () => shelfItems.count());

const newestFirst = (a: ShelfEntry, b: ShelfEntry) => (a.item.addedAt < b.item.addedAt ? 1 : -1);

/** Newest first, and without traits, which a long list works out row by row. */
export const useShelf = (): ShelfEntry[] | undefined =>
  useStored(['shelf'], [shelfItems, products], async () => (await readShelf()).sort(newestFirst));

/** The whole shelf with its traits: newest first, and whatever is past its use-by date last. */
export async function readShelfProducts(today: Day): Promise<ShelfProduct[]> {
  const reference = await readReference();
  const past = ({ item }: ShelfEntry) => Number(jarUseBy(item, today)?.status === 'past');
  return (await readShelf())
    .sort((a, b) => past(a) - past(b) || newestFirst(a, b))
    .map((entry) => shelfProductOf(entry, reference));
}

export function useShelfProducts(): ShelfProduct[] | undefined {
  const today = useToday();
  const { version } = useReference();
  return useStored(['shelf-products', today, version], [shelfItems, products], () =>
    readShelfProducts(today),
  );
}

export const useShelfEntry = (
  productId: string,
): (ShelfEntry & { gradeId: string | null }) | null | undefined =>
  useStored(['shelf-entry', productId], [shelfItems, products, grades], async () => {
    const [entry] = await readShelf([productId]);
    const [grade] = await grades.where(Q.where('productId', productId));
    return entry ? { ...entry, gradeId: grade?.id ?? null } : null;
  });

/** The weekdays on which a product repeats in a slot, and whether the user chose "Use anyway" for them. */
export type Repeats = Partial<Record<Slot, { weekdays: number[]; useAnyway: boolean }>>;

/** Adds or changes a product, its place on the shelf and its repeats together. It needs no grade or quota. */
export const saveShelfEntry = (entry: ShelfEntry, repeats: Repeats = {}) =>
  transact(async (transaction) => {
    await putProduct(transaction, entry.product);
    transaction.put(shelfItems, entry.item);
    const product = shelfProductOf(entry, await readReference());
    await putRoutine(transaction, ({ routine, today }) => ({
      routine: SLOTS.reduce(
        (next, slot) => {
          const repeat = repeats[slot];
          if (!repeat) return next;
          const useAnyway = repeat.useAnyway ? 'always' : undefined;
          return unlessBlocked(
            setRepeatDays(next, { product, slot, weekdays: repeat.weekdays }, today, useAnyway),
          );
        },
        withProduct(routine, product),
      ),
    }));
  });

/** Removes a product and all that points at it, on every past day too, or fails and removes nothing. */
export const deleteProduct = (productId: string) =>
  transact(async (transaction) => {
    const rows = {
      assignments: await tables.assignments.where(Q.where('productId', productId)),
      tickedDays: await tables.tickedDays.where(),
      overrides: await tables.overrides.where(),
      titrationPlans: await tables.titrationPlans.where(),
      protocolRuns: await tables.protocolRuns.where(),
    };
    putChanges(transaction, rows, toRows(forgetProduct({ ...fromRows(rows), products: [] }, productId)));
    for (const { id } of await grades.where(Q.where('productId', productId))) transaction.remove(grades, id);
    for (const table of [products, shelfItems, tables.productStarts]) transaction.remove(table, productId);
  });
