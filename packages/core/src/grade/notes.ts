import type { Label } from '../label';
import type { Reference } from '../reference/schema';
import { isRinseOff } from './category';
import type { Formula } from './formula';
import type { Claims } from './helpers';
import type { Category, GradeItem } from './schema';
import { className, midSentence } from './words';

interface Circumstances {
  label: Label | null;
  formula: Formula;
  claims: Claims;
  items: readonly GradeItem[];
  category: Category;
  sunscreen: boolean;
}

/** What the name advertises where the list has nothing of that class. */
function unmetClaims({ activeIds, classes }: Claims, { found }: Formula, { actives }: Reference): string[] {
  return classes
    .filter((claimed) => !found.some(({ active }) => active.class === claimed))
    .map((claimed) => {
      const named = actives.find((active) => active.class === claimed && activeIds.includes(active.id));
      return midSentence(named?.name ?? className(claimed));
    });
}

/** What the grade does not cover. */
export function notesFor(
  { label, formula, claims, items, category, sunscreen }: Circumstances,
  reference: Reference,
): string[] {
  const notes: string[] = [];
  if (sunscreen)
    notes.push('Sun protection is not graded. For that, go by the SPF and UVA rating on the pack.');
  if (isRinseOff(category))
    notes.push(
      'The ranges are for leave-on use. A product that you rinse off has less time to act, and may be made stronger on purpose.',
    );
  if (label === null) {
    notes.push(
      'With no ingredient list, only the percentages that you entered are graded, and not stability.',
    );
    return notes;
  }
  const unmet = unmetClaims(claims, formula, reference);
  if (unmet.length > 0) notes.push(`Despite the name, the list has no ${unmet.join(' or ')} that we score.`);
  if (formula.lineIndex === null && items.some(({ basis }) => basis === 'unknown'))
    notes.push(
      label.alphabetical
        ? 'This list is in alphabetical order, so it says nothing about amounts.'
        : 'Nothing in this list marks the 1% line. If you copied only part of it, add the rest.',
    );
  if (label.ingredients.filter(({ name }) => name === null).length * 3 > label.ingredients.length)
    notes.push('Many of these names were not recognised, so an active may have been missed. Check the text.');
  return notes;
}
