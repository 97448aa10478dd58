import type { Active } from '../reference/schema';
import type { Coefficients } from './coefficients';
import { COMMON_DOSES, KOREAN_CLAIM_DOSES } from './common-doses';
import { chancesUnder, exp, LEVELS, log, LOG_LEVELS, mixed, type PerLevel } from './levels';

export type Range = readonly [low: number, high: number];

/** On the log scale: how fast chances fade outside a usual range, and how far a common dose is blurred. */
const EDGE = 0.1;
const BLUR = 0.2;
/** On the log scale: how fast the chance of a modest dose fades below the usual range. */
const MODEST_FADE = 2;
/** Parts per million are a Korean habit. Elsewhere they are this much rarer. */
const TOKENS_ELSEWHERE = 0.03;
/** Any ingredient may turn up at any level: as the carrier of an extract, say, or as the point of the product. */
const SURPRISE_ODDS = 0.03;
/** The percentage near which the first marker tends to stand. */
const AT_THE_LINE = 0.1;
/** Far down a list, rank stops counting against a dose under this percentage. */
const LOWEST_CEILING = 0.3;

const exactly = (dose: number): PerLevel => Float64Array.from(LEVELS, (level) => (level === dose ? 1 : 0));

const ANY_LEVEL = chancesUnder(() => 1);

const bell = (distance: number): number => exp((-distance * distance) / 2);

/** The range in which makers use an active on purpose. Where the reference gives none, the range that works. */
export const typicalUse = ({ typicalUse, effectiveMin, effectiveMax }: Active): Range | null =>
  typicalUse ?? (effectiveMin === null ? null : [effectiveMin, effectiveMax ?? effectiveMin]);

/** The chance of each level of an active, before its place is known: a usual dose, a modest one, or a token. */
export function activeHabits(active: Active, [low, high]: Range, C: Coefficients) {
  const [from, to] = [log(low), log(high)];
  const doses = (COMMON_DOSES.get(active.id) ?? [active.effectiveMin ?? low, high]).map(log);
  const usual = chancesUnder((level) => exp(-Math.max(0, from - level, level - to) / EDGE));
  const common = chancesUnder((level) => doses.reduce((all, dose) => all + bell((level - dose) / BLUR), 0));
  const modest = chancesUnder((level) => (level < from ? exp((level - from) / MODEST_FADE) : 0));
  const token = chancesUnder((level) => (level < from ? 1 : 0));
  const helper = active.nonActiveRole === null ? 1 : C.helper;
  const onPurpose = mixed([1, usual], [C.commonDose, common]);
  const withTokens = (odds: number) =>
    mixed([1, onPurpose], [helper * C.modestDose, modest], [helper * odds, token]);
  const claimed = KOREAN_CLAIM_DOSES.get(active.id);
  // Nobody stops just short of the dose that earns a claim.
  const forClaim = (dose: number) =>
    mixed([1, onPurpose], [C.claimDose, exactly(dose)], [helper * C.token, token]).map((chance, level) => {
      const share = (LEVELS[level] ?? 0) / dose;
      return share > 0.5 && share < 1 ? 0 : chance;
    });
  return {
    korean: claimed ? forClaim(claimed) : withTokens(C.token),
    elsewhere: withTokens(C.token * TOKENS_ELSEWHERE),
  };
}

function around(centre: number, spread: number): PerLevel {
  const likely = chancesUnder((level) => bell((level - centre) / spread));
  return mixed([1, likely], [SURPRISE_ODDS, ANY_LEVEL]);
}

/** The chance of each level of any other ingredient. */
export function neighbourHabits([low, high]: Range, C: Coefficients): PerLevel {
  const decades = log(high / low) / log(10);
  return around(log(low * high) / 2, C.neighbourSpread * exp(C.spreadGrowth * log(decades)));
}

export const declaredLevel = (percent: number): PerLevel => around(log(percent), BLUR);

/** How well each level suits an active of this rank, on this side of the line. */
export function suitability(rank: number, beforeLine: boolean, korean: boolean, C: Coefficients): PerLevel {
  const usual = log(C.fifthPlace) - (korean ? C.fallInKorea : C.fallElsewhere) * log(rank / 5);
  const ceiling = Math.max(usual, log(LOWEST_CEILING));
  const line = log(AT_THE_LINE);
  return LOG_LEVELS.map((logLevel) => {
    const over = Math.max(0, logLevel - ceiling);
    // Order is free under 1%, so a lower level is no stranger than 1% itself.
    const under = Math.max(0, usual - Math.max(0, logLevel));
    const wrongSide = Math.max(0, beforeLine ? line - logLevel : logLevel - line);
    return exp(-C.holdDown * over * over - C.holdUp * under - C.side * wrongSide);
  });
}
