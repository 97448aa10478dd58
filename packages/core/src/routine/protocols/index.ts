export * from './guide';
export * from './library';
export * from './matching';
export { abandonRun, activeRun, runAsOf, runDay, startProtocol, type ProtocolStart } from './runs';
export type * from './types';
