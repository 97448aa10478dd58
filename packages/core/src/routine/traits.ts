import { gradeProduct, inferCategory, type Grade, type GradeInput } from '../grade';
import { claimsSunProtection } from '../grade/category';
import { claimsInName, readLabel } from '../label';
import type { ActiveClass, Reference } from '../reference';
import type { Traits } from './schema';

export interface TraitsInput extends Partial<GradeInput> {
  /** The classes that the user ticked on the shelf. */
  ticks?: readonly ActiveClass[];
  /** The user's answer to "Is this a sunscreen?". It settles what the label leaves open. */
  sunscreen?: boolean | null;
}

const ASCORBIC_ACID = 'l-ascorbic-acid';

/** A false "yes" would silence the sun warning, so filters in the list only raise the question. */
function sunscreenOf(input: TraitsInput, reference: Reference): Traits['sunscreen'] {
  const read = readLabel(input.inciText ?? '', reference, { keepAsTyped: input.keepAsTyped });
  const label = read.ok ? read.label : null;
  if (claimsSunProtection(input.name ?? '', label)) return 'yes';
  if (typeof input.sunscreen === 'boolean') return input.sunscreen ? 'yes' : 'no';
  const listsFilter = label?.ingredients.some(
    ({ substance, section }) => section !== 'mayContain' && substance?.role === 'UV filter',
  );
  return listsFilter ? 'ask' : 'no';
}

function gradeOf({ inciText = '', ...rest }: TraitsInput, reference: Reference): Grade | null {
  const whole = gradeProduct({ ...rest, inciText }, reference);
  if (whole.ok) return whole.grade;
  // An impossible percentage must not hide the actives that the list names.
  const listAlone = gradeProduct({ inciText, keepAsTyped: rest.keepAsTyped }, reference);
  return listAlone.ok ? listAlone.grade : null;
}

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
  const grade = gradeOf(input, reference);
  const claims = claimsInName(name, reference);
  const ids = new Set([...(grade ? carriedIds(grade) : []), ...claims.activeIds]);
  const actives = reference.actives.filter(({ id }) => ids.has(id));
  const classes = new Set([...actives.map((active) => active.class), ...claims.classes, ...ticks]);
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
    sunscreen: category === 'sunscreen' ? 'yes' : sunscreenOf(input, reference),
  };
}
