import type { ReadListInPhoto } from './ocr.types';

export const readListInPhoto: ReadListInPhoto = async (photo, job) =>
  (await import('./tesseract/photo-reader')).readWithTesseract(photo, job);
