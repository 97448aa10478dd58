import type { Ingredient } from '../label/types';

/** Why an active that stands before the 1% line may still be under 1%. */
export type Excuse =
  { kind: 'neverThatHigh' | 'farDown' } | { kind: 'lowerDoseAhead' | 'traceAhead'; ingredient: Ingredient };

export const UNKNOWN_BECAUSE = {
  alphabetical:
    'The list is in alphabetical order, so it has no 1% line and position says nothing about amount.',
  noMarker: 'The list has no marker, such as a preservative, to show where the 1% line falls.',
  mayContain: 'It is listed under “may contain”, where order says nothing about amount.',
  unordered: 'It is listed apart from the ordered ingredients, with no percentage.',
  noRange: 'It has no usual level in cosmetics to estimate from.',
} as const;

const nameOf = ({ name, text }: Ingredient): string => name ?? text;

function ordinal(position: number): string {
  const isTeen = position % 100 > 10 && position % 100 < 14;
  return `${position}${(!isTeen && ['th', 'st', 'nd', 'rd'][position % 10]) || 'th'}`;
}

function because(excuse: Excuse): string {
  switch (excuse.kind) {
    case 'neverThatHigh':
      return 'it is hardly ever used above 1%';
    case 'farDown':
      return 'it is too far down the list to reach 1%';
    case 'lowerDoseAhead':
      return `${nameOf(excuse.ingredient)}, declared at 1% or less, stands ahead of it`;
    case 'traceAhead':
      return `${nameOf(excuse.ingredient)}, a trace ingredient, stands ahead of it`;
  }
}

export const beforeTheLine = (position: number, marker: Ingredient, excuse: Excuse | null): string =>
  `It is listed ${ordinal(position)}, before ${nameOf(marker)}, which marks the 1% line${excuse ? `, but ${because(excuse)}` : ''}.`;

export const afterTheLine = (position: number, marker: Ingredient): string =>
  `It is listed ${ordinal(position)}, after ${nameOf(marker)}, which marks the 1% line, so it is at 1% or less.`;

export const asTheMarker = (position: number): string =>
  `It is listed ${ordinal(position)} and is itself the first marker after the 1% line, so it is taken to be at its usual level.`;
