export { DOSE_ACCURACY } from './accuracy';
export { estimateDoses } from './estimate';
export { onePercentLine } from './line';
