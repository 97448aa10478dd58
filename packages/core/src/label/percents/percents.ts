import type { Reference } from '../../reference/schema';
import type { DeclaredPercent, Label } from '../types';
import { mentionsIn, type Subject } from './product-name';

const PURITY = 90;

/** The forms of one active add up, but a name that is printed twice counts once. */
function inList({ ingredients }: Label): DeclaredPercent[] {
  const declared: DeclaredPercent[] = [];
  const counted: (string | null)[] = [];
  for (const { activeId, percent, name } of ingredients) {
    if (activeId === null || percent === null || counted.includes(name)) continue;
    counted.push(name);
    const earlier = declared.find(({ activeIds }) => activeIds[0] === activeId);
    if (earlier) earlier.percent = Number((earlier.percent + percent).toPrecision(12));
    else declared.push({ activeIds: [activeId], percent, source: 'list' });
  }
  return declared;
}

function listedFor(subject: Subject, { ingredients }: Label, { actives }: Reference): string[] {
  const meant =
    'class' in subject
      ? actives.filter((active) => active.graded && active.class === subject.class).map(({ id }) => id)
      : subject.activeIds;
  return [
    ...new Set(ingredients.flatMap(({ activeId }) => (activeId && meant.includes(activeId) ? activeId : []))),
  ];
}

/** The percentages that the list states, then those that the product's name gives for other listed actives. */
export function declaredPercents(
  label: Label | null,
  name: string | undefined,
  reference: Reference,
): DeclaredPercent[] {
  if (!label) return [];
  const declared = inList(label);
  if (!name || !/[\d０-９]/.test(name)) return declared;

  // A named active's own figure comes before its class's total.
  const mentions = mentionsIn(name, reference).sort(
    (a, b) => Number('class' in a.subject) - Number('class' in b.subject),
  );
  for (const { subject, percent } of mentions) {
    // In `99% Pure Retinol Serum` the figure is about purity, unless the active is all there is.
    if (percent === null || (percent >= PURITY && percent <= 100 && label.ingredients.length > 1)) continue;
    const [first, ...others] = listedFor(subject, label, reference);
    if (!first) continue;
    const activeIds: DeclaredPercent['activeIds'] = [first, ...others];
    const taken = activeIds.every((id) => declared.some((earlier) => earlier.activeIds.includes(id)));
    if (!taken) declared.push({ activeIds, percent, source: 'name' });
  }
  return declared;
}
