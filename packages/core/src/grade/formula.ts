import { estimateDoses, onePercentLine } from '../dose';
import type { Ingredient, Label } from '../label';
import { activesById } from '../reference/by-id';
import type { Active, Reference } from '../reference/schema';
import { groupsOf, type Groups } from './lookup';
import { pureAmount, type Stated } from './percents';
import type { Dose } from './schema';

/** An active that the list or the form names, with all that is known of its amount. */
export interface Found {
  active: Active;
  /** The other actives that a class total covers. */
  others: readonly Active[];
  dose: Dose;
  /** Whether a percentage is stated for it, even one that had to be ignored. */
  stated: boolean;
  /** Its place among the names, from 1. Infinity when it is outside the main list. */
  rank: number;
  afterLine: boolean;
}

export interface Formula {
  ingredients: readonly Ingredient[];
  lineIndex: number | null;
  /** In list order, followed by those that only the form names. */
  found: Found[];
  /** The stated amount of each pure active, by id. */
  declared: ReadonlyMap<string, number>;
  groups: Groups;
}

const unknownDose: Dose = {
  estimatedPercent: null,
  range: null,
  confidence: 'low',
  basis: 'unknown',
  explanation: 'It is not in the list, so there is no position to estimate from.',
};

export function describeFormula(
  label: Label | null,
  stated: readonly Stated[],
  reference: Reference,
): Formula {
  const actives = activesById(reference);
  const ingredients = label?.ingredients ?? [];
  const lineIndex = label && onePercentLine(label, reference);
  const marker = lineIndex === null ? undefined : ingredients[lineIndex]?.name;

  const amounts = new Map(stated.map((each) => [each.active, { ...pureAmount(each), others: each.others }]));
  const declared = new Map<string, number>();
  // A class total says nothing of any one member's amount, so it anchors no neighbour.
  for (const [{ id }, { percent, others }] of amounts)
    if (percent !== null && others.length === 0) declared.set(id, percent);
  const estimates = label && estimateDoses(label, declared, reference);

  const found: Found[] = [];
  const seen = new Set<Active>();
  for (const { percent, others } of amounts.values())
    if (percent !== null) for (const member of others) seen.add(member);

  function add(active: Active | undefined, index: number | null) {
    if (!active || seen.has(active)) return;
    seen.add(active);
    const ingredient = index === null ? undefined : ingredients[index];
    const afterLine = index !== null && lineIndex !== null && index >= lineIndex;
    const amount = amounts.get(active);
    let dose = estimates?.get(active.id) ?? unknownDose;
    if (amount?.percent === null) {
      dose = { ...dose, explanation: `${amount.why} ${dose.explanation}` };
    } else if (amount) {
      const side =
        marker && ingredient?.section === 'main' && index !== lineIndex
          ? ` It is listed ${afterLine ? 'after' : 'before'} ${marker}, which marks the 1% line.`
          : '';
      const explanation = amount.why + side;
      dose = {
        estimatedPercent: amount.percent,
        range: null,
        confidence: 'high',
        basis: 'label',
        explanation,
      };
    }
    found.push({
      active,
      others: amount && dose.basis === 'label' ? amount.others : [],
      dose,
      stated: amount !== undefined,
      rank: index !== null && ingredient?.section === 'main' ? (ingredient.position ?? index + 1) : Infinity,
      afterLine,
    });
  }

  ingredients.forEach(({ activeId }, index) => {
    if (activeId !== null) add(actives.get(activeId), index);
  });
  for (const active of amounts.keys()) add(active, null);
  return { ingredients, lineIndex, found, declared, groups: groupsOf(reference) };
}
