import { claimsInName, readLabel, type Ingredient } from '../label';
import type { Reference } from '../reference/schema';
import { claimsSunProtection, inferCategory } from './category';
import { cautionsFor } from './cautions';
import { describeFormula } from './formula';
import { separateHelpers, type Claims } from './helpers';
import { judge, type Judged } from './item';
import { notesFor } from './notes';
import { statedPercents } from './percents';
import type { Grade, GradeInput, GradeResult } from './schema';
import { explainScore } from './score';
import { verdictFor } from './verdict';

/** Rises whenever a change to reading, estimating or scoring can change a grade. */
const RULES_VERSION = 3;
const NAME_LIMIT = 300;
const NO_CLAIMS: Claims = { activeIds: [], classes: [] };

/** Names both things that a grade depends on: the engine's rules and the reference. */
export const rulesetVersion = (reference: Reference): string => `${RULES_VERSION}/${reference.version}`;

function listed({ text, name, activeId, position, section, suggestions }: Ingredient) {
  const entry: Grade['ingredients'][number] = { text, name, activeId, position, section };
  if (suggestions.length > 0) entry.suggestions = [...suggestions];
  return entry;
}

export function gradeProduct(input: GradeInput, reference: Reference): GradeResult {
  const { inciText, name = '', labelPercents = [], keepAsTyped } = input;
  if (name.length > NAME_LIMIT) {
    const message = `The name is too long. Keep it to ${NAME_LIMIT} characters.`;
    return { ok: false, error: { code: 'nameTooLong', field: 'name', message } };
  }
  const read = readLabel(inciText, reference, { keepAsTyped });
  if (!read.ok && (read.error.code !== 'empty' || labelPercents.length === 0))
    return { ok: false, error: { ...read.error, field: 'inciText' } };
  const label = read.ok ? read.label : null;

  const stated = statedPercents(input, label, reference);
  if (!Array.isArray(stated)) return { ok: false, error: stated };
  const formula = describeFormula(label, stated, reference);

  const judged: Judged[] = [];
  const ungraded: Grade['ungraded'] = [];
  for (const found of formula.found) {
    const measured = judge(found);
    if (measured) judged.push(measured);
    else ungraded.push({ activeId: found.active.id, name: found.active.name, class: found.active.class });
  }

  const protects = claimsSunProtection(name, label);
  const category = input.category ?? (protects ? 'sunscreen' : inferCategory({ name }));
  const sunscreen = protects || category === 'sunscreen';
  const claims = name === '' ? NO_CLAIMS : claimsInName(name, reference);
  const { items, helpers } = separateHelpers(judged, formula, claims, !sunscreen && category !== 'cleanser');
  const { score, letter } = explainScore({ items });

  return {
    ok: true,
    grade: {
      score,
      letter,
      rulesetVersion: rulesetVersion(reference),
      category,
      verdict: verdictFor({ items, helpers, ungraded }),
      items,
      helpers,
      ungraded,
      ingredients: formula.ingredients.map(listed),
      lineIndex: formula.lineIndex,
      repairs: label?.repairs.map(({ from, to }) => ({ from, to })) ?? [],
      cautions: cautionsFor(formula.found, items),
      notes: notesFor({ label, formula, claims, items, category, sunscreen }, reference),
    },
  };
}
