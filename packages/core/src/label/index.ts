export type * from './types';
export { claimsInName, declaredPercents, LIST_LIMITS, readLabel } from './read';
