import type { Sitting } from './define';

/** The layers, then a moisturiser and sunscreen. */
export const unwashedMorning = (layers: Sitting = {}): Sitting => ({
  ...layers,
  moisturiser: 'A light layer.',
  sunscreen: 'Two fingers’ length, over face, ears and neck.',
});

export const morning = (layers: Sitting = {}): Sitting =>
  unwashedMorning({ cleanser: 'A quick wash with lukewarm water. Pat dry.', ...layers });

/** A wash, then the layers and a moisturiser. */
export const evening = (
  layers: Sitting = {},
  moisturiser = 'A generous layer, down to the neck.',
): Sitting => ({
  cleanser: 'Take off the day’s sunscreen, without scrubbing.',
  ...layers,
  moisturiser,
});

export const retinoidNight = evening(
  { retinoid: 'A pea-sized amount on fully dry skin, away from eyes, nostrils and lips.' },
  'Straight after, and thickest where you tend to flake.',
);

const AFTER_ACID = 'Once the acid has dried.';

export const acidNight = evening(
  { exfoliant: 'One thin layer on dry skin, away from the eyes.' },
  AFTER_ACID,
);

export const salicylicNight = evening({ bha: 'One thin layer, only where you are oily.' }, AFTER_ACID);

export const HYDRATE = { humectant: 'Two or three drops, on damp skin.' };
export const NIACINAMIDE = { niacinamide: 'A thin layer over the whole face.' };
export const SOOTHE = { soothing: 'Press it in, without rubbing.' };
export const VITAMIN_C = { vitaminC: 'Three or four drops on dry skin. Let it sink in.' };

export const RETINOID_CAUTION =
  'Ask a clinician before using a retinoid if you are pregnant, trying to be or breastfeeding, and follow your prescriber if you have one.';

export const STOP_CAUTION =
  'Stop if your skin burns, swells or stays sore, and see a dermatologist if it does not settle.';
