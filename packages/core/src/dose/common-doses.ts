/**
 * The doses, in percent, that makers most often choose for an active; a repeat counts twice. They follow
 * legal limits, approved levels and habit. Model-compiled from general knowledge of the market.
 */
export const COMMON_DOSES: ReadonlyMap<string, readonly number[]> = new Map(
  Object.entries({
    retinol: [0.03, 0.1, 0.1, 0.3, 0.5, 1],
    retinal: [0.01, 0.05, 0.1, 0.1, 0.2],
    'hydroxypinacolone-retinoate': [0.05, 0.1, 0.2],
    'retinyl-esters': [0.01, 0.05, 0.1, 0.2],
    bakuchiol: [0.1, 0.5, 1, 1, 2],
    'l-ascorbic-acid': [5, 10, 15, 15, 20],
    'ethyl-ascorbic-acid': [0.2, 1, 2, 2, 5, 10],
    'ascorbyl-glucoside': [2, 2, 5, 10],
    'sodium-ascorbyl-phosphate': [0.5, 1, 3, 5],
    'magnesium-ascorbyl-phosphate': [1, 3, 10],
    'tetrahexyldecyl-ascorbate': [1, 2, 3, 5, 10, 20],
    niacinamide: [2, 2, 4, 5, 5, 10],
    'glycolic-acid': [1, 3, 5, 7, 10],
    'lactic-acid': [1, 2, 5, 10],
    'mandelic-acid': [2, 5, 10],
    'salicylic-acid': [0.5, 2, 2],
    gluconolactone: [1, 3, 5],
    'azelaic-acid': [10],
    'benzoyl-peroxide': [3, 5, 10],
    sulfur: [3, 5, 10],
    'tranexamic-acid': [2, 3, 5],
    'alpha-arbutin': [0.5, 1, 2, 2],
    arbutin: [2, 2, 5],
    'kojic-acid': [1, 1, 2],
    'acetyl-glucosamine': [1, 2, 2, 4],
    adenosine: [0.04],
    'palmitoyl-pentapeptide-4': [0.0001, 0.0003, 0.0003, 0.0005],
    'palmitoyl-tripeptide-1-tetrapeptide-7': [0.0001, 0.0003, 0.0005],
    'acetyl-hexapeptide-8': [0.0005, 0.001, 0.0025, 0.005],
    ceramides: [0.001, 0.01, 0.05, 0.2],
    'hyaluronic-acid': [0.01, 0.03, 0.05, 0.1, 0.3, 1],
    urea: [2, 5, 10],
    panthenol: [0.1, 0.5, 1, 2, 5],
    madecassoside: [0.001, 0.01, 0.1],
    ectoin: [0.3, 1, 2],
    caffeine: [0.1, 0.3, 1, 5],
  }),
);

/**
 * The least that Korea's rules for functional cosmetics accept for a brightening or a wrinkle claim. These
 * actives are cheap, and mostly there for the claim, so a Korean formula mostly has just this much.
 */
export const KOREAN_CLAIM_DOSES: ReadonlyMap<string, number> = new Map([
  ['niacinamide', 2],
  ['arbutin', 2],
  ['adenosine', 0.04],
]);
