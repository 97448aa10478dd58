export * from './schema';
export { bundledReference } from './bundled';
