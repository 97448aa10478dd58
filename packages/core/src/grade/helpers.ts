import type { Active, ActiveClass } from '../reference/schema';
import type { Formula } from './formula';
import { itemFor, type Judged } from './item';
import type { GradeItem, Helper } from './schema';
import { className, midSentence } from './words';

/** What the product's name advertises. */
export interface Claims {
  activeIds: readonly string[];
  classes: readonly ActiveClass[];
}

/** In so many formulas that finding one says nothing, unless it leads the list. */
const UBIQUITOUS = new Set(['hyaluronic-acid', 'adenosine']);
/** These need 1% or more, and are mostly added for other ends below it. */
const BACKGROUND_AFTER_LINE = new Set(['panthenol', 'urea', 'caffeine']);
const LEADING_NAMES = 5;

const fallsShort = ({ level }: Judged): boolean => level === 'low' || level === 'trace';

const hasLabelAppeal = ({ id, class: activeClass }: Active): boolean =>
  activeClass === 'vitaminC' ||
  activeClass === 'ceramide' ||
  id === 'retinyl-esters' ||
  id === 'glycolic-acid';

function servesFormula(judged: Judged): boolean {
  const { active, dose, rank, afterLine } = judged.found;
  const percent = dose.estimatedPercent;
  const doubles = active.nonActiveRole !== null;
  const exfoliates = (active.class === 'aha' || active.class === 'pha') && percent !== null && percent >= 1;
  if (doubles && fallsShort(judged) && !exfoliates) return true;
  if (UBIQUITOUS.has(active.id) || (doubles && percent === null)) return rank > LEADING_NAMES;
  return afterLine && BACKGROUND_AFTER_LINE.has(active.id);
}

/** A name that claims only a class ("Vitamin C Serum") is held to its leading form, not to every trace. */
function leadsClaimedClass(each: Judged, judged: readonly Judged[], claims: Claims): boolean {
  const activeClass = each.found.active.class;
  if (!claims.classes.includes(activeClass)) return false;
  const forms = judged.filter(({ found }) => found.active.class === activeClass);
  return forms[0] === each && !forms.some(({ found }) => claims.activeIds.includes(found.active.id));
}

function asHelper({ found: { active, dose } }: Judged): Helper {
  const role =
    active.nonActiveRole ??
    (UBIQUITOUS.has(active.id)
      ? 'A background ingredient, found in many formulas'
      : `A weaker form, beside another ${midSentence(className(active.class))} that works`);
  const { estimatedPercent, range, confidence, basis, explanation } = dose;
  return {
    activeId: active.id,
    name: active.name,
    class: active.class,
    estimatedPercent,
    range,
    confidence,
    basis,
    explanation,
    role,
  };
}

/**
 * Parts the actives that are scored from those that only help the formula. Without this, a pinch of
 * lactic acid that sets the pH would fail a good serum.
 */
export function separateHelpers(
  judged: readonly Judged[],
  formula: Formula,
  claims: Claims,
  showLabelAppeal: boolean,
): { items: GradeItem[]; helpers: Helper[] } {
  const promised = ({ found }: Judged) => found.stated || claims.activeIds.includes(found.active.id);
  const certain = judged.map((each) =>
    promised(each) || !(fallsShort(each) || servesFormula(each)) ? itemFor(each, formula) : null,
  );
  const classWorks = ({ found }: Judged) =>
    certain.some((item) => item?.status === 'working' && item.class === found.active.class);
  const counts = (each: Judged) =>
    !classWorks(each) && (!servesFormula(each) || leadsClaimedClass(each, judged, claims));

  let scored = judged.map((each, index) => certain[index] ?? (counts(each) ? itemFor(each, formula) : null));
  if (showLabelAppeal && scored.every((item) => item === null))
    scored = judged.map((each) => (hasLabelAppeal(each.found.active) ? itemFor(each, formula, true) : null));
  return {
    items: scored.filter((item) => item !== null),
    helpers: judged.filter((_, index) => scored[index] === null).map(asHelper),
  };
}
