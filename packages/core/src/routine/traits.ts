import { gradeProduct, inferCategory, type Grade, type GradeInput } from '../grade';
import { claimsSunProtection } from '../grade/category';
import { findActive } from '../grade/lookup';
import { claimsInName, readLabel, type Label } from '../label';
import type { ActiveClass, Reference } from '../reference';
import type { Traits } from './schema';

export interface TraitsInput extends Partial<GradeInput> {
  /** The classes that the user ticked on the shelf. */
  ticks?: readonly ActiveClass[];
  /** The user's answer to "Is this a sunscreen?". It settles what the label leaves open. */
  sunscreen?: boolean | null;
}

interface List {
  inciText: string;
  label: Label | null;
}

const ASCORBIC_ACID = 'l-ascorbic-acid';

/** The text's one list, or each of a kit's: both steps of a two-step peel go on the same skin. */
function listsOf({ inciText = '', keepAsTyped }: TraitsInput, reference: Reference): List[] {
  const read = readLabel(inciText, reference, { keepAsTyped });
  if (read.ok) return [{ inciText, label: read.label }];
  if (read.error.code !== 'severalLists') return [{ inciText: '', label: null }];
  return read.error.lists.flatMap(({ text }) =>
    listsOf({ inciText: text.length < inciText.length ? text : '', keepAsTyped }, reference),
  );
}

/** A false "yes" would silence the sun warning, so filters in the list, or in one part of a kit, only raise the question. */
function sunscreenOf({ name = '', sunscreen }: TraitsInput, lists: List[]): Traits['sunscreen'] {
  if (lists.every(({ label }) => claimsSunProtection(name, label))) return 'yes';
  if (typeof sunscreen === 'boolean') return sunscreen ? 'yes' : 'no';
  const listsFilter = lists
    .flatMap(({ label }) => label?.ingredients ?? [])
    .some(({ substance, section }) => section !== 'mayContain' && substance?.role === 'UV filter');
  return listsFilter ? 'ask' : 'no';
}

function gradeOf(input: GradeInput, reference: Reference): Grade | null {
  const whole = gradeProduct(input, reference);
  if (whole.ok) return whole.grade;
  // An impossible percentage must not hide the actives that the list names.
  const listAlone = gradeProduct({ inciText: input.inciText, keepAsTyped: input.keepAsTyped }, reference);
  return listAlone.ok ? listAlone.grade : null;
}

/** `Retinl` may be retinol or retinal, and is a retinoid either way. */
const misspeltClasses = ({ label }: List, reference: Reference): ActiveClass[] =>
  (label?.ingredients ?? []).flatMap(({ suggestions }) => {
    const [first, ...others] = suggestions.map((name) => findActive(name, reference)?.class);
    return first !== undefined && others.every((other) => other === first) ? first : [];
  });

function carriedIds({ items, helpers, ungraded }: Grade): string[] {
  const unknownAcids = [...items, ...helpers].filter(
    (active) => active.basis === 'unknown' && ['aha', 'bha'].includes(active.class),
  );
  return [
    ...items.filter(({ traceOnly }) => !traceOnly).flatMap((item) => [item.activeId, ...item.otherActiveIds]),
    ...[...ungraded, ...unknownAcids].map(({ activeId }) => activeId),
  ];
}

/** What a product carries into a routine. Without a readable list, its name and the ticks decide. */
export function productTraits(input: TraitsInput, reference: Reference): Traits {
  const { name = '', ticks = [] } = input;
  const lists = listsOf(input, reference);
  const grades = lists.flatMap(({ inciText }) => gradeOf({ ...input, inciText }, reference) ?? []);
  const claims = claimsInName(name, reference);
  const ids = new Set([...grades.flatMap(carriedIds), ...claims.activeIds]);
  const actives = reference.actives.filter(({ id }) => ids.has(id));
  const classes = new Set([
    ...actives.map((active) => active.class),
    ...lists.flatMap((list) => misspeltClasses(list, reference)),
    ...claims.classes,
    ...ticks,
  ]);
  const ofClass = (activeClass: ActiveClass) => actives.filter((active) => active.class === activeClass);
  const category = input.category ?? inferCategory({ name });

  const retinoids = ofClass('retinoid');
  let retinoid: Traits['retinoid'] = classes.has('retinoid') ? 'cosmetic' : null;
  if (retinoids.length === 1 && ids.has('adapalene')) retinoid = 'adapalene';
  if (retinoids.some(({ graded }) => !graded)) retinoid = 'prescription';

  return {
    category,
    classes: [...classes].sort(),
    // Vitamin C of no known form is taken for the acid, which errs towards the warning.
    acidVitaminC: ids.has(ASCORBIC_ACID) || (classes.has('vitaminC') && ofClass('vitaminC').length === 0),
    retinoid,
    sunscreen: category === 'sunscreen' ? 'yes' : sunscreenOf(input, lists),
  };
}
