import type { Grade } from '../grade/schema';
import { listOf, midSentence } from '../grade/words';
import type { ActiveClass } from '../reference/schema';
import type { SkinType } from './profile';

interface Found {
  activeId: string;
  class: ActiveClass;
}

const DRYING_CLASSES = ['retinoid', 'benzoylPeroxide'];
const STINGING_CLASSES = [...DRYING_CLASSES, 'aha', 'bha', 'azelaic'];

/** Whether this skin type has reason to take care with an active. Of the vitamin Cs, only the acid stings. */
export function needsCare(active: Found, skinType: SkinType | null): boolean {
  if (skinType === 'dry') return DRYING_CLASSES.includes(active.class);
  return (
    skinType === 'sensitive' &&
    (STINGING_CLASSES.includes(active.class) || active.activeId === 'l-ascorbic-acid')
  );
}

/** What a skin type should know about a product. It names no dose or status, so a locked report shows it too. */
export function skinCautions(
  { items, ungraded, ingredients }: Pick<Grade, 'items' | 'ungraded' | 'ingredients'>,
  skinType: SkinType | null,
): string[] {
  const names = [...items.filter(({ traceOnly }) => !traceOnly), ...ungraded]
    .filter((active) => needsCare(active, skinType))
    .map(({ name }) => midSentence(name))
    .sort();
  const cautions: string[] = [];
  if (names.length > 0) {
    cautions.push(
      skinType === 'dry'
        ? `The ${listOf(names)} in this can leave dry skin drier. Start slowly, and follow it with a moisturiser.`
        : `The ${listOf(names)} in this can sting or redden sensitive skin. Try it on a small patch first, start slowly, and stop if it burns.`,
    );
  }
  if (skinType === 'sensitive' && ingredients.some(({ name }) => name === 'fragrance')) {
    cautions.push('It contains fragrance, which some people react to.');
  }
  return cautions;
}
