import { capitalise, conflictsBetween, type Conflict, type RoutineProduct } from '@skingrade/core';
import type { Thing } from '../reading/things';
import { namesOf } from './answer';

const blocksFirst = (conflicts: Conflict[]) =>
  conflicts.sort((a, b) => Number(b.severity === 'block') - Number(a.severity === 'block'));

export const conflictsWith = (product: RoutineProduct, others: RoutineProduct[]): Conflict[] =>
  blocksFirst(others.flatMap((other) => conflictsBetween(product, other)));

export const conflictsAmong = (products: RoutineProduct[]): Conflict[] =>
  blocksFirst(products.flatMap((product, index) => conflictsWith(product, products.slice(index + 1))));

/** Core's reason. Its first sentence says what each product has, which an ingredient does not need. */
export function reasonFor({ message, productIds }: Conflict, things: Thing[]): string {
  const pair = productIds.flatMap((id) => things.find((thing) => thing.id === id) ?? []);
  if (pair.every(({ owned }) => owned)) return message;
  const reason = message.slice(message.search(/(?:Together|Two at once)\b/));
  return `${capitalise(namesOf(pair))}: ${reason.charAt(0).toLowerCase()}${reason.slice(1)}`;
}
