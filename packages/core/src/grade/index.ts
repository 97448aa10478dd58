export * from './schema';
export { inferCategory, isRinseOff } from './category';
export { gradeProduct, rulesetVersion } from './grade-product';
export { findActive } from './lookup';
export { foundPercents, type FoundPercent } from './percents';
export { explainScore, GRADE_BANDS, type ScoreBreakdown } from './score';
export {
  capitalise,
  counted,
  className,
  formatPercent,
  listOf,
  midSentence,
  STATUS_LABELS,
  TIER_EXPLANATIONS,
} from './words';
