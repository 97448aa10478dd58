import { gradeProduct, inferCategory, type Grade, type GradeInput } from '../grade';
import { claimsInName } from '../label';
import type { ActiveClass, Reference } from '../reference';
import { vocabulary } from '../vocabulary';
import type { Traits } from './schema';

export interface TraitsInput extends Partial<GradeInput> {
  /** The classes that the user ticked on the shelf. */
  ticks?: readonly ActiveClass[];
  /** The user's answer to "Is this a sunscreen?". It settles what the label leaves open. */
  sunscreen?: boolean | null;
}

const ASCORBIC_ACID = 'l-ascorbic-acid';
const PRINTED_SPF = /(?:^|[^a-z])(?:spf|fps|lsf)[\s:-]*\d/i;
const ADVICE = /\b(?:use|using|apply|wear|follow)\b[^.\n]*/gi;

let filterNames: ReadonlySet<string | null> | undefined;

function uvFilters(grade: Grade | null): Grade['ingredients'] {
  const names = (filterNames ??= new Set(
    vocabulary()
      .filter(({ role }) => role === 'UV filter')
      .map(({ name }) => name),
  ));
  return (grade?.ingredients ?? []).filter(
    ({ name, section }) => section !== 'mayContain' && names.has(name),
  );
}

/** A false "yes" would silence the sun warning, so filters alone only raise the question. */
function sunscreenOf(input: TraitsInput, category: Traits['category'], grade: Grade | null) {
  if (category === 'sunscreen' || PRINTED_SPF.test(input.name ?? '')) return 'yes';
  if (typeof input.sunscreen === 'boolean') return input.sunscreen ? 'yes' : 'no';
  const filters = uvFilters(grade);
  if (filters.length === 0) return 'no';
  const printed =
    filters.some(({ section }) => section === 'drugFacts') ||
    PRINTED_SPF.test((input.inciText ?? '').replace(ADVICE, ''));
  return printed ? 'yes' : 'ask';
}

function gradeOf({ inciText = '', ...rest }: TraitsInput, reference: Reference): Grade | null {
  const whole = gradeProduct({ ...rest, inciText }, reference);
  if (whole.ok) return whole.grade;
  // An impossible percentage must not hide the actives that the list names.
  const listAlone = gradeProduct({ inciText, keepAsTyped: rest.keepAsTyped }, reference);
  return listAlone.ok ? listAlone.grade : null;
}

const carriedActives = (grade: Grade) => [
  ...grade.items.filter(({ traceOnly }) => !traceOnly),
  ...grade.ungraded,
  ...grade.helpers.filter((helper) => helper.basis === 'unknown' && ['aha', 'bha'].includes(helper.class)),
];

/** What a product carries into a routine. Without a readable list, its name and the ticks decide. */
export function productTraits(input: TraitsInput, reference: Reference): Traits {
  const { name = '', ticks = [] } = input;
  const grade = gradeOf(input, reference);
  const claims = claimsInName(name, reference);
  const carried = grade ? carriedActives(grade) : [];
  const ids = new Set([...carried.map(({ activeId }) => activeId), ...claims.activeIds]);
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
    sunscreen: sunscreenOf(input, category, grade),
  };
}
