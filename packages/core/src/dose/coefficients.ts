/** The numbers that were chosen by trying them against declared doses. */
export interface Coefficients {
  /** How much the neighbours' usual levels count, against what is known of the active itself. */
  neighbourWeight: number;
  /** How much more an ingredient's level varies between products than its usual range says. */
  neighbourSpread: number;
  /** How much of its weight a later neighbour keeps once the maker has begun to move traces forward. */
  weightAmongTraces: number;
  /** The level, in percent, that an active listed fifth seldom exceeds. */
  fifthPlaceCeiling: number;
}

export const FITTED: Coefficients = {
  neighbourWeight: 1.2,
  neighbourSpread: 3,
  weightAmongTraces: 0.7,
  fifthPlaceCeiling: 2.2,
};
