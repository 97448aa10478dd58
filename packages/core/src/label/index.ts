export type * from './types';
export { declaredPercents } from './percents/percents';
export { claimsInName } from './percents/product-name';
export { LIST_LIMITS, readLabel } from './read';
