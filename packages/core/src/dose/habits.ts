import type { Active } from '../reference/schema';
import { COMMON_DOSES } from './common-doses';
import { exp, log, LOG_LEVELS, sum, type PerLevel } from './levels';

export const K = { tok: 0.1, tokN: 0.1, tau: 5, spike: 0.6, lean: 0, wide: 60, blur: 0.25 };

/** Half the distance to each neighbouring level: how much of the log scale a level stands for. */
const WIDTHS = LOG_LEVELS.map(
  (level, index) => ((LOG_LEVELS[index + 1] ?? level + 0.4) - (LOG_LEVELS[index - 1] ?? level - 2.3)) / 2,
);

/** The range in which makers use an active on purpose. Where the reference gives none, the range that works. */
export function typicalUse({
  typicalUse,
  effectiveMin,
  effectiveMax,
}: Active): readonly [number, number] | null {
  return typicalUse ?? (effectiveMin === null ? null : [effectiveMin, effectiveMax ?? effectiveMin]);
}

const normalised = (weights: PerLevel): PerLevel => {
  const total = sum(weights);
  return weights.map((weight) => (total > 0 ? weight / total : 0));
};

/** The chance of each level, before anything is known of the product. */
export function habitsOf(active: Active, [low, high]: readonly [number, number]): PerLevel {
  const [from, to] = [log(low), log(high)];
  const lean = high / low < K.wide ? K.lean / Math.max(0.5, to - from) : 0;
  const purposeful = normalised(
    LOG_LEVELS.map((level, index) => {
      const outside = Math.max(0, from - level, level - to);
      const inside = Math.min(to, Math.max(from, level)) - from;
      return (WIDTHS[index] ?? 0) * exp(lean * inside - 15 * outside * outside);
    }),
  );
  const token = normalised(
    LOG_LEVELS.map((level, index) => (level < from ? (WIDTHS[index] ?? 0) * exp((level - from) / K.tau) : 0)),
  );
  const doses = COMMON_DOSES.get(active.id) ?? [active.effectiveMin ?? low, high];
  const common = normalised(
    LOG_LEVELS.map(
      (level, index) =>
        (WIDTHS[index] ?? 0) * doses.reduce((t, d) => t + exp(-(((level - log(d)) / K.blur) ** 2) / 2), 0),
    ),
  );
  const tokenShare = active.nonActiveRole === null ? K.tok : K.tokN;
  return purposeful.map(
    (chance, index) =>
      (1 - tokenShare - K.spike) * chance + tokenShare * (token[index] ?? 0) + K.spike * (common[index] ?? 0),
  );
}
