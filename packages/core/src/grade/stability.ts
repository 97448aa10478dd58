import type { Ingredient } from '../label';
import type { Active, StabilityRule } from '../reference/schema';
import type { Formula } from './formula';
import type { GradeItem } from './schema';

const WATERY = /\b(?:water|juice|ferment filtrate)$/i;

function inGroup({ name }: Ingredient, group: string, formula: Formula): boolean {
  return name !== null && (formula.groups.get(group)?.has(name) ?? false);
}

const hasWater = (formula: Formula): boolean =>
  formula.ingredients.some((each) => inGroup(each, 'water', formula) || WATERY.test(each.name ?? each.text));

/** A stated amount outranks position, as it does everywhere else. */
function isAboveLine({ activeId, percent }: Ingredient, index: number, formula: Formula): boolean {
  const amount = (activeId === null ? null : formula.declared.get(activeId)) ?? percent;
  return amount === null ? formula.lineIndex !== null && index < formula.lineIndex : amount >= 1;
}

function fails(rule: StabilityRule, active: Active, formula: Formula): boolean {
  if (rule.anhydrousExempt && !hasWater(formula)) return false;
  const listed = formula.ingredients.some(
    (ingredient, index) =>
      ingredient.activeId !== active.id &&
      ingredient.section !== 'mayContain' &&
      rule.groups.some((group) => inGroup(ingredient, group, formula)) &&
      (!rule.onlyAboveOnePercentLine || isAboveLine(ingredient, index, formula)),
  );
  return listed === (rule.rule === 'conflictsWithAnyOf');
}

/** The active's stability rules that the formula fails. An empty list fails none. */
export function instabilitiesOf(active: Active, formula: Formula): GradeItem['instabilities'] {
  if (formula.ingredients.length === 0) return [];
  return active.stability
    .filter((rule) => fails(rule, active, formula))
    .map(({ reason, penalise }) => ({ reason, penalised: penalise }));
}
