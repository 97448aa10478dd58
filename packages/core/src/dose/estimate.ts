import type { Dose } from '../grade/schema';
import type { Label } from '../label/types';
import type { Reference } from '../reference/schema';
import { onePercentLine } from './line';

/** The dose of each listed active that has no declared percentage, by its id. */
export function estimateDoses(
  label: Label,
  declared: ReadonlyMap<string, number>,
  reference: Reference,
): Map<string, Dose> {
  const line = onePercentLine(label, reference);
  const doses = new Map<string, Dose>();
  label.ingredients.forEach(({ activeId, position }, index) => {
    if (activeId === null || declared.has(activeId) || doses.has(activeId)) return;
    const active = reference.actives.find(({ id }) => id === activeId);
    if (line === null || position === null || !active?.typicalUse) {
      doses.set(activeId, {
        estimatedPercent: null,
        range: null,
        confidence: 'low',
        basis: 'unknown',
        explanation: 'The order of this list does not show how much there is.',
      });
      return;
    }
    const [low, high] = active.typicalUse;
    const before = index < line;
    const percent = before
      ? Math.min(high, Math.max(1, 10 / position), active.irritationMax ?? 100)
      : Math.min(0.2, low * 2);
    doses.set(activeId, {
      estimatedPercent: percent,
      range: [percent / 2, before ? percent * 2 : Math.min(1, percent * 2)],
      confidence: 'medium',
      basis: 'position',
      explanation: `It is listed ${before ? 'before' : 'after'} ${label.ingredients[line]?.name}, which marks the 1% line.`,
    });
  });
  return doses;
}
