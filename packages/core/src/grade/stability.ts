import type { Ingredient } from '../label';
import type { Active, StabilityRule } from '../reference/schema';
import type { Formula } from './formula';
import type { GradeItem } from './schema';

const WATERY = /\b(?:water|juice|ferment filtrate)$/i;

function hasWater({ ingredients, groups }: Formula): boolean {
  const water = groups.get('water');
  return ingredients.some(
    ({ name, text }) => (name !== null && water?.has(name)) || WATERY.test(name ?? text),
  );
}

/** A stated amount outranks position, as it does everywhere else. */
function isAboveLine({ activeId, percent }: Ingredient, index: number, formula: Formula): boolean {
  const amount = (activeId === null ? null : formula.declared.get(activeId)) ?? percent;
  return amount === null ? formula.lineIndex !== null && index < formula.lineIndex : amount >= 1;
}

function fails(rule: StabilityRule, active: Active, formula: Formula): boolean {
  if (rule.anhydrousExempt && !hasWater(formula)) return false;
  const listed = rule.groups.some((group) => {
    const names = formula.groups.get(group);
    return formula.ingredients.some(
      (ingredient, index) =>
        ingredient.name !== null &&
        names?.has(ingredient.name) &&
        ingredient.activeId !== active.id &&
        ingredient.section !== 'mayContain' &&
        (!rule.onlyAboveOnePercentLine || isAboveLine(ingredient, index, formula)),
    );
  });
  return listed === (rule.rule === 'conflictsWithAnyOf');
}

/** The active's stability rules that the formula fails. An empty list fails none. */
export function instabilitiesOf(active: Active, formula: Formula): GradeItem['instabilities'] {
  if (formula.ingredients.length === 0) return [];
  return active.stability
    .filter((rule) => fails(rule, active, formula))
    .map(({ reason, penalise }) => ({ reason, penalised: penalise }));
}
