import { bundledReference, declaredPercents, findActive, readLabel, type Label } from '@skingrade/core';
import { catalogRows, doseCases, type DoseCase } from '@skingrade/core/testing';

/** A dose that a maker declared, with its list as read, and no percentage left in it. */
export interface Case {
  brand: string;
  label: Label | null;
  activeId: string;
  percent: number;
  effectiveMin: number;
  baselines?: DoseCase['baselines'];
}

/** A brand that is sold under two names must not stand in two folds. */
const SAME_BRAND = new Map([['디오디너리', 'The Ordinary']]);

function labelOf(text: string): Label | null {
  const read = readLabel(text, bundledReference);
  return read.ok ? read.label : null;
}

/** The cases that the model is fitted to. */
export const declaredCases = (): Case[] =>
  doseCases().map((known) => ({
    ...known,
    brand: SAME_BRAND.get(known.brand) ?? known.brand,
    label: labelOf(known.inciText),
  }));

/**
 * The doses that other brands state in the US catalog's names and lists. Nothing is fitted to them. Left out
 * are class totals, suppliers' blends, and Drug Facts actives, which have no place in the order.
 */
export function catalogCases(): Case[] {
  const fitted = new Set(doseCases().map(({ brand }) => brand.toLowerCase()));
  const cases = new Map<string, Case>();
  for (const { brand, name, ingredients } of catalogRows()) {
    const label = fitted.has(brand.toLowerCase()) ? null : labelOf(ingredients);
    if (!label) continue;
    const bare = { ...label, ingredients: label.ingredients.map((each) => ({ ...each, percent: null })) };
    for (const { activeIds, percent } of declaredPercents(label, name, bundledReference)) {
      const [activeId, ...others] = activeIds;
      const { effectiveMin, tradeSolution } = findActive(activeId, bundledReference) ?? {};
      const position = label.ingredients.find((each) => each.activeId === activeId)?.position;
      if (others.length > 0 || !position || !effectiveMin) continue;
      if (percent > (tradeSolution?.suspectLabelAbove ?? 100)) continue;
      cases.set([brand, activeId, percent].join(), { brand, label: bare, activeId, percent, effectiveMin });
    }
  }
  return [...cases.values()];
}
