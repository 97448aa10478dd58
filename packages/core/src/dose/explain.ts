import type { Ingredient } from '../label/types';
import type { Anchor, Bounds, Excuse } from './bounds';

export const UNKNOWN_BECAUSE = {
  alphabetical:
    'The list is in alphabetical order, so it has no 1% line and position says nothing about amount.',
  noMarker: 'The list has no marker, such as a preservative, to show where the 1% line falls.',
  unordered: 'It is listed apart from the ordered ingredients, with no percentage.',
  noRange: 'It has no usual level in cosmetics to estimate from.',
} as const;

export const AMONG_TRACES =
  'It is listed under the heading for trace ingredients, after the 1% line, so it is at 0.1% or less.';

const nameOf = ({ name, text }: Ingredient): string => name ?? text;

function listed({ position }: Ingredient): string {
  const place = position ?? 1;
  const isTeen = place % 100 > 10 && place % 100 < 14;
  return `It is listed ${place}${(!isTeen && ['th', 'st', 'nd', 'rd'][place % 10]) || 'th'}`;
}

function because(excuse: Excuse): string {
  switch (excuse.kind) {
    case 'neverThatHigh':
      return 'it is hardly ever used above 1%';
    case 'farDown':
      return 'that is too far down the list to count on 1%';
    case 'lowerDoseAhead':
      return `${nameOf(excuse.ingredient)}, declared at 1% or less, stands ahead of it`;
    case 'traceAhead':
      return `${nameOf(excuse.ingredient)}, a trace ingredient, stands ahead of it`;
  }
}

const declared = ({ ingredient, percent }: Anchor): string =>
  `${nameOf(ingredient)}, which is declared at ${percent}%`;

/** What limits the estimate, if anything does. */
function limit(percent: number, { excuse, ahead, behind }: Bounds): string {
  if (percent < 1 && excuse) return `, but ${because(excuse)}`;
  if (percent === behind?.percent) return `, and ahead of ${declared(behind)}`;
  return percent === ahead?.percent ? `, and behind ${declared(ahead)}` : '';
}

export const beforeTheLine = (own: Ingredient, marker: Ingredient, percent: number, bounds: Bounds): string =>
  `${listed(own)}, before ${nameOf(marker)}, which marks the 1% line${limit(percent, bounds)}.`;

export const afterTheLine = (own: Ingredient, marker: Ingredient): string =>
  own === marker
    ? `${listed(own)} and is itself the first marker after the 1% line, so it is taken to be at its usual level.`
    : `${listed(own)}, after ${nameOf(marker)}, which marks the 1% line, so it is at 1% or less.`;
