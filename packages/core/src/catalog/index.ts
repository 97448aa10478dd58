export * from './barcode';
export * from './profile';
