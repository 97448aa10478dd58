export type * from './types';
export { declaredPercents } from './percents';
export { claimsInName } from './product-name';
export { LIST_LIMITS, readLabel } from './read';
