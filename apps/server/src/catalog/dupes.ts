import type { Dupe, DupeQuery } from '@skingrade/contract';
import {
  canReplace,
  exchange,
  MAX_DUPES,
  pricePerMl,
  rateDate,
  savingsPercent,
  whyUnmatchable,
  type ActiveProfile,
  type ExchangeRates,
  type NoDupesReason,
} from '@skingrade/core';
import { memoize } from 'es-toolkit';
import type { Knex } from 'knex';
import { currentReference } from '../curation/current';
import { selectRows } from '../database/rows';
import { GroupIndex, type Match } from './groups';
import { presented, PUBLIC_COLUMNS, type PublicRow } from './product';
import { catalogIsEmpty } from './store';

/** The source's price per ml in a group's currency, or null where there is no rate. */
type Ceiling = (currency: string) => number | null;

interface Probe {
  id: string;
  similarity: number;
  ceiling: number | null;
}

type Hit = PublicRow & { profile: ActiveProfile; similarity: number; ownPerMl: number | null };

/** Reads at most ten entries of an index for each group, and whole rows for the best ten alone. */
const bestOfGroups = (byPrice: boolean) => `
  select ${PUBLIC_COLUMNS}, profile, similarity, price_per_ml as "ownPerMl"
  from (
    select product.id, product.name_key as name_order, similarity,
      ${byPrice ? '(price_per_ml / ceiling)::real' : '0'} as cost
    from json_to_recordset(?) as probe (id uuid, similarity float8, ceiling float8),
    lateral (
      select * from catalog_products where group_id = probe.id ${byPrice ? 'and price_per_ml < ceiling' : ''}
      order by ${byPrice ? 'price_per_ml,' : ''} name_key, id limit ${MAX_DUPES}
    ) product
    order by similarity desc, cost, name_order, id limit ${MAX_DUPES}
  ) best join catalog_products using (id)
  order by similarity desc, cost, name_order, id`;

/** The groups that may hold a dupe, in ever larger rounds that never split one level of similarity. */
function* rounds(matches: Match[], query: DupeQuery, ceilingIn: Ceiling | null): Iterable<Probe[]> {
  let round: Probe[] = [];
  let size = MAX_DUPES;
  for (const { similarity, groups } of matches) {
    if (round.length >= size && similarity !== round.at(-1)?.similarity) {
      yield round;
      [round, size] = [[], size * 8];
    }
    for (const group of groups) {
      const ceiling = ceilingIn && group.currency ? ceilingIn(group.currency) : null;
      const affordable = !ceilingIn || (group.priceFloor ?? Infinity) < (ceiling ?? 0);
      if (affordable && canReplace(query, group)) round.push({ id: group.id, similarity, ceiling });
    }
  }
  if (round.length > 0) yield round;
}

async function bestHits(
  db: Knex,
  matches: Match[],
  query: DupeQuery,
  ceilingIn: Ceiling | null,
): Promise<Hit[]> {
  const hits: Hit[] = [];
  for (const probes of rounds(matches, query, ceilingIn)) {
    hits.push(...(await selectRows<Hit>(db, bestOfGroups(ceilingIn !== null), [JSON.stringify(probes)])));
    if (hits.length >= MAX_DUPES) break;
  }
  return hits.slice(0, MAX_DUPES);
}

function ceilings(perMl: number, from: string, rates: ExchangeRates): Ceiling {
  const known = new Map<string, number | null>();
  return (currency) => {
    if (!known.has(currency)) known.set(currency, exchange(perMl, from, currency, rates));
    return known.get(currency) ?? null;
  };
}

const indexFor = memoize((db: Knex) => new GroupIndex(db));

export const loadGroups = (db: Knex): Promise<void> => indexFor(db).catchUp();

export async function findDupes(
  db: Knex,
  query: DupeQuery,
): Promise<{ items: Dupe[]; reason: NoDupesReason | null }> {
  const unmatchable = whyUnmatchable(query);
  if (unmatchable) return { items: [], reason: unmatchable };

  const index = indexFor(db);
  const [{ exchangeRates: rates }] = await Promise.all([currentReference(db), index.catchUp()]);
  const matches = index.matches(query.profile);

  const { priceMinor, currency, sizeMl } = query;
  const sourcePerMl = priceMinor === undefined || !sizeMl ? null : pricePerMl(priceMinor, currency, sizeMl);
  const ceilingIn = sourcePerMl === null ? null : ceilings(sourcePerMl, currency, rates);

  async function whyNone(): Promise<NoDupesReason> {
    const widened = (limit: Ceiling | null) =>
      bestHits(db, matches, { ...query, sameCategory: false }, limit);
    if (query.sameCategory && (await widened(ceilingIn)).length > 0) return 'otherCategories';
    const similar = ceilingIn ? await widened(null) : [];
    if (similar.length > 0) {
      const priced = similar.flatMap((hit) => hit.currency ?? []);
      const incomparable = priced.length > 0 && priced.every((code) => ceilingIn?.(code) === null);
      return incomparable ? 'noExchangeRate' : 'noneCheaper';
    }
    return (await catalogIsEmpty(db)) ? 'emptyCatalog' : 'noneSimilar';
  }

  const items = (await bestHits(db, matches, query, ceilingIn)).map((hit): Dupe => {
    const perMl = hit.ownPerMl && hit.currency ? exchange(hit.ownPerMl, hit.currency, currency, rates) : null;
    return {
      ...presented(hit),
      pricePerMl: perMl,
      savingsPercent: sourcePerMl && perMl ? savingsPercent(sourcePerMl, perMl) : null,
      rateDate: perMl && hit.currency ? rateDate(hit.currency, currency, rates) : null,
    };
  });
  return { items, reason: items.length > 0 ? null : await whyNone() };
}
