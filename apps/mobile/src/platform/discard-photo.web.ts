import type { Photo } from './ocr.types';

export function discardPhoto({ uri }: Photo): void {
  URL.revokeObjectURL(uri);
}
