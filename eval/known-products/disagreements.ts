const TWO_STEPS =
  'The text holds the peel and its neutraliser. It is refused until one list is picked, and the peel then gets an A.';

/** Where the engine differs from expectations.ts, by product name: what it gives instead, and why. */
export const disagreements: Record<string, { letter?: string; classes?: string[]; why: string }> = {
  'T.L.C. Sukari Babyfacial AHA + BHA Mask': {
    letter: 'C',
    why: 'Both acids work, but a trace of niacinamide, which is never a helper, scores 0 at full weight.',
  },
  'Alpha Beta Extra Strength Daily Peel Pads': {
    letter: 'severalLists',
    classes: ['aha', 'bha', 'retinoid'],
    why: `${TWO_STEPS} The second step lists retinol, which counts at any dose.`,
  },
  'Triple Acid Signature Peel': { letter: 'severalLists', why: TWO_STEPS },
  'Banana Bright 15% Vitamin C Serum': {
    letter: 'C',
    classes: ['vitaminC'],
    why: 'An under-dosed gluconolactone pulls it down, and the 15% total covers a listed ascorbic acid too.',
  },
  'Therapeutic Sulfur Acne Treatment Mask': {
    letter: 'none',
    why: 'The catalog holds only the inactive ingredients, and a name cannot add an active.',
  },
  'Ultra Repair Cream Intense Hydration': {
    letter: 'D',
    why: 'The label states less colloidal oatmeal than the 1% that was tested.',
  },
  'Lip Sleeping Mask Intense Hydration with Vitamin C': {
    classes: ['vitaminC'],
    why: 'The name claims vitamin C, so its trace of ascorbic acid is scored and carries the class.',
  },
};
