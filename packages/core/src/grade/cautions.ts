import type { Active } from '../reference/schema';
import type { Found } from './formula';
import type { Grade, GradeItem } from './schema';
import { isIrritating } from './score';
import { listOf, midSentence } from './words';

type Caution = Grade['cautions'][number];

const TEXTS: Record<Caution['kind'], (names: string) => string> = {
  prescription: (names) =>
    `This contains ${names}, which usually needs a prescription. Use it only as your doctor directs.`,
  irritation: (names) =>
    `The ${names} in this may irritate. Try it on a small patch first, start slowly, and stop if it burns.`,
  pregnancy: (names) =>
    `This contains ${names}. If you are pregnant, trying to be or breastfeeding, ask your doctor or midwife first.`,
};

/** Warnings for every active present, scored or not. They show on locked reports, so they name no dose. */
export function cautionsFor(found: readonly Found[], items: readonly GradeItem[]): Caution[] {
  const actives = found.flatMap(({ active, others }) => [active, ...others]);
  const irritating = items.filter(isIrritating).flatMap((item) => [item.activeId, ...item.otherActiveIds]);

  function caution(kind: Caution['kind'], applies: (active: Active) => boolean): Caution[] {
    const about = actives.filter(applies);
    if (about.length === 0) return [];
    const names = listOf(about.map(({ name }) => midSentence(name)));
    return [{ kind, activeIds: about.map(({ id }) => id), text: TEXTS[kind](names) }];
  }

  return [
    ...caution('prescription', (active) => !active.graded && active.class === 'retinoid'),
    ...caution('irritation', (active) => irritating.includes(active.id)),
    ...caution('pregnancy', (active) => active.pregnancyCaution),
  ];
}
