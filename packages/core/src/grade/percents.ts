import { declaredPercents, readLabel, type DeclaredPercent, type Label } from '../label';
import { activesById } from '../reference/by-id';
import type { Active, Reference } from '../reference/schema';
import { findActive } from './lookup';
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

function classmates({ class: activeClass }: Active, label: Label | null, reference: Reference): string[] {
  const actives = activesById(reference);
  return (label?.ingredients ?? []).flatMap(({ activeId }) =>
    activeId !== null && actives.get(activeId)?.class === activeClass ? [activeId] : [],
  );
}

/** The form's figures, with single actives ahead of class totals. */
function fromForm(
  entries: readonly LabelPercent[],
  label: Label | null,
  reference: Reference,
): DeclaredPercent[] | GradeError {
  const typed = new Map<Active, DeclaredPercent>();
  for (const { activeId, percent, classTotal } of entries) {
    const active = findActive(activeId, reference);
    if (!active)
      return refusal('unknownActive', 'form', `There is no active called “${activeId.slice(0, 60)}”.`);
    if (!Object.is(typed.get(active)?.percent ?? percent, percent))
      return refusal('repeatedActive', 'form', `${active.name} has two different percentages. Keep one.`);
    const others = classTotal ? classmates(active, label, reference) : [];
    typed.set(active, { activeIds: [active.id, ...others], percent, source: 'form' });
  }
  return [...typed.values()].sort((a, b) => a.activeIds.length - b.activeIds.length);
}

/** The first figure for an active wins. A class total keeps what is left once its other members are known. */
function settle(declared: readonly DeclaredPercent[], reference: Reference): Stated[] {
  const actives = activesById(reference);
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
  if (stated.length === 0) return null;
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
  const typed = fromForm(labelPercents, label, reference);
  if (!Array.isArray(typed)) return typed;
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
