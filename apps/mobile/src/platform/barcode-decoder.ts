// A module of its own, because the web build names a chunk after the file that is imported on demand.
export { BarcodeDetector, prepareZXingModule, purgeZXingModule } from 'barcode-detector';
