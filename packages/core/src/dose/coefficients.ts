/** The model's numbers, chosen by trying them against declared doses. */
export const COEFFICIENTS = {
  /** How much the neighbours' usual levels count, against what is known of the active itself. */
  neighbourWeight: 1.2,
  /** How much more an ingredient's level varies between products than its usual range says. */
  neighbourSpread: 3,
  /** How much of its weight a later neighbour keeps once the maker has begun to move traces forward. */
  weightAmongTraces: 0.7,
  /** The weight of a neighbour that is there for show. It applies again within a run of them. */
  weightForShow: 0.5,
  /** An ingredient that is seldom used above this percentage is a trace. */
  traceLevel: 0.5,
  /** The level, in percent, that an active listed fifth seldom exceeds. */
  fifthPlaceCeiling: 2.2,
  /** The power of the position by which that ceiling falls. */
  ceilingFall: 1.4,
  ceilingFirmness: 2,
  ceilingAmongGlycols: 0.6,
  ceilingWithoutWater: 2,
  /** From this position on, an active before the line may still be under 1%. */
  farDown: 8,
} as const;
