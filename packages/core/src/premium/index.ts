export * from './entitlement';
export * from './quota';
