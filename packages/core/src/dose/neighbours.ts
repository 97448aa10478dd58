import { exp, LEVELS, log, LOG_LEVELS, type PerLevel } from './levels';

/** Makers reorder, blend and mistype, so no single neighbour can rule a level out. */
const SURPRISE = 0.04;
const ONE_PERCENT = LEVELS.indexOf(1);

/** What one ingredient says of an active's level: the log of the chance that it would stand ahead, or behind. */
export interface Vote {
  ahead: PerLevel;
  behind: PerLevel;
}

/** An ingredient's vote on each side of the 1% line. */
export interface Votes {
  beforeLine: Vote;
  afterLine: Vote;
}

function voteOf(chanceOfMore: PerLevel): Vote {
  const tempered = chanceOfMore.map((chance) => SURPRISE + (1 - 2 * SURPRISE) * chance);
  return { ahead: tempered.map(log), behind: tempered.map((chance) => log(1 - chance)) };
}

/** A bulk ingredient that stands after the line only came in as another's carrier, and so exceeds nothing. */
function votesOf(chanceOfMore: PerLevel): Votes {
  const asBulk = chanceOfMore[ONE_PERCENT] ?? 0;
  return {
    beforeLine: voteOf(chanceOfMore),
    afterLine: voteOf(chanceOfMore.map((chance) => Math.max(0, chance - asBulk))),
  };
}

/** The votes of an ingredient that mostly lies within a range: a logistic curve on the log scale. */
export function votesFromRange([low, high]: readonly [number, number], spread: number): Votes {
  const centre = log(low * high) / 2;
  // A logistic curve's middle 80% is 4.4 times its scale.
  const scale = (spread * log(high / low)) / 4.4;
  return votesOf(LOG_LEVELS.map((level) => 1 / (1 + exp((level - centre) / scale))));
}

/** The votes of an ingredient with a known chance of each level. A tie could stand on either side. */
export function votesFromChances(chances: PerLevel): Votes {
  let below = 0;
  return votesOf(
    chances.map((chance) => {
      below += chance;
      return Math.max(0, 1 - below + chance / 2);
    }),
  );
}
