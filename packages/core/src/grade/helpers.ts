import type { ActiveClass } from '../reference/schema';
import type { Found } from './formula';
import type { GradeItem, Helper } from './schema';
import { className, midSentence } from './words';

export interface Judged extends Found {
  item: GradeItem;
}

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

const fallsShort = ({ status }: GradeItem): boolean => status === 'underDosed' || status === 'decorative';

const hasLabelAppeal = ({ active }: Judged): boolean =>
  active.class === 'vitaminC' ||
  active.class === 'ceramide' ||
  active.id === 'retinyl-esters' ||
  active.id === 'glycolic-acid';

function servesFormula({ active, item, rank, afterLine }: Judged): boolean {
  const percent = item.estimatedPercent;
  const doubles = active.nonActiveRole !== null;
  const exfoliates = (active.class === 'aha' || active.class === 'pha') && percent !== null && percent >= 1;
  if (doubles && fallsShort(item) && !exfoliates) return true;
  if (UBIQUITOUS.has(active.id) || (doubles && percent === null)) return rank > LEADING_NAMES;
  return afterLine && BACKGROUND_AFTER_LINE.has(active.id);
}

function asHelper({ active, dose }: Judged, classWorks: boolean): Helper {
  const role =
    active.nonActiveRole ??
    (classWorks
      ? `A lesser form, beside another ${midSentence(className(active.class))} that works`
      : 'A background ingredient, found in many formulas');
  return { activeId: active.id, name: active.name, class: active.class, ...dose, role };
}

/**
 * Parts the actives that are scored from those that only help the formula. Without this, a pinch of
 * lactic acid that sets the pH would fail a good serum.
 */
export function separateHelpers(
  judged: readonly Judged[],
  claims: Claims,
  showLabelAppeal: boolean,
): { items: GradeItem[]; helpers: Helper[] } {
  const promised = (each: Judged) => each.stated || claims.activeIds.includes(each.active.id);
  const candidates = judged.filter((each) => promised(each) || !servesFormula(each));
  const classWorks = ({ active }: Judged) =>
    candidates.some(({ item }) => item.class === active.class && item.status === 'working');
  const scored = new Set(
    candidates.filter((each) => promised(each) || !(fallsShort(each.item) && classWorks(each))),
  );

  // A name that claims a class ("Vitamin C serum") is held to its leading form, not to every trace.
  for (const claimed of claims.classes) {
    const forms = judged.filter(({ active }) => active.class === claimed);
    if (forms[0] && !forms.some((form) => scored.has(form))) scored.add(forms[0]);
  }

  const traceOnly = scored.size === 0 && showLabelAppeal;
  const isScored = (each: Judged) => (traceOnly ? hasLabelAppeal(each) : scored.has(each));
  return {
    items: judged.filter(isScored).map(({ item }) => (traceOnly ? { ...item, traceOnly } : item)),
    helpers: judged.filter((each) => !isScored(each)).map((each) => asHelper(each, classWorks(each))),
  };
}
