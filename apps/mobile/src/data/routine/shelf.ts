import {
  addDays,
  forgetProduct,
  jarUseBy,
  USE_BY_NOTICE_DAYS,
  type Letter,
  localDay,
  setRepeatDays,
  SLOTS,
  withProduct,
  type Day,
  type Slot,
} from '@skingrade/core';
import { useEffect } from 'react';
import { useToday } from '../clock';
import { newId, Q, transact, useStored } from '../database';
import { grades, putProduct } from '../grades';
import { products, type NewProduct, type Product } from '../products';
import { downloadedReference, readReference } from '../reference';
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

/** What the shelf's form starts from. */
export function blankShelfEntry(currency: string): ShelfEntry {
  const item = newShelfItem(newId());
  const product: Product = {
    id: item.id,
    createdAt: item.addedAt,
    source: 'user',
    credit: null,
    name: '',
    brand: '',
    barcode: null,
    category: 'other',
    inciText: '',
    labelPercents: [],
    keepAsTyped: [],
    priceMinor: null,
    currency,
    sizeMl: null,
  };
  return { product, item };
}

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

/** The longest that working out traits holds the screen still. */
const SLICE_MS = 12;
const READ_AHEAD_AFTER_MS = 300;

/** The whole shelf with its traits: newest first, and whatever is past its use-by date last. */
export async function readShelfProducts(today: Day): Promise<ShelfProduct[]> {
  const reference = await readReference();
  const past = ({ item }: ShelfEntry) => Number(jarUseBy(item, today)?.status === 'past');
  const entries = (await readShelf()).sort((a, b) => past(a) - past(b) || newestFirst(a, b));
  const shelf: ShelfProduct[] = [];
  let pauseAt = performance.now() + SLICE_MS;
  for (const entry of entries) {
    if (performance.now() > pauseAt) {
      await new Promise((resolve) => setTimeout(resolve));
      pauseAt = performance.now() + SLICE_MS;
    }
    shelf.push(shelfProductOf(entry, reference));
  }
  return shelf;
}

/** For a screen that leads to planning, which grades every list on the shelf the first time. */
export function useReadShelfAhead(): void {
  const today = useToday();
  useEffect(() => {
    // A failure is reported by the screen that needs the shelf.
    const read = () => void readShelfProducts(today).catch(() => undefined);
    const timer = setTimeout(read, READ_AHEAD_AFTER_MS);
    return () => clearTimeout(timer);
  }, [today]);
}

export function useShelfProducts(): ShelfProduct[] | undefined {
  const today = useToday();
  return useStored(['shelf-products', today], [shelfItems, products, downloadedReference.table], () =>
    readShelfProducts(today),
  );
}

export const useShelfEntry = (productId: string): ShelfEntry | null | undefined =>
  useStored(
    ['shelf-entry', productId],
    [shelfItems, products],
    async () => (await readShelf([productId]))[0] ?? null,
  );

export const useShelfGrade = (productId: string): { id: string; letter: Letter } | null | undefined =>
  useStored(['shelf-grade', productId], [grades], async () => {
    const [stored] = await grades.where(Q.where('productId', productId));
    return stored ? { id: stored.id, letter: stored.grade.letter } : null;
  });

const JARS_DUE_SHOWN = 3;

/** The first few jars whose use-by date is within a month of today, on either side. */
export function useJarsDue(): ShelfEntry[] | undefined {
  const today = useToday();
  return useStored(['jars-due', today], [tables.jarDates, shelfItems, products], async () => {
    const due = await tables.jarDates.where(
      Q.where('date', Q.gte(addDays(today, -USE_BY_NOTICE_DAYS))),
      Q.where('date', Q.lte(addDays(today, USE_BY_NOTICE_DAYS))),
      Q.sortBy('date'),
      Q.take(JARS_DUE_SHOWN),
    );
    return readShelf(due.map(({ id }) => id));
  });
}

/** The weekdays on which a product repeats in a slot, and whether the user chose "Use anyway" for them. */
export type Repeats = Partial<Record<Slot, { weekdays: number[]; useAnyway: boolean }>>;

/** Adds or changes a product, its place on the shelf and its repeats together. It needs no grade or quota. */
export const saveShelfEntry = (entry: ShelfEntry, repeats: Repeats = {}) =>
  transact(async (transaction) => {
    await putProduct(transaction, entry.product);
    transaction.put(shelfItems, entry.item);
    const product = shelfProductOf(entry, await readReference());
    const useBy = jarUseBy(entry.item, localDay(new Date()));
    if (useBy) transaction.put(tables.jarDates, { id: product.id, date: useBy.date });
    else transaction.remove(tables.jarDates, product.id);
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
    for (const table of [products, shelfItems, tables.productStarts, tables.jarDates])
      transaction.remove(table, productId);
  });
