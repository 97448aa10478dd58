import { productTraits, type Reference, type RoutineProduct, type Traits } from '@skingrade/core';
import { gradeInputOf, products, productTitle, type NewProduct, type Product } from '../products';
import { shelfItems, type ShelfItem } from './tables';

export interface ShelfEntry {
  item: ShelfItem;
  product: Product;
}

/** A shelf entry in the shape that the routine's rules take. */
export type ShelfProduct = ShelfEntry & RoutineProduct;

/** The whole shelf, or those of `ids` that are on it. */
export async function readShelf(ids?: string[]): Promise<ShelfEntry[]> {
  const items = await (ids ? shelfItems.findMany(ids) : shelfItems.where());
  const found = await (ids ? products.findMany(ids) : products.where());
  const byId = new Map(found.map((product) => [product.id, product]));
  return items.flatMap((item) => {
    const product = byId.get(item.id);
    return product ? { item, product } : [];
  });
}

const known = new WeakMap<Reference, Map<string, { input: string; traits: Traits }>>();

/** Traits are worked out on reading and never stored, so that no edit or new reference can leave them stale. */
function traitsOf(
  product: NewProduct & { id: string },
  { ticks, sunscreen }: Pick<ShelfItem, 'ticks' | 'sunscreen'>,
  reference: Reference,
): Traits {
  const byId = known.get(reference) ?? new Map<string, { input: string; traits: Traits }>();
  const fields = { ...gradeInputOf(product), ticks, sunscreen };
  const input = JSON.stringify(fields);
  const last = byId.get(product.id);
  const traits = last?.input === input ? last.traits : productTraits(fields, reference);
  known.set(reference, byId.set(product.id, { input, traits }));
  return traits;
}

export const shelfProductOf = ({ item, product }: ShelfEntry, reference: Reference): ShelfProduct => ({
  item,
  product,
  id: product.id,
  name: productTitle(product),
  traits: traitsOf(product, item, reference),
});

export const searchTextOf = ({ product: { brand, name, category } }: ShelfEntry): string =>
  `${brand} ${name} ${category}`;
