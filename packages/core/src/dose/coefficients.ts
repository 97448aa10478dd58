/**
 * Every number of the model that is fitted to declared doses. `npm run eval -- dose` fits them afresh in each
 * fold of its cross-validation, and prints the fit to all the cases, which is what stands here.
 */
export const COEFFICIENTS = {
  /** How widely an ingredient's level varies between products, where its usual range spans a factor of ten. */
  neighbourSpread: 2.1,
  /** The power by which that spread grows with the width of the usual range. */
  spreadGrowth: 1.8,
  /** The chance that two ingredients at one level stand in the order that they do. */
  tie: 0.3,
  /** The odds that an ingredient at 1% or less stands out of descending order. */
  outOfOrder: 0.01,
  /** The same for an active that is used from 0.1% upwards, and for one that is used lower. */
  activeOutOfOrder: 0.012,
  microActiveOutOfOrder: 0.0083,
  /** What multiplies those odds where the active would have been held back, and not moved forward. */
  heldBack: 0.3,
  /** What multiplies an active's odds for each extract, oil or the like that stands next to it. */
  amongShowpieces: 2,
  /** The odds of one of an active's common doses, against any other in its usual range. */
  commonDose: 1.2,
  /** The odds that a Korean-style formula has just the dose that a claim needs, where an active has one. */
  claimDose: 1,
  /** The odds of a dose somewhat under the usual range, against one within it. */
  modestDose: 0.17,
  /** The odds of a token amount, down to parts per billion, in a Korean-style formula. */
  token: 0.25,
  /** What multiplies both those odds for an active with a second job. */
  helper: 1.4,
  /** The usual level of an active listed fifth, in percent, and the power of the rank by which it falls. */
  fifthPlace: 2,
  fallInKorea: 2.1,
  fallElsewhere: 1.5,
  /** How firmly an active is held down to the usual level of its place, and how firmly up to it. */
  holdDown: 1,
  holdUp: 1,
  /** How much standing before the line counts against a dose under 0.1%, and after it against one above. */
  side: 0.5,
};

export type Coefficients = typeof COEFFICIENTS;
