import type { Ingredient, Label } from '../label/types';
import { oncePer } from '../once-per';
import type { Reference } from '../reference/schema';

const lineMarkersOf = oncePer(
  ({ markers }: Reference) =>
    new Set(markers.filter((marker) => marker.useAsOnePercentLine).map(({ id }) => id)),
);

/** Whether an ingredient is one that is never used above 1%, in a part of the list where order counts. */
export const marksLine = ({ markerId, position }: Ingredient, reference: Reference): boolean =>
  markerId !== null && position !== null && lineMarkersOf(reference).has(markerId);

/** The index in `label.ingredients` of the first marker, which stands just after the 1% line. */
export function onePercentLine(label: Label, reference: Reference): number | null {
  if (label.alphabetical) return null;
  const index = label.ingredients.findIndex((ingredient) => marksLine(ingredient, reference));
  return index < 0 ? null : index;
}
