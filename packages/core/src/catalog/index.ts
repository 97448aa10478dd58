export * from './barcode';
export * from './dupes';
export * from './profile';
