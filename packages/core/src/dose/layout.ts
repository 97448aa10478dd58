import type { Ingredient } from '../label/types';
import type { Role } from '../vocabulary/types';
import { COEFFICIENTS } from './coefficients';

/** What makers like to show early whatever its level, and what suppliers sell as blends of many names. */
const FOR_SHOW: ReadonlySet<Role> = new Set<Role>([
  'extract',
  'ferment',
  'plant water',
  'oil',
  'peptide',
  'protein',
  'amino acid',
  'lipid',
  'vitamin',
]);
const WATERY: ReadonlySet<Role> = new Set<Role>(['water', 'plant water']);
/** Korean formulas are built on these, and share among many names what others give to two or three. */
const KOREAN_BASE = new Set(['1,2-hexanediol', 'dipropylene glycol']);

export const isForShow = (role: Role | undefined): boolean => role !== undefined && FOR_SHOW.has(role);

/** What the ingredients other than the actives say of the whole formula. */
export interface Layout {
  /** The index of the plain water, or -1. */
  water: number;
  /** An extract ahead of this index is the liquid that the formula is built on, not a trace. */
  baseEnd: number;
  /** The index of the first trace that stands before the line, or Infinity. */
  firstTrace: number;
  anhydrous: boolean;
  manyGlycols: boolean;
}

export function layoutOf(ingredients: readonly Ingredient[], line: number): Layout {
  const beforeLine = (test: (ingredient: Ingredient, index: number) => boolean): number => {
    for (let index = 0; index < line; index++) {
      const ingredient = ingredients[index];
      if (ingredient?.activeId === null && ingredient.position !== null && test(ingredient, index))
        return index;
    }
    return -1;
  };
  const water = beforeLine(({ substance }) => substance?.role === 'water');
  const firstBulk = beforeLine(
    ({ substance }) => !!substance && substance.role !== 'water' && substance.usual[0] >= 1,
  );
  const baseEnd = Math.max(water, firstBulk);
  const firstTrace = beforeLine(
    ({ substance }, index) => index > baseEnd && !!substance && substance.usual[1] <= COEFFICIENTS.traceLevel,
  );
  return {
    water,
    baseEnd,
    firstTrace: firstTrace < 0 ? Infinity : firstTrace,
    anhydrous: water < 0 && beforeLine(({ substance }) => !!substance && WATERY.has(substance.role)) < 0,
    manyGlycols: beforeLine(({ name }) => name !== null && KOREAN_BASE.has(name)) >= 0,
  };
}
