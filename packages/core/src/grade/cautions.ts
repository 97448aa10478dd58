import type { Active } from '../reference/schema';
import type { Found } from './formula';
import type { Grade, GradeItem } from './schema';
import { isIrritating } from './score';
import { listOf, midSentence } from './words';

type Caution = Grade['cautions'][number];

const KINDS = ['prescription', 'irritation', 'pregnancy'] as const;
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
  const about: Record<Caution['kind'], Active[]> = { prescription: [], irritation: [], pregnancy: [] };
  for (const { active: first, others } of found) {
    const irritates = items.some((item) => item.activeId === first.id && isIrritating(item));
    for (const active of [first, ...others]) {
      if (!active.graded && active.class === 'retinoid') about.prescription.push(active);
      if (irritates) about.irritation.push(active);
      if (active.pregnancyCaution) about.pregnancy.push(active);
    }
  }
  return KINDS.filter((kind) => about[kind].length > 0).map((kind) => ({
    kind,
    activeIds: about[kind].map(({ id }) => id),
    text: TEXTS[kind](listOf(about[kind].map(({ name }) => midSentence(name)))),
  }));
}
