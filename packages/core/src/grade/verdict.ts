import type { Grade, GradeItem, Status } from './schema';
import { isIrritating } from './score';
import { capitalise, listOf, midSentence, subject } from './words';

type Standing = Status | 'irritating';

/** "is" for what a label states, and "looks" for an estimate. */
const seems = (items: readonly GradeItem[]): string =>
  items.every(({ basis }) => basis === 'label')
    ? subject(items, 'is', 'are')
    : subject(items, 'looks', 'look');

const CLAUSES: Record<Standing, (items: readonly GradeItem[]) => string> = {
  working: (items) => `${seems(items)} dosed to work`,
  irritating: (items) => `${subject(items, 'is', 'are')} strong enough to work and also to irritate`,
  unstable: (items) => `${subject(items, 'may', 'may')} not last in this formula`,
  underDosed: (items) => `${seems(items)} under-dosed`,
  decorative: (items) => `${seems(items)} too dilute to do anything`,
  unknown: (items) =>
    `the dose of ${listOf(
      items.map(({ name }) => midSentence(name)),
      3,
    )} is unknown`,
};

const standingOf = (item: GradeItem): Standing =>
  item.status === 'working' && isIrritating(item) ? 'irritating' : item.status;

const pointsLost = (items: readonly GradeItem[]): number =>
  items.reduce((sum, { subscore, weight }) => sum + (100 - subscore) * weight, 0);

function nothingGraded({ helpers, ungraded }: Pick<Grade, 'helpers' | 'ungraded'>): string {
  if (ungraded.length > 0) return `${subject(ungraded, 'is', 'are')} listed, but not something we score`;
  if (helpers.length > 0) return `${subject(helpers, 'plays', 'play')} only a supporting part here`;
  return 'the list has none of the ingredients we score, which does not make it a bad product';
}

/** One sentence: what works, then the two things that cost the most points. */
export function verdictFor(grade: Pick<Grade, 'items' | 'helpers' | 'ungraded'>): string {
  if (grade.items.length === 0) return `No graded actives: ${nothingGraded(grade)}.`;

  const groups = new Map<Standing, GradeItem[]>();
  for (const item of [...grade.items].sort((a, b) => b.weight - a.weight)) {
    const standing = standingOf(item);
    groups.set(standing, [...(groups.get(standing) ?? []), item]);
  }
  const working = groups.get('working');
  const faults = [...groups]
    .filter(([standing]) => standing !== 'working')
    .sort(([, a], [, b]) => pointsLost(b) - pointsLost(a))
    .slice(0, 2)
    .map(([standing, items]) => CLAUSES[standing](items))
    .join(', and ');
  if (!working) return `${capitalise(faults)}.`;
  return `${capitalise(CLAUSES.working(working))}${faults && `, but ${faults}`}.`;
}
