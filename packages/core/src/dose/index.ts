export { estimateDoses } from './estimate';
export { onePercentLine } from './line';
