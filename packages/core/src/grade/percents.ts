import { declaredPercents, readLabel, type DeclaredPercent, type Label } from '../label';
import type { Active, Reference } from '../reference/schema';
import { lookupOf } from './lookup';
import type { GradeError, GradeInput, LabelPercent } from './schema';
import { className, formatPercent } from './words';

type Source = DeclaredPercent['source'];

/** A percentage as it was printed or typed, once precedence has settled which one counts. */
export interface Stated {
  active: Active;
  /** The other actives that a class total covers. */
  others: Active[];
  printed: number;
  source: Source;
}

const FIELDS = { form: 'labelPercents', list: 'inciText', name: 'name' } as const;
const TELLERS = { form: 'The label', list: 'The list', name: 'The product’s name' } as const;

/** Drops the noise of binary arithmetic, which would put 5% of a 0.05% solution under 0.0025%. */
const tidy = (value: number): number => Number(value.toPrecision(10));

const refusal = (code: string, source: Source, message: string): GradeError => ({
  code,
  field: FIELDS[source],
  message,
});

function formError(labelPercents: readonly LabelPercent[], reference: Reference): GradeError | null {
  const seen = new Map<string, number>();
  for (const { activeId, percent } of labelPercents) {
    const active = lookupOf(reference).actives.get(activeId);
    if (!active)
      return refusal('unknownActive', 'form', `There is no active called “${activeId.slice(0, 60)}”.`);
    if (!Object.is(seen.get(activeId) ?? percent, percent))
      return refusal('repeatedActive', 'form', `${active.name} has two different percentages. Keep one.`);
    seen.set(activeId, percent);
  }
  return null;
}

function fromForm(entry: LabelPercent, label: Label | null, reference: Reference): DeclaredPercent {
  const { actives } = lookupOf(reference);
  const activeClass = actives.get(entry.activeId)?.class;
  const classmates = (entry.classTotal ? (label?.ingredients ?? []) : []).flatMap(({ activeId }) =>
    activeId !== null && actives.get(activeId)?.class === activeClass ? [activeId] : [],
  );
  return { activeIds: [entry.activeId, ...classmates], percent: entry.percent, source: 'form' };
}

/** The first figure for an active wins. A class total keeps what is left once its other members are known. */
function settle(declared: readonly DeclaredPercent[], reference: Reference): Stated[] {
  const { actives } = lookupOf(reference);
  const taken = new Map<Active, number>();
  const stated: Stated[] = [];
  for (const { activeIds, percent, source } of declared) {
    const members = [...new Set(activeIds)].flatMap((id) => actives.get(id) ?? []);
    const [active, ...rest] = members.length > 1 ? members.filter(({ graded }) => graded) : members;
    if (!active || taken.has(active)) continue;
    const known = rest.reduce((sum, member) => sum + (taken.get(member) ?? 0), 0);
    if (known > 0 && known >= percent) continue;
    const others = rest.filter((member) => !taken.has(member));
    const printed = tidy(percent - known);
    taken.set(active, printed);
    for (const member of others) taken.set(member, 0);
    stated.push({ active, others, printed, source });
  }
  return stated;
}

function rangeError(stated: readonly Stated[]): GradeError | null {
  const wrong = stated.find(({ printed }) => !(printed > 0 && printed <= 100));
  if (wrong)
    return refusal(
      'percentOutOfRange',
      wrong.source,
      `${wrong.active.name} cannot be ${wrong.printed}%. A percentage must be above 0 and at most 100.`,
    );
  const total = tidy(stated.reduce((sum, { printed }) => sum + printed, 0));
  return total > 100 && stated[0]
    ? refusal('totalOver100', stated[0].source, `The percentages add up to ${total}%, which is over 100%.`)
    : null;
}

/** The percentages that count: the form's first, then the list's, then the name's. */
export function statedPercents(
  { name, labelPercents = [] }: GradeInput,
  label: Label | null,
  reference: Reference,
): Stated[] | GradeError {
  const error = formError(labelPercents, reference);
  if (error) return error;
  const typed = labelPercents.map((entry) => fromForm(entry, label, reference));
  typed.sort((a, b) => a.activeIds.length - b.activeIds.length);
  const stated = settle([...typed, ...declaredPercents(label, name, reference)], reference);
  return rangeError(stated) ?? stated;
}

/** How much of the pure active a stated figure means, or null if it cannot be told, and a sentence on why. */
export function pureAmount({ active, others, printed, source }: Stated): {
  percent: number | null;
  why: string;
} {
  const states = `${TELLERS[source]} states ${formatPercent(printed)}${others.length > 0 ? ' in total' : ''}`;
  const blend = active.tradeSolution;
  if (!blend || printed <= blend.suspectLabelAbove) return { percent: printed, why: `${states}.` };

  const describes = `${states}, which most likely describes a supplier’s blend (${blend.name})`;
  if (blend.activeFraction === null)
    return { percent: null, why: `${describes} of unknown strength, so that figure is ignored.` };
  const percent = tidy(printed * blend.activeFraction);
  return {
    percent,
    why: `${describes}. That converts to about ${formatPercent(percent)} of the pure active.`,
  };
}

/** A percentage printed in the list or the name. Passed back in `labelPercents`, it gives the same score. */
export interface FoundPercent extends LabelPercent {
  name: string;
  source: Source;
}

/** What the form shows before Submit, for the user to check and correct. */
export function foundPercents(
  { inciText, name, keepAsTyped }: Pick<GradeInput, 'inciText' | 'name' | 'keepAsTyped'>,
  reference: Reference,
): FoundPercent[] {
  const read = readLabel(inciText, reference, { keepAsTyped });
  if (!read.ok) return [];
  const declared = declaredPercents(read.label, name, reference);
  return settle(declared, reference).map(({ active, others, printed, source }) => ({
    activeId: active.id,
    name: others.length > 0 ? `${className(active.class)} in total` : active.name,
    percent: printed,
    classTotal: others.length > 0,
    source,
  }));
}
