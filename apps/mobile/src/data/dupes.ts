import { unwrap, type Dupe, type DupeQuery } from '@skingrade/contract';
import { profileOf, whyUnmatchable, type Grade, type NoDupesReason } from '@skingrade/core';
import { skipToken, useMutation, useQuery } from '@tanstack/react-query';
import { showToast } from '../ui/toast';
import { api } from './api';
import { productOf } from './catalog';
import { perMlOf, type NewProduct } from './products';
import { shelveNewProduct, useShelf } from './routine/shelf';

/** How far the user has widened a search. It travels in a route's parameters. */
export interface DupeScope {
  anyCategory?: 'yes';
  anyPrice?: 'yes';
}

export interface DupeResults {
  items: Dupe[];
  reason: NoDupesReason | null;
  /** Why dearer products were not left out, if they were not. */
  unpriced: 'noPrice' | 'noExchangeRate' | 'anyPrice' | null;
}

interface Source {
  product: NewProduct;
  grade: Grade;
}

/** The request holds no name and no list. */
function queryOf({ product, grade }: Source, { anyCategory }: DupeScope): DupeQuery {
  const { category, currency, priceMinor, sizeMl } = product;
  return {
    profile: profileOf(grade),
    letter: grade.letter,
    category,
    sameCategory: category !== 'other' && !anyCategory,
    currency,
    ...(perMlOf(product) !== null && { priceMinor: priceMinor ?? undefined, sizeMl: sizeMl ?? undefined }),
  };
}

async function findDupes(query: DupeQuery, anyPrice: boolean, signal: AbortSignal): Promise<DupeResults> {
  const unmatchable = whyUnmatchable(query);
  if (unmatchable) return { items: [], reason: unmatchable, unpriced: null };

  const ask = async (unpriced: DupeResults['unpriced']) => {
    const body = unpriced ? { ...query, priceMinor: undefined, sizeMl: undefined } : query;
    return { ...(await unwrap(api.findDupes({ body }, { signal }))), unpriced };
  };
  if (query.priceMinor === undefined) return ask('noPrice');
  if (anyPrice) return ask('anyPrice');
  const cheaper = await ask(null);
  return cheaper.reason === 'noExchangeRate' ? ask('noExchangeRate') : cheaper;
}

/** Null asks nothing. */
export function useDupes(source: Source | null, scope: DupeScope) {
  const query = source && queryOf(source, scope);
  const anyPrice = scope.anyPrice !== undefined;
  return useQuery({
    queryKey: ['catalog', 'dupes', query, anyPrice],
    queryFn: query ? ({ signal }) => findDupes(query, anyPrice, signal) : skipToken,
    refetchOnReconnect: true,
  });
}

/** Puts a dupe on the shelf, with no grade and no quota. `shelvedId` is its product's id once it is there. */
export function useShelving(dupe: Dupe, currency: string) {
  const shelf = useShelf();
  const { mutate, isPending } = useMutation({
    mutationFn: () => shelveNewProduct(productOf(dupe, currency)),
    onSuccess: () => showToast('Added to your shelf'),
  });
  const shelved = shelf?.find(
    ({ product }) =>
      product.name === dupe.name && product.brand === dupe.brand && product.inciText === dupe.inciText,
  );
  return { shelvedId: shelved?.product.id ?? null, shelve: () => mutate(), busy: isPending || !shelf };
}
