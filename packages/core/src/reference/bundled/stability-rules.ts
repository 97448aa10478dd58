import type { StabilityRule } from '../schema';

export const needsShielding: StabilityRule = {
  rule: 'requiresAnyOf',
  groups: ['antioxidant', 'encapsulation'],
  onlyAboveOnePercentLine: false,
  anhydrousExempt: false,
  penalise: true,
  reason: 'Air and light break it down, and nothing in the list shields it.',
};

export const spoiledByPeroxide: StabilityRule = {
  rule: 'conflictsWithAnyOf',
  groups: ['oxidiser'],
  onlyAboveOnePercentLine: false,
  anhydrousExempt: false,
  penalise: true,
  reason: 'The peroxide in this formula destroys it.',
};

export const needsSteadyLowPh: StabilityRule = {
  rule: 'requiresAnyOf',
  groups: ['phAdjuster'],
  onlyAboveOnePercentLine: false,
  anhydrousExempt: true,
  penalise: true,
  reason: 'It needs a steady, low pH in water, and the list has no pH adjuster to hold one.',
};

export const oxidisesInWater: StabilityRule = {
  rule: 'requiresAnyOf',
  groups: ['antioxidant', 'chelator'],
  onlyAboveOnePercentLine: false,
  anhydrousExempt: true,
  penalise: false,
  reason: 'It oxidises in water, and the list has nothing to slow that.',
};

export const needsNeutralising: StabilityRule = {
  rule: 'requiresAnyOf',
  groups: ['phAdjuster'],
  onlyAboveOnePercentLine: false,
  anhydrousExempt: true,
  penalise: false,
  reason: 'It usually needs a pH adjuster, and the list has none.',
};

export const spoiledByAcid: StabilityRule = {
  rule: 'conflictsWithAnyOf',
  groups: ['strongAcid'],
  onlyAboveOnePercentLine: true,
  anhydrousExempt: true,
  penalise: true,
  reason: 'The strong acid in this formula breaks it down.',
};

export const needsPartnerAntioxidant: StabilityRule = {
  rule: 'requiresAnyOf',
  groups: ['antioxidant'],
  onlyAboveOnePercentLine: false,
  anhydrousExempt: false,
  penalise: false,
  reason: 'It fades fast without another antioxidant, and the list has none.',
};

export const turnsToNiacin: StabilityRule = {
  rule: 'conflictsWithAnyOf',
  groups: ['strongAcid'],
  onlyAboveOnePercentLine: true,
  anhydrousExempt: true,
  penalise: false,
  reason: 'The strong acid here can slowly turn it into niacin, which may cause flushing.',
};

export const harshUnbuffered: StabilityRule = {
  rule: 'requiresAnyOf',
  groups: ['phAdjuster'],
  onlyAboveOnePercentLine: false,
  anhydrousExempt: true,
  penalise: false,
  reason:
    'The list has nothing to soften its acidity, so it may sting more than the formulas in the studies.',
};

export const releasesHydroquinone: StabilityRule = {
  rule: 'conflictsWithAnyOf',
  groups: ['strongAcid'],
  onlyAboveOnePercentLine: true,
  anhydrousExempt: true,
  penalise: false,
  reason: 'The strong acid here can break it down into hydroquinone.',
};

export const brownsInAir: StabilityRule = {
  rule: 'requiresAnyOf',
  groups: ['antioxidant', 'chelator'],
  onlyAboveOnePercentLine: false,
  anhydrousExempt: true,
  penalise: true,
  reason: 'Air and traces of metal turn it brown, and nothing in the list guards against that.',
};

export const discoloursInAir: StabilityRule = {
  rule: 'requiresAnyOf',
  groups: ['antioxidant', 'chelator', 'encapsulation'],
  onlyAboveOnePercentLine: false,
  anhydrousExempt: false,
  penalise: false,
  reason: 'Air and light discolour it, and nothing in the list shields it.',
};

export const losesCopper: StabilityRule = {
  rule: 'conflictsWithAnyOf',
  groups: ['strongAcid'],
  onlyAboveOnePercentLine: true,
  anhydrousExempt: true,
  penalise: true,
  reason: 'The strong acid here can strip the copper from the peptide.',
};

export const releasesAmmonia: StabilityRule = {
  rule: 'requiresAnyOf',
  groups: ['phAdjuster'],
  onlyAboveOnePercentLine: false,
  anhydrousExempt: true,
  penalise: false,
  reason: 'It slowly breaks down into ammonia in water, and the list has no pH adjuster to prevent that.',
};
