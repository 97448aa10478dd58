export { PROTOCOLS } from './library';
export { stepInstruction } from './instruction';
export * from './matching';
export { abandonRun, runDay, startProtocol, type ProtocolStart } from './runs';
export type * from './types';
