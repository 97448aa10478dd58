import type { Dupe } from '@skingrade/contract';
import {
  gradeProduct,
  skinCautions,
  type Grade,
  type Letter,
  type Reference,
  type SkinType,
} from '@skingrade/core';
import { isLocked, type StoredGrade } from '../../data/grades';
import { gradeInputOf, type NewProduct } from '../../data/products';

/** A product that can be compared: a graded one, a dupe, or one that is only on the shelf. */
export interface Candidate {
  id: string;
  product: NewProduct;
  stored?: StoredGrade;
  dupe?: Dupe;
}

export type NamedActive = Grade['ungraded'][number];

/** All that the screen may show of a product. What is locked is not in it. */
export interface Side extends Pick<Candidate, 'id' | 'product' | 'dupe'> {
  gradeId: string | null;
  letter: Letter | null;
  actives: NamedActive[];
  /** Each name once, with no percentage. */
  ingredients: string[];
  cautions: string[];
  /** `unreadable`: it has no list that can be graded. */
  detail: Grade | 'locked' | 'unreadable';
}

const named = ({ activeId, name, class: activeClass }: NamedActive): NamedActive => ({
  activeId,
  name,
  class: activeClass,
});

/**
 * Comparing uses no quota, so it gives a free user nothing that a grade would. A dupe shows what a locked report
 * does. An ungraded product shows no letter, and not which of its actives would be scored: only what its label says.
 */
export function sideOf(
  { stored, ...candidate }: Candidate,
  { premium, skinType }: { premium: boolean; skinType: SkinType | null },
  reference: Reference,
): Side {
  const { product, dupe } = candidate;
  const result = stored ? { ok: true as const, ...stored } : gradeProduct(gradeInputOf(product), reference);
  const side = { ...candidate, gradeId: stored?.id ?? null };
  if (!result.ok)
    return {
      ...side,
      letter: dupe?.letter ?? null,
      actives: [],
      ingredients: [],
      cautions: [],
      detail: 'unreadable',
    };

  const { grade } = result;
  const open = stored ? !isLocked(stored, premium) : premium;
  const summarised = open || stored !== undefined || dupe !== undefined;
  return {
    ...side,
    letter: summarised ? grade.letter : null,
    actives: [...grade.items, ...grade.ungraded, ...(summarised ? [] : grade.helpers)].map(named),
    ingredients: [...new Set(grade.ingredients.map(({ name, text }) => name ?? text.toLowerCase()))],
    cautions: [...grade.cautions.map(({ text }) => text), ...skinCautions(grade, skinType)],
    detail: open ? grade : 'locked',
  };
}

export const openGrade = ({ detail }: Side): Grade | null => (typeof detail === 'string' ? null : detail);

/** Every active of either side: shared ones first, and those of one class together. */
export function activesOf(sides: readonly Side[]): NamedActive[] {
  const all = sides.flatMap(({ actives }) => actives);
  const sidesWith = (activeClass: string) =>
    sides.filter(({ actives }) => actives.some((active) => active.class === activeClass)).length;
  return [...new Map(all.map((active) => [active.activeId, active])).values()].sort(
    (a, b) =>
      sidesWith(b.class) - sidesWith(a.class) ||
      a.class.localeCompare(b.class) ||
      a.name.localeCompare(b.name),
  );
}
