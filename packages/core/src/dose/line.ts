import type { Label } from '../label/types';
import type { Reference } from '../reference/schema';

/** The index in `label.ingredients` of the first marker, which stands just after the 1% line. */
export function onePercentLine(label: Label, reference: Reference): number | null {
  if (label.alphabetical) return null;
  const index = label.ingredients.findIndex(
    ({ markerId, position }) =>
      markerId !== null &&
      position !== null &&
      reference.markers.some(({ id, useAsOnePercentLine }) => useAsOnePercentLine && id === markerId),
  );
  return index < 0 ? null : index;
}
