/**
 * How the estimate did on doses that makers declared, cross-validated by brand. Shares are in whole percent.
 * A test holds these to what `npm run eval -- dose` measures.
 */
export const DOSE_ACCURACY = {
  doses: 226,
  brands: 60,
  /** No estimate counts as wrong. */
  wrong: 9,
  wrongByMarkers: 19,
  wrongByLine: 53,
  /** As a multiple of the true dose, or a fraction of it. */
  medianError: 1.5,
  held: 82,
} as const;
