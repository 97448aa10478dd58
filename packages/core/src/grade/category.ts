import type { Label } from '../label/types';
import type { Category } from './schema';

const SUNSCREEN =
  /\b(?:spf|fps|lsf)(?![a-z])|sun ?(?:screen|block|cream|protect)|solaire|sonnen(?:creme|schutz)/;

const NOT_SUNSCREEN = /after[- ]?sun|apr[eè]s[- ]sol|remover|(?:no|without) spf|spf[- ]free/;

/** The first that fits wins: an "eye cream" is no moisturiser, and a "sleeping mask" stays on. */
const CUES: readonly (readonly [Category, RegExp])[] = [
  ['other', /\b(?:lips?|self[- ]tann\w+|blotting)\b/],
  ['toner', /\bton(?:ers?|ing|ic|ique)\b|\bmists?\b/],
  ['cleanser', /cleans(?:er|ing|e\b)|\b(?:wash|soap|scrub|polish|micellar|removers?|wipes|nettoyant)\b/],
  ['eye', /\beyes?\b/],
  ['moisturiser', /\b(?:sleep\w*|overnight|night)\b.*\bmas(?:k|que)/],
  ['serum', /\b(?:daily|overnight|night|leave[- ]on)\b.*\bpeel|\bpeel pads\b/],
  ['peel', /\bpeel(?:s|ing)?\b(?![- ]off)/],
  ['mask', /\bmas(?:k|que)s?\b/],
  ['serum', /\bs[eé]rums?\b|\b(?:ampoule|booster)\b/],
  ['moisturiser', /moisturi[sz]er|\b(?:creams?|cr[eè]me|lotion|balm|emulsion|hydrator)\b/],
  ['toner', /\bessences?\b/],
  ['serum', /\b(?:concentrate|drops|oils?|solution|suspension|treatments?)\b/],
];

function categoryOf(text: string): Category | undefined {
  if (text === '') return undefined;
  const words = text.normalize('NFKC').toLowerCase();
  if (SUNSCREEN.test(words) && !NOT_SUNSCREEN.test(words)) return 'sunscreen';
  return CUES.find(([, cue]) => cue.test(words))?.[0];
}

/** A source's category is read from its narrowest part: "Cleansers / Toners" is a toner. */
export function inferCategory(product: { name?: string | null; sourceCategory?: string | null }): Category {
  const parts = product.sourceCategory?.split(/[/>,|]/).reverse() ?? [];
  for (const text of [...parts, product.name ?? '']) {
    const category = categoryOf(text);
    if (category) return category;
  }
  return 'other';
}

export const isRinseOff = (category: Category): boolean =>
  category === 'cleanser' || category === 'mask' || category === 'peel';

/** A printed SPF or a filter in a Drug Facts panel. A filter in the list may only guard the formula. */
export const claimsSunProtection = (name: string, label: Label | null): boolean =>
  categoryOf(name) === 'sunscreen' ||
  (label?.ingredients.some(
    ({ section, substance }) => section === 'drugFacts' && substance?.role === 'UV filter',
  ) ??
    false);
