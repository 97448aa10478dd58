export { hasRealData, realDataPath } from './folder';
export * from './real-data';
