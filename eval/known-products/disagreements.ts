const TWO_STEPS = 'The text holds the peel and its neutraliser. It is refused until one list is picked.';

/** Where the engine differs from expectations.ts, by product name: what it gives instead, and why. */
export const disagreements: Record<string, { letter?: string; classes?: string[]; why: string }> = {
  'T.L.C. Sukari Babyfacial AHA + BHA Mask': {
    letter: 'C',
    why: 'Both acids work, but a trace of niacinamide, which is never a helper, scores 0 at full weight.',
  },
  'Alpha Beta Extra Strength Daily Peel Pads': { letter: 'severalLists', classes: [], why: TWO_STEPS },
  'Triple Acid Signature Peel': { letter: 'severalLists', classes: [], why: TWO_STEPS },
  'Good Genes All-In-One AHA Lactic Acid Treatment': {
    letter: 'D',
    why: 'Neither name nor list states a strength, and fourth place puts lactic acid under its 5% floor.',
  },
  'C-Firma Fresh Vitamin-C Day Serum': {
    letter: 'F',
    why: 'Third place puts ascorbic acid under its 5% floor, and it also fails a stability rule.',
  },
  'Powerful-Strength Vitamin C Serum': {
    letter: 'D',
    why: 'No strength is stated, and both forms of vitamin C are estimated under their floors.',
  },
  'Banana Bright 15% Vitamin C Serum': {
    classes: ['vitaminC'],
    why: 'The 15% total covers a listed ascorbic acid too, which the expectation did not foresee.',
  },
  'Alpha Arbutin 2% + HA Hyperpigmentation Serum': {
    letter: 'B',
    classes: ['aha'],
    why: 'The lactic acid that sets the pH stands just before the marker, so it counts as a weak AHA.',
  },
  'Therapeutic Sulfur Acne Treatment Mask': {
    letter: 'none',
    why: 'The catalog holds only the inactive ingredients, and a name cannot add an active.',
  },
  'Glowscreen Sunscreen SPF 40 PA+++ with Hyaluronic Acid + Niacinamide': {
    letter: 'F',
    why: 'The name advertises both actives, so both are scored, and both are estimated under their floors.',
  },
  'Crème de la Mer Moisturizer': {
    letter: 'A',
    why: 'Panthenol stands before a late marker, so it is put at its 1% floor, and nothing else is scored.',
  },
  'The Rich Cream with TFC8 Face Moisturizer': {
    letter: 'A',
    why: 'Panthenol is estimated at a working dose, and nothing else is scored.',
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
