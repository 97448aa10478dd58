export type * from './types';
export { withNameAt } from './names/name';
export { declaredPercents } from './percents/percents';
export { claimsInName } from './percents/product-name';
export { LIST_LIMITS, readLabel } from './read';
