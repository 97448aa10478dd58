import type { Label } from '../label';
import { isRinseOff } from './category';
import type { Category, GradeItem } from './schema';

interface Circumstances {
  label: Label | null;
  lineIndex: number | null;
  items: readonly GradeItem[];
  category: Category;
  sunscreen: boolean;
}

/** What the grade does not cover. */
export function notesFor({ label, lineIndex, items, category, sunscreen }: Circumstances): string[] {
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
  if (lineIndex === null && items.some(({ basis }) => basis === 'unknown'))
    notes.push(
      label.alphabetical
        ? 'This list is in alphabetical order, so it says nothing about amounts.'
        : 'Nothing in this list marks the 1% line. If you copied only part of it, add the rest.',
    );
  if (label.ingredients.filter(({ name }) => name === null).length * 3 > label.ingredients.length)
    notes.push('Many of these names were not recognised, so an active may have been missed. Check the text.');
  return notes;
}
